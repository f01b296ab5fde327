import { useDeferredValue, type PropsWithChildren } from 'react';

/** Mounts `children` in an interruptible render, after the rest of the screen has been committed. */
export function Deferred({ children }: PropsWithChildren) {
    const isMounted = useDeferredValue(true, false);
    return isMounted ? children : null;
}
