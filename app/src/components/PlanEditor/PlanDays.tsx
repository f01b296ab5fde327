import type { DraftPlan } from '@yamashiori/core/plan/model';
import { summitDateOf, type Timetable } from '@yamashiori/core/plan/timetable';
import { Fragment, memo, useDeferredValue } from 'react';
import { PlanDayWeather } from '../Weather/PlanDayWeather';
import { DayCard } from './DayCard';
import { useEditedPlan } from './EditedPlan';
import { NightCard } from './NightCard';
import { TurnBackCard } from './TurnBackCard';

interface DayCardsProps {
    draft: DraftPlan;
    timetable: Timetable;
}

const DayCards = memo(function DayCards({ draft, timetable }: DayCardsProps) {
    const { course, checkpoints, lastRide } = draft;
    const { mountainId } = course;
    return (
        <>
            {mountainId && (
                <PlanDayWeather
                    mountainId={mountainId}
                    date={summitDateOf(timetable, mountainId)}
                />
            )}
            {timetable.days.map(({ firstIndex }, dayIndex) => (
                <Fragment key={firstIndex}>
                    <NightCard
                        index={firstIndex}
                        checkpoint={checkpoints[firstIndex]}
                        dayIndex={dayIndex}
                    />
                    <DayCard course={course} timetable={timetable} dayIndex={dayIndex} />
                </Fragment>
            ))}
            <TurnBackCard timetable={timetable} lastRide={lastRide} />
        </>
    );
});

/** The clocks follow an edit at once, through context. The cards around them are deferred. */
export function PlanDays() {
    const deferredPlan = useDeferredValue(useEditedPlan());
    return <DayCards {...deferredPlan} />;
}
