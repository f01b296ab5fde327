import type { Fix } from '@yamashiori/core/guidance/fix';
import type { HikeAction, LockScreen, Notifier, Vibrator, Voice } from './alerts';
import type { MemoPlayer, MemoRecorder, Transcriber } from './memos';
import type { Permissions } from './permissions';
import type { Positions } from './positions';

export interface Battery {
    /** `level` runs from 0 to 1, and is null where the phone does not say. */
    read(): Promise<{ level: number | null; charging: boolean }>;
    /** Whether Android may hold the app back in the background to save power. */
    isRestricted(): Promise<boolean>;
}

/** Where the phone delivers what happens while no screen is mounted. */
export interface HikeInbox {
    receive(fixes: Fix[]): Promise<void>;
    /** The system may deliver one tap twice, under the same `tapId`. */
    press(action: HikeAction, tapId: string): Promise<void>;
}

export interface HikeAdapters {
    positions: Positions;
    permissions: Permissions;
    battery: Battery;
    voice: Voice;
    vibrator: Vibrator;
    notifier: Notifier;
    lockScreen: LockScreen;
    memoRecorder: MemoRecorder;
    memoPlayer: MemoPlayer;
    transcriber: Transcriber;
}
