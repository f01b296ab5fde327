import Flatbush from 'flatbush';
import { boundsAround } from '../geo/bounds';
import type { LngLat } from '../geo/point';

/** The indexes of the points in a square round a place. */
export type PointFinder = (place: LngLat, radiusM: number) => number[];

export function pointFinder(points: readonly LngLat[]): PointFinder {
    if (points.length === 0) return () => [];
    const index = new Flatbush(points.length);
    for (const point of points) index.add(point[0], point[1]);
    index.finish();
    return (place, radiusM) => index.search(...boundsAround(place, radiusM));
}
