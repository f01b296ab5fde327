import { MINUTE_MS } from '@yamashiori/core/time/japanTime';
import type { Wording } from '../../locales/wording';
import { useWording } from '../../providers/WordingProvider';
import type { HikeView } from '../../services/hike/hikeView';
import { useStyles } from '../../theme/useStyles';
import { Icon } from '../Icon/Icon';
import { PLACE_ICONS } from '../Icon/placeIcons';
import { Column, Row } from '../Layout/Layout';
import { useLargeText } from '../Records/useLargeText';
import { Romaji } from '../Romaji/Romaji';
import { Tag } from '../Tag/Tag';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { MapLack } from './MapLack';
import { nearDistance } from './nearDistance';
import { stylesheet } from './style';

const ON_TIME_MINUTES = 5;

function latenessOf({ t, format }: Wording, lateMs: number) {
    const minutes = Math.abs(lateMs) / MINUTE_MS;
    if (minutes < ON_TIME_MINUTES) return { title: t('hike.onTime'), tone: 'good' } as const;
    const time = format.duration(minutes);
    return lateMs > 0
        ? ({ title: t('hike.late', { time }), tone: 'warning' } as const)
        : ({ title: t('hike.early', { time }), tone: 'good' } as const);
}

/** The next checkpoint and its time, over the day's finish and sunset. */
export function NextStop({
    hike: { route, guidance },
    onPress,
}: {
    hike: HikeView;
    onPress(): void;
}) {
    const styles = useStyles(stylesheet);
    const wording = useWording();
    const { t, format, names } = wording;
    const isLargeText = useLargeText();
    const { day, pause } = guidance;
    if (pause?.kind === 'night') return null;
    const sunset = day && (
        <Tag
            icon="weather-sunset-down"
            tone={route && route.dayEndsAt > day.sunsetAt ? 'danger' : 'neutral'}
            title={t('hike.sunsetAt', { time: format.clock(day.sunsetAt) })}
        />
    );
    if (!route?.next) return <Row>{sunset}</Row>;

    const { checkpoint, aheadM, expectedAt, plannedAt } = route.next;
    const dayEnd = route.endsToday ? 'hike.finishAt' : 'hike.dayEndsAt';
    const placeNames = (
        <Column>
            <Text type="heading" numberOfLines={2}>
                {names.place(checkpoint)}
            </Text>
            <Romaji text={names.getRomaji(checkpoint)} />
        </Column>
    );
    return (
        <Touchable testID="next-stop" style={styles.next} onPress={onPress}>
            <Row>
                <Icon name={PLACE_ICONS[checkpoint.kind]} size={28} />
                <Column fill>
                    <Text type="label" color="muted">
                        {t('hike.next', { distance: nearDistance(wording, aheadM) })}
                    </Text>
                    {!isLargeText && placeNames}
                </Column>
                <Text type="title" role={undefined} color="figure">
                    {format.clock(expectedAt)}
                </Text>
                <Icon name="chevron-right" color="muted" />
            </Row>
            {isLargeText && placeNames}
            <Row wrap gap="xs">
                {plannedAt !== null && expectedAt !== null && (
                    <Tag {...latenessOf(wording, expectedAt - plannedAt)} />
                )}
                <Tag
                    icon="flag-checkered"
                    title={t(dayEnd, { time: format.clock(route.dayEndsAt) })}
                />
                {sunset}
                <MapLack line={route.course.line} />
            </Row>
        </Touchable>
    );
}
