import type { Course } from '../course/model';
import { metresApart, type Fix } from './fix';
import { getEndpointRadiusM } from './progress';
import type { GuidedRoute } from './route';
import { FRESH_GUIDANCE, type Guidance } from './state';

function markReached(state: Guidance, checkpointId: string, at: number): Guidance {
    if (state.reached[checkpointId]) return state;
    return { ...state, reached: { ...state.reached, [checkpointId]: { at, byHand: false } } };
}

/** How far the hiker may have walked while the receiver had no usable fix. */
const WALKING_MPS = 1;

/** A hike is assumed to begin at its start checkpoint, until the first fix shows otherwise. */
export const createInitialGuidance = ({ checkpoints }: Course, startedAt: number): Guidance =>
    markReached(FRESH_GUIDANCE, checkpoints[0].id, startedAt);

/** Ticks the start if the hike's first fix, or the point where it joins the route, is near it. */
export function tickStart(route: GuidedRoute, before: Guidance, state: Guidance, fix: Fix) {
    if (before.progress.weighedAt) return state;
    const isFirstFix = !before.outlierFilter.acceptedFix;
    const hasJoined = state.progress.weighedAt !== null;
    if (!isFirstFix && !hasJoined) return state;

    const [start] = route.plan.course.checkpoints;
    const { [start.id]: assumedTick, ...otherTicks } = state.reached;
    const elapsedS = assumedTick ? (fix.at - assumedTick.at) / 1000 : 0;
    const fromStartM = hasJoined ? state.progress.atM : metresApart(start, fix);
    if (fromStartM <= getEndpointRadiusM(route) + WALKING_MPS * elapsedS) {
        return markReached(state, start.id, fix.at);
    }
    return isFirstFix ? { ...state, reached: otherTicks } : state;
}

/** Ticks the finish of a hike that ended just short of it, as at a car parked up the road. */
export function tickFinish(route: GuidedRoute, state: Guidance, endedAt: number): Guidance {
    const { checkpoints } = route.plan.course;
    if (route.lengthM - state.progress.atM > getEndpointRadiusM(route)) return state;
    return markReached(state, checkpoints[checkpoints.length - 1].id, endedAt);
}
