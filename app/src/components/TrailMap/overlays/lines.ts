import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Stretch } from '@yamashiori/core/course/model';
import type { LngLatBounds } from '@yamashiori/core/geo/bounds';
import type { LngLat } from '@yamashiori/core/geo/point';
import { drawnLine } from '@yamashiori/core/tiles/drawnLine';
import type { MapLayer, MapOverlay } from '../../../interfaces/maps/mapView';
import { routeColors } from '../../../theme/colors';
import { mapColors } from '../../../theme/mapColors';
import { lineFeatures, overlayOf, ringFeature, solidLine } from './drawing';
import { HAZARDS, strokeLayer } from './strokes';

type Line = readonly LngLat[];

const ROUTE = [
    solidLine('route', routeColors.aheadCasing, 6),
    solidLine('route', routeColors.ahead, 4),
];
const ROUTE_HAZARDS = [
    strokeLayer('routeHazards', 'expert', 1.6),
    strokeLayer('routeClosures', 'closed', 1.6),
];
const PASSED = [
    solidLine('passed', routeColors.walkedCasing, 6),
    solidLine('passed', routeColors.walked, 4),
];
const TRACK = [solidLine('trackCasing', mapColors.halo, 9), solidLine('track', mapColors.track, 5)];
const BOXES: MapLayer[] = [
    {
        type: 'fill',
        beforeId: 'boxes',
        paint: { 'fill-color': mapColors.area, 'fill-opacity': 0.06 },
    },
    solidLine('boxes', mapColors.area, 3),
];

const drawnOnce = weakMapMemoize((line: Line) => drawnLine(line));
const featuresOf = (lines: readonly Line[]) => lineFeatures(lines.map((line) => drawnOnce(line)));

export const routeOverlay = (line: Line) => overlayOf('route', ROUTE, featuresOf([line]));

export const passedOverlay = (lines: readonly Line[]) =>
    overlayOf('passed', PASSED, featuresOf(lines));

export function routeHazardsOverlay(line: Line, stretches: readonly Stretch[]) {
    const features = HAZARDS.flatMap((stroke) =>
        lineFeatures(
            stretches
                .filter((stretch) => stretch[stroke])
                .map(({ fromIndex, toIndex }) => drawnLine(line.slice(fromIndex, toIndex + 1))),
            { stroke }
        )
    );
    return features.length > 0 ? overlayOf('route-hazards', ROUTE_HAZARDS, features) : null;
}

export function boxesOverlay(boxes: readonly LngLatBounds[]) {
    const outline = ([west, south, east, north]: LngLatBounds) =>
        ringFeature([
            [west, south],
            [east, south],
            [east, north],
            [west, north],
        ]);
    return overlayOf('boxes', BOXES, boxes.map(outline));
}

const PIECES_PER_SOURCE = 32;

const trackPart = weakMapMemoize((id: string, ...pieces: Line[]) =>
    overlayOf(id, TRACK, featuresOf(pieces))
);

/**
 * A new fix redraws only the last piece. Finished pieces are gathered into a few sources, since a
 * renderer visits every source on every frame.
 */
export function trackOverlays(pieces: readonly Line[]): MapOverlay[] {
    const finished = pieces.slice(0, -1);
    const overlays = [trackPart('track', ...pieces.slice(-1))];
    for (let first = 0; first < finished.length; first += PIECES_PER_SOURCE)
        overlays.push(
            trackPart(`track-${first}`, ...finished.slice(first, first + PIECES_PER_SOURCE))
        );
    return overlays;
}
