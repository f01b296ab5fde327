import type { LiveDisplay, Note } from '@yamashiori/app/src/interfaces/hike/alerts';
import type { TrackingOptions } from '@yamashiori/app/src/interfaces/hike/positions';
import type { Fix } from '@yamashiori/core/guidance/fix';
import type { Observable } from '../observable';

/** The phone in the hiker's pocket: how it is set, and what it has said, shown and shaken. */
export const USUAL_POCKET = {
    locked: false,
    silent: false,
    batteryLevel: 0.9,
    /** Where the hiker stands, whether or not the app is listening. */
    fix: null as Fix | null,
    headingDeg: null as number | null,
    tracking: null as TrackingOptions | null,
    /** A batch of fixes stands for a span of time, during which they never stopped arriving. */
    delivering: false,
    spoken: [] as { at: number; text: string; locked: boolean; silent: boolean }[],
    vibrations: 0,
    notes: [] as Note[],
    scheduled: [] as { note: Note; at: number }[],
    display: null as LiveDisplay | null,
};
export type Pocket = Observable<typeof USUAL_POCKET>;
