import { z } from 'zod';
import { checkpointKindSchema } from '../course/model';
import { stampSchema } from '../sync/stamp';

/** Milliseconds since 1970, or null where unknown. */
const instant = z.number().nullable();
const figure = z.number().nullable();

/** A mountain that a hike went to. It counts as climbed only if `summited`. */
export const recordMountainSchema = z.object({
    /** Null for a top that the catalog does not hold. */
    mountainId: z.string().nullable(),
    name: z.string().nullable(),
    romaji: z.string().nullable(),
    /** What an imported logbook called it, where the hiker had to say which mountain was meant. */
    writtenAs: z.string().optional(),
    elevationM: figure,
    summited: z.boolean(),
    summitAt: instant,
});
export type RecordMountain = z.infer<typeof recordMountainSchema>;

/** A row of planned against actual. A checkpoint that was skipped has no `at`. */
export const passageSchema = z.object({
    checkpointId: z.string(),
    name: z.string().nullable(),
    kind: checkpointKindSchema,
    plannedAt: instant,
    at: instant,
});
export type Passage = z.infer<typeof passageSchema>;

/** A hike that has ended. Its track is stored apart, so that lists never load one. */
export const hikeRecordSchema = stampSchema.extend({
    /** A draft is past the free limit: kept whole, but left out of Peaks and Stats. */
    state: z.enum(['draft', 'finished']),
    source: z.enum(['live', 'manual', 'gpx', 'csv', 'photo']),
    /** The hiker's or the file's title. When null, screens name the hike by its mountains. */
    name: z.string().nullable(),
    note: z.string(),
    /** The Japanese day on which it started. */
    date: z.iso.date(),
    startedAt: instant,
    endedAt: instant,
    descentAt: instant,
    mountains: z.array(recordMountainSchema),
    planId: z.string().nullable(),
    actualTimes: z.array(passageSchema),
    distanceM: figure,
    gainM: figure,
    lossM: figure,
    movingMin: figure,
    highestM: figure,
    /** The standard course time of the ground walked; `movingMin` over this is the hiker's pace. */
    standardMin: figure,
    /** The hiker has cut the track, so a longer one is no better. */
    trimmed: z.boolean().optional(),
});
export type HikeRecord = z.infer<typeof hikeRecordSchema>;

export const photoSchema = stampSchema.extend({
    recordId: z.uuid(),
    takenAt: instant,
});
export type Photo = z.infer<typeof photoSchema>;

export const voiceMemoSchema = stampSchema.extend({
    recordId: z.uuid(),
    at: z.number(),
    durationMs: z.number(),
    lat: figure,
    lon: figure,
    transcript: z.string().nullable(),
});
export type VoiceMemo = z.infer<typeof voiceMemoSchema>;
