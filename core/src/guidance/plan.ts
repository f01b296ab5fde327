import { z } from 'zod';
import { courseSchema } from '../course/model';
import type { Itinerary } from '../plan/model';
import { timetableOf } from '../plan/timetable';
import { passageSchema } from '../record/model';
import { HOUR_MS } from '../time/japanTime';

const sideTripSchema = z.object({
    id: z.string(),
    /** The vertex of the route at which it branches off. */
    lineIndex: z.int(),
    name: z.string(),
    kind: z.enum(['summit', 'hut']),
    extraMinutes: z.number(),
    detour: courseSchema,
});

/** What a hike under way follows. A change of route replaces it. */
export const hikePlanSchema = z.object({
    /** Its checkpoints hold the hiker's own minutes. */
    course: courseSchema,
    paceFactor: z.number(),
    /** By checkpoint id. `at` is null on a reversed route. `nextDayStart` marks a night's stop. */
    schedule: z.record(
        z.string(),
        z.object({ at: z.number().nullable(), nextDayStart: z.string().nullable() })
    ),
    /** When each day's walk was to end, breaks included. */
    dayEndsAt: z.array(z.number()),
    /** The checkpoints that have to be left by a certain time. */
    turnBacks: z.array(z.object({ checkpointId: z.string(), at: z.number() })),
    sideTrips: z.array(sideTripSchema),
    /** The checkpoints that changes of route have left behind. */
    earlier: z.array(passageSchema),
    revision: z.int(),
});
export type HikePlan = z.infer<typeof hikePlanSchema>;

/** A course with no timetable. */
export function barePlan(course: HikePlan['course']): HikePlan {
    return {
        course,
        paceFactor: 1,
        schedule: {},
        dayEndsAt: [],
        turnBacks: [],
        sideTrips: [],
        earlier: [],
        revision: 0,
    };
}

/** A start further than this from the planned one is a different outing, not an early or late one. */
const SAME_OUTING_MS = 2 * HOUR_MS;

export const leavingAt = (itinerary: Itinerary, at: number): Itinerary => ({
    ...itinerary,
    departureAt: new Date(at).toISOString(),
});

/** The plan for a hike that starts now. */
export function hikePlanOf(itinerary: Itinerary, now: number): HikePlan {
    const { course, checkpoints, paceFactor, departureAt } = itinerary;
    const fromNow = timetableOf(leavingAt(itinerary, now));
    const onTime = Math.abs(now - Date.parse(departureAt)) <= SAME_OUTING_MS;
    const { stops } = onTime ? timetableOf(itinerary) : fromNow;
    return {
        ...barePlan({ ...course, checkpoints }),
        paceFactor,
        schedule: Object.fromEntries(
            stops.map(({ checkpoint: { id, nextDayStart }, arriveAt }) => [
                id,
                { at: arriveAt, nextDayStart },
            ])
        ),
        dayEndsAt: fromNow.days.map((day) => day.finishAt),
        turnBacks: fromNow.days.flatMap(({ turnBack }) =>
            turnBack ? [{ checkpointId: checkpoints[turnBack.index].id, at: turnBack.at }] : []
        ),
    };
}
