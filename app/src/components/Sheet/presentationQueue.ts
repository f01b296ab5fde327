import pLimit from 'p-limit';
import { Platform } from 'react-native';

/** An unmounted `Modal` emits no `onDismiss`, so its fade is waited out. */
const IOS_DISMISSAL_MS = 450;

/**
 * UIKit refuses to present a modal while another is open or closing, and React Native does not
 * retry: the modal never appears, although its state says that it is open.
 */
const presentationQueue = pLimit(1);

/** Runs `callback` once another sheet, a picker or the share sheet can be presented. */
export function runAfterDismissal(callback: () => void): void {
    if (Platform.OS === 'ios') void presentationQueue(() => void callback());
    else callback();
}

/** Calls `present` when no other sheet is in the way. Call the returned function on unmount. */
export function enqueueSheet(present: () => void): (() => void) | void {
    if (Platform.OS !== 'ios') return present();
    const unmount = new AbortController();
    void presentationQueue(async () => {
        if (unmount.signal.aborted) return;
        present();
        await new Promise((resolve) => unmount.signal.addEventListener('abort', resolve));
        await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_MS));
    });
    return () => unmount.abort();
}
