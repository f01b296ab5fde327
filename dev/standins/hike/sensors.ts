import type { HikeAdapters } from '@yamashiori/app/src/interfaces/hike';
import type { BaseStandIns } from '../baseStandIns';
import type { Pocket, USUAL_POCKET } from './pocket';

type Sensors = Pick<HikeAdapters, 'positions' | 'permissions' | 'battery'>;

export function simulatedSensors({ conditions }: BaseStandIns, pocket: Pocket): Sensors {
    function refuseIfDenied() {
        if (conditions.get().locationDenied) throw new Error('Not authorized to use location');
    }

    const watching =
        <Key extends 'fix' | 'headingDeg'>(key: Key) =>
        async (listener: (value: NonNullable<(typeof USUAL_POCKET)[Key]>) => void) => {
            refuseIfDenied();
            const report = () => {
                const value = pocket.get()[key];
                if (value !== null) listener(value);
            };
            report();
            return pocket.subscribe((now, before) => now[key] !== before[key] && report());
        };

    return {
        positions: {
            async start(tracking) {
                refuseIfDenied();
                pocket.set({ tracking });
            },
            stop: async () => pocket.set({ tracking: null }),
            watch: watching('fix'),
            watchHeading: watching('headingDeg'),
        },
        permissions: {
            async read() {
                const now = conditions.get();
                const unless = (denied: boolean) => (denied ? 'denied' : 'granted');
                return {
                    location: unless(now.locationDenied),
                    backgroundLocation: unless(now.locationDenied || now.backgroundLocationDenied),
                    notifications: unless(now.notificationsDenied),
                    microphone: unless(now.microphoneDenied),
                    precise: true,
                    locationOn: true,
                };
            },
            // The panel's switches are this phone's prompts and its Settings.
            request: async () => undefined,
            openSettings: async () => undefined,
        },
        battery: {
            read: async () => ({ level: pocket.get().batteryLevel, charging: false }),
            isRestricted: async () => false,
        },
    };
}
