import { MINUTE_MS } from '../time/japanTime';
import type { Emit } from './events';
import { metresApart, type Fix } from './fix';
import { stayingSince } from './outlook';
import { FASTEST_PACE, restartPaceSample, samplePace } from './pace';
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
/** A leap over the top is a turn back only after this much backward walking. */
const MIN_RETREAT_M = 50;

/** `correctionM` is the part of the change in progress that was not walked. */
function followDirection(
    state: Guidance,
    correctionM: number,
    emit: Emit
): Pick<Guidance, 'turnM' | 'wrongWay'> {
    const { wrongWay, progress } = state;
    const turnM = state.turnM + correctionM;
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

/**
 * Whether a fast hiker could have walked over the next top between the previous fix and `fix`.
 * A pause or a night at a hut is not walking time.
 */
function couldHavePassedTop(route: GuidedRoute, before: Guidance, state: Guidance, fix: Fix) {
    const { atM: fromM, weighedAt } = before.progress;
    const previousFix = before.outlierFilter.acceptedFix;
    if (!weighedAt || !previousFix) return true;
    const resumedAt = before.gaps[before.gaps.length - 1]?.to ?? -Infinity;
    const gapMinutes = (fix.at - Math.max(previousFix.at, resumedAt)) / MINUTE_MS;
    const leg = gapMinutes > 1 && route.legs.find(({ topM }) => topM > fromM);
    if (!leg || stayingSince(route, before) !== null) return false;
    const maxCourseMinutes = minutesAt(route, fromM) + gapMinutes / FASTEST_PACE;
    return state.progress.guesses.some(
        ({ atM }) => atM >= leg.topM && minutesAt(route, atM) <= maxCourseMinutes
    );
}

/** The progress has moved to another part of the route, such as from the way up to the way down. */
function followLeap(
    route: GuidedRoute,
    before: Guidance,
    state: Guidance,
    fix: Fix,
    emit: Emit
): Guidance {
    const fromM = before.progress.atM;
    const { atM } = state.progress;
    const skipsTop = route.legs.some(({ topM }) => fromM < topM && topM < atM);
    const hasRetreated = before.turnM - fromM >= MIN_RETREAT_M;
    if (skipsTop && hasRetreated && fromM - state.trackedFromM > TURN_M) {
        emit({ type: 'turned-back' });
    }
    const halfM = route.lengthM / 2;
    const turned = !before.deviation.off && (skipsTop || (fromM < halfM && halfM < atM));
    const nextState = {
        ...state,
        turnM: atM,
        wrongWay: false,
        paceSamples: restartPaceSample(state, fix.at),
        ...(atM < fromM && untickAhead(route, state)),
        ...((turned || atM - fromM > halfM) && { turnedBackAt: fix.at }),
    };
    return { ...nextState, reached: tickCheckpoints(route, nextState, [atM, atM], fix, emit) };
}

/** Draws the consequences of a fix that has moved the progress from `before` to `state`. */
export function followAdvance(
    route: GuidedRoute,
    before: Guidance,
    state: Guidance,
    fix: Fix,
    emit: Emit
): Guidance {
    const { atM: fromM, weighedAt } = before.progress;
    const { atM } = state.progress;
    const trackedFromM = couldHavePassedTop(route, before, state, fix)
        ? atM
        : Math.min(atM, state.trackedFromM);
    const walkableM = weighedAt ? windingM(metresApart(weighedAt, fix)) + REACHED_M : 0;
    const leapM = Math.max(0, Math.abs(atM - fromM) - walkableM);
    if (leapM > TURN_M) return followLeap(route, before, { ...state, trackedFromM }, fix, emit);

    const walked = weighedAt !== null && !before.deviation.off;
    const direction = followDirection(state, Math.sign(atM - fromM) * leapM, emit);
    const seen = leapM === 0 && atM - fromM <= LONGEST_STEP_M;
    const sweptToM = seen ? atM : Math.min(atM, before.turnM + UNSEEN_M);
    return {
        ...state,
        trackedFromM,
        turnM: direction.turnM,
        wrongWay: direction.wrongWay,
        paceSamples:
            walked && seen ? samplePace(route, state, fix.at) : restartPaceSample(state, fix.at),
        reached: tickCheckpoints(route, state, [walked ? fromM : atM, sweptToM], fix, emit),
    };
}
