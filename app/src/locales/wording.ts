import { Refusal } from '@yamashiori/core/refusal';
import type { Language } from './bilingual';
import { nameFormats } from './names';
import { quantityFormats, type Units } from './quantities';
import { timeFormats } from './times';
import { translatorFor } from './translate';

/** How SQLite, Android and iOS each say that the disk is full. */
const STORAGE_FULL = /disk is full|ENOSPC|no space left|enough space/i;

function createWording(language: Language, units: Units) {
    const t = translatorFor(language);
    return {
        language,
        units,
        t,
        format: { ...quantityFormats(t, units), ...timeFormats(t, language) },
        names: nameFormats(t, language),
        /** The message that the hiker sees for a failure. */
        explain(error: unknown): string {
            if (error instanceof Refusal) {
                return t(error.key, { replace: error.details, defaultValue: error.message });
            }
            const cause = error instanceof Error ? error.message : String(error);
            return STORAGE_FULL.test(cause)
                ? t('common.errors.storageFull')
                : t('common.errors.unexpected', { cause });
        },
    };
}

export type Wording = ReturnType<typeof createWording>;

const made: Record<string, Wording | undefined> = {};

export function wordingFor(language: Language, units: Units): Wording {
    return (made[`${language} ${units}`] ??= createWording(language, units));
}
