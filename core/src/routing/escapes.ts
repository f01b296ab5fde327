import type { CheckpointKind, Course } from '../course/model';
import { landmarkOfCheckpoint } from '../course/landmark';
import { estimateMinutes, reversePath } from '../course/path';
import { projectOnLine } from '../geo/line';
import { lngLatOf } from '../geo/point';
import { minutesOver, positionOfSpot, type Route } from '../network/leg';
import type { Area } from './area';
import { bestWayOut, exitsOf } from './exits';
import { pointFinder } from './pointFinder';
import { isExpert } from './ridges';
import { courseOver, footingsAt, ON_TRAIL_M } from './ways';

export interface EscapeRoute {
    /** Where it leaves from. */
    checkpointId: string;
    course: Course;
}

const DECISION_POINTS: readonly CheckpointKind[] = [
    'summit',
    'hut',
    'pass',
    'junction',
    'camp',
    'waypoint',
];
const LEAST_SAVING_MIN = 20;
/** An exit this near the middle of a course is simply on the way. */
const ON_COURSE_M = 200;
/** With less of its time off the course, a route only repeats the planned ascent or descent. */
const MIN_OFF_COURSE = { share: 0.25, minutes: 10 };

function leavesCourse({ legs, minutes }: Route, { line }: Course): boolean {
    const offCourseLegs = legs.filter(({ segment, from, to }) => {
        const midpoint = positionOfSpot({ segment, at: (from + to) / 2 });
        return projectOnLine(line, midpoint).distanceM > ON_TRAIL_M;
    });
    const minMinutes = Math.max(MIN_OFF_COURSE.minutes, MIN_OFF_COURSE.share * minutes);
    return minutesOver(offCourseLegs) >= minMinutes;
}

/**
 * Ways off the mountain that leave the course, are quicker than both going on and going back, and
 * need no expert ground. Each exit is listed once, from the checkpoint nearest to it.
 */
export function escapeRoutesOf(
    area: Area,
    course: Course,
    usualIds: readonly (string | null)[] = []
): EscapeRoute[] {
    const last = course.line.length - 1;
    const verticesNear = pointFinder(course.line);
    const exits = exitsOf(area, usualIds).filter(({ landmark }) => {
        const passed = verticesNear(lngLatOf(landmark), ON_COURSE_M);
        return passed.length === 0 || passed.includes(0) || passed.includes(last);
    });
    const back = reversePath(course);
    const ways = course.checkpoints.flatMap((checkpoint) => {
        const [spot] = footingsAt(area, lngLatOf(checkpoint), ON_TRAIL_M);
        if (!spot || !DECISION_POINTS.includes(checkpoint.kind)) return [];
        const byCourse = Math.min(
            estimateMinutes(course, checkpoint.lineIndex, last),
            estimateMinutes(back, last - checkpoint.lineIndex, last)
        );
        const limitMin = byCourse - LEAST_SAVING_MIN;
        const way = bestWayOut(area.router().reachFrom(spot, limitMin), exits);
        if (!way || isExpert(way.route) || !leavesCourse(way.route, course)) return [];
        return way.route.minutes + way.penaltyMinutes <= limitMin ? [{ ...way, checkpoint }] : [];
    });
    const quickestFirst = [...ways].sort((a, b) => a.route.minutes - b.route.minutes);
    return ways
        .filter((way) => way === quickestFirst.find(({ landmark }) => landmark === way.landmark))
        .map(({ checkpoint, landmark, route }) => ({
            checkpointId: checkpoint.id,
            course: courseOver(area, route.legs, {
                id: `${checkpoint.id}/escape`,
                start: landmarkOfCheckpoint(checkpoint),
                end: landmark,
            }),
        }));
}
