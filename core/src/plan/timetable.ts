import type { CourseSummary } from '../course/model';
import { lngLatOf } from '../geo/point';
import { daylightOn, type Daylight } from '../sun/daylight';
import { DAY_MS, japanDate, japanInstant, MINUTE_MS } from '../time/japanTime';
import type { Itinerary, PlanCheckpoint } from './model';

/** A day's walk should end this long before sunset. */
export const DUSK_MARGIN_MIN = 30;
/** The turn-back time leaves this long to board the last bus or ropeway. */
export const BOARDING_MARGIN_MIN = 15;
/** A start from a hut at or after this hour is on the evening of arrival, as for Fuji's sunrise. */
const EVENING = '18:00';
/** A last ride before this hour leaves after midnight, at the end of the final day. */
const FIRST_RIDES = '03:00';

/** An itinerary whose course may lack its geometry, as in the list of saved plans. */
type TimetableInput = Omit<Itinerary, 'course'> & { course: CourseSummary };

export interface Stop {
    checkpoint: PlanCheckpoint;
    /** Leaves out this checkpoint's own break. */
    arriveAt: number;
    /** After its break, or after the night spent here. */
    leaveAt: number;
    /** The day of arrival, from 0. */
    dayIndex: number;
}

export interface TurnBack {
    /** The checkpoint to be left by `at`. */
    index: number;
    at: number;
    limit: 'sunset' | 'lastRide';
}

/** Its sunrise and sunset are those of the place where it ends. */
export interface PlanDay extends Daylight {
    /** The day whose light it uses: for a walk through the night, the day after it starts. */
    date: string;
    /** The checkpoints at which it starts and ends. */
    firstIndex: number;
    lastIndex: number;
    startAt: number;
    finishAt: number;
    finishWithoutRestsAt: number;
    walkingMin: number;
    breakMin: number;
    turnBack: TurnBack | null;
}

export interface Timetable {
    /** One for each checkpoint. */
    stops: Stop[];
    days: PlanDay[];
    finishAt: number;
    finishWithoutRestsAt: number;
    lastRideAt: number | null;
}

/** The first and last checkpoint of each day. A night's stop ends one day and starts the next. */
function dayRanges(checkpoints: readonly PlanCheckpoint[]): [first: number, last: number][] {
    const ends = checkpoints.flatMap(({ nextDayStart }, index) =>
        index === checkpoints.length - 1 || (index > 0 && nextDayStart !== null) ? [index] : []
    );
    return ends.map((last, day) => [ends[day - 1] ?? 0, last]);
}

function lightFor(startAt: number, finishAt: number, end: PlanCheckpoint) {
    const on = (at: number) => ({
        date: japanDate(at),
        ...daylightOn(japanDate(at), lngLatOf(end)),
    });
    const first = on(startAt);
    if (startAt < first.sunsetAt) return first;
    const next = on(startAt + DAY_MS);
    return finishAt > next.sunriseAt ? next : first;
}

function startAfterNight(day: PlanDay, clock: string): number {
    let at = japanInstant(day.date, clock) + (clock >= EVENING ? 0 : DAY_MS);
    while (at <= day.finishAt) at += DAY_MS;
    return at;
}

function rideAfter(day: PlanDay, clock: string): number {
    return japanInstant(day.date, clock) + (clock < FIRST_RIDES ? DAY_MS : 0);
}

/** The course's own mountain if this day climbs it; otherwise its highest summit or high point. */
function topOf(day: PlanDay, { course, checkpoints }: TimetableInput): number | null {
    const height = (checkpoint: PlanCheckpoint) => checkpoint.eleM ?? 0;
    const endsM = Math.max(height(checkpoints[day.firstIndex]), height(checkpoints[day.lastIndex]));
    const passed = checkpoints
        .slice(day.firstIndex + 1, day.lastIndex)
        .sort((a, b) => height(b) - height(a));
    const top =
        passed.find(({ mountainId }) => mountainId !== null && mountainId === course.mountainId) ??
        passed.find(({ kind }) => kind === 'summit') ??
        passed.find((checkpoint) => height(checkpoint) > endsM);
    return top ? checkpoints.indexOf(top) : null;
}

function turnBackFrom(stop: Stop, day: PlanDay, lastRideAt: number | null) {
    const byDusk = day.sunsetAt - DUSK_MARGIN_MIN * MINUTE_MS;
    const byRide = (lastRideAt ?? Infinity) - BOARDING_MARGIN_MIN * MINUTE_MS;
    const at = Math.min(byDusk, byRide) - (day.finishAt - stop.leaveAt);
    return {
        at: Math.floor(at / MINUTE_MS) * MINUTE_MS,
        limit: byRide < byDusk ? 'lastRide' : 'sunset',
    } as const;
}

/** When each checkpoint is reached and left. Pace multiplies walking, and never a break. */
export function timetableOf(itinerary: TimetableInput): Timetable {
    const { checkpoints, paceFactor, lastRide } = itinerary;
    const stops: Stop[] = [];
    const days: PlanDay[] = [];
    let startAt = Date.parse(itinerary.departureAt);

    for (const [firstIndex, lastIndex] of dayRanges(checkpoints)) {
        let courseMin = 0;
        let walkingMin = 0;
        let breakMin = 0;
        for (let index = stops.length; index <= lastIndex; index++) {
            const checkpoint = checkpoints[index];
            courseMin += checkpoint.segMinutes;
            walkingMin = Math.round(courseMin * paceFactor);
            const arriveAt = startAt + (walkingMin + breakMin) * MINUTE_MS;
            const restMin = index === lastIndex ? 0 : checkpoint.breakMinutes;
            breakMin += restMin;
            const leaveAt = arriveAt + restMin * MINUTE_MS;
            stops.push({ checkpoint, arriveAt, leaveAt, dayIndex: days.length });
        }
        const end = stops[lastIndex];
        const day: PlanDay = {
            ...lightFor(startAt, end.arriveAt, end.checkpoint),
            firstIndex,
            lastIndex,
            startAt,
            finishAt: end.arriveAt,
            finishWithoutRestsAt: startAt + walkingMin * MINUTE_MS,
            walkingMin,
            breakMin,
            turnBack: null,
        };
        days.push(day);
        if (lastIndex < checkpoints.length - 1 && end.checkpoint.nextDayStart !== null) {
            startAt = end.leaveAt = startAfterNight(day, end.checkpoint.nextDayStart);
        }
    }

    const lastDay = days[days.length - 1];
    const lastRideAt = lastRide === null ? null : rideAfter(lastDay, lastRide);
    for (const day of days) {
        const index = topOf(day, itinerary);
        if (index === null) continue;
        const rideAt = day === lastDay ? lastRideAt : null;
        day.turnBack = { index, ...turnBackFrom(stops[index], day, rideAt) };
    }
    const { finishAt, finishWithoutRestsAt } = lastDay;
    return { stops, days, finishAt, finishWithoutRestsAt, lastRideAt };
}

/** True for a single day that ends on the date of its start and is no longer than the daylight. */
export function isDayHike({ days }: Timetable): boolean {
    const [{ startAt, finishAt, sunriseAt, sunsetAt }] = days;
    const endsOnStartDate = japanDate(finishAt) === japanDate(startAt);
    return days.length === 1 && endsOnStartDate && finishAt - startAt <= sunsetAt - sunriseAt;
}

/** The day on which a mountain is climbed; the first day if the route has no such summit. */
export function summitDateOf({ stops, days }: Timetable, mountainId: string): string {
    const summit = stops.find(({ checkpoint }) => checkpoint.mountainId === mountainId);
    return days[summit?.dayIndex ?? 0].date;
}
