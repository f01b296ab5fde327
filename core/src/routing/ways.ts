import { assembleCourse, type CourseParts } from '../course/assemble';
import type { Course } from '../course/model';
import { pathOf } from '../course/path';
import type { LngLat } from '../geo/point';
import type { Leg, Route } from '../network/leg';
import type { Router } from '../network/router';
import type { Snap } from '../network/snap';
import type { Area } from './area';
import { routerFor, withinReason, type Ridges } from './ridges';

/** How far from the mapped trail a line that follows it may be. */
export const ON_TRAIL_M = 40;
/** Further than this from any trail, a hiker is on open ground. */
export const NEAR_TRAIL_M = 200;
/** Two trails whose distances differ by less than this cannot be told apart by a position. */
export const DOUBT_M = 15;

/** The open trails that a point may be on, likeliest first. In doubt, it is not on expert ground. */
export function footingsAt(area: Area, point: LngLat, radiusM: number, doubtM = DOUBT_M): Snap[] {
    const snaps = area.snapper.within(point, radiusM);
    const likely = snaps.filter((snap) => snap.distanceM <= snaps[0].distanceM + doubtM);
    return [
        ...likely.filter((snap) => !snap.segment.expert),
        ...likely.filter((snap) => snap.segment.expert),
    ];
}

/**
 * Tries the likeliest ends first, since the nearest trail may be a fragment that leads nowhere.
 * Ridges that the hiker has `planned` are not avoided.
 */
export function firstWay(
    area: Area,
    starts: Snap[],
    ends: Snap[],
    planned: Ridges = []
): Route | null {
    for (const start of starts) {
        for (const end of ends) {
            const search = (router: Router) => {
                const route = router.route(start, end);
                return route && { route };
            };
            const found =
                planned.length > 0
                    ? search(routerFor(area, [], planned))
                    : withinReason(area, [start, end], search);
            if (found) return found.route;
        }
    }
    return null;
}

export function courseOver(
    area: Area,
    legs: readonly Leg[],
    parts: Pick<CourseParts, 'id'> & Partial<CourseParts>
): Course {
    const { landmarks } = area;
    return assembleCourse({ source: 'custom', path: pathOf(legs), landmarks, ...parts });
}
