import { HOUR_MS, MINUTE_MS } from '../time/japanTime';
import { distancesAlong, pointCount, stepM } from './lines';
import type { Track, TrackPoint } from './model';
import { removeSpikes } from './strayFixes';

/** No one on foot keeps up 1,600 m an hour uphill, or 3,200 m an hour downhill. */
const RIDE_RISE_MPS = 0.45;
const RIDE_FALL_MPS = 0.9;
/** Slower than this over the ground, a change of height is the receiver finding its fix. */
const RIDE_SPEED_MPS = 1.2;
const RIDE_HEIGHT_M = 80;
/** A cable is straight, which a ski run or a scree run is not. */
const RIDE_STRAIGHTNESS = 0.93;
const NIGHT_MS = 8 * HOUR_MS;
/** Up to here, a night's gap is the walk to the inn. */
const NIGHT_WALK_M = 1000;

type Span = [first: number, last: number];

export function movesLikeRide(from: TrackPoint, to: TrackPoint): boolean {
    if (from.t === null || to.t === null || from.ele === null || to.ele === null) return false;
    const seconds = (to.t - from.t) / 1000;
    const riseM = to.ele - from.ele;
    return (
        seconds > 0 &&
        (riseM > RIDE_RISE_MPS * seconds || -riseM > RIDE_FALL_MPS * seconds) &&
        stepM(from, to) > RIDE_SPEED_MPS * seconds
    );
}

function isCable(segment: TrackPoint[], [first, last]: Span): boolean {
    const lengthM = distancesAlong(segment.slice(first, last + 1))[last - first];
    const heightM = Math.abs((segment[last].ele ?? 0) - (segment[first].ele ?? 0));
    return (
        heightM >= RIDE_HEIGHT_M &&
        stepM(segment[first], segment[last]) >= RIDE_STRAIGHTNESS * lengthM
    );
}

/** A minute that ends on the cable may begin on the platform: gives those steps back. */
function tighten(segment: TrackPoint[], [first, last]: Span): Span {
    while (first < last && !movesLikeRide(segment[first], segment[first + 1])) first++;
    while (first < last && !movesLikeRide(segment[last - 1], segment[last])) last--;
    return [first, last];
}

/** Judged a minute at a time, because single steps are too noisy. */
function ridesIn(segment: TrackPoint[]): Span[] {
    const spans: Span[] = [];
    let first = 0;
    for (let last = 1; last < segment.length; last++) {
        const minuteBefore = (segment[last].t ?? Infinity) - MINUTE_MS;
        while (first + 1 < last && (segment[first + 1].t ?? 0) <= minuteBefore) first++;
        if (!movesLikeRide(segment[first], segment[last])) continue;
        const open = spans[spans.length - 1];
        if (open && open[1] >= first) open[1] = last;
        else spans.push([first, last]);
    }
    return spans.map((span) => tighten(segment, span)).filter((span) => isCable(segment, span));
}

function transfersIn(segment: TrackPoint[]): Span[] {
    const spans: Span[] = [];
    for (let i = 1; i < segment.length; i++) {
        const gapMs = (segment[i].t ?? NaN) - (segment[i - 1].t ?? NaN);
        if (gapMs >= NIGHT_MS && stepM(segment[i - 1], segment[i]) > NIGHT_WALK_M) {
            spans.push([i - 1, i]);
        }
    }
    return spans;
}

function without(track: Track, spansIn: (segment: TrackPoint[]) => Span[]): Track {
    return track.flatMap((segment) => {
        const parts: Track = [];
        let start = 0;
        for (const [first, last] of spansIn(segment)) {
            parts.push(segment.slice(start, first + 1));
            start = last;
        }
        return [...parts, start === 0 ? segment : segment.slice(start)];
    });
}

/**
 * The track without spikes, and with a gap wherever it rode a ropeway or moved on overnight. One
 * that would be a ride from end to end is a drawn route with made-up times, and stays whole.
 */
export function walkedParts(track: Track): Track {
    const days = without(track.map(removeSpikes), transfersIn).filter(
        (segment) => segment.length > 0
    );
    const walked = without(days, ridesIn);
    return pointCount(walked) > walked.length ? walked : days;
}
