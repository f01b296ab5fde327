import { pacer } from '@yamashiori/core/formats/pacing';
import type { LngLatBounds } from '@yamashiori/core/geo/bounds';
import type { Catalog } from '../../storage/catalog/catalog';

/** The width of the cells that the catalog reads and keeps. */
const STEP_DEG = 0.05;

/** Has the catalog read a box cell by cell, so that the screen can draw and take taps meanwhile. */
export async function readAhead(
    catalog: Catalog,
    [west, south, east, north]: LngLatBounds
): Promise<void> {
    const pause = pacer({});
    for (let x = west; x < east + STEP_DEG; x += STEP_DEG) {
        for (let y = south; y < north + STEP_DEG; y += STEP_DEG) {
            const [lon, lat] = [Math.min(x, east), Math.min(y, north)];
            await catalog.trailsIn([lon, lat, lon, lat]);
            await catalog.placesIn([lon, lat, lon, lat]);
            await pause(0);
        }
    }
}
