import { AudioModule, RecordingPresets, type RecordingOptions } from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { MemoPlayer, MemoRecorder } from '../../interfaces/hike/memos';
import { fileToWrite } from '../files';
import { claimAudio } from './audioSession';
import { startPlayback } from './playback';
import { MEMO_FORMAT } from './transcriber';

const OPTIONS: RecordingOptions = {
    ...RecordingPresets.HIGH_QUALITY,
    sampleRate: MEMO_FORMAT.sampleRate,
    numberOfChannels: MEMO_FORMAT.audioChannels,
    bitRate: 32_000,
    directory: 'document',
};

async function beginRecording() {
    const releaseAudio = await claimAudio('record');
    // The native recorder takes its own platform's options beside the common ones.
    const recorder = new AudioModule.AudioRecorder({
        ...OPTIONS,
        ...(Platform.OS === 'ios' ? OPTIONS.ios : OPTIONS.android),
    });
    async function release() {
        recorder.release();
        await releaseAudio();
    }
    try {
        await recorder.prepareToRecordAsync(OPTIONS);
        recorder.record();
    } catch (error) {
        await release();
        throw error;
    }
    return { recorder, release };
}

let recording: Awaited<ReturnType<typeof beginRecording>> | null = null;

export const memoRecorder: MemoRecorder = {
    async start() {
        recording = await beginRecording();
    },
    async stop(path) {
        if (!recording) throw new Error('No memo is being recorded');
        const { recorder, release } = recording;
        recording = null;
        try {
            const durationMs = recorder.getStatus().durationMillis;
            await recorder.stop();
            if (!recorder.uri) throw new Error('The recorder wrote no file');
            await new File(recorder.uri).move(fileToWrite(path), { overwrite: true });
            return { durationMs };
        } finally {
            await release();
        }
    },
};

let playing: ReturnType<typeof startPlayback> | null = null;

export const memoPlayer: MemoPlayer = {
    async play(uri) {
        const release = await claimAudio('play');
        playing?.stop();
        playing = startPlayback({ uri });
        await playing.ended.finally(release);
    },
    stop: () => playing?.stop(),
};
