import { offsetBy, type LngLat } from '@yamashiori/core/geo/point';
import type { MapLayer } from '../../../interfaces/maps/mapView';
import { mapColors } from '../../../theme/mapColors';
import { overlayOf, pointFeature, ringFeature } from './drawing';

const RING_VERTICES = 40;

const dot = (color: string, radius: number): MapLayer => ({
    type: 'circle',
    beforeId: 'position',
    filter: ['has', 'dot'],
    paint: {
        'circle-color': color,
        'circle-radius': radius,
        'circle-stroke-color': mapColors.halo,
        'circle-stroke-width': 3,
    },
});

const CURSOR = [dot(mapColors.track, 7)];
const HIKER: MapLayer[] = [
    {
        type: 'fill',
        beforeId: 'boxes',
        paint: { 'fill-color': mapColors.hiker, 'fill-opacity': 0.16 },
    },
    dot(mapColors.hiker, 8),
];
const HEADING: MapLayer[] = [
    {
        type: 'symbol',
        beforeId: 'heading',
        layout: {
            'icon-image': ['get', 'icon'],
            'icon-rotate': ['get', 'headingDeg'],
            'icon-rotation-alignment': 'map',
            'icon-allow-overlap': true,
            'icon-ignore-placement': true,
        },
    },
];

function circleAround(at: LngLat, radiusM: number) {
    return ringFeature(
        Array.from({ length: RING_VERTICES }, (_, index) => {
            const angle = (2 * Math.PI * index) / RING_VERTICES;
            return offsetBy(at, radiusM * Math.cos(angle), radiusM * Math.sin(angle));
        })
    );
}

export const cursorOverlay = (at: LngLat) =>
    overlayOf('cursor', CURSOR, [pointFeature(at, { dot: true })]);

export function hikerOverlay(at: LngLat, accuracyM?: number | null) {
    const circle = accuracyM ? [circleAround(at, accuracyM)] : [];
    return overlayOf('hiker', HIKER, [...circle, pointFeature(at, { dot: true })]);
}

/** The cone has a source of its own, so that the dot never waits for an image. */
export const headingOverlay = (at: LngLat, headingDeg: number) =>
    overlayOf('heading', HEADING, [pointFeature(at, { icon: 'heading', headingDeg })]);
