import { BatteryState, getPowerStateAsync, isBatteryOptimizationEnabledAsync } from 'expo-battery';
import type { Battery } from '../../interfaces/hike';

export const battery: Battery = {
    async read() {
        const { batteryLevel, batteryState } = await getPowerStateAsync();
        return {
            level: batteryLevel < 0 ? null : batteryLevel,
            charging: batteryState === BatteryState.CHARGING,
        };
    },
    isRestricted: () => isBatteryOptimizationEnabledAsync(),
};
