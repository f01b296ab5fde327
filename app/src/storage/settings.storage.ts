import { nextUpdatedAt } from '@yamashiori/core/sync/stamp';
import { z } from 'zod';
import type { StorageContext } from './context';
import { storedValue } from './storedValue';

const settingsSchema = z.object({
    units: z.enum(['metric', 'imperial']).default('metric'),
    language: z.enum(['system', 'ja', 'en']).default('system'),
    /** Multiplies the system's own text size. */
    textScale: z.number().min(1).max(2).default(1),
    powerSaving: z.boolean().default(false),
    alertsOn: z.boolean().default(true),
    deviationMeters: z.number().positive().default(40),
    syncOn: z.boolean().default(false),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS = settingsSchema.parse({});

/** `chosenAt` holds when the hiker last changed each setting that they have changed. */
export const datedSettingsSchema = z.object({
    values: settingsSchema,
    chosenAt: z.partialRecord(settingsSchema.keyof(), z.number()),
});
export type DatedSettings = z.infer<typeof datedSettingsSchema>;

const NAMES = settingsSchema.keyof().options;
const UNTOUCHED: DatedSettings = { values: DEFAULT_SETTINGS, chosenAt: {} };

export function createSettingsStorage(context: StorageContext) {
    const stored = storedValue(context, { key: 'settings', schema: datedSettingsSchema });
    return {
        read: async () => (await stored.read())?.values ?? null,
        dated: async () => (await stored.read()) ?? UNTOUCHED,
        async update(change: (current: Settings | null) => Settings): Promise<Settings> {
            const updated = await stored.update((current) => {
                const before = current ?? UNTOUCHED;
                const values = change(current && current.values);
                const chosenAt = { ...before.chosenAt };
                for (const name of NAMES.filter((each) => values[each] !== before.values[each])) {
                    chosenAt[name] = nextUpdatedAt(context.clock.now(), chosenAt[name]);
                }
                return { values, chosenAt };
            });
            return updated.values;
        },
        replaceAll: (settings: DatedSettings) => stored.update(() => settings),
        /** Takes each setting that was chosen later there than here. Sync is chosen on each phone. */
        async adopt(theirs: DatedSettings): Promise<void> {
            await stored.update((current) => {
                const { values, chosenAt } = current ?? UNTOUCHED;
                const later = NAMES.filter(
                    (name) =>
                        name !== 'syncOn' && (theirs.chosenAt[name] ?? 0) > (chosenAt[name] ?? 0)
                );
                const pick = (from: Record<string, unknown>) =>
                    Object.fromEntries(later.map((name) => [name, from[name]]));
                return {
                    values: { ...values, ...pick(theirs.values) },
                    chosenAt: { ...chosenAt, ...pick(theirs.chosenAt) },
                };
            });
        },
    };
}
