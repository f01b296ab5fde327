import { boundsOverlap, containsBounds, containsPoint } from '../geo/bounds';
import type { LngLat } from '../geo/point';
import {
    countedAreas,
    estimateBytes,
    isReady,
    isTooLarge,
    widenedOver,
    type AreaRequest,
    type MapArea,
} from './area';
import { tilesOnlyIn } from './tile';

export interface MapShelf {
    /** Oldest first. */
    areas: readonly MapArea[];
    limit: number;
}

export type Coverage =
    | { state: MapArea['state']; area: MapArea }
    /** `request` is what would be downloaded; at the `limit`, once there is room. */
    | { state: 'missing' | 'limit'; request: AreaRequest; estimateBytes: number }
    | { state: 'tooLarge' };

const BEST_FIRST = ['ready', 'downloading', 'queued', 'failed'] as const;

export function coverageOf(wanted: AreaRequest, { areas, limit }: MapShelf): Coverage {
    const covering = areas.filter(({ bbox }) => containsBounds(bbox, wanted.bbox));
    for (const state of BEST_FIRST) {
        const area = covering.find((each) => each.state === state);
        if (area) return { state, area };
    }
    if (isTooLarge(wanted)) return { state: 'tooLarge' };
    // Tiles reach beyond their area's box, and two areas may hold a map between them.
    const ready = areas.filter((area) => isReady(area) && boundsOverlap(area.bbox, wanted.bbox));
    if (ready.length > 0 && tilesOnlyIn(wanted, ready).length === 0)
        return { state: 'ready', area: ready[0] };
    const request = widenedOver(wanted, areas);
    const hasRoom =
        countedAreas([...areas, request]).length <= Math.max(limit, countedAreas(areas).length);
    return {
        state: hasRoom ? 'missing' : 'limit',
        request,
        estimateBytes: estimateBytes(request, areas),
    };
}

/** How much of a line can be followed on the maps that are ready. */
export function shareOnMaps(line: readonly LngLat[], areas: readonly MapArea[]) {
    const ready = areas.filter(isReady);
    const isMapped = (point: LngLat) => ready.some(({ bbox }) => containsPoint(bbox, point));
    if (line.every(isMapped)) return 'all';
    return line.some(isMapped) ? 'part' : 'none';
}
