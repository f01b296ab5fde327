import { createAudioPlayer, type AudioSource } from 'expo-audio';

/** Plays a sound once. `ended` settles at its end, or as soon as it is stopped. */
export function startPlayback(source: AudioSource) {
    const player = createAudioPlayer(source, { keepAudioSessionActive: true });
    let stop = () => {};
    const ended = new Promise<void>((resolve, reject) => {
        stop = resolve;
        player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
            if (error) reject(new Error(error));
            else if (didJustFinish) resolve();
        });
        player.play();
    }).finally(() => {
        player.pause();
        player.release();
    });
    return { ended, stop };
}
