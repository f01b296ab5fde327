import { minutesAlong } from '../course/minutesAlong';
import { indexAtOrBefore } from '../geo/line';
import { indexLine, type IndexedLine } from './passes';
import type { HikePlan } from './plan';

/** One day's part of a route. Beyond its top, the hiker is descending. */
interface Leg {
    topM: number;
    endM: number;
    /** The checkpoint at which its night is spent; null on the last day. */
    nightId: string | null;
}

/** A plan with all that a step needs worked out beforehand. */
export interface GuidedRoute extends IndexedLine {
    plan: HikePlan;
    /** Course minutes from the start to each vertex. */
    minutes: Float64Array;
    /** How far along each checkpoint lies. */
    checkpointsM: number[];
    legs: Leg[];
    turnBacks: { at: number; atM: number }[];
}

/** The highest of these vertices. Without heights, the last summit, or failing that the end. */
function topIndex({ line, checkpoints }: HikePlan['course'], first: number, last: number): number {
    const summits = checkpoints.filter(
        ({ kind, lineIndex }) => kind === 'summit' && lineIndex >= first && lineIndex <= last
    );
    let top = summits[summits.length - 1]?.lineIndex ?? last;
    for (let i = first; i <= last; i++) {
        if ((line[i][2] ?? -Infinity) > (line[top][2] ?? -Infinity)) top = i;
    }
    return top;
}

export function guidedRoute(plan: HikePlan): GuidedRoute {
    const { course, schedule } = plan;
    const indexed = indexLine(course.line);
    const { alongM } = indexed;
    const nights = course.checkpoints.slice(1, -1).filter(({ id }) => schedule[id]?.nextDayStart);
    const legEnds = [...nights.map(({ lineIndex }) => lineIndex), course.line.length - 1];
    return {
        ...indexed,
        plan,
        minutes: minutesAlong(course),
        checkpointsM: course.checkpoints.map(({ lineIndex }) => alongM[lineIndex]),
        legs: legEnds.map((last, i) => ({
            topM: alongM[topIndex(course, legEnds[i - 1] ?? 0, last)],
            endM: alongM[last],
            nightId: i < nights.length ? nights[i].id : null,
        })),
        turnBacks: plan.turnBacks.flatMap(({ checkpointId, at }) =>
            course.checkpoints
                .filter(({ id }) => id === checkpointId)
                .map(({ lineIndex }) => ({ at, atM: alongM[lineIndex] }))
        ),
    };
}

/** Course minutes from the start to a point this far along. */
export function minutesAt({ alongM, minutes }: GuidedRoute, atM: number): number {
    const index = indexAtOrBefore(alongM, atM);
    if (index === alongM.length - 1) return minutes[index];
    const fraction = (atM - alongM[index]) / (alongM[index + 1] - alongM[index]);
    return minutes[index] + fraction * (minutes[index + 1] - minutes[index]);
}
