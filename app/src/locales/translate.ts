import { createInstance, type ParseKeys, type TFunction, type TOptions } from 'i18next';
import { achievements } from './achievements';
import type { Language } from './bilingual';
import { climb } from './climb';
import { common } from './common';
import { hike } from './hike';
import { logbook } from './logbook';
import { maps } from './maps';
import { media } from './media';
import { planning } from './planning';
import { safekeeping } from './safekeeping';
import { trails } from './trails';
import { weather } from './weather';

const TEXTS = {
    common,
    climb,
    trails,
    maps,
    planning,
    hike,
    logbook,
    media,
    achievements,
    safekeeping,
    weather,
};

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: {
            translation: { [Feature in keyof typeof TEXTS]: (typeof TEXTS)[Feature]['en'] };
        };
    }
}

export type Translate = TFunction;

/** Caches calls that pass only a key. Uncached, i18next takes a tenth of a screen's render time. */
function cacheStaticTexts(translate: Translate): Translate {
    const textsByKey = new Map<string, string>();
    return ((key: ParseKeys, options?: TOptions) => {
        if (options) return translate(key, options);
        if (!textsByKey.has(key)) textsByKey.set(key, translate(key));
        return textsByKey.get(key);
    }) as Translate;
}

export function translatorFor(language: Language): Translate {
    const translation = Object.fromEntries(
        Object.entries(TEXTS).map(([feature, texts]) => [feature, texts[language]])
    );
    const i18n = createInstance();
    void i18n.init({
        lng: language,
        resources: { [language]: { translation } },
        initAsync: false,
        // Nothing here is HTML: whatever writes a page escapes its own values.
        interpolation: { escapeValue: false },
    });
    return cacheStaticTexts(i18n.t);
}
