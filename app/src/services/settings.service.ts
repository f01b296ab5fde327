import type { Locale } from '../interfaces/system';
import { wordingFor, type Wording } from '../locales/wording';
import type { Storage } from '../storage/openStorage';
import { DEFAULT_SETTINGS, type Settings } from '../storage/settings.storage';

export async function createSettingsService(storage: Storage, locale: Locale) {
    let current = (await storage.settings.read()) ?? DEFAULT_SETTINGS;
    return {
        current: () => current,
        async update(change: Partial<Settings>): Promise<void> {
            current = await storage.settings.update((stored) => ({
                ...(stored ?? DEFAULT_SETTINGS),
                ...change,
            }));
            storage.events.emit('changed', 'settings');
        },
        /** Texts and figures in the hiker's language and units. */
        wording({ language, units }: Pick<Settings, 'language' | 'units'> = current): Wording {
            const phoneLanguage = () => (locale.languageCode() === 'ja' ? 'ja' : 'en');
            return wordingFor(language === 'system' ? phoneLanguage() : language, units);
        },
    };
}
