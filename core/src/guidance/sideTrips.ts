import { distanceM, lngLatOf } from '../geo/point';
import { MINUTE_MS } from '../time/japanTime';
import type { Emit, EventOf } from './events';
import type { Fix } from './fix';
import { estimateDayEnd } from './outlook';
import { estimatePace } from './pace';
import type { HikePlan } from './plan';
import type { GuidedRoute } from './route';
import type { Guidance } from './state';

type SideTrip = HikePlan['sideTrips'][number];

const ASK_WITHIN_M = 50;
/** Walking this far from the branch is the answer No. */
const DECLINED_M = 150;

/** What a side trip would add at the hiker's pace, and when the day would then end. */
export function offerOf(
    route: GuidedRoute,
    state: Guidance,
    trip: SideTrip,
    now: number
): EventOf<'side-trip'> {
    const extraMinutes = Math.round(trip.extraMinutes * estimatePace(route, state));
    const dayEndsAt = estimateDayEnd(route, state, now);
    return {
        type: 'side-trip',
        name: trip.name,
        extraMinutes,
        finishAt: dayEndsAt + extraMinutes * MINUTE_MS,
    };
}

export const offeredTrip = (route: GuidedRoute, { offeredTripId }: Guidance) =>
    route.plan.sideTrips.find(({ id }) => id === offeredTripId);

export function offerSideTrips(route: GuidedRoute, state: Guidance, fix: Fix, emit: Emit) {
    const { sideTrips } = route.plan;
    const { offeredTripId, askedTripIds } = state;
    const awayM = (trip: SideTrip) =>
        Math.max(
            Math.abs(route.alongM[trip.lineIndex] - state.progress.atM),
            distanceM(route.line[trip.lineIndex], lngLatOf(fix))
        );
    if (offeredTripId !== null) {
        const offered = offeredTrip(route, state);
        return offered && awayM(offered) < DECLINED_M ? state : { ...state, offeredTripId: null };
    }
    if (state.deviation.off || state.wrongWay || !state.progress.weighedAt) return state;

    const trip = sideTrips.find(
        (candidate) => awayM(candidate) <= ASK_WITHIN_M && !askedTripIds.includes(candidate.id)
    );
    if (!trip) return state;
    emit(offerOf(route, state, trip, fix.at));
    return { ...state, offeredTripId: trip.id, askedTripIds: [...askedTripIds, trip.id] };
}
