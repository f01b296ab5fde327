import { TRAIL_KINDS } from '@yamashiori/core/catalog/model';
import type { DrawnTrail } from '../../../services/maps/scenery.service';
import { mapColors } from '../../../theme/mapColors';
import { lineFeatures, overlayOf, type LineLayer } from './drawing';
import { HAZARDS, strokeLayer, type Stroke } from './strokes';

const DRAWING_ORDER: Stroke[] = ['expert', 'paved', 'forest_road', 'path', 'chain', 'closed'];

const CASING: LineLayer = {
    type: 'line',
    beforeId: 'trails',
    minzoom: 11,
    layout: { 'line-join': 'round' },
    paint: {
        'line-color': mapColors.halo,
        'line-width': ['interpolate', ['linear'], ['zoom'], 11, 3.5, 14, 6],
    },
};
const BOLD = [CASING, ...DRAWING_ORDER.map((stroke) => strokeLayer('trails', stroke))];
const QUIET = DRAWING_ORDER.map((stroke) => strokeLayer('trails', stroke, 0.6));

export function trailsOverlay(trails: readonly DrawnTrail[], bold: boolean) {
    const drawn = (stroke: Stroke, isOfIt: (trail: DrawnTrail) => boolean) =>
        lineFeatures(
            trails.filter(isOfIt).map(({ line }) => line),
            { stroke }
        );
    return overlayOf(bold ? 'bold-trails' : 'trails', bold ? BOLD : QUIET, [
        ...TRAIL_KINDS.flatMap((kind) => drawn(kind, (trail) => trail.kind === kind)),
        ...HAZARDS.flatMap((hazard) => drawn(hazard, (trail) => trail[hazard])),
    ]);
}
