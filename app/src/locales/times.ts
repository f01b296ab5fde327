import { inJapan, japanInstant, japanIso } from '@yamashiori/core/time/japanTime';
import 'moment/locale/ja';
import type { Language } from './bilingual';
import type { Translate } from './translate';

/** Milliseconds since 1970, or a Japanese day as `YYYY-MM-DD`. */
type When = number | string;

/** Dates and clock times, always in Japan time. */
export function timeFormats(t: Translate, language: Language) {
    const read = (when: When) =>
        inJapan(typeof when === 'string' ? japanInstant(when) : when).locale(language);
    return {
        clock: (at: number | null | undefined) =>
            at === null || at === undefined ? t('common.unknown') : japanIso(at).slice(11, 16),
        date: (when: When) => read(when).format(t('common.datePatterns.full')),
        /** A date without its year. */
        day: (when: When) => read(when).format(t('common.datePatterns.day')),
        month: (when: When) => read(when).format(t('common.datePatterns.month')),
        age: (at: number, now: number) => read(at).from(Math.max(at, now)),
    };
}
