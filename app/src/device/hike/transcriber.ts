import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { Transcriber } from '../../interfaces/hike/memos';

/** Android's recogniser does not resample, so memos are recorded in this form. */
export const MEMO_FORMAT = { sampleRate: 16_000, audioChannels: 1 };

const FIRST_ANDROID_TO_READ_FILES = 33;
const SILENT_FOR_MS = 60_000;

/** The phone's language, among those that it could recognise with no server or already can. */
async function languageAmong(list: 'locales' | 'installedLocales'): Promise<string | undefined> {
    if (!recognizer.supportsOnDeviceRecognition()) return undefined;
    const { languageTag, languageCode } = getLocales()[0];
    if (Platform.OS === 'android' && Platform.Version < FIRST_ANDROID_TO_READ_FILES) {
        return undefined;
    }
    const tags = (await recognizer.getSupportedLocales({}))[list];
    return tags.includes(languageTag)
        ? languageTag
        : tags.find((tag) => tag.startsWith(`${languageCode}-`));
}

function recognize(uri: string, lang: string): Promise<string[]> {
    const subscriptions: { remove(): void }[] = [];
    let timer: ReturnType<typeof setTimeout>;
    return new Promise<string[]>((resolve) => {
        const phrases: string[] = [];
        function waitForMore() {
            clearTimeout(timer);
            timer = setTimeout(() => {
                resolve([]);
                recognizer.abort();
            }, SILENT_FOR_MS);
        }
        subscriptions.push(
            recognizer.addListener('result', ({ isFinal, results }) => {
                if (isFinal && results[0]) phrases.push(results[0].transcript.trim());
                waitForMore();
            }),
            recognizer.addListener('error', ({ error }) => {
                // Silence at the end of a file is reported as an error, but has lost no words.
                if (error !== 'no-speech' && error !== 'speech-timeout') phrases.length = 0;
            }),
            recognizer.addListener('end', () => resolve(phrases))
        );
        waitForMore();
        // Our patch of this package makes iOS honour the flag for every language.
        recognizer.start({
            lang,
            continuous: true,
            requiresOnDeviceRecognition: true,
            audioSource: { uri, ...MEMO_FORMAT },
        });
    }).finally(() => {
        clearTimeout(timer);
        subscriptions.forEach((subscription) => subscription.remove());
    });
}

export const transcriber: Transcriber = {
    async transcribe(uri) {
        const lang = await languageAmong('installedLocales');
        return (lang && (await recognize(uri, lang)).join(' ').trim()) || null;
    },
    async offerModel() {
        if (Platform.OS !== 'android' || (await languageAmong('installedLocales'))) return false;
        const locale = await languageAmong('locales');
        // On Android 14 this settles only when the download has ended.
        if (locale)
            recognizer.androidTriggerOfflineModelDownload({ locale }).catch(() => undefined);
        return locale !== undefined;
    },
};
