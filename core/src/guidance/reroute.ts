import type { Checkpoint, Course } from '../course/model';
import { joinCourses, reverseCourse, sliceCourse, withDetour } from '../course/splice';
import { cumulativeM, indexAtOrBefore } from '../geo/line';
import { distanceM, type Position } from '../geo/point';
import type { Passage } from '../record/model';
import { MINUTE_MS } from '../time/japanTime';
import { linesOf } from '../track/lines';
import type { Track } from '../track/model';
import { walkedParts } from '../track/rides';
import { SAME_VISIT_M } from './advance';
import { rearmed } from './daylight';
import { ON_ROUTE } from './deviation';
import { indexLine, passesNear } from './passes';
import type { HikePlan } from './plan';
import { progressFrom } from './progress';
import type { GuidedRoute } from './route';
import type { Guidance } from './state';

/** A wider gap is a ride or a lost signal. A straight line across it could lead over a cliff. */
const WIDEST_GAP_M = 150;
const SAME_TRAIL_M = 12;
/** A shorter loop that comes back this close is a switchback. */
const SHORTEST_LOOP_M = 200;

/** Planned against actual, for each checkpoint that the hike has had. */
export function passagesOf(
    plan: HikePlan,
    { reached }: Guidance,
    checkpoints = plan.course.checkpoints
): Passage[] {
    const rows = checkpoints.map(({ id, name, kind }) => ({
        checkpointId: id,
        name,
        kind,
        plannedAt: plan.schedule[id]?.at ?? null,
        at: reached[id]?.at ?? null,
    }));
    const tells = ({ name, kind, plannedAt, at }: Passage) =>
        plannedAt !== null || (at !== null && (name !== null || kind !== 'waypoint'));
    return [...plan.earlier, ...rows.filter(tells)];
}

/** Course minutes from a checkpoint to the end of its day; null if `checkpoints` lacks it. */
function getMinutesToDayEnd(
    { schedule }: HikePlan,
    checkpoints: Checkpoint[],
    checkpointId: string
) {
    const index = checkpoints.findIndex(({ id }) => id === checkpointId);
    if (index < 0) return null;
    let minutes = 0;
    for (const { id, segMinutes } of checkpoints.slice(index + 1)) {
        minutes += segMinutes;
        if (schedule[id]?.nextDayStart) break;
    }
    return minutes;
}

/** Moves each turn-back time by the change in the walk that follows its checkpoint. */
function shiftTurnBacks(plan: HikePlan, checkpoints: Checkpoint[]): HikePlan['turnBacks'] {
    return plan.turnBacks.flatMap(({ checkpointId, at }) => {
        const oldMinutes = getMinutesToDayEnd(plan, plan.course.checkpoints, checkpointId);
        const newMinutes = getMinutesToDayEnd(plan, checkpoints, checkpointId);
        if (oldMinutes === null || newMinutes === null) return [];
        const extraMinutes = Math.round((newMinutes - oldMinutes) * plan.paceFactor);
        return { checkpointId, at: at - extraMinutes * MINUTE_MS };
    });
}

/** The plan on another course. Checkpoints that stay keep their times, and new ones get new ids. */
export function withCourse(plan: HikePlan, state: Guidance, course: Course): HikePlan {
    const revision = plan.revision + 1;
    const before = plan.course.checkpoints;
    const checkpoints = course.checkpoints.map((checkpoint) => {
        const { id, lat, lon } = checkpoint;
        const stays = before.some((old) => old.id === id && old.lat === lat && old.lon === lon);
        return stays ? checkpoint : { ...checkpoint, id: `${revision}:${id}` };
    });
    const dropped = before.filter((old) => !checkpoints.some(({ id }) => id === old.id));
    return {
        ...plan,
        revision,
        course: { ...course, checkpoints },
        turnBacks: shiftTurnBacks(plan, checkpoints),
        sideTrips: [],
        earlier: passagesOf(plan, state, dropped),
    };
}

/** Guidance starts afresh `atM` along a new route, and weighs its finish against the sunset again. */
export function onNewRoute(route: GuidedRoute, state: Guidance, atM: number): Guidance {
    const { day, descentFromM, progress } = state;
    // A checkpoint that ticked itself on approach may now lie beyond a side trip.
    const reached = { ...state.reached };
    route.plan.course.checkpoints.forEach(({ id }, i) => {
        if (!reached[id]?.byHand && route.checkpointsM[i] > atM + SAME_VISIT_M) delete reached[id];
    });
    // A mistaken Descent must not silence the warnings again, so the advance since it is kept.
    const keepsAdvance = descentFromM !== null && route.legs.some(({ topM }) => topM > atM);
    return {
        ...state,
        reached,
        progress: progressFrom(atM),
        turnM: atM,
        wrongWay: false,
        turnedBackAt: null,
        descentFromM: keepsAdvance ? atM - (progress.atM - descentFromM) : null,
        deviation: ON_ROUTE,
        sleptAtM: atM === 0 ? null : state.sleptAtM,
        offeredTripId: null,
        day: day && rearmed(day),
    };
}

