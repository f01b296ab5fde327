import { distanceM } from '../geo/point';
import { figuresOf } from './figures';
import { minutesAlong } from './minutesAlong';
import type { Checkpoint, Course, Stretch } from './model';
import { estimateMinutes, extendStretches, minutesBetween, reversePath } from './path';

const SAME_VERTEX_M = 0.5;

/** A prefecture's grade and time are for the route as it was published, so a change drops them. */
function changed(course: Course, changes: Partial<Course>): Course {
    const next = { ...course, ...changes };
    return {
        ...next,
        ...figuresOf(next),
        source: course.source === 'gpx' ? 'gpx' : 'custom',
        startName: next.checkpoints[0].name,
        endName: next.checkpoints[next.checkpoints.length - 1].name,
        via: null,
        difficulty: null,
        publisher: null,
    };
}

function cutAt(course: Course, lineIndex: number): Checkpoint {
    const [lon, lat, eleM] = course.line[lineIndex];
    const id = `${course.id}@${lineIndex}`;
    const blank = { name: null, mountainId: null, segMinutes: 0 };
    return { ...blank, id, kind: 'waypoint', lat, lon, eleM, lineIndex };
}

const isBare = ({ name, kind }: Checkpoint) => name === null && kind === 'waypoint';

function withUniqueIds(checkpoints: Checkpoint[]): Checkpoint[] {
    const taken = new Set<string>();
    return checkpoints.map((checkpoint) => {
        let { id } = checkpoint;
        while (taken.has(id)) id += '+';
        taken.add(id);
        return { ...checkpoint, id };
    });
}

/** The part between two vertices. Its checkpoints keep their ids and minutes. */
export function sliceCourse(course: Course, fromIndex: number, toIndex: number): Course {
    const minutes = minutesAlong(course);
    const at = (index: number) =>
        course.checkpoints.find(({ lineIndex }) => lineIndex === index) ?? cutAt(course, index);
    const kept = [
        at(fromIndex),
        ...course.checkpoints.filter(({ lineIndex: i }) => i > fromIndex && i < toIndex),
        at(toIndex),
    ];
    const arrivals = kept.map(({ lineIndex }) => Math.round(minutes[lineIndex]));
    const checkpoints = kept.map((checkpoint, i) => ({
        ...checkpoint,
        lineIndex: checkpoint.lineIndex - fromIndex,
        segMinutes: i === 0 ? 0 : arrivals[i] - arrivals[i - 1],
    }));
    const stretches: Stretch[] = [];
    for (const stretch of course.stretches)
        extendStretches(stretches, stretch, Math.min(stretch.toIndex, toIndex) - fromIndex);
    return changed(course, {
        line: course.line.slice(fromIndex, toIndex + 1),
        stretches,
        checkpoints: withUniqueIds(checkpoints),
        startTrailheadId: fromIndex === 0 ? course.startTrailheadId : null,
        endTrailheadId: toIndex === course.line.length - 1 ? course.endTrailheadId : null,
    });
}

/** One course and then another that starts where it ends. The result is named after the first. */
export function joinCourses(first: Course, second: Course): Course {
    const seam = first.line.length - 1;
    const shared = distanceM(first.line[seam], second.line[0]) < SAME_VERTEX_M ? 1 : 0;
    const shift = first.line.length - shared;
    const stretches = first.stretches.map((stretch) => ({ ...stretch }));
    for (const stretch of second.stretches)
        extendStretches(stretches, stretch, stretch.toIndex + shift);

    const before = first.checkpoints.slice(0, -1);
    const arrival = first.checkpoints[before.length];
    const [departure, ...after] = second.checkpoints.map((checkpoint) => ({
        ...checkpoint,
        lineIndex: checkpoint.lineIndex + shift,
    }));
    const meeting = { ...(isBare(arrival) ? departure : arrival), segMinutes: arrival.segMinutes };
    if (isBare(meeting)) after[0].segMinutes += meeting.segMinutes;
    else before.push(meeting);

    return changed(first, {
        line: first.line.concat(second.line.slice(shared)),
        stretches,
        checkpoints: withUniqueIds([...before, ...after]),
        endTrailheadId: second.endTrailheadId,
    });
}

/** The course as far as a vertex, and from there another way. */
export function withEnding(course: Course, lineIndex: number, ending: Course): Course {
    if (lineIndex > 0) return joinCourses(sliceCourse(course, 0, lineIndex), ending);
    const { line, stretches, endTrailheadId } = ending;
    const checkpoints = withUniqueIds([course.checkpoints[0], ...ending.checkpoints.slice(1)]);
    return changed(course, { line, stretches, checkpoints, endTrailheadId });
}

/** Another way to a vertex, and from there the rest of the course. */
export function withBeginning(course: Course, lineIndex: number, beginning: Course): Course {
    const last = course.line.length - 1;
    const { line, stretches, startTrailheadId } = beginning;
    const checkpoints = [...beginning.checkpoints];
    const own = course.checkpoints.find((checkpoint) => checkpoint.lineIndex === lineIndex);
    if (own) {
        const { segMinutes } = checkpoints[checkpoints.length - 1];
        checkpoints[checkpoints.length - 1] = { ...own, lineIndex: line.length - 1, segMinutes };
    }
    const way = changed(course, {
        line,
        stretches,
        checkpoints: withUniqueIds(checkpoints),
        startTrailheadId,
    });
    return lineIndex < last ? joinCourses(way, sliceCourse(course, lineIndex, last)) : way;
}

/** The course with a walk put in that leaves it at a vertex and comes back there. */
export function withDetour(course: Course, lineIndex: number, detour: Course): Course {
    return withBeginning(course, lineIndex, withEnding(course, lineIndex, detour));
}

/** The course from its finish to its start, timed for that direction at the same pace. */
export function reverseCourse(course: Course): Course {
    const last = course.line.length - 1;
    const path = reversePath(course);
    const stops = [...course.checkpoints].reverse();
    const indexes = stops.map(({ lineIndex }) => last - lineIndex);
    const pace = course.courseTimeMin / estimateMinutes(course, 0, last) || 1;
    const minutes = minutesBetween(path, indexes, pace * estimateMinutes(path, 0, last));
    return changed(course, {
        ...path,
        checkpoints: stops.map((stop, i) => ({
            ...stop,
            id: `${stop.id}<`,
            lineIndex: indexes[i],
            segMinutes: minutes[i],
        })),
        startTrailheadId: course.endTrailheadId,
        endTrailheadId: course.startTrailheadId,
    });
}
