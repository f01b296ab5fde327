import type { HikeAdapters } from '@yamashiori/app/src/interfaces/hike';
import type { BaseStandIns } from '../baseStandIns';
import { beeps } from './beeps';

type MemoAdapters = Pick<HikeAdapters, 'memoRecorder' | 'memoPlayer' | 'transcriber'>;

/** With no microphone, every memo is the same three notes and says so. */
export function simulatedMemos({ clock, files, locale }: BaseStandIns): MemoAdapters {
    let startedAt = 0;
    return {
        memoRecorder: {
            start: async () => void (startedAt = clock.now()),
            async stop(path) {
                await files.write(path, beeps([523, 659, 784]));
                return { durationMs: clock.now() - startedAt };
            },
        },
        memoPlayer: { play: async () => undefined, stop: () => undefined },
        transcriber: {
            transcribe: async () =>
                locale.languageCode() === 'ja'
                    ? 'プレビュー用の仮の文字起こしです。'
                    : 'A stand-in transcript for the preview.',
            offerModel: async () => false,
        },
    };
}
