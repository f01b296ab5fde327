import {
    BOARDING_MARGIN_MIN,
    DUSK_MARGIN_MIN,
    type Stop,
    type Timetable,
    type TurnBack,
} from '@yamashiori/core/plan/timetable';
import { memo } from 'react';
import { clockSince } from '../../locales/describePlan';
import { useWording } from '../../providers/WordingProvider';
import { Card } from '../Card/Card';
import { DateTimeField } from '../Field/DateTimeField';
import { Column, Row } from '../Layout/Layout';
import { Tag } from '../Tag/Tag';
import { Text } from '../Text/Text';
import { Toggle } from '../Toggle/Toggle';
import { usePlanEdit } from './usePlanEdit';

const MARGINS_MIN = { sunset: DUSK_MARGIN_MIN, lastRide: BOARDING_MARGIN_MIN };
const FIRST_SHOWN_RIDE = '16:00';

function Deadline({ turnBack: { at, limit }, top }: { turnBack: TurnBack; top: Stop }) {
    const wording = useWording();
    const { t, format, names } = wording;
    const late = top.leaveAt > at;
    return (
        <Column testID="turn-back">
            <Text>{t('planning.editor.leaveTop', { place: names.place(top.checkpoint) })}</Text>
            <Row wrap>
                <Text type="figure" color={late ? 'danger' : 'figure'}>
                    {format.clock(at)}
                </Text>
                <Text type="small">{format.day(at)}</Text>
                {late && (
                    <Tag
                        tone="danger"
                        title={t('planning.editor.leavesLate', {
                            time: clockSince(at, top.leaveAt, wording),
                        })}
                    />
                )}
            </Row>
            <Text type="label" color="muted">
                {t(`planning.editor.turnBackFor.${limit}`, { minutes: MARGINS_MIN[limit] })}
            </Text>
        </Column>
    );
}

const LastRide = memo(function LastRide({ clock }: { clock: string | null }) {
    const { t } = useWording();
    const edit = usePlanEdit();
    const set = (lastRide: string | null) => edit(() => ({ lastRide }));
    return (
        <>
            <Toggle
                title={t('planning.editor.catchRide')}
                value={clock !== null}
                onChange={(on) => set(on ? FIRST_SHOWN_RIDE : null)}
            />
            {clock !== null && (
                <DateTimeField
                    mode="time"
                    label={t('planning.editor.lastRide')}
                    value={clock}
                    onChange={set}
                />
            )}
        </>
    );
});

interface TurnBackCardProps {
    timetable: Timetable;
    lastRide: string | null;
}

export function TurnBackCard({ timetable: { days, stops }, lastRide }: TurnBackCardProps) {
    const { t } = useWording();
    const turnBacks = days.flatMap(({ turnBack }) => turnBack ?? []);
    return (
        <Card title={t('planning.editor.turnBack')}>
            {turnBacks.map((turnBack) => (
                <Deadline key={turnBack.index} turnBack={turnBack} top={stops[turnBack.index]} />
            ))}
            {turnBacks.length === 0 && (
                <Text type="small" color="muted">
                    {t('planning.editor.noTop')}
                </Text>
            )}
            <LastRide clock={lastRide} />
        </Card>
    );
}
