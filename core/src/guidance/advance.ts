import type { Emit } from './events';
import { metresApart, type Fix } from './fix';
import { windingM } from './progress';
import { minutesAt, type GuidedRoute } from './route';
import type { Guidance } from './state';

const REACHED_M = 30;
/** A hut that is passed twice is two checkpoints at one spot, far apart along the route. */
export const SAME_VISIT_M = 100;
/** A longer advance between two fixes does not show when what lay between was passed. */
const LONGEST_STEP_M = 300;
const TURN_M = 200;
/** With fixes a minute apart, the nearest to a turning point may be this far short of it. */
const UNSEEN_M = 60;

function followDirection(state: Guidance, emit: Emit): Pick<Guidance, 'turnM' | 'wrongWay'> {
    const { turnM, wrongWay, progress } = state;
    const againstM = wrongWay ? progress.atM - turnM : turnM - progress.atM;
    if (againstM <= 0) return { turnM: progress.atM, wrongWay };
    if (againstM < (wrongWay ? TURN_M / 2 : TURN_M)) return { turnM, wrongWay };
    if (!wrongWay) emit({ type: 'wrong-way' });
    return { turnM: progress.atM, wrongWay: !wrongWay };
}

/** Ticks off the checkpoints beside the fix, and those on the stretch just walked over. */
function tickCheckpoints(
    route: GuidedRoute,
    state: Guidance,
    [fromM, toM]: [number, number],
    fix: Fix,
    emit: Emit
) {
    const { checkpoints } = route.plan.course;
    const { atM } = state.progress;
    let { reached } = state;
    for (let i = 0; i < checkpoints.length; i++) {
        const checkpointM = route.checkpointsM[i];
        const crossed = fromM < checkpointM && checkpointM <= toM;
        if (!crossed && Math.abs(checkpointM - atM) > SAME_VISIT_M) continue;
        const { id, name } = checkpoints[i];
        if (reached[id] || (!crossed && metresApart(checkpoints[i], fix) > REACHED_M)) continue;
        reached = { ...reached, [id]: { at: fix.at, byHand: false } };
        if (i > 0) emit({ type: 'checkpoint', checkpointId: id, name });
        if (route.legs.some(({ nightId }) => nightId === id)) emit({ type: 'night-stop' });
        if (i === checkpoints.length - 1) emit({ type: 'arrived' });
    }
    return reached;
}

/** Someone who seemed to be on the way down is going up again, so what is ahead is still to come. */
function untickAhead(route: GuidedRoute, { reached, progress, turnedBackAt }: Guidance) {
    const kept = { ...reached };
    route.plan.course.checkpoints.forEach(({ id }, i) => {
        const guessed = kept[id] && !kept[id].byHand && kept[id].at >= (turnedBackAt ?? Infinity);
        if (guessed && route.checkpointsM[i] > progress.atM) delete kept[id];
    });
    return { reached: kept, turnedBackAt: null };
}

/** Draws the consequences of a fix that has moved the progress from `before` to `state`. */
export function followAdvance(
    route: GuidedRoute,
    before: Guidance,
    state: Guidance,
    fix: Fix,
    emit: Emit
): Guidance {
    const fromM = before.progress.atM;
    const { atM } = state.progress;
    const { weighedAt } = before.progress;
    const walkableM = weighedAt ? windingM(metresApart(weighedAt, fix)) + REACHED_M : 0;
    const leapM = Math.abs(atM - fromM) - walkableM;

    if (leapM > TURN_M) {
        const skipsTop = route.legs.some(({ topM }) => fromM < topM && topM < atM);
        if (fromM > TURN_M && skipsTop) emit({ type: 'turned-back' });
        const halfM = route.lengthM / 2;
        const turned = !before.deviation.off && (skipsTop || (fromM < halfM && halfM < atM));
        const landed = {
            ...state,
            turnM: atM,
            wrongWay: false,
            ...(atM < fromM && untickAhead(route, state)),
            ...((turned || atM - fromM > halfM) && { turnedBackAt: fix.at }),
        };
        return { ...landed, reached: tickCheckpoints(route, landed, [atM, atM], fix, emit) };
    }

    const walked = weighedAt !== null && !before.deviation.off;
    const direction = followDirection(state, emit);
    const seen = leapM <= 0 && atM - fromM <= LONGEST_STEP_M;
    const sweptToM = seen ? atM : Math.min(atM, before.turnM + UNSEEN_M);
    let { movingMs, courseMinutes } = state.observed;
    if (walked && !direction.wrongWay && state.motion !== before.motion) {
        movingMs += state.motion.movingMs - before.motion.movingMs;
        courseMinutes += minutesAt(route, atM) - minutesAt(route, fromM);
    }
    return {
        ...state,
        turnM: direction.turnM,
        wrongWay: direction.wrongWay,
        observed: { movingMs, courseMinutes },
        reached: tickCheckpoints(route, state, [walked ? fromM : atM, sweptToM], fix, emit),
    };
}
