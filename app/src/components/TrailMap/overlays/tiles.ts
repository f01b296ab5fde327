import { containsBounds } from '@yamashiori/core/geo/bounds';
import { AREA_ZOOMS, type MapArea } from '@yamashiori/core/tiles/area';
import { tileZoomAt } from '@yamashiori/core/tiles/tile';
import type { MapLayer, MapOverlay, MapViewport } from '../../../interfaces/maps/mapView';
import { ONLINE_ZOOMS } from '../../../interfaces/maps/tiles';
import type { Level } from '../mapBase';

const raster = (level: Level): MapLayer => ({
    type: 'raster',
    beforeId: level,
    paint: { 'raster-fade-duration': 0 },
});

const ONLINE: MapOverlay = {
    id: 'online',
    tiles: 'online',
    zooms: ONLINE_ZOOMS,
    layers: [raster('onlineTiles')],
};

/**
 * Inside a downloaded area the network is left alone. Elsewhere three layers are stacked, because
 * a renderer fills a missing tile from a coarser one, which would blur a sharp tile beneath it:
 * all that is saved, then the online map, then the saved tiles of just the level in view.
 */
export function tileOverlays(
    ready: readonly MapArea[],
    { bounds, zoom }: MapViewport
): MapOverlay[] {
    if (ready.length === 0) return [ONLINE];

    // A renderer remembers which tiles were missing, so a finished download needs a new source.
    const edition = ready.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
    const saved: MapOverlay = {
        id: `saved-${edition}`,
        tiles: 'saved',
        zooms: AREA_ZOOMS,
        layers: [raster('savedTiles')],
    };
    const [coarsest, deepest] = AREA_ZOOMS;
    const z = Math.min(tileZoomAt(zoom), deepest);
    if (z < coarsest) return [saved, ONLINE];
    if (ready.some(({ bbox }) => containsBounds(bbox, bounds))) return [saved];

    const layers = [{ ...raster('sharpTiles'), ...(z < deepest && { maxzoom: z - 0.5 }) }];
    return [saved, ONLINE, { id: `sharp-${z}-${edition}`, tiles: 'saved', zooms: [z, z], layers }];
}
