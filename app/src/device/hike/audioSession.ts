import { setAudioModeAsync, setIsAudioActiveAsync, type AudioMode } from 'expo-audio';
import { Platform } from 'react-native';

/** A field left out returns to a default that obeys the silent switch, so each mode is whole. */
const MODES = {
    alert: { shouldPlayInBackground: true, interruptionMode: 'duckOthers', allowsRecording: false },
    play: { shouldPlayInBackground: false, interruptionMode: 'duckOthers', allowsRecording: false },
    record: { shouldPlayInBackground: false, interruptionMode: 'doNotMix', allowsRecording: true },
} satisfies Record<string, Partial<AudioMode>>;

let claims = 0;

/**
 * Sets the audio session up afresh, since a video may have changed it. Gives the function that
 * lets it go, which does nothing once a later claim has taken over.
 */
export async function claimAudio(purpose: keyof typeof MODES): Promise<() => Promise<void>> {
    const claim = ++claims;
    await setAudioModeAsync({ playsInSilentMode: true, ...MODES[purpose] });
    // On Android, going inactive would disable every player.
    if (Platform.OS !== 'ios') return async () => undefined;
    await setIsAudioActiveAsync(true);
    return async () => {
        // iOS refuses while a sound is still fading, which leaves other apps quiet a little longer.
        if (claim === claims) await setIsAudioActiveAsync(false).catch(() => undefined);
    };
}
