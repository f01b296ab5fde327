import { DAY_MS, HOUR_MS } from '../time/japanTime';
import { pointCount, stepM } from './lines';
import type { Track, TrackPoint } from './model';
import { removePlaceholders } from './strayFixes';

/** A logger that is never cleared keeps years in one track; no hike has a gap this long. */
const MAX_GAP_MS = 5 * DAY_MS;
export const MAX_NIGHT_MS = 22 * HOUR_MS;
/** Further than a traverse covers while its logger is off. */
const MAX_OVERNIGHT_DISTANCE_M = 50_000;
const MIN_RECORDING_POINTS = 10;

/** False if either point has no time. */
export function isNewTrip(previous: TrackPoint, next: TrackPoint): boolean {
    if (previous.t === null || next.t === null) return false;
    const gapMs = Math.abs(next.t - previous.t);
    if (gapMs <= MAX_NIGHT_MS) return false;
    return gapMs > MAX_GAP_MS || stepM(previous, next) > MAX_OVERNIGHT_DISTANCE_M;
}

/** Clears the time of a single point that would otherwise split a trip in three. */
function clearOutlierTime(point: TrackPoint, index: number, segment: TrackPoint[]): TrackPoint {
    if (index === 0 || index === segment.length - 1) return point;
    const previous = segment[index - 1];
    const next = segment[index + 1];
    const isOutlier =
        isNewTrip(previous, point) && isNewTrip(point, next) && !isNewTrip(previous, next);
    return isOutlier ? { ...point, t: null } : point;
}

/** Splits `track` between trips, also within a segment. */
export function splitIntoTrips(track: Track): Track[] {
    const trips: Track[] = [];
    let lastTimedPoint: TrackPoint | undefined;
    for (const segment of removePlaceholders(track)) {
        const points = segment.map(clearOutlierTime);
        points.forEach((point, index) => {
            // The untimed points at the start of a segment belong to the trip that follows them.
            const reference = index === 0 ? (points.find(({ t }) => t !== null) ?? point) : point;
            if (trips.length === 0 || (lastTimedPoint && isNewTrip(lastTimedPoint, reference))) {
                trips.push([]);
            }
            const trip = trips[trips.length - 1];
            if (index === 0 || trip.length === 0) trip.push([]);
            trip[trip.length - 1].push(point);
            if (reference.t !== null) lastTimedPoint = reference;
        });
    }
    // A receiver may start a recording with the fix that it cached when it was last used.
    const startsWithCachedFix =
        trips.length > 1 &&
        pointCount(trips[0]) === 1 &&
        pointCount(trips[1]) >= MIN_RECORDING_POINTS;
    return startsWithCachedFix ? trips.slice(1) : trips;
}
