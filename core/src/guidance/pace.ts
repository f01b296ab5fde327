import { z } from 'zod';
import { MINUTE_MS } from '../time/japanTime';
import { minutesAt, type GuidedRoute } from './route';

/**
 * Pace is sampled over short stretches of progress. Speed over the ground cannot tell a slow climb
 * from a rest, or a rest with a drifting receiver from a walk.
 */
export const paceSamplesSchema = z.object({
    walkingMinutes: z.number(),
    courseMinutes: z.number(),
    sampleStart: z.object({ at: z.number(), atM: z.number() }).nullable(),
});
type PaceSamples = z.infer<typeof paceSamplesSchema>;

interface PaceState {
    paceSamples: PaceSamples;
    progress: { atM: number };
}

export const NO_PACE_SAMPLES: PaceSamples = {
    walkingMinutes: 0,
    courseMinutes: 0,
    sampleStart: null,
};

/**
 * The planned pace is a prior. Its weight is a third of the remaining course time, within these
 * bounds, so that a slow first hill does not inflate the whole day's estimate.
 */
const PRIOR_MINUTES = { min: 30, max: 120 };
export const FASTEST_PACE = 0.4;
const SLOWEST_PACE = 3;
const SAMPLE_LENGTH_M = 25;
/** Multiples of a sample's expected time. A faster sample is a ride, and any excess is a rest. */
const WALKING_RATIO = { min: 0.25, max: 2 };

/** Time taken over course time, rests left out. */
export function estimatePace(route: GuidedRoute, { paceSamples, progress }: PaceState): number {
    const { min, max } = PRIOR_MINUTES;
    const totalMinutes = route.minutes[route.minutes.length - 1];
    const remainingMinutes = totalMinutes - minutesAt(route, progress.atM);
    const priorMinutes = Math.min(max, Math.max(min, remainingMinutes / 3));
    const pace =
        (route.plan.paceFactor * priorMinutes + paceSamples.walkingMinutes) /
        (priorMinutes + paceSamples.courseMinutes);
    return Math.min(SLOWEST_PACE, Math.max(FASTEST_PACE, pace));
}

/** Discards the open sample, and opens one at the current progress. */
export function restartPaceSample({ paceSamples, progress }: PaceState, at: number): PaceSamples {
    return { ...paceSamples, sampleStart: { at, atM: progress.atM } };
}

/** Closes the open sample once the progress is `SAMPLE_LENGTH_M` from its start. */
export function samplePace(route: GuidedRoute, state: PaceState, at: number): PaceSamples {
    const { paceSamples, progress } = state;
    const start = paceSamples.sampleStart;
    if (start && Math.abs(progress.atM - start.atM) < SAMPLE_LENGTH_M) return paceSamples;
    if (!start || progress.atM < start.atM) return restartPaceSample(state, at);

    const courseMinutes = minutesAt(route, progress.atM) - minutesAt(route, start.atM);
    const expectedMinutes = courseMinutes * estimatePace(route, state);
    const elapsedMinutes = (at - start.at) / MINUTE_MS;
    if (elapsedMinutes < WALKING_RATIO.min * expectedMinutes) return restartPaceSample(state, at);
    const walkingMinutes = Math.min(elapsedMinutes, WALKING_RATIO.max * expectedMinutes);
    return {
        walkingMinutes: paceSamples.walkingMinutes + walkingMinutes,
        courseMinutes: paceSamples.courseMinutes + courseMinutes,
        sampleStart: { at, atM: progress.atM },
    };
}
