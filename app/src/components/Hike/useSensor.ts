import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useAccessQuery } from '../../store/hike.queries';

function onAppStateChange(listener: () => void) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
}

export const useIsInFront = () =>
    useSyncExternalStore(onAppStateChange, () => AppState.currentState !== 'background');

/** A position sensor's latest reading. It runs only while its screen can be seen. */
export function useSensor<Reading>(
    watch: (listener: (reading: Reading) => void) => Promise<() => void>
): Reading | null {
    const [reading, setReading] = useState<Reading | null>(null);
    const access = useAccessQuery().data;
    const seen = [useIsFocused(), useIsInFront()].every(Boolean);
    const running = seen && access?.location === 'granted' && access.locationOn;
    useEffect(() => {
        if (!running) return undefined;
        // A phone without this sensor simply gives no reading.
        const watching = watch(setReading).catch(() => null);
        return () => void watching.then((stop) => stop?.());
    }, [watch, running]);
    return reading;
}
