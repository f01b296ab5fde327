import type { TrailKind } from '@yamashiori/core/catalog/model';
import { mapColors } from '../../../theme/mapColors';
import type { Level } from '../mapBase';
import type { LineLayer } from './drawing';

export const HAZARDS = ['expert', 'closed'] as const;
export type Stroke = TrailKind | (typeof HAZARDS)[number];

/** Dashes, in line widths, tell the kinds apart for those who cannot tell their colours. */
export const STROKES: Record<Stroke, { width: number; dashes?: number[] }> = {
    path: { width: 3 },
    forest_road: { width: 3, dashes: [3, 1] },
    paved: { width: 2.2 },
    chain: { width: 4, dashes: [1, 0.5] },
    expert: { width: 11 },
    closed: { width: 9, dashes: [0.3, 0.5] },
};

/** Draws the features whose `stroke` is this one. Lines thin out as the map draws back. */
export function strokeLayer(level: Level, stroke: Stroke, weight = 1): LineLayer {
    const { dashes } = STROKES[stroke];
    const width = STROKES[stroke].width * weight;
    return {
        type: 'line',
        beforeId: level,
        filter: ['==', ['get', 'stroke'], stroke],
        layout: { 'line-join': 'round', 'line-cap': dashes ? 'butt' : 'round' },
        paint: {
            'line-color': mapColors[stroke],
            'line-width': ['interpolate', ['linear'], ['zoom'], 9, width * 0.5, 14, width],
            ...(dashes && { 'line-dasharray': dashes }),
        },
    };
}
