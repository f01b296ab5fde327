import { z } from 'zod';
import { distanceM, lngLatOf } from '../geo/point';
import { metresApart, type Fix } from './fix';
import type { IndexedLine, Pass } from './passes';

/**
 * Where on the route the hiker is. The nearest point cannot tell the way up from the way down, so
 * each pass is kept as a guess with the cost of the best story that leads to it (Viterbi's method).
 * Walking forward is free, a metre backward costs 1, and a leap costs up to `LEAP_COST`.
 */
export const progressSchema = z.object({
    atM: z.number(),
    guesses: z.array(z.object({ atM: z.number(), cost: z.number() })).min(1),
    /** Where the guesses were last weighed; null until the hiker has reached the route. */
    weighedAt: z.object({ lat: z.number(), lon: z.number() }).nullable(),
});
type Progress = z.infer<typeof progressSchema>;

/** A hiker on a round trip is on the way down after walking back this far, plus `SWITCH_COST`. */
const LEAP_COST = 135;
/** Hysteresis: a distant guess replaces the current one only if it is cheaper by this much. */
const SWITCH_COST = 20;
const HALF_COST_LEAP_M = 100;
/** Guesses are weighed once a stride, so that jitter during a rest adds up to nothing. */
const STRIDE_M = 20;
/** Neither the line nor a fix is more exact than this. */
const NOISE_M = 15;
const MOST_GUESSES = 6;
/** Someone who joins a round trip part-way is taken to be going up until they show otherwise. */
const LATER_PASS_COST = 60;
/** A loop's car park often lies on its last leg. */
const NEAR_START_M = 400;

/** Within this distance of the route's start or finish, a hike begins or ends there. */
export const getEndpointRadiusM = ({ lengthM }: IndexedLine) => Math.min(NEAR_START_M, lengthM / 4);

export function progressFrom(atM: number): Progress {
    return { atM, guesses: [{ atM, cost: 0 }], weighedAt: null };
}

/** The most trail that can lie between two fixes this far apart, without a shortcut. */
export const windingM = (straightM: number) => 2 * straightM + NOISE_M;

function moveCost(advanceM: number, straightM: number): number {
    const walkableM = windingM(straightM);
    const leapM = Math.max(0, Math.abs(advanceM) - walkableM);
    const backwardM = advanceM < 0 ? Math.min(-advanceM, straightM) : 0;
    return backwardM + (LEAP_COST * leapM) / (leapM + HALF_COST_LEAP_M);
}

const distanceCost = (offM: number) => 0.05 * offM + 0.3 * Math.max(0, offM - NOISE_M);

function passesToJoin(route: IndexedLine, passes: Pass[], fix: Fix): Pass[] {
    const nearM = getEndpointRadiusM(route);
    if (distanceM(route.line[0], lngLatOf(fix)) > nearM) return passes;
    return passes.filter((pass) => pass.atM < route.lengthM - nearM);
}

/** `guesses` must be sorted by cost. */
function selectPositionM(guesses: Progress['guesses'], currentM: number): number {
    const maxCost = guesses[0].cost + SWITCH_COST;
    for (const { atM, cost } of guesses) {
        if (cost <= maxCost && Math.abs(atM - currentM) <= HALF_COST_LEAP_M) return atM;
    }
    return guesses[0].atM;
}

/** Moves the progress to the likeliest of the passes near a fix. With none, it stays. */
export function followProgress(
    route: IndexedLine,
    progress: Progress,
    passes: Pass[],
    fix: Fix
): Progress {
    const { weighedAt } = progress;
    const possible = weighedAt ? passes : passesToJoin(route, passes, fix);
    if (possible.length === 0) return progress;

    const straightM = weighedAt ? metresApart(weighedAt, fix) : 0;
    const guesses = possible
        .map(({ atM, distanceM: offM }) => {
            let cost = Infinity;
            for (const before of progress.guesses) {
                cost = Math.min(cost, before.cost + moveCost(atM - before.atM, straightM));
            }
            if (!weighedAt && atM - possible[0].atM > NEAR_START_M) cost += LATER_PASS_COST;
            return { atM, cost: cost + distanceCost(offM) };
        })
        .sort((a, b) => a.cost - b.cost || a.atM - b.atM);
    const best = guesses[0];
    const selectedM = weighedAt ? selectPositionM(guesses, progress.atM) : best.atM;
    if (weighedAt && straightM < STRIDE_M) return { ...progress, atM: selectedM };
    return {
        atM: selectedM,
        guesses: guesses
            .slice(0, MOST_GUESSES)
            .map(({ atM, cost }) => ({ atM, cost: cost - best.cost })),
        weighedAt: { lat: fix.lat, lon: fix.lon },
    };
}
