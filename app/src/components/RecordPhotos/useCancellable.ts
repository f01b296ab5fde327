import { Cancelled, type Pacing } from '@yamashiori/core/formats/pacing';
import { useEffect, useRef, useState } from 'react';
import { useAction } from '../Feedback/useAction';

/** Runs long work with its progress. Leaving the screen cancels it, as `cancel` does. */
export function useCancellable() {
    const current = useRef<AbortController | null>(null);
    const [fraction, setFraction] = useState(0);
    useEffect(() => () => current.current?.abort(), []);
    const action = useAction(
        async (work: (pacing: Pacing) => Promise<void>) => {
            current.current = new AbortController();
            setFraction(0);
            try {
                await work({ signal: current.current.signal, onProgress: setFraction });
            } catch (error) {
                if (!(error instanceof Cancelled)) throw error;
            }
        },
        { inline: true }
    );
    return { ...action, fraction, cancel: () => current.current?.abort() };
}
