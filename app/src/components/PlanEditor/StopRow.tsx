import { stayAt } from '@yamashiori/core/plan/itinerary';
import type { PlanCheckpoint } from '@yamashiori/core/plan/model';
import { memo } from 'react';
import { View } from 'react-native';
import { useTextScale, useWording } from '../../providers/WordingProvider';
import { useStyles } from '../../theme/useStyles';
import { Icon } from '../Icon/Icon';
import { PlaceMarker } from '../Icon/PlaceMarker';
import { Column, Row } from '../Layout/Layout';
import { Romaji } from '../Romaji/Romaji';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useEditedPlan } from './EditedPlan';
import { LegFields, type LegFieldsProps } from './LegFields';
import { LARGE_TEXT_SCALE, stylesheet } from './style';
import { usePlanEdit } from './usePlanEdit';

interface PlaceProps extends Pick<PlanCheckpoint, 'kind' | 'eleM'> {
    index: number;
    place: string;
    romaji: string | null;
    startsDay: boolean;
    endsDay: boolean;
}

const CLOCK_WIDTH = 48;

const Rail = memo(function Rail({ kind, startsDay, endsDay }: PlaceProps) {
    const styles = useStyles(stylesheet);
    return (
        <View style={styles.rail}>
            <View style={[styles.lineAbove, !startsDay && styles.line]} />
            <PlaceMarker kind={kind} />
            <View style={[styles.lineBelow, !endsDay && styles.line]} />
        </View>
    );
});

const Place = memo(function Place(props: PlaceProps) {
    const { index, place, romaji, kind, eleM, startsDay, endsDay } = props;
    const { t, format } = useWording();
    const styles = useStyles(stylesheet);
    const edit = usePlanEdit();
    const sleeps = kind === 'hut' || kind === 'camp';
    return (
        <Row gap="xs" style={styles.place}>
            <Column fill style={styles.placeNames}>
                <Row wrap style={styles.tight}>
                    <Text type="strong" style={styles.shrink}>
                        {place}
                    </Text>
                    {eleM !== null && (
                        <Text type="label" color="muted">
                            {format.height(eleM)}
                        </Text>
                    )}
                </Row>
                <Romaji text={romaji} />
            </Column>
            {!startsDay && !endsDay && (
                <Touchable
                    aria-label={t('planning.editor.stayAt', { place })}
                    onPress={() => edit(stayAt(index))}
                    style={styles.centred}
                >
                    <Icon name="bed-outline" color={sleeps ? 'figure' : 'border'} />
                </Touchable>
            )}
        </Row>
    );
});

interface ClockProps {
    at: number;
    kind: 'arrive' | 'leave';
    main: boolean;
}

const Clock = memo(function Clock({ at, kind, main }: ClockProps) {
    const { t, format } = useWording();
    const styles = useStyles(stylesheet);
    const time = format.clock(at);
    return (
        <Text
            role="group"
            aria-label={t(`planning.editor.${kind}`, { time })}
            type={main ? 'strong' : 'small'}
            color={main ? 'figure' : 'muted'}
            style={styles.clock}
        >
            {time}
        </Text>
    );
});

function Clocks({ index, startsDay, endsDay }: PlaceProps) {
    const { arriveAt, leaveAt } = useEditedPlan().timetable.stops[index];
    return (
        <>
            {!startsDay && <Clock main kind="arrive" at={arriveAt} />}
            {!endsDay && (startsDay || leaveAt !== arriveAt) && (
                <Clock main={startsDay} kind="leave" at={leaveAt} />
            )}
        </>
    );
}

type StopRowProps = Omit<PlaceProps, 'endsDay'> &
    Omit<LegFieldsProps, 'nextPlace'> & {
        /** Null where the day ends. */
        nextPlace: string | null;
    };

/** An edit moves the times of every later row, and only their clocks are drawn again. */
export const StopRow = memo(function StopRow(props: StopRowProps) {
    const { index, place, romaji, kind, eleM, startsDay, nextPlace } = props;
    const styles = useStyles(stylesheet);
    const scale = useTextScale();
    const beside = scale <= LARGE_TEXT_SCALE;
    const stop = { index, place, romaji, kind, eleM, startsDay, endsDay: nextPlace === null };
    const clocks = <Clocks {...stop} />;
    return (
        <View testID="stop" style={styles.stop}>
            {beside && <View style={{ width: CLOCK_WIDTH * scale }}>{clocks}</View>}
            <Rail {...stop} />
            <Column fill>
                {!beside && <Row gap="m">{clocks}</Row>}
                <Place {...stop} />
                {nextPlace !== null && <LegFields {...props} nextPlace={nextPlace} />}
            </Column>
        </View>
    );
});
