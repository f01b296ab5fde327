import { summitDateOf } from '@yamashiori/core/plan/timetable';
import { Fragment } from 'react';
import { PlanDayWeather } from '../Weather/PlanDayWeather';
import { DayCard } from './DayCard';
import { useEditedPlan } from './EditedPlan';
import { NightCard } from './NightCard';
import { TurnBackCard } from './TurnBackCard';

export function PlanDays() {
    const { draft, timetable } = useEditedPlan();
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
}
