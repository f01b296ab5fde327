import type { Connectivity } from '@yamashiori/app/src/interfaces/system';
import type { Observable } from './observable';

/** The state of the simulated phone and the world round it. */
export const USUAL_CONDITIONS = {
    offline: false,
    diskFull: false,
    locationDenied: false,
    backgroundLocationDenied: false,
    notificationsDenied: false,
    microphoneDenied: false,
    photosDenied: false,
    /** How far the simulated clock is ahead of the real one. */
    clockOffsetMs: 0,
};
export type Conditions = Observable<typeof USUAL_CONDITIONS>;

export function simulatedConnectivity(conditions: Conditions): Connectivity {
    return {
        isOnline: async () => !conditions.get().offline,
        onChange: (listener) =>
            conditions.subscribe(({ offline }, previous) => {
                if (offline !== previous.offline) listener(!offline);
            }),
    };
}

export function simulatedClock(conditions: Conditions, realNow: () => number) {
    const now = () => realNow() + conditions.get().clockOffsetMs;
    const setTo = (at: number) => conditions.set({ clockOffsetMs: at - realNow() });
    return { now, setTo, advance: (byMs: number) => setTo(now() + byMs) };
}

export function refuseIfDiskFull(conditions: Conditions): void {
    if (conditions.get().diskFull) throw new Error('ENOSPC: no space left on device');
}
