/** Longitude and latitude in degrees. Anything that follows them is ignored. */
export type LngLat = readonly [lon: number, lat: number, ...rest: unknown[]];

/** A vertex of a line. An unknown height is null, never zero. */
export type Position = [lon: number, lat: number, eleM: number | null];

export const RADIANS_PER_DEGREE = Math.PI / 180;
const EARTH_RADIUS_M = 6_371_008.8;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export function lngLatOf(point: { lon: number; lat: number }): [lon: number, lat: number] {
    return [point.lon, point.lat];
}

/** Ground distance on a local flat projection: within 0.1% of the sphere up to 500 km. */
export function metresBetween(lonA: number, latA: number, lonB: number, latB: number): number {
    const east = (lonB - lonA) * Math.cos(((latA + latB) / 2) * RADIANS_PER_DEGREE);
    const north = latB - latA;
    return Math.sqrt(east * east + north * north) * METRES_PER_DEGREE;
}

export function distanceM(a: LngLat, b: LngLat): number {
    return metresBetween(a[0], a[1], b[0], b[1]);
}

/** Degrees clockwise from true north, from 0 up to 360. */
export function bearingDeg(from: LngLat, to: LngLat): number {
    const east = (to[0] - from[0]) * Math.cos(from[1] * RADIANS_PER_DEGREE);
    return (Math.atan2(east, to[1] - from[1]) / RADIANS_PER_DEGREE + 360) % 360;
}

export function offsetBy(point: LngLat, eastM: number, northM: number): [lon: number, lat: number] {
    const metresPerLon = METRES_PER_DEGREE * Math.cos(point[1] * RADIANS_PER_DEGREE);
    return [point[0] + eastM / metresPerLon, point[1] + northM / METRES_PER_DEGREE];
}
