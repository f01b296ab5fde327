import type { ComponentType } from 'react';
import type { MapViewProps } from './mapView';
import type { TileServer } from './tiles';

export interface MapAdapters {
    tileServer: TileServer;
}

export interface MapViews {
    MapView: ComponentType<MapViewProps>;
}
