import { createContext, use, useLayoutEffect } from 'react';

/** Counts the parts of a card that are still loading, so that it is never captured without them. */
export const LoadingCount = createContext<(change: (count: number) => number) => void>(() => {});

export function useHoldCapture(loading: boolean): void {
    const update = use(LoadingCount);
    useLayoutEffect(() => {
        if (!loading) return;
        update((count) => count + 1);
        return () => update((count) => count - 1);
    }, [loading, update]);
}