/** A side trip from a summit or hut brings that place with it. One checkpoint a visit is enough. */
function withoutEchoes(course: Course, isNew: (checkpoint: Checkpoint) => boolean): Course {
    const alongM = cumulativeM(course.line);
    const sameVisit = (a: Checkpoint, b: Checkpoint) =>
        a.name === b.name &&
        a.kind === b.kind &&
        alongM[b.lineIndex] - alongM[a.lineIndex] <= SAME_VISIT_M;
    const checkpoints = [...course.checkpoints];
    for (let i = checkpoints.length - 2; i > 0; i--) {
        const [before, stop, after] = checkpoints.slice(i - 1, i + 2);
        if (isNew(stop) && (sameVisit(before, stop) || sameVisit(stop, after))) {
            checkpoints.splice(i, 2, { ...after, segMinutes: stop.segMinutes + after.segMinutes });
        }
    }
    return { ...course, checkpoints };
}

/** The course with a side trip put in. For a hiker already past the branch, it starts by going back. */
export function extendedBy(
    route: GuidedRoute,
    state: Guidance,
    trip: HikePlan['sideTrips'][number]
) {
    const { course } = route.plan;
    const here = indexAtOrBefore(route.alongM, state.progress.atM);
    let { detour } = trip;
    if (here > trip.lineIndex) {
        const overshot = sliceCourse(course, trip.lineIndex, here);
        detour = joinCourses(joinCourses(reverseCourse(overshot), detour), overshot);
    }
    const checkpoints = detour.checkpoints.map((stop) => ({
        ...stop,
        id: `${trip.id}/${stop.id}`,
    }));
    const fork = Math.max(here, trip.lineIndex);
    const extended = withDetour(course, fork, { ...detour, checkpoints });
    return {
        course: withoutEchoes(
            extended,
            ({ id }) => !course.checkpoints.some((old) => old.id === id)
        ),
        fromM: Math.min(state.progress.atM, route.alongM[fork]),
    };
}

/**
 * The course from the hiker's position back to its start. Unreached checkpoints keep their ids, and
 * with them their night's stop and turn-back time, but lose their planned arrival.
 */
export function reverseFromProgress(
    { alongM, plan }: GuidedRoute,
    { progress, reached }: Guidance
) {
    const nextVertex = Math.min(indexAtOrBefore(alongM, progress.atM) + 1, alongM.length - 1);
    const forward = sliceCourse(plan.course, 0, nextVertex);
    const forwardIds = forward.checkpoints.map(({ id }) => id).reverse();
    const reversed = reverseCourse(forward);
    const checkpoints = reversed.checkpoints.map((checkpoint, i) =>
        reached[forwardIds[i]] ? checkpoint : { ...checkpoint, id: forwardIds[i] }
    );
    const schedule = { ...plan.schedule };
    for (const { id } of checkpoints) {
        if (schedule[id]) schedule[id] = { ...schedule[id], at: null };
    }
    return { course: { ...reversed, checkpoints }, schedule };
}

/** The end of a track, back to its last wide gap. */
function lastWalk(track: Track): Position[] {
    const walked = linesOf(walkedParts(track)).flat();
    let first = walked.length - 1;
    while (first > 0 && distanceM(walked[first - 1], walked[first]) < WIDEST_GAP_M) first--;
    return walked.slice(first);
}

/** A walked track backwards, without the parts that went somewhere and came back. */
export function wayBack(track: Track): Position[] {
    const walked = lastWalk(track);
    if (walked.length < 2) return walked;
    const indexed = indexLine(walked);
    const way: Position[] = [];
    for (let i = walked.length - 1; i >= 0; i--) {
        way.push(walked[i]);
        const firstM = passesNear(indexed, walked[i], SAME_TRAIL_M)[0]?.atM ?? Infinity;
        if (indexed.alongM[i] - firstM > SHORTEST_LOOP_M) {
            i = Math.min(i, indexAtOrBefore(indexed.alongM, firstM) + 1);
        }
    }
    return way;
}
