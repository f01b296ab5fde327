import { z } from 'zod';
import { metresBetween } from '../geo/point';
import type { TrackPoint } from '../track/model';

/** One reading of the phone's position. */
export const fixSchema = z.object({
    /** Milliseconds since 1970. */
    at: z.number(),
    lat: z.number(),
    lon: z.number(),
    /** Above sea level. */
    eleM: z.number().nullable(),
    accuracyM: z.number().nullable(),
});
export type Fix = z.infer<typeof fixSchema>;

/** A fix with a larger error cannot say which trail the hiker is on. */
const USABLE_ACCURACY_M = 50;

export const isUsable = (fix: Fix) => (fix.accuracyM ?? 0) <= USABLE_ACCURACY_M;

export const trackPointOf = ({ at, lat, lon, eleM }: Fix): TrackPoint => ({
    t: at,
    lat,
    lon,
    ele: eleM,
});

type Spot = Pick<Fix, 'lat' | 'lon'>;

export const metresApart = (a: Spot, b: Spot) => metresBetween(a.lon, a.lat, b.lon, b.lat);
