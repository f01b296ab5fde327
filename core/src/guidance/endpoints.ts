import { metresApart, type Fix } from './fix';
import { getEndpointRadiusM } from './progress';
import type { GuidedRoute } from './route';
import type { Guidance } from './state';

function markReached(state: Guidance, checkpointId: string, at: number): Guidance {
    if (state.reached[checkpointId]) return state;
    return { ...state, reached: { ...state.reached, [checkpointId]: { at, byHand: false } } };
}

/** Ticks the start if the hike's first fix, or the point where it joins the route, is near it. */
export function tickStart(route: GuidedRoute, before: Guidance, state: Guidance, fix: Fix) {
    if (before.progress.weighedAt) return state;
    const [start] = route.plan.course.checkpoints;
    const radiusM = getEndpointRadiusM(route);
    const isNearStart = state.progress.weighedAt
        ? state.progress.atM <= radiusM
        : !before.outlierFilter.acceptedFix && metresApart(start, fix) <= radiusM;
    return isNearStart ? markReached(state, start.id, fix.at) : state;
}

/** Ticks the finish of a hike that ended just short of it, as at a car parked up the road. */
export function tickFinish(route: GuidedRoute, state: Guidance, endedAt: number): Guidance {
    const { checkpoints } = route.plan.course;
    if (route.lengthM - state.progress.atM > getEndpointRadiusM(route)) return state;
    return markReached(state, checkpoints[checkpoints.length - 1].id, endedAt);
}
