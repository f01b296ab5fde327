import type { TrackPoint } from '../model';

export const DAWN = Date.parse('2025-08-01T05:00:00+09:00');

export const point = (lat: number, ele: number | null = null, minute?: number): TrackPoint => ({
    t: minute === undefined ? null : DAWN + minute * 60_000,
    lat,
    lon: 138,
    ele,
});

interface Leg {
    seconds: number;
    northMps?: number;
    riseMps?: number;
}

/** A fix every `everyS` seconds along legs that follow one another, from 36° N at 1,000 m. */
export function recording(legs: Leg[], everyS = 5): TrackPoint[] {
    const points = [{ t: DAWN, lat: 36, lon: 138, ele: 1000 }];
    for (const { seconds, northMps = 0, riseMps = 0 } of legs) {
        for (let done = 0; done < seconds; done += everyS) {
            const { t, lat, lon, ele } = points[points.length - 1];
            points.push({
                t: t + everyS * 1000,
                lat: lat + (northMps * everyS) / 111_195,
                lon,
                ele: ele + riseMps * everyS,
            });
        }
    }
    return points;
}
