import { japanDate } from '@yamashiori/core/time/japanTime';
import { Fragment } from 'react';
import { useWording } from '../../providers/WordingProvider';
import type { HikeView } from '../../services/hike/hikeView';
import { useStyles } from '../../theme/useStyles';
import { Icon } from '../Icon/Icon';
import { PLACE_ICONS } from '../Icon/placeIcons';
import { Column, Row } from '../Layout/Layout';
import { Romaji } from '../Romaji/Romaji';
import { Sheet } from '../Sheet/Sheet';
import { Text } from '../Text/Text';
import { stylesheet } from './style';

type Route = NonNullable<HikeView['route']>;

function StopRow({ checkpoint, plannedAt, reachedAt, expectedAt }: Route['stops'][number]) {
    const styles = useStyles(stylesheet);
    const { t, format, names } = useWording();
    const reached = reachedAt !== null;
    const ahead = expectedAt === null ? 'skipped' : 'expected';
    return (
        <Row accessible gap="m" style={styles.stop}>
            <Icon
                name={reached ? 'check-circle' : PLACE_ICONS[checkpoint.kind]}
                color={reached ? 'figure' : 'heading'}
            />
            <Column fill>
                <Text type="strong">{names.place(checkpoint)}</Text>
                <Romaji text={names.getRomaji(checkpoint)} />
                {plannedAt !== null && (
                    <Text type="small" color="muted">
                        {t('hike.times.planned', { time: format.clock(plannedAt) })}
                    </Text>
                )}
            </Column>
            <Column style={styles.end}>
                <Text type="figure" color={reached ? 'figure' : 'text'}>
                    {format.clock(reachedAt ?? expectedAt)}
                </Text>
                <Text type="label" color="muted">
                    {t(`hike.times.${reached ? 'reached' : ahead}`)}
                </Text>
            </Column>
        </Row>
    );
}

export function TimesSheet({ route, onClose }: { route: Route; onClose(): void }) {
    const { t, format } = useWording();
    const times = route.stops.map(({ reachedAt, expectedAt }) => reachedAt ?? expectedAt);
    const dates = times.map((at) => at && japanDate(at));
    const manyDays = new Set(dates.filter(Boolean)).size > 1;
    return (
        <Sheet title={t('hike.times.title')} onClose={onClose}>
            <Text type="small" color="muted">
                {t('hike.times.pace', { pace: format.number(route.pace, 1) })}
            </Text>
            {route.stops.map((stop, i) => (
                <Fragment key={stop.checkpoint.id}>
                    {manyDays && times[i] !== null && dates.indexOf(dates[i]) === i && (
                        <Text type="heading">{format.day(times[i])}</Text>
                    )}
                    <StopRow {...stop} />
                </Fragment>
            ))}
        </Sheet>
    );
}
