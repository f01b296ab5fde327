import type { Landmark } from '../course/landmark';
import type { CheckpointKind } from '../course/model';
import { distanceM, lngLatOf, type LngLat, type Position } from '../geo/point';
import type { Snap } from '../network/snap';
import { Refusal } from '../refusal';
import type { Area } from './area';
import { footingsAt } from './ways';

/** A point on an open trail that the hiker has chosen to pass. */
export interface Stop {
    position: Position;
    /** What was chosen, if it was not a bare point of the trail. */
    landmark: Landmark | null;
}

/** A car park or a broad summit is often mapped this far from where the trail ends. */
const LANDMARK_TO_TRAIL_M = 250;
const PROMINENT: readonly CheckpointKind[] = ['summit', 'hut', 'trailhead', 'station', 'ropeway'];

/** The landmark under a fingertip that covers `reachM`. A lesser one needs a closer aim. */
export function landmarkUnder(
    landmarks: readonly Landmark[],
    at: LngLat,
    reachM: number
): Landmark | null {
    let best: Landmark | null = null;
    let leastM = reachM;
    for (const landmark of landmarks) {
        const missM =
            distanceM(at, lngLatOf(landmark)) * (PROMINENT.includes(landmark.kind) ? 1 : 2);
        if (missM < leastM) [best, leastM] = [landmark, missM];
    }
    return best;
}

function openTrailNear(area: Area, at: LngLat, radiusM: number, doubtM: number): Snap {
    const nearest = area.snapper.nearest(at, radiusM, () => true);
    if (!nearest) throw new Refusal('trails.errors.noTrail');
    const [open] = footingsAt(area, at, nearest.distanceM + doubtM, doubtM);
    if (!open) throw new Refusal('trails.errors.closed');
    return open;
}

export function stopAtLandmark(area: Area, landmark: Landmark): Stop {
    const snap = openTrailNear(area, lngLatOf(landmark), LANDMARK_TO_TRAIL_M, 30);
    const radiusM = Math.max(landmark.radiusM, snap.distanceM + 1);
    return { position: snap.position, landmark: { ...landmark, radiusM, essential: true } };
}

/** A tap near a junction means the junction, so that a near miss adds no spur to the route. */
export function stopAtTap(area: Area, at: LngLat, reachM: number): Stop {
    const landmark = landmarkUnder(area.landmarks, at, reachM * 0.7);
    if (landmark && area.snapper.nearest(lngLatOf(landmark), LANDMARK_TO_TRAIL_M))
        return stopAtLandmark(area, landmark);
    const { segment, position } = openTrailNear(area, at, reachM, reachM / 4);
    const [junction] = [segment.line[0], segment.line[segment.line.length - 1]]
        .filter((end) => distanceM(end, position) < reachM / 3)
        .sort((a, b) => distanceM(a, position) - distanceM(b, position));
    return { position: junction ?? position, landmark: null };
}
