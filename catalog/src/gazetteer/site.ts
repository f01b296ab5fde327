import type { PlaceKind } from '@yamashiori/core/catalog/model';
import { boundsAround } from '@yamashiori/core/geo/bounds';
import { metresBetween } from '@yamashiori/core/geo/point';
import Flatbush from 'flatbush';
import { sortedBy } from '../collections';

export interface Located {
    lon: number;
    lat: number;
}

/** The catalog's places, and things that only help to find or to name a trailhead. */
export type SiteKind =
    | PlaceKind
    | 'summit'
    | 'shelter'
    | 'toilets'
    | 'sign'
    | 'gate'
    | 'lodging'
    | 'locality'
    | 'sight'
    | 'shrine'
    | 'hamlet'
    | 'label';

export interface Site extends Located {
    kind: SiteKind;
    name: string | null;
    reading: string | null;
    eleM: number | null;
    /** Derived from the published routes. It helps to trace them, and is no input of the trailhead model. */
    fromPublishedRoutes?: boolean;
}

const ARRIVALS: readonly SiteKind[] = ['trailhead', 'parking', 'bus', 'station', 'ropeway'];
export const isArrival = ({ kind }: Site) => ARRIVALS.includes(kind);

export const metresApart = (a: Located, b: Located) => metresBetween(a.lon, a.lat, b.lon, b.lat);

/** Finds the points within a distance, nearest first. */
export type Nearby<Point> = (centre: Located, radiusM: number) => Point[];

export function indexPoints<Point extends Located>(points: readonly Point[]): Nearby<Point> {
    if (points.length === 0) return () => [];
    const index = new Flatbush(points.length);
    for (const { lon, lat } of points) index.add(lon, lat);
    index.finish();
    return (centre, radiusM) =>
        sortedBy(
            index
                .search(...boundsAround([centre.lon, centre.lat], radiusM))
                .map((found) => points[found])
                .filter((point) => metresApart(centre, point) <= radiusM),
            (point) => metresApart(centre, point)
        );
}
