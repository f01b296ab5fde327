import type { LngLat } from '@yamashiori/core/geo/point';
import type { Route } from '@yamashiori/core/network/leg';
import type { Area } from '@yamashiori/core/routing/area';
import { isCutOff, mayLeave } from '@yamashiori/core/routing/outside';
import { isExpert } from '@yamashiori/core/routing/ridges';
import { footingsAt, NEAR_TRAIL_M } from '@yamashiori/core/routing/ways';
import type { Areas, BoxedArea } from './areas';

/** The last is a long day's walk. */
const MARGINS_M = [2000, 6000, 15_000];

interface Way {
    route: Route;
    /** Of a way out: how much longer a way to a better exit may take. */
    penaltyMinutes?: number;
}

function isBest(area: BoxedArea, { route, penaltyMinutes }: Way): boolean {
    const [first, last] = [route.legs[0], route.legs[route.legs.length - 1]];
    if (!first) return !penaltyMinutes;
    if (isExpert(route)) return false;
    const from = { segment: first.segment, at: first.from };
    return penaltyMinutes === undefined
        ? !mayLeave(area, area.box, route.minutes, from, { segment: last.segment, at: last.to })
        : !mayLeave(area, area.box, route.minutes + penaltyMinutes, from);
}

const isStranded = (area: BoxedArea, end: LngLat) =>
    footingsAt(area, end, NEAR_TRAIL_M).every((spot) => isCutOff(area, area.box, spot));

/** Searches near its ends first, and further out while a better way could lie outside. */
export async function searchWidening<Found extends Way>(
    loadArea: Areas['around'],
    ends: LngLat[],
    search: (area: Area) => Found | null | Promise<Found | null>
): Promise<(Found & { area: Area }) | null> {
    let result = null;
    for (const marginM of MARGINS_M) {
        const area = await loadArea(ends, marginM);
        const found = await search(area);
        result = found && { ...found, area };
        if (found ? isBest(area, found) : ends.some((end) => isStranded(area, end))) break;
    }
    return result;
}
