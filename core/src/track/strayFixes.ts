import { stepM } from './lines';
import type { Track, TrackPoint } from './model';

/** A logger without a clock writes the epoch of its platform: year 1, 1901, 1970, 1980 or 1989. */
const EARLIEST_VALID_TIME = Date.UTC(1990, 0, 2);
const MIN_SPIKE_DISTANCE_M = 200;
const MIN_SPIKE_SPEED_MPS = 10;
/** The distance between a spike's two neighbours, as a fraction of the distance to the spike. */
const MAX_SPIKE_BASE_RATIO = 0.25;

const hasPosition = ({ lat, lon }: TrackPoint) => lat !== 0 || lon !== 0;

function clearInvalidTime(point: TrackPoint): TrackPoint {
    return point.t !== null && point.t < EARLIEST_VALID_TIME ? { ...point, t: null } : point;
}

/** Removes the position 0, 0 and the epoch times that a logger writes before its first fix. */
export function removePlaceholders(track: Track): Track {
    return track
        .map((segment) => segment.filter(hasPosition).map(clearInvalidTime))
        .filter((segment) => segment.length > 0);
}

function isSpike(previous: TrackPoint, point: TrackPoint, next: TrackPoint): boolean {
    if (previous.t === null || next.t === null) return false;
    const distanceM = stepM(previous, point);
    if (distanceM < MIN_SPIKE_DISTANCE_M) return false;
    const elapsedSeconds = (next.t - previous.t) / 1000;
    return (
        elapsedSeconds > 0 &&
        2 * distanceM > MIN_SPIKE_SPEED_MPS * elapsedSeconds &&
        stepM(previous, next) < MAX_SPIKE_BASE_RATIO * distanceM
    );
}

/** Removes each single fix that jumps away and back faster than a hiker can move. */
export function removeSpikes(segment: TrackPoint[]): TrackPoint[] {
    const lastIndex = segment.length - 1;
    return segment.filter(
        (point, index) =>
            index === 0 ||
            index === lastIndex ||
            !isSpike(segment[index - 1], point, segment[index + 1])
    );
}
