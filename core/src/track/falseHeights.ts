import { stepM } from './lines';
import type { TrackPoint } from './model';

const LOWEST_LAND_M = -450;
const HIGHEST_LAND_M = 9000;
const CLIFF_M = 50;

/**
 * Marks as unknown the heights that loggers write when they have none: a value off the scale, zero
 * throughout, or zeros that the ground beside them could reach only by a cliff.
 */
export function forgetFalseHeights(points: TrackPoint[]): void {
    let before: TrackPoint | undefined;
    let zeros: TrackPoint[] = [];
    const isShore = (zero: TrackPoint, land?: TrackPoint) =>
        !!land && (land.ele ?? 0) < Math.max(CLIFF_M, stepM(zero, land));
    const judgeZeros = (after?: TrackPoint) => {
        if (!isShore(zeros[0], before) && !isShore(zeros[zeros.length - 1], after)) {
            for (const zero of zeros) zero.ele = null;
        }
        zeros = [];
    };
    for (let i = 0; i < points.length; i++) {
        const point = points[i];
        if (point.ele === null) continue;
        if (point.ele === 0) zeros.push(point);
        else if (point.ele < LOWEST_LAND_M || point.ele > HIGHEST_LAND_M) point.ele = null;
        else {
            if (zeros.length > 0) judgeZeros(point);
            before = point;
        }
    }
    if (zeros.length > 0) judgeZeros();
}
