import { startDayAt, stayAt, type PlanEdit } from '@yamashiori/core/plan/itinerary';
import type { Itinerary } from '@yamashiori/core/plan/model';
import { timetableOf } from '@yamashiori/core/plan/timetable';
import { isGrave, planWarnings, type LateWarning } from '@yamashiori/core/plan/warnings';
import { describeWarning } from '../../locales/describeWarning';
import { useWording } from '../../providers/WordingProvider';
import { useRouteHazardsQuery } from '../../store/planning.queries';
import { Button } from '../Button/Button';
import { Notice } from '../Notice/Notice';

interface PlanWarningsProps {
    itinerary: Itinerary;
    /** Given, a day that ends too late offers buttons that mend it. */
    onEdit?(edit: PlanEdit): void;
}

function Remedies({
    warning: { dayIndex, latestStartAt, hutIndex },
    itinerary,
    onEdit,
}: Required<PlanWarningsProps> & { warning: LateWarning }) {
    const { t, format, names } = useWording();
    return (
        <>
            {hutIndex !== null && (
                <Button
                    kind="outline"
                    icon="bed"
                    title={t('planning.warnings.stayAt', {
                        hut: names.place(itinerary.checkpoints[hutIndex]),
                    })}
                    onPress={() => onEdit(stayAt(hutIndex))}
                />
            )}
            {latestStartAt !== null && (
                <Button
                    kind="outline"
                    icon="clock-outline"
                    title={t('planning.warnings.startAt', { time: format.clock(latestStartAt) })}
                    onPress={() => onEdit(startDayAt(dayIndex, latestStartAt))}
                />
            )}
        </>
    );
}

/** One banner for each thing that a hiker should know before walking this plan. */
export function PlanWarnings({ itinerary, onEdit }: PlanWarningsProps) {
    const wording = useWording();
    const { t, explain } = wording;
    const hazards = useRouteHazardsQuery(itinerary.course);
    const timetable = timetableOf(itinerary);
    return (
        <>
            {planWarnings(itinerary, hazards.currentData ?? null).map((warning) => {
                const text = describeWarning(warning, timetable, wording);
                return (
                    <Notice
                        key={text.title}
                        tone={isGrave(warning) ? 'danger' : 'warning'}
                        {...text}
                    >
                        {onEdit && 'hutIndex' in warning && (
                            <Remedies warning={warning} itinerary={itinerary} onEdit={onEdit} />
                        )}
                    </Notice>
                );
            })}
            {hazards.isError && (
                <Notice
                    tone="warning"
                    title={t('planning.warnings.unchecked')}
                    message={explain(hazards.error)}
                >
                    <Button kind="outline" title={t('common.retry')} onPress={hazards.refetch} />
                </Notice>
            )}
        </>
    );
}
