import type { LngLatBounds } from '../geo/bounds';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, type LngLat } from '../geo/point';

export interface Size {
    width: number;
    height: number;
}

/** A north-up window on the Web Mercator plane. At zoom 0 the world is 512 points wide. */
export interface MapFrame extends Size {
    center: [lon: number, lat: number];
    zoom: number;
}

const worldPoints = (zoom: number) => 512 * 2 ** zoom;

/** The plane runs from 0 to 1, west to east and north to south. */
export const planeX = (lon: number) => (lon + 180) / 360;
export const planeY = (lat: number) =>
    (1 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / Math.PI) / 2;
const lonAt = (x: number) => x * 360 - 180;
export const latAt = (y: number) =>
    Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS_PER_DEGREE;

export function metresPerPoint(lat: number, zoom: number): number {
    return (360 * METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE)) / worldPoints(zoom);
}

/** The closest frame of this size, up to `maxZoom`, that shows all of `bounds`. */
export function frameAround(bounds: LngLatBounds, size: Size, maxZoom: number): MapFrame {
    const [west, south, east, north] = bounds;
    const scale = Math.min(
        size.width / (planeX(east) - planeX(west)),
        size.height / (planeY(south) - planeY(north))
    );
    return {
        width: size.width,
        height: size.height,
        center: [(west + east) / 2, latAt((planeY(south) + planeY(north)) / 2)],
        zoom: Math.min(Math.log2(scale / worldPoints(0)), maxZoom),
    };
}

/** Where the plane lies under a frame: its width, and the frame's top left corner, in points. */
export function planeUnder({ center, zoom, width, height }: MapFrame) {
    const scale = worldPoints(zoom);
    return {
        scale,
        left: planeX(center[0]) * scale - width / 2,
        top: planeY(center[1]) * scale - height / 2,
    };
}

/** Gives a place's distance in points from the frame's top left corner. */
export function projectionOf(frame: MapFrame): (point: LngLat) => [x: number, y: number] {
    const { scale, left, top } = planeUnder(frame);
    return (point) => [planeX(point[0]) * scale - left, planeY(point[1]) * scale - top];
}

export function boundsOfFrame(frame: MapFrame): LngLatBounds {
    const { scale, left, top } = planeUnder(frame);
    return [
        lonAt(left / scale),
        latAt((top + frame.height) / scale),
        lonAt((left + frame.width) / scale),
        latAt(top / scale),
    ];
}
