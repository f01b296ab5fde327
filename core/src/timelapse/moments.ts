import { indexAtOrBefore, interpolate } from '../geo/line';
import type { Position } from '../geo/point';
import { distancesAlong, linesOf } from '../track/lines';
import type { Track } from '../track/model';

export interface Moment {
    segment: number;
    /** How many of that segment's points lie behind. */
    passed: number;
    position: Position;
    t: number | null;
    progress: number;
}

/**
 * `count` moments from a track's first point to its last, evenly spaced by distance, so that a
 * lunch or a night does not stall the film. No segment may be empty.
 */
export function momentsOf(track: Track, count: number): Moment[] {
    const lines = linesOf(track);
    const along = track.map(distancesAlong);
    let totalM = 0;
    const startsM = along.map((alongM) => {
        const startM = totalM;
        totalM += alongM[alongM.length - 1];
        return startM;
    });

    return Array.from({ length: count }, (_, frame) => {
        const progress = frame / (count - 1);
        const atM = frame === 0 ? -1 : progress === 1 ? Infinity : progress * totalM;
        const segment = indexAtOrBefore(startsM, atM);
        const alongM = along[segment];
        const withinM = atM - startsM[segment];
        const from = indexAtOrBefore(alongM, withinM);
        const to = Math.min(from + 1, alongM.length - 1);
        const stepM = alongM[to] - alongM[from];
        const fraction = stepM > 0 ? Math.max(0, (withinM - alongM[from]) / stepM) : 0;
        const [leftAt, arrivedAt] = [track[segment][from].t, track[segment][to].t];
        const line = lines[segment];
        return {
            segment,
            passed: from + 1,
            position: fraction === 0 ? line[from] : interpolate(line[from], line[to], fraction),
            t: leftAt === null ? null : leftAt + ((arrivedAt ?? leftAt) - leftAt) * fraction,
            progress,
        };
    });
}
