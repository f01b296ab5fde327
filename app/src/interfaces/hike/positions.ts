import type { Fix } from '@yamashiori/core/guidance/fix';

export interface TrackingOptions {
    intervalMs: number;
    powerSaving: boolean;
    /** For the notification that Android shows while it tracks. */
    title: string;
    body: string;
}

export interface Positions {
    /** Sends fixes to the `HikeInbox` until stopped, screen or no screen. Call it while in front. */
    start(options: TrackingOptions): Promise<void>;
    stop(): Promise<void>;
    /** Fixes for a screen that is in view. Both watches give the function that ends them. */
    watch(listener: (fix: Fix) => void): Promise<() => void>;
    /** Where the top of the phone points, in degrees from true north. */
    watchHeading(listener: (headingDeg: number) => void): Promise<() => void>;
}
