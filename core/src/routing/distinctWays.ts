import { pathOf } from '../course/path';
import { distanceM } from '../geo/point';
import { minutesOver, positionOfSpot, type Leg } from '../network/leg';
import { sumClimb } from '../track/climb';
import type { WayOut } from './exits';

export const SAME_EXIT_M = 300;
/** The stops of one village or one road are alike to a hiker who comes down the same trail. */
const SAME_VALLEY = { apartM: 2000, sharedTrail: 0.85 };
/** A way that has passed one exit is still a way down to the next only within these. */
const PAST_AN_EXIT = { climbM: 150, roadMin: 45 };
/** Trailheads that nothing serves only fill a short list. */
const MOST_WAYS = { served: 12, unserved: 6 };

function rankOf({ usual, served, landmark: { kind } }: WayOut): number {
    if (usual) return 0;
    if (!served) return 3;
    return kind === 'bus' || kind === 'parking' ? 2 : 1;
}

/** How much of a way's footpaths another way takes too. */
function sharedTrail(way: WayOut, other: WayOut): number {
    const taken = new Set(other.route.legs.map(({ segment }) => segment.id));
    const trail = way.route.legs.filter(({ segment }) => ['path', 'chain'].includes(segment.kind));
    return minutesOver(trail.filter(({ segment }) => taken.has(segment.id))) / minutesOver(trail);
}

/** The legs of a way after it comes by the end of another, or null if it never does. */
function legsBeyond({ route: { legs } }: WayOut, other: WayOut): Leg[] | null {
    const end = positionOfSpot(other.spot);
    const passing = legs.findIndex(
        ({ segment, to }) => distanceM(positionOfSpot({ segment, at: to }), end) < SAME_EXIT_M
    );
    return passing < 0 ? null : legs.slice(passing + 1);
}

function addsNothing(way: WayOut, other: WayOut): boolean {
    const apartM = distanceM(positionOfSpot(way.spot), positionOfSpot(other.spot));
    if (apartM < SAME_EXIT_M) return true;
    if (!way.usual && apartM < SAME_VALLEY.apartM) {
        if (way.landmark.name === other.landmark.name) return true;
        if (sharedTrail(way, other) > SAME_VALLEY.sharedTrail && way.landmark.kind !== 'ropeway')
            return true;
    }
    if (!way.served && legsBeyond(other, way)) return true;

    const beyond = legsBeyond(way, other) ?? [];
    const climbM = sumClimb(pathOf(beyond).line.map((position) => position[2]))?.gainM ?? 0;
    const roadMin = minutesOver(beyond.filter(({ segment }) => segment.kind === 'paved'));
    return climbM > PAST_AN_EXIT.climbM || (!way.usual && roadMin > PAST_AN_EXIT.roadMin);
}

/**
 * The ways from one start that are worth choosing between: served exits first, then the quickest.
 * Left out are those that end beside a better one, stop short of it, or pass it only to climb again
 * or tramp a road.
 */
export function distinctWays(ways: readonly WayOut[]): WayOut[] {
    const quicker = (a: WayOut, b: WayOut) => a.route.minutes - b.route.minutes;
    const kept: WayOut[] = [];
    for (const way of [...ways].sort((a, b) => rankOf(a) - rankOf(b) || quicker(a, b))) {
        if (kept.length >= (way.served ? MOST_WAYS.served : MOST_WAYS.unserved)) break;
        if (!kept.some((other) => addsNothing(way, other))) kept.push(way);
    }
    return kept.sort((a, b) => Number(b.served) - Number(a.served) || quicker(a, b));
}
