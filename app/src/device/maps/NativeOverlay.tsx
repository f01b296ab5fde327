import { GeoJSONSource, Layer, RasterSource } from '@maplibre/maplibre-react-native';
import { memo } from 'react';
import { dataOf, layersOf, type MapOverlay } from '../../interfaces/maps/mapView';
import { SAVED_TILE_PATH } from '../../interfaces/maps/tiles';
import { templateUri } from './folder';
import { GSI_TILE_URL } from './gsiTiles';

function Overlay({ overlay }: { overlay: MapOverlay }) {
    const layers = layersOf(overlay).map((layer) => <Layer key={layer.id} {...layer} />);
    if ('data' in overlay)
        return (
            <GeoJSONSource id={overlay.id} data={overlay.data}>
                {layers}
            </GeoJSONSource>
        );
    return (
        <RasterSource
            id={overlay.id}
            tiles={[overlay.tiles === 'saved' ? templateUri(SAVED_TILE_PATH) : GSI_TILE_URL]}
            tileSize={256}
            minzoom={overlay.zooms[0]}
            maxzoom={overlay.zooms[1]}
        >
            {layers}
        </RasterSource>
    );
}

/** A source serialises its data on every render, so it is rendered only for new data. */
export const NativeOverlay = memo(
    Overlay,
    (before, after) => dataOf(before.overlay) === dataOf(after.overlay)
);
