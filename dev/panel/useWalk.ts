import { useEffect, useState } from 'react';
import type { Preview } from '../preview';
import { createWalker } from '../standins/hike/walker';

const BEAT_MS = 250;
/** A slow browser gets larger batches, up to this much real time. */
const LONGEST_BEAT_MS = 2000;

/** Keeps the simulated hiker going, `speed` times faster than life. */
export function useWalk({ phone, services }: Preview, speed: number) {
    const [walker] = useState(() => createWalker(phone, services));
    const [going, setGoing] = useState(false);
    useEffect(() => {
        if (!going) return undefined;
        let busy = false;
        let beatAt = Date.now();
        const timer = setInterval(async () => {
            if (busy) return;
            busy = true;
            const passedMs = Math.min(Date.now() - beatAt, LONGEST_BEAT_MS);
            beatAt = Date.now();
            if (!(await walker.advance(speed * passedMs))) setGoing(false);
            busy = false;
        }, BEAT_MS);
        return () => clearInterval(timer);
    }, [walker, going, speed]);
    return { walker, going, setGoing };
}
