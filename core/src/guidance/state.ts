import { z } from 'zod';
import { deviationSchema, ON_ROUTE } from './deviation';
import { fixSchema } from './fix';
import { motionSchema, NO_MOTION } from './motion';
import { pauseSchema } from './pause';
import { progressFrom, progressSchema } from './progress';

/** All that guidance remembers. It is plain JSON of bounded size, so it is stored after each step. */
export const guidanceSchema = z.object({
    /** The latest fix, however poor. */
    fix: fixSchema.nullable(),
    progress: progressSchema,
    /** The furthest that the hiker has come since they last turned. */
    turnM: z.number(),
    wrongWay: z.boolean(),
    /** When the hiker seemed to start down without the top. Only later ticks can prove wrong. */
    turnedBackAt: z.number().nullable(),
    deviation: deviationSchema,
    motion: motionSchema,
    /** Over the parts of the route that were walked: the time moving, and their course time. */
    observed: z.object({ movingMs: z.number(), courseMinutes: z.number() }),
    /** By checkpoint id. */
    reached: z.record(z.string(), z.object({ at: z.number(), byHand: z.boolean() })),
    pause: pauseSchema.nullable(),
    /** The pauses that have ended. */
    gaps: z.array(z.object({ from: z.number(), to: z.number() })),
    sleptAtM: z.number().nullable(),
    descentAt: z.number().nullable(),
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
    progress: progressFrom(0),
    turnM: 0,
    wrongWay: false,
    turnedBackAt: null,
    deviation: ON_ROUTE,
    motion: NO_MOTION,
    observed: { movingMs: 0, courseMinutes: 0 },
    reached: {},
    pause: null,
    gaps: [],
    sleptAtM: null,
    descentAt: null,
    day: null,
    askedTripIds: [],
    offeredTripId: null,
};
