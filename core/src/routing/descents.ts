import { landmarkOfCheckpoint } from '../course/landmark';
import type { Checkpoint, Course, CourseSummary } from '../course/model';
import { estimateMinutes } from '../course/path';
import { boundsAround, containsPoint } from '../geo/bounds';
import { distanceM, lngLatOf } from '../geo/point';
import { positionOfSpot } from '../network/leg';
import type { Area } from './area';
import { distinctWays, SAME_EXIT_M } from './distinctWays';
import { exitsOf, type WayOut } from './exits';
import { isExpert, routerFor } from './ridges';
import { courseOver, footingsAt, ON_TRAIL_M } from './ways';

/** A descent may take this many times as long as the present one, within limits. */
const LONGEST = { times: 3, leastMin: 180, mostMin: 900 };
const SAME_TIME_MIN = 5;
/** With more than this still to descend, a hiker is not down yet. */
const MAX_ABOVE_VALLEY_M = 500;

/** Where the descent begins: the last visit to the course's mountain, or else its highest stop. */
export function topOf({ checkpoints, mountainId }: Course): Checkpoint {
    const visits = checkpoints.filter((stop) => mountainId && stop.mountainId === mountainId);
    return (
        visits.pop() ??
        checkpoints.reduce((top, stop) => ((stop.eleM ?? 0) > (top.eleM ?? 0) ? stop : top))
    );
}

/** How far from the top another trailhead is worth looking for. */
export function descentReachM(course: Course): number {
    const top = lngLatOf(topOf(course));
    const farthestM = Math.max(...course.checkpoints.map((stop) => distanceM(top, lngLatOf(stop))));
    return Math.min(16_000, Math.max(9000, 2 * farthestM));
}

/** The named checkpoint nearest the middle, a staffed hut if there is one. */
function viaOf({ checkpoints, line }: Course): string | null {
    const awayFromMiddle = ({ lineIndex, kind, name }: Checkpoint) =>
        Math.abs(lineIndex / line.length - 0.5) +
        (kind === 'hut' && !/避難|岩小屋/.test(name ?? '') ? 0 : 0.15);
    const named = checkpoints
        .slice(1, -1)
        .filter(({ name, kind }) => name !== null && kind !== 'trailhead');
    return named.sort((a, b) => awayFromMiddle(a) - awayFromMiddle(b))[0]?.name ?? null;
}

/**
 * Other ways from a course's top to named trailheads. Those of the `listed` courses are
 * preferred. Expert ground is offered only from a top that cannot be left without it.
 */
export function descentsOf(
    area: Area,
    course: Course,
    listed: readonly CourseSummary[],
    reachM = descentReachM(course)
): Course[] {
    const top = topOf(course);
    const [start] = footingsAt(area, course.line[top.lineIndex], ON_TRAIL_M, 1);
    if (!start) return [];
    const reach = routerFor(area, [start]).reachFrom(start, Infinity);

    const usualIds = listed.flatMap((other) => [other.startTrailheadId, other.endTrailheadId]);
    // The area may be larger than was asked for, and the list must not depend on that.
    const box = boundsAround(course.line[top.lineIndex], reachM);
    const timed = exitsOf(area, usualIds)
        .filter(({ landmark }) => containsPoint(box, lngLatOf(landmark)))
        .filter((exit) => exit.landmark.name !== null && exit.aboveValleyM <= MAX_ABOVE_VALLEY_M)
        .filter(({ usual, spot }) => usual || (spot.position[2] ?? 0) < (top.eleM ?? Infinity))
        .map((exit) => ({ ...exit, minutes: reach.minutes(exit.spot) || Infinity }))
        .sort((a, b) => a.minutes - b.minutes);
    const last = course.line.length - 1;
    const presentMin = estimateMinutes(course, top.lineIndex, last);
    const longestMin = Math.min(
        LONGEST.mostMin,
        Math.max(LONGEST.leastMin, LONGEST.times * presentMin)
    );
    const ways = timed.flatMap(({ minutes, ...exit }) => {
        const route =
            minutes <= (exit.usual ? LONGEST.mostMin : longestMin) && reach.route(exit.spot);
        return route ? [{ ...exit, route }] : [];
    });
    const ordinary = ways.filter(({ route }) => !isExpert(route));

    const isPresent = ({ spot, route }: WayOut) =>
        distanceM(positionOfSpot(spot), course.line[last]) < SAME_EXIT_M &&
        Math.abs(route.minutes - presentMin) < SAME_TIME_MIN;
    return distinctWays(ordinary.length > 0 ? ordinary : ways)
        .filter((way) => !isPresent(way))
        .map(({ landmark, route }) => {
            const descent = courseOver(area, route.legs, {
                id: `${course.id}>${landmark.placeId}`,
                start: landmarkOfCheckpoint(top),
                end: landmark,
            });
            return { ...descent, via: viaOf(descent) };
        });
}
