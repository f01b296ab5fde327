import type { Track, TrackPoint } from './model';

const NUMBERS_PER_POINT = 4;

/**
 * A track as 64-bit floats: for each segment its point count, then `t, lat, lon, ele` for each
 * point, with NaN for an unknown time or height.
 */
export function encodeTrack(track: Track): Uint8Array {
    const count = track.reduce((sum, segment) => sum + 1 + segment.length * NUMBERS_PER_POINT, 0);
    const numbers = new Float64Array(count);
    let at = 0;
    for (const segment of track) {
        numbers[at++] = segment.length;
        for (const point of segment) {
            numbers[at++] = point.t ?? NaN;
            numbers[at++] = point.lat;
            numbers[at++] = point.lon;
            numbers[at++] = point.ele ?? NaN;
        }
    }
    return new Uint8Array(numbers.buffer);
}

export function decodeTrack(bytes: Uint8Array): Track {
    // Copied, because a view of floats must start on a multiple of eight bytes.
    const numbers = new Float64Array(new Uint8Array(bytes).buffer);
    const known = (value: number) => (Number.isNaN(value) ? null : value);
    const track: Track = [];
    for (let at = 0; at < numbers.length;) {
        const pointCount = numbers[at++];
        const end = at + pointCount * NUMBERS_PER_POINT;
        if (!Number.isInteger(pointCount) || pointCount < 0 || end > numbers.length) {
            throw new Error(`A stored track has a segment of ${pointCount} points`);
        }
        const segment: TrackPoint[] = [];
        for (; at < end; at += NUMBERS_PER_POINT) {
            segment.push({
                t: known(numbers[at]),
                lat: numbers[at + 1],
                lon: numbers[at + 2],
                ele: known(numbers[at + 3]),
            });
        }
        track.push(segment);
    }
    return track;
}
