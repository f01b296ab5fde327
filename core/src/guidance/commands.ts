import { MINUTE_MS } from '../time/japanTime';
import { ON_ROUTE } from './deviation';
import { isUsable, type Fix } from './fix';
import { nextCheckpointIndex } from './outlook';
import { isHalted, type Pause } from './pause';
import { progressFrom } from './progress';
import type { GuidedRoute } from './route';
import type { Guidance } from './state';

const FRESH_MS = 3 * MINUTE_MS;
/** This near a checkpoint that ticked itself off, the hiker's own tick means that one. */
const CONFIRMING_M = 60;

/** The latest fix, if it still says where the hiker is. */
export function freshFix({ fix }: Guidance, now: number): Fix | null {
    return fix && isUsable(fix) && now - fix.at <= FRESH_MS ? fix : null;
}

/** The checkpoint that the hiker means by "I am there"; null once all are behind. */
export function checkpointAtHand(route: GuidedRoute, state: Guidance) {
    const { checkpoints } = route.plan.course;
    const next = nextCheckpointIndex(route, state);
    const confirms =
        next > 1 &&
        !state.reached[checkpoints[next - 1].id]?.byHand &&
        Math.abs(route.checkpointsM[next - 1] - state.progress.atM) <= CONFIRMING_M;
    return confirms || next < checkpoints.length ? checkpoints[confirms ? next - 1 : next] : null;
}

/** With no position to go by, the hiker's word also moves the progress. */
export function reachCheckpoint(route: GuidedRoute, state: Guidance, now: number): Guidance {
    const checkpoint = checkpointAtHand(route, state);
    if (!checkpoint) return state;
    const at = state.reached[checkpoint.id]?.at ?? now;
    const ticked = {
        ...state,
        reached: { ...state.reached, [checkpoint.id]: { at, byHand: true } },
    };
    if (freshFix(state, now)) return ticked;
    const atM = route.alongM[checkpoint.lineIndex];
    return { ...ticked, progress: progressFrom(atM), turnM: atM, wrongWay: false };
}

export const markDescent = (state: Guidance, now: number): Guidance => ({
    ...state,
    descentAt: now,
    descentFromM: state.progress.atM,
});

/** Silences this detour. Coming back to the route arms the alert again. */
export function muteDetour(state: Guidance): Guidance {
    const { deviation } = state;
    const off = deviation.off && { ...deviation.off, muted: true };
    return { ...state, deviation: { ...deviation, off } };
}

export function endPause(state: Guidance, now: number): Guidance {
    const { pause } = state;
    if (!pause) return state;
    return {
        ...state,
        pause: null,
        gaps: [...state.gaps, { from: pause.since, to: pause.walkingSince ?? now }],
        motion: isHalted(pause) ? { ...state.motion, marks: null } : state.motion,
        sleptAtM: pause.kind === 'night' ? state.progress.atM : state.sleptAtM,
    };
}

export function beginPause(state: Guidance, kind: Pause['kind'], now: number): Guidance {
    const paused = {
        ...endPause(state, now),
        pause: { kind, since: now, spot: null, walkingSince: null },
    };
    return kind === 'night' ? { ...paused, deviation: ON_ROUTE, offeredTripId: null } : paused;
}
