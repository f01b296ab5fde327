import { lngLatOf } from '../geo/point';
import { followAdvance } from './advance';
import { watchDaylight } from './daylight';
import { followDeviation, noteUnclearFix, ON_ROUTE } from './deviation';
import { tickStart } from './endpoints';
import type { Emit, GuidanceEvent } from './events';
import { isUsable, type Fix } from './fix';
import { followMotion } from './motion';
import { filterOutlier } from './outliers';
import { hasArrived, stayingSince } from './outlook';
import { nearestOf, nearestPassBeyond, passesNear } from './passes';
import { followPause, isHalted } from './pause';
import { followProgress } from './progress';
import type { GuidedRoute } from './route';
import { offerSideTrips } from './sideTrips';
import type { Guidance } from './state';

interface Guide {
    /** Null on a hike without a plan. */
    route: GuidedRoute | null;
    deviationM: number;
}

interface Outcome {
    state: Guidance;
    events: GuidanceEvent[];
}

/** Whatever the alert's distance, a pass this near may be the one that the hiker is on. */
const PASS_REACH_M = 60;
/** A hut's tent site and toilets, and a receiver's drift under its roof. */
const HUT_GROUNDS_M = 150;
/** A hike started further from its route than this began at the station or the car park. */
const APPROACH_M = 200;

function isExcused(route: GuidedRoute, state: Guidance): boolean {
    const { pause, progress, deviation } = state;
    if (!deviation.off) return false;
    if (!progress.weighedAt && deviation.off.toldM > APPROACH_M) return true;
    return isHalted(pause) || (hasArrived(route, state) && !state.wrongWay);
}

/** What would be true, but only noise in a hut's dormitory or on a bus. */
function isNoise({ type }: GuidanceEvent, route: GuidedRoute, state: Guidance): boolean {
    if (type === 'poor-signal') return stayingSince(route, state) !== null;
    if (type === 'in-vehicle') return !state.progress.weighedAt;
    return type === 'still-off-route' && state.motion.minutesInVehicle > 0;
}

function followRoute(
    route: GuidedRoute,
    limitM: number,
    before: Guidance,
    state: Guidance & { fix: Fix },
    emit: Emit
): Guidance {
    const { fix } = state;
    const point = lngLatOf(fix);
    const reachM = Math.max(limitM, PASS_REACH_M);
    const passes = passesNear(route, point, reachM);
    const nearest = passes.length > 0 ? nearestOf(passes) : nearestPassBeyond(route, point, reachM);
    const reading = {
        route,
        fix,
        nearest,
        limitM: stayingSince(route, state) === null ? limitM : Math.max(limitM, HUT_GROUNDS_M),
        excused: isExcused(route, state),
    };
    const deviation = followDeviation(state.deviation, reading, emit);
    if (state.outlierFilter.acceptedFix !== fix) return { ...state, deviation };

    const isOnRoute = nearest.distanceM <= limitM;
    const progress = followProgress(route, state.progress, isOnRoute ? passes : [], fix);
    const located = { ...state, deviation, progress };
    const advanced = isOnRoute ? followAdvance(route, before, located, fix, emit) : located;
    return offerSideTrips(route, tickStart(route, before, advanced, fix), fix, emit);
}

/** Guidance's one step. A fix that is no newer than the last changes nothing. */
export function step({ route, deviationM }: Guide, before: Guidance, fix: Fix): Outcome {
    const events: GuidanceEvent[] = [];
    const emit: Emit = (event) => {
        if (!route || !isNoise(event, route, before)) events.push(event);
    };
    if (before.pause?.kind === 'night' || fix.at <= (before.fix?.at ?? -Infinity)) {
        return { state: before, events };
    }

    let { outlierFilter, pause, motion } = before;
    if (isUsable(fix)) outlierFilter = filterOutlier(outlierFilter, fix);
    if (outlierFilter.acceptedFix === fix) {
        pause &&= followPause(pause, fix, emit);
        if (!isHalted(pause)) motion = followMotion(motion, fix, emit);
    }
    const moved = { ...before, fix, outlierFilter, pause, motion };
    const state = route
        ? followRoute(route, deviationM, before, moved, emit)
        : {
              ...moved,
              deviation: isUsable(fix) ? ON_ROUTE : noteUnclearFix(moved.deviation, fix.at, emit),
          };
    return { state: watchDaylight(route, state, fix.at, emit), events };
}

/** The step for a moment with no fix. */
export function passTime(route: GuidedRoute | null, before: Guidance, now: number): Outcome {
    const events: GuidanceEvent[] = [];
    if (before.pause?.kind === 'night') return { state: before, events };
    return { state: watchDaylight(route, before, now, (event) => events.push(event)), events };
}
