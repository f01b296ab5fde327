import { offsetBy, type LngLat } from './point';

export type LngLatBounds = [west: number, south: number, east: number, north: number];

export function boundsOf(points: readonly LngLat[]): LngLatBounds {
    const bounds: LngLatBounds = [Infinity, Infinity, -Infinity, -Infinity];
    for (const point of points) {
        if (point[0] < bounds[0]) bounds[0] = point[0];
        if (point[1] < bounds[1]) bounds[1] = point[1];
        if (point[0] > bounds[2]) bounds[2] = point[0];
        if (point[1] > bounds[3]) bounds[3] = point[1];
    }
    return bounds;
}

/** Widens the box by at least `marginM` on every side. Degrees are shortest on its north edge. */
export function padBounds([west, south, east, north]: LngLatBounds, marginM: number): LngLatBounds {
    const [newEast, newNorth] = offsetBy([east, north], marginM, marginM);
    return [west - (newEast - east), south - (newNorth - north), newEast, newNorth];
}

export function boundsAround(point: LngLat, radiusM: number): LngLatBounds {
    return padBounds(boundsOf([point]), radiusM);
}

export function joinBounds(a: LngLatBounds, b: LngLatBounds): LngLatBounds {
    return [Math.min(a[0], b[0]), Math.min(a[1], b[1]), Math.max(a[2], b[2]), Math.max(a[3], b[3])];
}

export function containsBounds(outer: LngLatBounds, inner: LngLatBounds): boolean {
    return (
        outer[0] <= inner[0] && outer[1] <= inner[1] && outer[2] >= inner[2] && outer[3] >= inner[3]
    );
}

export function containsPoint(bounds: LngLatBounds, [lon, lat]: LngLat): boolean {
    return containsBounds(bounds, [lon, lat, lon, lat]);
}

export function boundsOverlap(a: LngLatBounds, b: LngLatBounds): boolean {
    return a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];
}
