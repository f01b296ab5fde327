import type { TrailKind } from '../catalog/model';
import { distanceM, type Position } from '../geo/point';

/** Minutes for each unit of a walk's `Exertion`. */
export interface Pace {
    pathKm: number;
    roadKm: number;
    climbKm: number;
    thinAirKm: number;
}
export type Exertion = Pace;

/** Fitted to the prefectures' published hours; the catalog builder prints a fresh fit. */
export const STANDARD_PACE: Pace = { pathKm: 14.5, roadKm: 12, climbKm: 156, thinAirKm: 47 };

const DESCENT_SHARE = 0.45;
/** Going down a slope gentler than this is no slower than level ground. */
const EASY_DESCENT = 0.05;
const THIN_AIR_FROM_M = 1000;
const THIN_AIR_FULL_M = 2600;
const CLIMB_WEIGHT: Record<TrailKind, number> = {
    path: 1,
    chain: 1.4,
    forest_road: 0.7,
    paved: 0.7,
};

/** What a walk asks of the hiker. Where a height is unknown the ground counts as level. */
export function exertionOf(line: readonly Position[], kind: TrailKind, reversed = false): Exertion {
    let lengthM = 0;
    let climbM = 0;
    let thinAirM = 0;
    for (let i = 1; i < line.length; i++) {
        const from = line[i - 1];
        const to = line[i];
        const runM = distanceM(from, to);
        lengthM += runM;
        if (from[2] === null || to[2] === null) continue;
        const riseM = reversed ? from[2] - to[2] : to[2] - from[2];
        const stepM = riseM > 0 ? riseM : (-riseM - EASY_DESCENT * runM) * DESCENT_SHARE;
        if (stepM <= 0) continue;
        climbM += stepM;
        const aboveM = Math.min((from[2] + to[2]) / 2, THIN_AIR_FULL_M) - THIN_AIR_FROM_M;
        if (aboveM > 0) thinAirM += (stepM * aboveM) / 1000;
    }
    const onRoad = kind === 'paved' || kind === 'forest_road';
    return {
        pathKm: onRoad ? 0 : lengthM / 1000,
        roadKm: onRoad ? lengthM / 1000 : 0,
        climbKm: (climbM * CLIMB_WEIGHT[kind]) / 1000,
        thinAirKm: (thinAirM * CLIMB_WEIGHT[kind]) / 1000,
    };
}

export function minutesAt(pace: Pace, exertion: Exertion): number {
    return (
        pace.pathKm * exertion.pathKm +
        pace.roadKm * exertion.roadKm +
        pace.climbKm * exertion.climbKm +
        pace.thinAirKm * exertion.thinAirKm
    );
}

/** Course time without rests. The minutes of a line's parts add up to those of the whole. */
export function walkingMinutes(line: readonly Position[], kind: TrailKind, reversed = false) {
    return minutesAt(STANDARD_PACE, exertionOf(line, kind, reversed));
}
