import type { Course } from '../course/model';
import { lngLatOf } from '../geo/point';
import { daylightOn } from '../sun/daylight';
import { DAY_MS, inJapan, japanDate, japanInstant, MINUTE_MS } from '../time/japanTime';
import type { Itinerary, PlanCheckpoint } from './model';
import { timetableOf } from './timetable';

const HALF_HOUR_MS = 30 * MINUTE_MS;
const LATEST_USUAL_START = '08:00';
/** Hikers in Japan aim to be down, or at the hut, before the afternoon's storms. */
const USUAL_FINISH = '15:00';
const WITH_USUAL_RESTS = 1.2;
const USUAL_HUT_START = '06:00';

export const clockOf = (at: number) => inJapan(at).format('HH:mm');

/** The next morning, early enough to finish by mid-afternoon but not before sunrise. */
function usualDeparture(course: Course, now: number): number {
    const startOn = (date: string) => {
        const { sunriseAt } = daylightOn(date, lngLatOf(course.checkpoints[0]));
        const neededAt =
            japanInstant(date, USUAL_FINISH) - course.courseTimeMin * WITH_USUAL_RESTS * MINUTE_MS;
        const halfHours = Math.max(
            Math.ceil(sunriseAt / HALF_HOUR_MS),
            Math.floor(neededAt / HALF_HOUR_MS)
        );
        return Math.min(halfHours * HALF_HOUR_MS, japanInstant(date, LATEST_USUAL_START));
    };
    const today = startOn(japanDate(now));
    return today > now ? today : startOn(japanDate(now + DAY_MS));
}

export function newItinerary(course: Course, now: number): Itinerary {
    return {
        course,
        checkpoints: course.checkpoints.map((checkpoint) => ({
            ...checkpoint,
            breakMinutes: 0,
            nextDayStart: null,
        })),
        departureAt: inJapan(usualDeparture(course, now)).format(),
        paceFactor: 1,
        lastRide: null,
    };
}

/** An itinerary without whatever else its holder carries, such as a plan's id and name. */
export function itineraryOf(holder: Itinerary): Itinerary {
    const { course, checkpoints, departureAt, paceFactor, lastRide } = holder;
    return { course, checkpoints, departureAt, paceFactor, lastRide };
}

/** Gives the parts of an itinerary that change. No edit can touch the route. */
export type PlanEdit = (itinerary: Itinerary) => Partial<Omit<Itinerary, 'course'>>;

type CheckpointTimes = Pick<PlanCheckpoint, 'segMinutes' | 'breakMinutes' | 'nextDayStart'>;

export function changeCheckpoint(index: number, change: Partial<CheckpointTimes>): PlanEdit {
    return ({ checkpoints }) => ({
        checkpoints: checkpoints.map((checkpoint, at) =>
            at === index ? { ...checkpoint, ...change } : checkpoint
        ),
    });
}

export const stayAt = (index: number) => changeCheckpoint(index, { nextDayStart: USUAL_HUT_START });

export function startDayAt(dayIndex: number, at: number): PlanEdit {
    if (dayIndex === 0) return () => ({ departureAt: inJapan(at).format() });
    return (itinerary) => {
        const { firstIndex } = timetableOf(itinerary).days[dayIndex];
        return changeCheckpoint(firstIndex, { nextDayStart: clockOf(at) })(itinerary);
    };
}

/** Moves the departure to another Japanese date or clock time, and keeps the other. */
export function departOn({ date, clock }: { date?: string; clock?: string }): PlanEdit {
    return (itinerary) => {
        const at = Date.parse(itinerary.departureAt);
        return startDayAt(0, japanInstant(date ?? japanDate(at), clock ?? clockOf(at)))(itinerary);
    };
}
