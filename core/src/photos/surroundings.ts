import type { Mountain, TrailSegment } from '../catalog/model';
import { distanceM, lngLatOf, type LngLat } from '../geo/point';
import { createSnapper } from '../network/snap';

/** A photo belongs to a hike only within this distance of a summit or a trail. */
export const NEAR_M = 1000;
/** A hike that reached no top is named after a mountain within this distance. */
export const GOAL_M = 5000;
/** Nearer than this, a photo was taken on the trail or the summit, and shares its height. */
const ON_M = 100;

export interface Surroundings {
    eleM: number | null;
    /** On a summit or a footpath, as against a road or open ground. */
    onFoot: boolean;
    /** Those within `GOAL_M`, and perhaps more. */
    mountains: readonly Mountain[];
}

const isFootpath = ({ kind }: TrailSegment) => kind === 'path' || kind === 'chain';
const anyTrail = () => true;

/** Tells what lies round a point among these mountains and trails; null if none is near. */
export function surveyor(mountains: readonly Mountain[], trails: readonly TrailSegment[]) {
    const snapper = createSnapper(trails);
    return (at: LngLat): Surroundings | null => {
        const summitWithin = (radiusM: number) =>
            mountains.find((mountain) => distanceM(at, lngLatOf(mountain)) <= radiusM);
        const summit = summitWithin(ON_M);
        const underfoot = snapper.within(at, ON_M, anyTrail);
        const isNear =
            underfoot.length > 0 || summitWithin(NEAR_M) || snapper.nearest(at, NEAR_M, anyTrail);
        if (!isNear) return null;
        return {
            eleM: summit?.elevationM ?? underfoot[0]?.position[2] ?? null,
            onFoot: summit !== undefined || underfoot.some(({ segment }) => isFootpath(segment)),
            mountains,
        };
    };
}
