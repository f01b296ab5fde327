import { indexAtOrBefore, positionAlong } from '../geo/line';
import { DAY_MS, japanDate, japanInstant, MINUTE_MS } from '../time/japanTime';
import { sumClimb } from '../track/climb';
import { estimatePace } from './pace';
import { minutesAt, type GuidedRoute } from './route';
import type { Guidance } from './state';

/** This near a planned night's stop, the hiker is at it. */
const AT_NIGHT_STOP_M = 400;
const SET_OFF_M = 100;

function estimateWalkingMs(route: GuidedRoute, state: Guidance, fromM: number, toM: number) {
    const courseMinutes = Math.max(0, minutesAt(route, toM) - minutesAt(route, fromM));
    return Math.round(courseMinutes * estimatePace(route, state) * MINUTE_MS);
}

/** When the hiker will be `atM` along the route, going on now with no rest. */
function estimateArrival(route: GuidedRoute, state: Guidance, atM: number, now: number): number {
    return now + estimateWalkingMs(route, state, state.progress.atM, atM);
}

/** The hiker joined the route near its finish, and is walking it towards its start. */
export const isRouteReversed = ({ wrongWay, turnedBackAt }: Guidance) =>
    wrongWay && turnedBackAt !== null;

/** When today's walk ends with no rest, in the direction in which the hiker is walking. */
export function estimateDayEnd(route: GuidedRoute, state: Guidance, now: number): number {
    if (!isRouteReversed(state))
        return estimateArrival(route, state, todaysLeg(route, state).endM, now);
    const { atM } = state.progress;
    const previousStopM = route.legs.filter(({ endM }) => endM < atM).pop()?.endM ?? 0;
    return now + estimateWalkingMs(route, state, previousStopM, atM);
}

export function todaysLeg({ legs }: GuidedRoute, { progress, sleptAtM }: Guidance) {
    const doneM = Math.max(
        progress.atM - AT_NIGHT_STOP_M,
        (sleptAtM ?? -Infinity) + AT_NIGHT_STOP_M
    );
    return legs.find((leg) => leg.endM > doneM) ?? legs[legs.length - 1];
}

/** When the hiker reached the planned night's stop, if they are still there and have not slept. */
export function stayingSince(route: GuidedRoute, state: Guidance): number | null {
    if (route.legs.length === 1) return null;
    const { nightId, endM } = todaysLeg(route, state);
    if (nightId === null || Math.abs(state.progress.atM - endM) > SET_OFF_M) return null;
    return state.reached[nightId]?.at ?? null;
}

/** A tick by hand may be a slip, and must not switch any warning off. */
export const hasArrived = ({ plan: { course } }: GuidedRoute, { reached }: Guidance) =>
    reached[course.checkpoints[course.checkpoints.length - 1].id]?.byHand === false;

/** The first time after `since` that the clock shows this. */
export function nextTimeOf(clock: string, since: number): number {
    const at = japanInstant(japanDate(since), clock);
    return at > since ? at : at + DAY_MS;
}

/** When each checkpoint will be reached, with no rest but the planned nights. */
function expectedTimes(route: GuidedRoute, state: Guidance, now: number): number[] {
    const { endM } = todaysLeg(route, state);
    const since = stayingSince(route, state);
    let nightsMs = 0;
    return route.plan.course.checkpoints.map(({ id }, i) => {
        const atM = route.checkpointsM[i];
        const at = estimateArrival(route, state, atM, now) + nightsMs;
        const start = route.plan.schedule[id]?.nextDayStart;
        if (start && atM === endM && since !== null) {
            nightsMs += Math.max(0, nextTimeOf(start, since) - at);
        } else if (start && atM >= Math.max(endM, state.progress.atM)) {
            nightsMs += nextTimeOf(start, at) - at;
        }
        return at;
    });
}

/** The first checkpoint ahead of the hiker and of all that they have reached; past the last if none. */
export function nextCheckpointIndex(route: GuidedRoute, { reached, progress }: Guidance): number {
    const { checkpoints } = route.plan.course;
    const last = checkpoints.length - 1;
    const isAhead = (i: number) =>
        !reached[checkpoints[i].id] && (i === last || route.checkpointsM[i] > progress.atM);
    let next = checkpoints.length;
    while (next > 1 && isAhead(next - 1)) next--;
    return next;
}

/** What lies ahead, for the screen and the lock screen. */
export function outlookOf(route: GuidedRoute, state: Guidance, now: number) {
    const { line, alongM, lengthM, checkpointsM, plan } = route;
    const atM = hasArrived(route, state) ? lengthM : state.progress.atM;
    const nextIndex = nextCheckpointIndex(route, state);
    const expected = expectedTimes(route, state, now);
    const hasStarted = state.progress.weighedAt !== null || Object.keys(state.reached).length > 0;
    const stops = plan.course.checkpoints.map((checkpoint, i) => ({
        checkpoint,
        plannedAt: plan.schedule[checkpoint.id]?.at ?? null,
        reachedAt: state.reached[checkpoint.id] ? state.reached[checkpoint.id].at : null,
        expectedAt: i < nextIndex && hasStarted ? null : expected[i],
        aheadM: Math.max(0, checkpointsM[i] - atM),
    }));
    const vertex = indexAtOrBefore(alongM, atM);
    const position = positionAlong(line, alongM, atM);
    const ahead = [position, ...line.slice(vertex + 1)];
    const { endM } = todaysLeg(route, state);
    return {
        stops,
        next: nextIndex < stops.length ? stops[nextIndex] : null,
        /** The last vertex of the route that the hiker has passed. */
        vertex,
        /** The hiker's point on the route, between `vertex` and the next. */
        position,
        remainingM: lengthM - atM,
        remainingGainM: sumClimb(ahead.map((position) => position[2]))?.gainM ?? null,
        dayEndsAt: estimateDayEnd(route, state, now),
        endsToday: endM === lengthM,
        pace: estimatePace(route, state),
    };
}
