import { METRES_PER_DEGREE, type LngLat } from '../geo/point';

export type DrawnLine = [lon: number, lat: number][];

/**
 * A line as GeoJSON allows it, without heights (which may be null), and without the vertices that
 * lie within `toleranceM` of the one before. Both ends stay, so that trails still meet.
 */
export function drawnLine(line: readonly LngLat[], toleranceM = 0): DrawnLine {
    const tolerance = toleranceM / METRES_PER_DEGREE;
    const drawn: DrawnLine = [];
    let lon = Infinity;
    let lat = Infinity;
    for (let i = 0, last = line.length - 1; i <= last; i++) {
        const point = line[i];
        if (i < last && Math.abs(point[0] - lon) + Math.abs(point[1] - lat) < tolerance) continue;
        lon = point[0];
        lat = point[1];
        drawn.push([lon, lat]);
    }
    return drawn;
}
