import { metresBetween, type Position } from '../geo/point';
import type { Track, TrackPoint } from './model';

export function linesOf(track: Track): Position[][] {
    return track.map((segment) => segment.map((point) => [point.lon, point.lat, point.ele]));
}

/** A line as a track of one segment, without times. */
export function trackOf(line: readonly Position[]): Track {
    return [line.map(([lon, lat, ele]) => ({ t: null, lat, lon, ele }))];
}

export function pointCount(track: Track): number {
    return track.reduce((sum, segment) => sum + segment.length, 0);
}

export function stepM(from: TrackPoint, to: TrackPoint): number {
    return metresBetween(from.lon, from.lat, to.lon, to.lat);
}

/** The distance from a segment's start to each of its points. */
export function distancesAlong(segment: readonly TrackPoint[]): Float64Array {
    const alongM = new Float64Array(segment.length);
    for (let i = 1; i < segment.length; i++) {
        alongM[i] = alongM[i - 1] + stepM(segment[i - 1], segment[i]);
    }
    return alongM;
}
