import type { Track, TrackPoint } from '../track/model';

/** A track as it leaves the phone: segments of `[t, lat, lon, ele]`, with null for the unknown. */
export function trackToJson(track: Track): string {
    return JSON.stringify(
        track.map((segment) => segment.map(({ t, lat, lon, ele }) => [t, lat, lon, ele]))
    );
}

function listOf(value: unknown): unknown[] {
    if (!Array.isArray(value)) throw new Error(`A track holds ${String(value)} in place of a list`);
    return value;
}

function numberOf(value: unknown): number {
    if (typeof value !== 'number') throw new Error(`A track point holds ${String(value)}`);
    return value;
}

// Checked without a schema, which on a phone would take seconds over a long track.
function pointOf(value: unknown): TrackPoint {
    const numbers = listOf(value);
    return {
        t: numbers[0] === null ? null : numberOf(numbers[0]),
        lat: numberOf(numbers[1]),
        lon: numberOf(numbers[2]),
        ele: numbers[3] === null ? null : numberOf(numbers[3]),
    };
}

export function trackFromJson(text: string): Track {
    return listOf(JSON.parse(text)).map((segment) => listOf(segment).map(pointOf));
}
