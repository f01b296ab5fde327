import { z } from 'zod';
import { deviationSchema, ON_ROUTE } from './deviation';
import { fixSchema } from './fix';
import { motionSchema, NO_MOTION } from './motion';
import { INITIAL_OUTLIER_FILTER, outlierFilterSchema } from './outliers';
import { NO_PACE_SAMPLES, paceSamplesSchema } from './pace';
import { pauseSchema } from './pause';
import { progressFrom, progressSchema } from './progress';

/** All that guidance remembers. It is plain JSON of bounded size, so it is stored after each step. */
export const guidanceSchema = z.object({
    /** The latest fix, however poor. */
    fix: fixSchema.nullable(),
    outlierFilter: outlierFilterSchema,
    progress: progressSchema,
    /** The progress at the first fix, or after the last gap in the fixes that could hide the top. */
    trackedFromM: z.number(),
    /** The furthest that the hiker has come since they last turned. */
    turnM: z.number(),
    wrongWay: z.boolean(),
    /** When the hiker seemed to start down without the top. Only later ticks can prove wrong. */
    turnedBackAt: z.number().nullable(),
    deviation: deviationSchema,
    motion: motionSchema,
    paceSamples: paceSamplesSchema,
    /** By checkpoint id. */
    reached: z.record(z.string(), z.object({ at: z.number(), byHand: z.boolean() })),
    pause: pauseSchema.nullable(),
    /** The pauses that have ended. */
    gaps: z.array(z.object({ from: z.number(), to: z.number() })),
    sleptAtM: z.number().nullable(),
    descentAt: z.number().nullable(),
    /** The progress on this route at which the hiker pressed Descent; null after Go back. */
    descentFromM: z.number().nullable(),
    /** The present Japanese day, and which of its warnings have been given. */
    day: z
        .object({ startsAt: z.number(), sunsetAt: z.number(), told: z.array(z.string()) })
        .nullable(),
    askedTripIds: z.array(z.string()),
    offeredTripId: z.string().nullable(),
});
export type Guidance = z.infer<typeof guidanceSchema>;

export const FRESH_GUIDANCE: Guidance = {
    fix: null,
    outlierFilter: INITIAL_OUTLIER_FILTER,
    progress: progressFrom(0),
    trackedFromM: 0,
    turnM: 0,
    wrongWay: false,
    turnedBackAt: null,
    deviation: ON_ROUTE,
    motion: NO_MOTION,
    paceSamples: NO_PACE_SAMPLES,
    reached: {},
    pause: null,
    gaps: [],
    sleptAtM: null,
    descentAt: null,
    descentFromM: null,
    day: null,
    askedTripIds: [],
    offeredTripId: null,
};
