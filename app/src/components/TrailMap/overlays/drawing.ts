import type { LngLat } from '@yamashiori/core/geo/point';
import type { DrawnLine } from '@yamashiori/core/tiles/drawnLine';
import type { MapLayer, MapOverlay } from '../../../interfaces/maps/mapView';
import type { Level } from '../mapBase';

type Properties = Record<string, string | number | boolean>;
export type LineLayer = Extract<MapLayer, { type: 'line' }>;

export function overlayOf(id: string, layers: MapLayer[], features: GeoJSON.Feature[]): MapOverlay {
    return { id, layers, data: { type: 'FeatureCollection', features } };
}

export function pointFeature(at: LngLat, properties: Properties = {}): GeoJSON.Feature {
    return {
        type: 'Feature',
        properties,
        geometry: { type: 'Point', coordinates: [at[0], at[1]] },
    };
}

export function ringFeature(ring: DrawnLine): GeoJSON.Feature {
    const coordinates = [[...ring, ring[0]]];
    return { type: 'Feature', properties: {}, geometry: { type: 'Polygon', coordinates } };
}

/** One feature for all the lines, or none: the phone's parser refuses a line of one point. */
export function lineFeatures(lines: DrawnLine[], properties: Properties = {}): GeoJSON.Feature[] {
    const coordinates = lines.filter((line) => line.length > 1);
    if (coordinates.length === 0) return [];
    return [{ type: 'Feature', properties, geometry: { type: 'MultiLineString', coordinates } }];
}

export function solidLine(level: Level, color: string, width: number): LineLayer {
    return {
        type: 'line',
        beforeId: level,
        layout: { 'line-cap': 'round', 'line-join': 'round' },
        paint: { 'line-color': color, 'line-width': width },
    };
}
