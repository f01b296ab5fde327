import { useDeferredValue, useMemo } from 'react';
import type { MapOverlay } from '../../interfaces/maps/mapView';
import { useTextScale, useWording } from '../../providers/WordingProvider';
import type { Scenery } from '../../services/maps/scenery.service';
import { checkpointsOverlay, placesOverlay } from './overlays/labels';
import {
    boxesOverlay,
    passedOverlay,
    routeHazardsOverlay,
    routeOverlay,
    trackOverlays,
} from './overlays/lines';
import { peaksOverlay } from './overlays/peaks';
import { cursorOverlay, headingOverlay, hikerOverlay } from './overlays/position';
import { trailsOverlay } from './overlays/trails';
import type { TrailMapProps } from './props';

/** Larger names than the largest would hide the ground that they name. */
const TEXT_SIZE = { usual: 13, largest: 18 };
const NAMES_AMONG_PEAKS_ZOOM = 7;

/** Everything that is drawn over the tiles. Each part is rebuilt only when its own input changes. */
export function useOverlays(props: TrailMapProps, scenery: Scenery | undefined): MapOverlay[] {
    const { passed, track, cursor, boxes, peaks, emphasiseTrails: bold = false } = props;
    const { line, checkpoints, stretches } = props.route ?? {};
    const { at, accuracyM, headingDeg = null } = props.hiker ?? {};
    const wording = useWording();
    const textSize = Math.min(Math.round(TEXT_SIZE.usual * useTextScale()), TEXT_SIZE.largest);
    const lettering = useMemo(() => ({ wording, textSize }), [wording, textSize]);
    // From afar, other summits would be taken for those of the list.
    const named = peaks && scenery && scenery.zoom < NAMES_AMONG_PEAKS_ZOOM ? undefined : scenery;
    // The places overlay is the largest to serialize, so a changed route is drawn before it.
    const deferredCheckpoints = useDeferredValue(checkpoints);
    return [
        useMemo(() => boxes && boxesOverlay(boxes), [boxes]),
        useMemo(() => scenery && trailsOverlay(scenery.trails, bold), [scenery, bold]),
        useMemo(() => passed && passedOverlay(passed), [passed]),
        useMemo(() => line && routeOverlay(line), [line]),
        useMemo(() => line && stretches && routeHazardsOverlay(line, stretches), [line, stretches]),
        useMemo(() => track && trackOverlays(track), [track]),
        useMemo(
            () => named && placesOverlay(named, deferredCheckpoints ?? [], bold, lettering),
            [named, deferredCheckpoints, bold, lettering]
        ),
        useMemo(
            () => checkpoints && checkpointsOverlay(checkpoints, lettering),
            [checkpoints, lettering]
        ),
        useMemo(() => peaks && peaksOverlay(peaks), [peaks]),
        useMemo(() => cursor && cursorOverlay(cursor), [cursor]),
        useMemo(() => at && hikerOverlay(at, accuracyM), [at, accuracyM]),
        useMemo(
            () => (at && headingDeg !== null ? headingOverlay(at, headingDeg) : null),
            [at, headingDeg]
        ),
    ].flatMap((part) => part ?? []);
}
