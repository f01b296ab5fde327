import type { MapLayer } from '../../../interfaces/maps/mapView';
import { mapColors } from '../../../theme/mapColors';
import type { PeakOnMap } from '../props';
import { overlayOf, pointFeature } from './drawing';

const dots = (mark: string, fill: string, ring: string, radius: number): MapLayer => ({
    type: 'circle',
    beforeId: 'checkpoints',
    filter: ['==', ['get', 'mark'], mark],
    paint: {
        'circle-color': fill,
        'circle-radius': ['interpolate', ['linear'], ['zoom'], 4, radius, 9, radius + 5],
        'circle-stroke-color': ring,
        'circle-stroke-width': 1.5,
    },
});

const PEAKS = [
    dots('left', mapColors.halo, mapColors.ink, 2.5),
    dots('climbed', mapColors.climbed, mapColors.halo, 4.5),
];

export function peaksOverlay(peaks: readonly PeakOnMap[]) {
    const features = peaks.map(({ at, climbed }) =>
        pointFeature(at, { mark: climbed ? 'climbed' : 'left' })
    );
    return overlayOf('peaks', PEAKS, features);
}
