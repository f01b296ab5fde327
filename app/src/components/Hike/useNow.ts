import { useEffect, useState } from 'react';
import { useServices } from '../../providers/ServicesProvider';

/** The time, read afresh at an interval. */
export function useNow(everyMs: number): number {
    const { clock } = useServices().adapters;
    const [now, setNow] = useState(() => clock.now());
    useEffect(() => {
        const timer = setInterval(() => setNow(clock.now()), everyMs);
        return () => clearInterval(timer);
    }, [clock, everyMs]);
    return now;
}
