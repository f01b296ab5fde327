import { changeCheckpoint } from '@yamashiori/core/plan/itinerary';
import { MAX_MINUTES, parseBreak, parseMinutes } from '@yamashiori/core/plan/typedValues';
import { useWording } from '../../providers/WordingProvider';
import { useStyles } from '../../theme/useStyles';
import { Column, Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { MinutesField } from './MinutesField';
import { stylesheet } from './style';
import { usePlanEdit } from './usePlanEdit';
import { useTypedNumber } from './useTypedNumber';

export interface LegFieldsProps {
    index: number;
    place: string;
    nextPlace: string;
    startsDay: boolean;
    breakMin: number;
    walkMin: number;
}

/** What passes between two arrivals: the break at one checkpoint, then the walk to the next. */
export function LegFields(props: LegFieldsProps) {
    const { index, place, nextPlace, startsDay, breakMin, walkMin } = props;
    const { t } = useWording();
    const styles = useStyles(stylesheet);
    const edit = usePlanEdit();
    const rest = useTypedNumber({
        value: breakMin,
        show: String,
        parse: parseBreak,
        onChange: (breakMinutes) => edit(changeCheckpoint(index, { breakMinutes })),
    });
    const walk = useTypedNumber({
        value: walkMin,
        show: String,
        parse: parseMinutes,
        onChange: (segMinutes) => edit(changeCheckpoint(index + 1, { segMinutes })),
    });
    return (
        <Column gap="xs" style={styles.leg}>
            <Row wrap gap="xs">
                {!startsDay && (
                    <MinutesField
                        title={t('planning.editor.break')}
                        label={t('planning.editor.breakAt', { place })}
                        field={rest}
                    />
                )}
                <MinutesField
                    title={t('planning.editor.walk')}
                    label={t('planning.editor.walkTo', { place: nextPlace })}
                    field={walk}
                />
            </Row>
            {(rest.refused || walk.refused) && (
                <Text type="small" color="danger" role="alert">
                    {t('planning.errors.minutes', { max: MAX_MINUTES })}
                </Text>
            )}
        </Column>
    );
}
