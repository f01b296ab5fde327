import { positionAlong } from '../geo/line';
import { lngLatOf } from '../geo/point';
import { DUSK_MARGIN_MIN } from '../plan/timetable';
import { daylightOn } from '../sun/daylight';
import { DAY_MS, HOUR_MS, japanDate, japanInstant, MINUTE_MS } from '../time/japanTime';
import type { Emit, GuidanceEvent } from './events';
import { estimateDayEnd, hasArrived, isRouteReversed, todaysLeg } from './outlook';
import type { GuidedRoute } from './route';
import type { Guidance } from './state';

type Day = NonNullable<Guidance['day']>;

const FINISH_MARGIN_MS = DUSK_MARGIN_MIN * MINUTE_MS;
/** This near the end of the day's walk, there is nothing left to warn of. */
const ARRIVED_M = 100;
/** A hiker who goes on this far towards the top has pressed Descent by mistake. */
const MAX_ADVANCE_AFTER_DESCENT_M = 200;

function dayAt(route: GuidedRoute | null, state: Guidance, now: number): Day | null {
    const { day, fix } = state;
    if (day && now < day.startsAt + DAY_MS) return day;
    const place = route
        ? positionAlong(route.line, route.alongM, todaysLeg(route, state).endM)
        : fix && lngLatOf(fix);
    if (!place) return null;
    const date = japanDate(now);
    return { startsAt: japanInstant(date), sunsetAt: daylightOn(date, place).sunsetAt, told: [] };
}

const isOn = (day: Day, at: number | null) =>
    at !== null && at >= day.startsAt && at < day.startsAt + DAY_MS;

const hasDeclaredDescent = (day: Day, { descentAt, descentFromM, progress }: Guidance) =>
    isOn(day, descentAt) && progress.atM < (descentFromM ?? Infinity) + MAX_ADVANCE_AFTER_DESCENT_M;

/** The warnings that the clock alone will set off today, unless the hiker starts down first. */
export function timedWarnings(route: GuidedRoute | null, state: Guidance, day = state.day) {
    const { progress } = state;
    const warnings: { key: 'not-descending' | 'turn-back'; at: number; event: GuidanceEvent }[] =
        [];
    if (!day || hasDeclaredDescent(day, state)) return warnings;
    const leg = route && todaysLeg(route, state);
    const isAhead = (atM: number) =>
        (isRouteReversed(state) ? progress.atM - atM : atM - progress.atM) >= -ARRIVED_M;
    if (!leg || (isAhead(leg.topM) && progress.atM <= leg.endM - ARRIVED_M)) {
        const { sunsetAt } = day;
        warnings.push({
            key: 'not-descending',
            at: sunsetAt - HOUR_MS,
            event: { type: 'sunset', reason: 'not-descending', sunsetAt, finishAt: null },
        });
    }
    for (const { at, atM } of route?.turnBacks ?? []) {
        if (isOn(day, at) && isAhead(atM)) {
            warnings.push({ key: 'turn-back', at, event: { type: 'turn-back-time' } });
        }
    }
    return warnings.filter(({ key }) => !day.told.includes(key));
}

const telling = (day: Day, key: string): Day => ({ ...day, told: [...day.told, key] });

/** Arms the warning of a late finish again. */
export const rearmed = (day: Day): Day => ({
    ...day,
    told: day.told.filter((key) => key !== 'late-finish'),
});

function weighFinish(route: GuidedRoute, state: Guidance, day: Day, now: number, emit: Emit): Day {
    const { endM } = todaysLeg(route, state);
    if (endM - state.progress.atM < ARRIVED_M) return day;
    if (hasArrived(route, state) && !isRouteReversed(state)) return day;
    const { sunsetAt } = day;
    const finishAt = estimateDayEnd(route, state, now);
    if (day.told.includes('late-finish')) {
        // A hiker who has made up the time may lose it again.
        return finishAt < sunsetAt - 2 * FINISH_MARGIN_MS ? rearmed(day) : day;
    }
    if (finishAt > sunsetAt - FINISH_MARGIN_MS) {
        emit({ type: 'sunset', reason: 'late-finish', sunsetAt, finishAt });
        return telling(day, 'late-finish');
    }
    const plannedAt = day === state.day ? null : route.plan.dayEndsAt.find((at) => at > now);
    if (plannedAt && plannedAt > sunsetAt && isOn(day, plannedAt)) {
        emit({ type: 'sunset', reason: 'late-with-breaks', sunsetAt, finishAt: plannedAt });
    }
    return day;
}

/** Gives each of a day's warnings once. It needs no fix, so it also runs as a hike starts. */
export function watchDaylight(
    route: GuidedRoute | null,
    state: Guidance,
    now: number,
    emit: Emit
): Guidance {
    let day = dayAt(route, state, now);
    if (!day) return state;
    const due: GuidanceEvent[] = [];
    if (route) day = weighFinish(route, state, day, now, (event) => due.push(event));
    for (const { key, at, event } of timedWarnings(route, state, day)) {
        if (now < at) continue;
        due.push(event);
        day = telling(day, key);
    }
    // Several fall due together on a start at dusk, and the first says it all.
    if (due.length > 0) emit(due[0]);
    return day === state.day ? state : { ...state, day };
}
