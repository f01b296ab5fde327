import type { MapAdapters, MapViews } from '../../interfaces/maps';
import { createMapsFolder } from './folder';
import { gsiTiles } from './gsiTiles';
import { NativeMapView } from './NativeMapView';

export const mapAdapters: MapAdapters = {
    tileServer: {
        async get(tile, signal) {
            await createMapsFolder();
            return gsiTiles.get(tile, signal);
        },
    },
};

export const mapViews: MapViews = { MapView: NativeMapView };
