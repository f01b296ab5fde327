import type { Mountain, Place, TrailSegment } from '../catalog/model';
import { landmarksOf, type Landmark } from '../course/landmark';
import { pacer } from '../formats/pacing';
import { buildNetwork, minutesBothWays, type Network } from '../network/network';
import { avoidExpert, createRouter, type Router } from '../network/router';
import { boxOfSegment, createSnapper, type Snapper } from '../network/snap';

/** The trails and landmarks of a part of the country. Its graph is built when first needed. */
export interface Area {
    landmarks: readonly Landmark[];
    snapper: Snapper;
    /** The cost multiplier for walking against a one-way trail. Infinity forbids it. */
    contraflowWeight: number;
    network(): Network;
    router(): Router;
}

/** Areas overlap, so each segment is measured only once. */
function kept<Value>(measure: (segment: TrailSegment) => Value) {
    const values = new WeakMap<TrailSegment, Value>();
    return (segment: TrailSegment): Value => {
        let value = values.get(segment);
        if (!value) values.set(segment, (value = measure(segment)));
        return value;
    };
}
const minutesOf = kept(minutesBothWays);
const boxOf = kept(boxOfSegment);

/** Does beforehand most of the work of any area that will hold these trails. */
export async function measureTrails(trails: readonly TrailSegment[]): Promise<void> {
    const pause = pacer({});
    for (let i = 0; i < trails.length; i++) {
        minutesOf(trails[i]);
        boxOf(trails[i]);
        if (i % 100 === 0) await pause(0);
    }
}

export function createArea(
    trails: readonly TrailSegment[],
    places: readonly Place[],
    mountains: readonly Mountain[]
): Area {
    let network: Network | undefined;
    let router: Router | undefined;
    const area: Area = {
        landmarks: landmarksOf(places, mountains),
        snapper: createSnapper(trails, boxOf),
        contraflowWeight: Infinity,
        network: () => (network ??= buildNetwork(trails, minutesOf)),
        router: () => (router ??= createRouter(area.network())),
    };
    return area;
}

const RETREAT_CONTRAFLOW_WEIGHT = 2;

/**
 * For a hiker who is already on the mountain. One who turns back on a one-way ascent is led down
 * it, unless the descent trail is near, and is not told to climb on.
 */
export function allowRetreat<AreaType extends Area>(area: AreaType): AreaType {
    const network = area.network();
    if (!network.segments.some(({ oneWay }) => oneWay)) return area;
    const router = createRouter(network, avoidExpert, RETREAT_CONTRAFLOW_WEIGHT);
    return { ...area, contraflowWeight: RETREAT_CONTRAFLOW_WEIGHT, router: () => router };
}
