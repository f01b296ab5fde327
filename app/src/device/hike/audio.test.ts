import * as Audio from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { memoPlayer, memoRecorder } from './memoAudio';
import { voice } from './voice';

const mockLog = [];

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('../../../assets/alert.wav', () => 'tone');
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(async () => {}) }));
jest.mock('expo-speech-recognition', () => ({}));
jest.mock('expo-localization', () => ({}));
jest.mock('../files', () => ({ fileToWrite: (path) => path }));
jest.mock('expo-file-system', () => ({
    File: function File(uri) {
        this.move = async (to) => mockLog.push(`move ${uri} ${to}`);
    },
}));
jest.mock('expo-audio', () => {
    let mode = {};
    return {
        RecordingPresets: { HIGH_QUALITY: { sampleRate: 44_100, ios: { outputFormat: 'aac' } } },
        setAudioModeAsync: jest.fn(async (next) => {
            mode = next;
            mockLog.push('mode');
        }),
        setIsAudioActiveAsync: async (active) => mockLog.push(active ? 'active' : 'inactive'),
        createAudioPlayer(source) {
            let report;
            return {
                addListener: (_event, listener) => (report = listener),
                play() {
                    mockLog.push(`play ${source.uri ?? source}`);
                    setTimeout(() => report({ didJustFinish: true }), 1500);
                },
                pause() {},
                release: () => mockLog.push('release'),
            };
        },
        AudioModule: {
            AudioRecorder: jest.fn(() => ({
                uri: 'take.m4a',
                prepareToRecordAsync: async () => undefined,
                record() {
                    if (!mode.allowsRecording) throw new Error('Recording is not allowed');
                },
                getStatus: () => ({ durationMillis: 4200 }),
                stop: async () => mockLog.push('stop'),
                release: () => mockLog.push('release'),
            })),
        },
    };
});

function workingEngine(_text, { onStart, onDone }) {
    mockLog.push('speak');
    onStart();
    setTimeout(onDone, 5000);
}

async function say(os, engine) {
    Platform.OS = os;
    Speech.speak.mockImplementation(engine);
    await Promise.all([voice.say('ルートから外れています', 'ja'), jest.runAllTimersAsync()]);
}

beforeEach(() => {
    jest.useFakeTimers();
    mockLog.length = 0;
    Speech.stop.mockClear();
});

describe('the voice', () => {
    test('sets a silent, locked iPhone up before the first word', async () => {
        await say('ios', workingEngine);
        expect(mockLog).toEqual(['mode', 'active', 'speak', 'inactive']);
        expect(Audio.setAudioModeAsync).toHaveBeenLastCalledWith({
            playsInSilentMode: true,
            shouldPlayInBackground: true,
            interruptionMode: 'duckOthers',
            allowsRecording: false,
        });
        expect(Speech.speak.mock.lastCall[1]).toMatchObject({
            language: 'ja',
            useApplicationAudioSession: true,
        });
    });

    test('never switches Android’s audio off', async () => {
        await say('android', workingEngine);
        expect(mockLog).toEqual(['mode', 'speak']);
    });

    test('speaks even if the session is refused', async () => {
        Audio.setAudioModeAsync.mockRejectedValueOnce(new Error('in a call'));
        await say('ios', workingEngine);
        expect(mockLog).toEqual(['speak']);
    });

    test.each([
        ['never ends', (_text, { onStart }) => onStart(), 1],
        ['ends', workingEngine, 0],
    ])(
        'clears the engine’s queue only on a timeout: speech that %s',
        async (_case, engine, expectedCalls) => {
            await say('ios', engine);
            expect(Speech.stop).toHaveBeenCalledTimes(expectedCalls);
        }
    );

    test.each([
        ['never starts', () => undefined],
        ['reports an error', (_text, { onError }) => onError(new Error('no voice'))],
        ['throws', () => JSON.parse('')],
    ])('sounds the tone when speech %s', async (_case, engine) => {
        await say('android', engine);
        expect(mockLog).toEqual(['mode', 'play tone', 'release']);
    });
});

test('a memo is recorded as the recogniser needs it, and moved into the app’s folder', async () => {
    Platform.OS = 'ios';
    await memoRecorder.start();
    expect(Audio.AudioModule.AudioRecorder.mock.lastCall[0]).toMatchObject({
        sampleRate: 16_000,
        numberOfChannels: 1,
        outputFormat: 'aac',
    });
    expect(await memoRecorder.stop('memos/a.m4a')).toEqual({ durationMs: 4200 });
    expect(mockLog.slice(2)).toEqual(['stop', 'move take.m4a memos/a.m4a', 'release', 'inactive']);
});

test('a second memo stops the first, whose end leaves the session to the second', async () => {
    Platform.OS = 'ios';
    await Promise.all([memoPlayer.play('a'), memoPlayer.play('b'), jest.runAllTimersAsync()]);
    expect(mockLog.slice(4)).toEqual(['play a', 'play b', 'release', 'release', 'inactive']);
});
