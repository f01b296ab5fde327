import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { readFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { transcriber } from './transcriber';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-localization', () => ({
    getLocales: () => [{ languageTag: 'ja-US', languageCode: 'ja' }],
}));
jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));

function phoneWith({ version = 34, onDevice = true, installed = ['ja-JP'], answers = true } = {}) {
    const listeners = new Map();
    const hear = (transcript, isFinal) =>
        listeners.get('result')({ isFinal, results: [{ transcript }] });
    Object.assign(Platform, { OS: 'android', Version: version });
    Object.assign(recognizer, {
        supportsOnDeviceRecognition: () => onDevice,
        getSupportedLocales: async () => ({
            locales: ['en-US', 'ja-JP'],
            installedLocales: installed,
        }),
        androidTriggerOfflineModelDownload: jest.fn(() => new Promise(() => {})),
        addListener(event, listener) {
            listeners.set(event, listener);
            return { remove: () => listeners.delete(event) };
        },
        abort: jest.fn(),
        start: jest.fn(() => {
            if (!answers) return;
            hear('水', false);
            hear('水場は', true);
            hear(' 涸れている', true);
            listeners.get('end')();
        }),
    });
    return listeners;
}

test('the final phrases are joined, recognised on the phone in its own language', async () => {
    const listeners = phoneWith();
    expect(await transcriber.transcribe('memo.m4a')).toBe('水場は 涸れている');
    expect(recognizer.start.mock.lastCall[0]).toMatchObject({
        lang: 'ja-JP',
        requiresOnDeviceRecognition: true,
        audioSource: { uri: 'memo.m4a', sampleRate: 16_000, audioChannels: 1 },
    });
    expect(listeners.size).toBe(0);
});

test.each([{ onDevice: false }, { version: 32 }, { installed: ['en-US'] }])(
    'the recogniser gets no audio on a phone with %j',
    async (lack) => {
        phoneWith(lack);
        expect(await transcriber.transcribe('memo.m4a')).toBeNull();
        expect(recognizer.start).not.toHaveBeenCalled();
    }
);

test('Android is asked for the language’s model only if it is missing', async () => {
    phoneWith();
    expect(await transcriber.offerModel()).toBe(false);
    phoneWith({ installed: ['en-US'] });
    expect(await transcriber.offerModel()).toBe(true);
    expect(recognizer.androidTriggerOfflineModelDownload).toHaveBeenCalledWith({ locale: 'ja-JP' });
});

test('a recogniser that never answers is given up', async () => {
    jest.useFakeTimers();
    phoneWith({ answers: false });
    const [transcript] = await Promise.all([
        transcriber.transcribe('memo.m4a'),
        jest.runAllTimersAsync(),
    ]);
    expect(transcript).toBeNull();
    expect(recognizer.abort).toHaveBeenCalled();
});

test('the installed package has our patch, so iOS cannot fall back to a server', () => {
    const swift = readFileSync(
        require.resolve('expo-speech-recognition/ios/ExpoSpeechRecognizer.swift'),
        'utf8'
    );
    expect(swift).toMatch(/^ {4}request\.requiresOnDeviceRecognition = options\./m);
});
