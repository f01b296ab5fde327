import { z } from 'zod';
import { checkpointSchema, courseSchema } from '../course/model';
import { stampSchema } from '../sync/stamp';

export const PACE = { min: 0.5, max: 2 };
export const MAX_NAME_LENGTH = 40;

const clockSchema = z.iso.time({ precision: -1 });

export const planCheckpointSchema = checkpointSchema.extend({
    breakMinutes: z.number().nonnegative(),
    /** Makes this a night's stop: the Japanese clock time (`HH:mm`) of leaving next morning. */
    nextDayStart: clockSchema.nullable(),
});
export type PlanCheckpoint = z.infer<typeof planCheckpointSchema>;

/** A route with its times: what the Plan Editor changes and a hike follows. */
export const itinerarySchema = z.object({
    course: courseSchema,
    /** The course's checkpoints, with the hiker's own minutes and breaks. */
    checkpoints: z.array(planCheckpointSchema).min(2),
    departureAt: z.iso.datetime({ offset: true }),
    paceFactor: z.number().min(PACE.min).max(PACE.max),
    /** The Japanese clock time (`HH:mm`) of the last bus or ropeway on the final day. */
    lastRide: clockSchema.nullable(),
});
export type Itinerary = z.infer<typeof itinerarySchema>;

export const planSchema = z.object({
    ...stampSchema.shape,
    ...itinerarySchema.shape,
    name: z.string().min(1),
    savedAt: z.number(),
});
export type Plan = z.infer<typeof planSchema>;

/** A plan as it stands in the editor, saved or not. */
export const draftPlanSchema = itinerarySchema.extend({
    draftId: z.uuid(),
    /** The saved plan that it was opened from or saved as, and that plan's name. */
    planId: z.uuid().nullable(),
    name: z.string().nullable(),
    /** It holds work of the hiker's that no saved plan has. */
    unsaved: z.boolean(),
});
export type DraftPlan = z.infer<typeof draftPlanSchema>;

export const isSaved = ({ planId, unsaved }: DraftPlan) => planId !== null && !unsaved;
