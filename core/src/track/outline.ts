import { boundsOf } from '../geo/bounds';
import { lngLatOf, RADIANS_PER_DEGREE } from '../geo/point';
import { pointCount } from './lines';
import type { Track } from './model';

export const OUTLINE_SIZE = 100;
const VERTICES = 80;

/** The track's shape as an SVG path, centred in a square: small enough for every row of a list. */
export function outlineOf(track: Track): string {
    const every = Math.ceil(pointCount(track) / VERTICES);
    const lines = track
        .filter((segment) => segment.length >= every)
        .map((segment) =>
            segment.filter((_, i) => i % every === 0 || i === segment.length - 1).map(lngLatOf)
        );
    const [west, south, east, north] = boundsOf(lines.flat());
    const lonScale = Math.cos(north * RADIANS_PER_DEGREE);
    const span = Math.max((east - west) * lonScale, north - south);
    if (!(span > 0)) return '';
    const place = (fromCentre: number) => Math.round((0.5 + fromCentre / span) * OUTLINE_SIZE);
    const vertex = ([lon, lat]: number[]) =>
        `${place((lon - (west + east) / 2) * lonScale)} ${place((south + north) / 2 - lat)}`;
    return lines.map((line) => `M${line.map(vertex).join('L')}`).join('');
}
