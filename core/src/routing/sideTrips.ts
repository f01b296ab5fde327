import { bareLandmark, type Landmark } from '../course/landmark';
import type { Course } from '../course/model';
import { lngLatOf, type LngLat } from '../geo/point';
import type { TrailSpot } from '../network/leg';
import type { Reach } from '../network/router';
import type { Area } from './area';
import { pointFinder, type PointFinder } from './pointFinder';
import { isExpert } from './ridges';
import { courseOver, footingsAt } from './ways';

/** A summit or hut a little off a course. */
export interface SideTrip {
    /** Of the mountain or place, so it stays the same when the route changes. */
    id: string;
    /** The vertex at which the course first passes the branch. */
    lineIndex: number;
    name: string;
    kind: 'summit' | 'hut';
    mountainId: string | null;
    extraMinutes: number;
    /** There and back. */
    detour: Course;
}

/** Returns the mountain id within a side trip's `id`, or null for a trip to a hut. */
export function parseMountainId(tripId: string): string | null {
    const [kind, goalId] = tripId.split(':');
    return kind === 'summit' ? goalId : null;
}

export const SIDE_TRIP_REACH_M = 2000;
const MOST_MINUTES_OUT = { summit: 45, hut: 20 };
const LEAST_MINUTES_OUT = 1;
/** A recorded line passes a junction only roughly; one made of our trails has a vertex on it. */
const BRANCH_M = { recorded: 20, exact: 2 };

/** The junction on the course from which the end of `reach` is nearest. */
function nearestBranch(reach: Reach, verticesAt: (point: LngLat) => number[]) {
    let best: { spot: TrailSpot; minutes: number; lineIndex: number } | null = null;
    for (const segment of reach.segments()) {
        for (const at of [0, segment.line.length - 1]) {
            const vertices = verticesAt(segment.line[at]);
            const minutes = vertices.length > 0 ? reach.minutes({ segment, at }) : null;
            if (minutes !== null && minutes < (best?.minutes ?? Infinity))
                best = { spot: { segment, at }, minutes, lineIndex: Math.min(...vertices) };
        }
    }
    return best;
}

function tripTo(area: Area, course: Course, goal: Landmark, near: PointFinder): SideTrip | null {
    const { name, kind, mountainId = null } = goal;
    if (name === null || (kind !== 'summit' && kind !== 'hut')) return null;
    const isPlanned = course.checkpoints.some((checkpoint) =>
        mountainId ? checkpoint.mountainId === mountainId : checkpoint.name === name
    );
    if (isPlanned || near(lngLatOf(goal), SIDE_TRIP_REACH_M).length === 0) return null;
    const [spot] = footingsAt(area, lngLatOf(goal), goal.radiusM);
    if (!spot) return null;

    const reach = area.router().reachTo(spot, MOST_MINUTES_OUT[kind]);
    const branchM = course.source === 'gpx' ? BRANCH_M.recorded : BRANCH_M.exact;
    const branch = nearestBranch(reach, (point) => near(point, branchM));
    if (!branch || branch.minutes < LEAST_MINUTES_OUT) return null;
    const out = reach.route(branch.spot);
    const back = area.router().route(spot, branch.spot);
    if (!out || !back || isExpert(out) || isExpert(back)) return null;
    if (back.minutes > 2 * MOST_MINUTES_OUT[kind]) return null;

    const id = `${kind}:${mountainId ?? goal.placeId}`;
    const fork = bareLandmark(course.line[branch.lineIndex]);
    const legs = [...out.legs, ...back.legs];
    const detour = courseOver(area, legs, { id, mountainId, start: fork, end: fork });
    const { lineIndex } = branch;
    return { id, lineIndex, name, kind, mountainId, extraMinutes: detour.courseTimeMin, detour };
}

/** In walking order, and at most one for a branch: a summit before a hut, then the shorter. */
export function sideTripsOf(area: Area, course: Course): SideTrip[] {
    const near = pointFinder(course.line);
    return area.landmarks
        .flatMap((goal) => tripTo(area, course, goal, near) ?? [])
        .filter(({ lineIndex }) => lineIndex > 0 && lineIndex < course.line.length - 1)
        .sort(
            (a, b) =>
                a.lineIndex - b.lineIndex ||
                Number(a.kind === 'hut') - Number(b.kind === 'hut') ||
                a.extraMinutes - b.extraMinutes
        )
        .filter((trip, i, trips) => trip.lineIndex !== trips[i - 1]?.lineIndex);
}
