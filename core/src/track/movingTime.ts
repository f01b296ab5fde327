import { stepM } from './lines';
import type { TrackPoint } from './model';

/** Within `min` a walker outruns GPS drift. On a steep climb that can take until `max`. */
const INTERVAL_MS = { min: 60_000, max: 180_000 };
const MIN_WALKING_MPS = 0.12;
const MAX_DRIFT_M = 11;
/** An interval that holds both a rest and a walk is assumed to have been walked at this speed. */
const SLOW_WALK_MPS = 0.5;

function isWalking(displacementM: number, durationMs: number): boolean {
    if (displacementM * 1000 >= MIN_WALKING_MPS * durationMs) return true;
    return displacementM > MAX_DRIFT_M && durationMs <= INTERVAL_MS.max;
}

/** Whether an interval is long enough for `getMovingMs` to tell a walk from a rest. */
export function isIntervalComplete(displacementM: number, durationMs: number): boolean {
    if (durationMs < INTERVAL_MS.min) return false;
    return durationMs >= INTERVAL_MS.max || isWalking(displacementM, durationMs);
}

/** The part of an interval that was spent walking. */
export function getMovingMs(displacementM: number, durationMs: number): number {
    if (isWalking(displacementM, durationMs)) return durationMs;
    return displacementM > MAX_DRIFT_M ? (displacementM / SLOW_WALK_MPS) * 1000 : 0;
}

export function sumMovingMs(segment: readonly TrackPoint[]): number {
    let totalMs = 0;
    let intervalStart: TrackPoint | null = null;
    for (let index = 0; index < segment.length; index++) {
        const point = segment[index];
        if (point.t === null) continue;
        const durationMs = point.t - (intervalStart?.t ?? Infinity);
        if (intervalStart && durationMs >= 0) {
            const displacementM = stepM(intervalStart, point);
            const isLastPoint = index === segment.length - 1;
            if (!isLastPoint && !isIntervalComplete(displacementM, durationMs)) continue;
            totalMs += getMovingMs(displacementM, durationMs);
        }
        intervalStart = point;
    }
    return totalMs;
}
