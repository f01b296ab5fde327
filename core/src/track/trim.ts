import { MINUTE_MS } from '../time/japanTime';
import { stepM } from './lines';
import type { Track, TrackPoint } from './model';

/** The first and last point to keep, counted through all segments. */
export type TrackRange = [first: number, last: number];

const DRIVING_MPS = 5;
/** A stretch on foot that is this small beside the longest is a stop on the drive. */
const STOP_SHARE = 0.2;

export function sliceTrack(track: Track, [first, last]: TrackRange): Track {
    let before = 0;
    return track.flatMap((segment) => {
        const kept = segment.slice(Math.max(0, first - before), Math.max(0, last + 1 - before));
        before += segment.length;
        return kept.length > 0 ? [kept] : [];
    });
}

function isDriven(from: TrackPoint, to: TrackPoint): boolean {
    const spanMs = (to.t ?? NaN) - (from.t ?? NaN);
    return spanMs > 0 && stepM(from, to) * 1000 > DRIVING_MPS * spanMs;
}

/** The part between the drive there and the drive home; null if the track has neither. */
export function rangeOnFoot(track: Track): TrackRange | null {
    const points = track.flat();
    const walks = [{ first: 0, last: 0, lengthM: 0 }];
    for (let from = 0, to = 1; to < points.length; to++) {
        const spanMs = (points[to].t ?? NaN) - (points[from].t ?? NaN);
        if (spanMs < MINUTE_MS && to < points.length - 1) continue;
        const walk = walks[walks.length - 1];
        if (isDriven(points[from], points[to])) walks.push({ first: to, last: to, lengthM: 0 });
        else {
            walk.last = to;
            walk.lengthM += stepM(points[from], points[to]);
        }
        from = to;
    }
    const longestM = walks.reduce((most, { lengthM }) => Math.max(most, lengthM), 0);
    if (longestM === 0) return null;
    const hike = walks.filter(({ lengthM }) => lengthM >= longestM * STOP_SHARE);
    const [first, last] = [hike[0].first, hike[hike.length - 1].last];
    return first === 0 && last === points.length - 1 ? null : [first, last];
}
