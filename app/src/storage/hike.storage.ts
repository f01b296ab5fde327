import { guidanceEventSchema } from '@yamashiori/core/guidance/events';
import { fixSchema, type Fix } from '@yamashiori/core/guidance/fix';
import { hikePlanSchema, type HikePlan } from '@yamashiori/core/guidance/plan';
import { FRESH_GUIDANCE, guidanceSchema } from '@yamashiori/core/guidance/state';
import { recordMountainSchema } from '@yamashiori/core/record/model';
import { z } from 'zod';
import type { Database } from '../interfaces/database';
import type { StorageContext } from './context';
import { parseStored } from './parseStored';
import { setAside } from './unreadable.storage';

const hikeStateSchema = z.object({
    guidance: guidanceSchema,
    /** The mountains that the hike set out for, or took in on the way. */
    goalIds: z.array(z.string()),
    /** The summits that the hiker has marked. */
    summits: z.array(z.object({ mountain: recordMountainSchema, fix: fixSchema.nullable() })),
    /** Alerts stay here until they have been given, so that a kill cannot drop one. */
    unsent: z.array(guidanceEventSchema),
    /** What the screen shows until the hiker dismisses it, latest first. */
    notices: z.array(guidanceEventSchema),
    tapIds: z.array(z.string()),
    batteryLow: z.boolean(),
});
export type HikeState = z.infer<typeof hikeStateSchema>;

export const FRESH_HIKE_STATE: HikeState = {
    guidance: FRESH_GUIDANCE,
    goalIds: [],
    summits: [],
    unsent: [],
    notices: [],
    tapIds: [],
    batteryLow: false,
};

export interface HikeHeading {
    /** Also the id of its record to be. */
    id: string;
    startedAt: number;
    planId: string | null;
    name: string | null;
}

/** An iPhone reports every second. One fix is kept from each slot of time, which also drops repeats. */
const SLOT_MS = 5000;
export const slotOf = (fix: Fix) => Math.floor(fix.at / SLOT_MS);

export function createHikeStorage(context: StorageContext) {
    const { database } = context;

    async function readable<Value>(origin: string, text: string | null, schema: z.ZodType<Value>) {
        if (text === null) return null;
        const value = parseStored(text, schema);
        if (value === undefined) await setAside(context, origin, text);
        return value ?? null;
    }

    return {
        /** An unreadable plan or state costs the hike its guidance, never its track. */
        async load() {
            const [row] = await database.all<HikeHeading & Record<'plan' | 'body', string | null>>(
                `SELECT id, started_at AS startedAt, plan_id AS planId, name, plan, body
                 FROM hike LEFT JOIN hike_state`
            );
            if (!row) return null;
            const { plan, body, ...heading } = row;
            return {
                heading,
                plan: await readable('hike/plan', plan, hikePlanSchema),
                state: (await readable('hike/state', body, hikeStateSchema)) ?? FRESH_HIKE_STATE,
            };
        },
        begin: (heading: HikeHeading, plan: HikePlan | null, state: HikeState) =>
            database.write(async (tx) => {
                const { id, startedAt, planId, name } = heading;
                const row = [id, startedAt, planId, name, plan && JSON.stringify(plan)];
                await tx.run('INSERT INTO hike VALUES (?, ?, ?, ?, ?)', row);
                await tx.run('INSERT INTO hike_state VALUES (?)', [JSON.stringify(state)]);
            }),
        putPlan: (tx: Database, plan: HikePlan) =>
            tx.run('UPDATE hike SET plan = ?', [JSON.stringify(plan)]),
        putState: (tx: Database, state: HikeState) =>
            tx.run('UPDATE hike_state SET body = ?', [JSON.stringify(state)]),
        appendFixes(tx: Database, fixes: Fix[]) {
            const rows = fixes.map((f) => [slotOf(f), f.at, f.lat, f.lon, f.eleM, f.accuracyM]);
            return tx.run(
                `INSERT OR IGNORE INTO hike_fixes SELECT value ->> 0, value ->> 1, value ->> 2,
                 value ->> 3, value ->> 4, value ->> 5 FROM json_each(?)`,
                [JSON.stringify(rows)]
            );
        },
        fixes: () =>
            database.all<Fix>(
                'SELECT at, lat, lon, ele AS eleM, accuracy AS accuracyM FROM hike_fixes ORDER BY slot'
            ),
        clear: (tx: Database) =>
            tx.exec('DELETE FROM hike; DELETE FROM hike_state; DELETE FROM hike_fixes;'),
    };
}
