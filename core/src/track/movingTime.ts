import { stepM } from './lines';
import type { TrackPoint } from './model';

const INTERVAL_MS = { min: 60_000, max: 180_000 };
/** Below this speed, GPS drift can look like progress, so an interval runs to its maximum. */
const UNAMBIGUOUS_WALK_MPS = 0.2;
/** A longer interval is a gap between fixes, which is more likely to hide a rest. */
const GAP_MS = 360_000;
const MIN_WALKING_MPS = { interval: 0.06, gap: 0.12 };
const MAX_DRIFT_M = 15;
/** An interval that holds both a rest and a walk is assumed to have been walked at this speed. */
const SLOW_WALK_MPS = 0.5;

/** Whether an interval is long enough for `getMovingMs` to tell a walk from a rest. */
export function isIntervalComplete(displacementM: number, durationMs: number): boolean {
    if (durationMs < INTERVAL_MS.min) return false;
    if (durationMs >= INTERVAL_MS.max) return true;
    return displacementM * 1000 >= UNAMBIGUOUS_WALK_MPS * durationMs;
}

/** The part of an interval that was spent walking. */
export function getMovingMs(displacementM: number, durationMs: number): number {
    const minWalkingMps = durationMs > GAP_MS ? MIN_WALKING_MPS.gap : MIN_WALKING_MPS.interval;
    if (displacementM * 1000 >= minWalkingMps * durationMs) return durationMs;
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
