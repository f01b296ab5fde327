import { dataOf, layersOf, type MapOverlay } from '@yamashiori/app/src/interfaces/maps/mapView';
import type { AddLayerObject, GeoJSONSource, Map as GlMap } from 'maplibre-gl';

function add(map: GlMap, overlay: MapOverlay) {
    map.addSource(
        overlay.id,
        'data' in overlay
            ? { type: 'geojson', data: overlay.data }
            : {
                  type: 'raster',
                  tiles: [`${overlay.tiles}://{z}/{x}/{y}`],
                  tileSize: 256,
                  minzoom: overlay.zooms[0],
                  maxzoom: overlay.zooms[1],
              }
    );
    for (const { beforeId, ...layer } of layersOf(overlay))
        map.addLayer(layer as AddLayerObject, beforeId);
}

function remove(map: GlMap, overlay: MapOverlay) {
    for (const { id } of layersOf(overlay)) map.removeLayer(id);
    map.removeSource(overlay.id);
}

/** Touches only the overlays that differ, and says whether any did. */
export function syncOverlays(
    map: GlMap,
    drawn: readonly MapOverlay[],
    wanted: readonly MapOverlay[]
): boolean {
    const stale = new Map(drawn.map((overlay) => [overlay.id, overlay]));
    let changed = false;
    for (const overlay of wanted) {
        const before = stale.get(overlay.id);
        stale.delete(overlay.id);
        if (!before) add(map, overlay);
        else if ('data' in overlay && overlay.data !== dataOf(before))
            void map.getSource<GeoJSONSource>(overlay.id)?.setData(overlay.data);
        else continue;
        changed = true;
    }
    stale.forEach((overlay) => remove(map, overlay));
    return changed || stale.size > 0;
}
