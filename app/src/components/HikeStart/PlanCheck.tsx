import { leavingAt } from '@yamashiori/core/guidance/plan';
import type { DraftPlan } from '@yamashiori/core/plan/model';
import { DUSK_MARGIN_MIN, timetableOf, type PlanDay } from '@yamashiori/core/plan/timetable';
import { MINUTE_MS } from '@yamashiori/core/time/japanTime';
import { useWording } from '../../providers/WordingProvider';
import { Card } from '../Card/Card';
import { CourseFigures } from '../Figures/Figures';
import { useNow } from '../Hike/useNow';
import { MapCoverage } from '../Maps/MapCoverage';
import { Notice } from '../Notice/Notice';
import { PlanWarnings } from '../PlanEditor/PlanWarnings';
import { Text } from '../Text/Text';

/** The route's map and daylight, for a start at this moment. */
export function PlanCheck({ plan }: { plan: DraftPlan }) {
    const { t, format, names } = useWording();
    const { course } = plan;
    const leavingNow = leavingAt(plan, useNow(MINUTE_MS / 6));
    const { days } = timetableOf(leavingNow);
    const inDaylight = days[0].finishAt <= days[0].sunsetAt - DUSK_MARGIN_MIN * MINUTE_MS;
    const [asPlanned] = timetableOf(plan).days;
    const timesOf = ({ startAt, finishAt, sunsetAt }: PlanDay) => ({
        day: format.day(startAt),
        start: format.clock(startAt),
        finish: format.clock(finishAt),
        sunset: format.clock(sunsetAt),
    });
    return (
        <>
            <Card title={plan.name ?? names.courseTitle(course)}>
                <Text type="small" color="muted">
                    {names.course(course)}
                </Text>
                <CourseFigures course={course} />
            </Card>
            <PlanWarnings itinerary={leavingNow} />
            {inDaylight && asPlanned.finishAt > asPlanned.sunsetAt && (
                <Notice
                    tone="warning"
                    title={t('hike.start.lateAsPlanned')}
                    message={t('hike.start.lateAsPlannedDetail', timesOf(asPlanned))}
                />
            )}
            {inDaylight && (
                <Notice
                    icon="white-balance-sunny"
                    message={t(
                        days.length > 1 ? 'hike.start.daylightToStop' : 'hike.start.daylight',
                        timesOf(days[0])
                    )}
                />
            )}
            <MapCoverage course={course} />
        </>
    );
}
