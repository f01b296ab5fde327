import { z } from 'zod';
import { PLACE_KINDS, TRAIL_KINDS } from '../catalog/model';
import type { Position } from '../geo/point';

export const checkpointKindSchema = z.enum([...PLACE_KINDS, 'summit', 'waypoint']);
export type CheckpointKind = z.infer<typeof checkpointKindSchema>;

export const checkpointSchema = z.object({
    /** Unique within its course: a hut passed twice is two checkpoints. */
    id: z.string(),
    /** Null where the data has none: screens then show the kind. */
    name: z.string().nullable(),
    kind: checkpointKindSchema,
    /** The mountain that reaching this checkpoint climbs. */
    mountainId: z.string().nullable(),
    lat: z.number(),
    lon: z.number(),
    eleM: z.number().nullable(),
    /** Its vertex in the course's line. */
    lineIndex: z.int().nonnegative(),
    /** Whole minutes of walking from the checkpoint before; 0 at the start. */
    segMinutes: z.number().nonnegative(),
});
export type Checkpoint = z.infer<typeof checkpointSchema>;

/** A run of a course's line, between two vertices, over which the way is of one sort. */
export const stretchSchema = z.object({
    fromIndex: z.int().nonnegative(),
    toIndex: z.int().nonnegative(),
    kind: z.enum(TRAIL_KINDS),
    closed: z.boolean(),
    expert: z.boolean(),
    hazardName: z.string().nullable(),
});
export type Stretch = z.infer<typeof stretchSchema>;

/** What a list shows of a course. Ascent and the constant are null when heights are unknown. */
export const courseSummarySchema = z.object({
    id: z.string(),
    source: z.enum(['standard', 'generated', 'custom', 'gpx']),
    shape: z.enum(['round-trip', 'loop', 'traverse']),
    mountainId: z.string().nullable(),
    /** The mountain's name; for a GPX course, the name in the file. */
    title: z.string().nullable(),
    titleRomaji: z.string().nullable(),
    startTrailheadId: z.string().nullable(),
    endTrailheadId: z.string().nullable(),
    startName: z.string().nullable(),
    endName: z.string().nullable(),
    /** The ridge, valley or hut that tells this course from others with the same ends. */
    via: z.string().nullable(),
    distanceM: z.number(),
    gainM: z.number().nullable(),
    lossM: z.number().nullable(),
    /** Equal to the sum of the checkpoints' minutes. */
    courseTimeMin: z.number(),
    constant: z.number().nullable(),
    /** A prefecture's grade. Null is ungraded, which is not the same as easy. */
    difficulty: z.enum(['A', 'B', 'C', 'D', 'E']).nullable(),
    expert: z.boolean(),
    /** Who published the time and grade (長野県); null when the time is our estimate. */
    publisher: z.string().nullable(),
});
export type CourseSummary = z.infer<typeof courseSummarySchema>;

/** A whole route. It holds its own geometry and names, so no later catalog can change it. */
export const courseSchema = courseSummarySchema.extend({
    line: z
        .array<z.ZodType<Position>>(z.tuple([z.number(), z.number(), z.number().nullable()]))
        .min(2),
    /** In walking order, from the start to the finish. */
    checkpoints: z.array(checkpointSchema).min(2),
    stretches: z.array(stretchSchema),
});
export type Course = z.infer<typeof courseSchema>;

/** A course as the catalog lists it under its mountain. */
export interface ListedCourse extends CourseSummary {
    /** 1 is the usual course. */
    rank: number;
    /** Shown at first; the rest are under "More trailheads". */
    featured: boolean;
}
