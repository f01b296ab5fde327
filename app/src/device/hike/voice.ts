import * as Speech from 'expo-speech';
import type { Voice } from '../../interfaces/hike/alerts';
import { claimAudio } from './audioSession';
import { startPlayback } from './playback';

const START_WITHIN_MS = 2000;
const END_WITHIN_MS = 20_000;
const TONE_MS = 3000;

/**
 * `started` is false if the engine or its voice is missing. An engine that is only slow to start
 * still speaks, after the tone.
 */
function speak(text: string, language: string) {
    const timers: ReturnType<typeof setTimeout>[] = [];
    let settleStart: (started: boolean) => void = () => {};
    const started = new Promise<boolean>((resolve) => (settleStart = resolve));
    const spoken = new Promise<boolean>((resolve) => {
        timers.push(setTimeout(() => settleStart(false), START_WITHIN_MS));
        timers.push(
            setTimeout(() => {
                resolve(true);
                // Both engines queue utterances, so one that never ends would block all later alerts.
                Speech.stop().catch(() => undefined);
            }, END_WITHIN_MS)
        );
        Speech.speak(text, {
            language,
            useApplicationAudioSession: true,
            onStart: () => settleStart(true),
            onDone: () => resolve(true),
            onStopped: () => resolve(true),
            onError: () => resolve(false),
        });
    })
        .catch(() => false)
        .finally(() => timers.forEach(clearTimeout));
    return { started: Promise.race([started, spoken]), spoken };
}

async function soundTone() {
    const { ended, stop } = startPlayback(require('../../../assets/alert.wav'));
    const timer = setTimeout(stop, TONE_MS);
    await ended.finally(() => clearTimeout(timer));
}

export const voice: Voice = {
    async say(text, language) {
        // During a call the session is refused, and speech may be heard all the same.
        const release = await claimAudio('alert').catch(() => undefined);
        try {
            const { started, spoken } = speak(text, language);
            if (!((await started) && (await spoken))) await soundTone();
            await spoken;
        } finally {
            await release?.();
        }
    },
};
