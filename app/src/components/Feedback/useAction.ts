import { useRef, useState } from 'react';
import { useWording } from '../../providers/WordingProvider';
import { hideToast, showToast } from './Toasts';

/**
 * Runs what a button does, once at a time, and never lets it fail unseen. The failure is a toast,
 * unless the caller asks to show it `inline`, as a sheet must.
 */
export function useAction<Args extends unknown[]>(
    work: (...args: Args) => unknown,
    { inline = false } = {}
) {
    const { explain } = useWording();
    const running = useRef(false);
    const hasErrorToast = useRef(false);
    const [busy, setBusy] = useState(false);
    const [failure, setFailure] = useState<string | null>(null);

    async function run(...args: Args): Promise<void> {
        if (running.current) return;
        running.current = true;
        setBusy(true);
        setFailure(null);
        // The toast of the previous failure must not outlast a retry that succeeds.
        if (hasErrorToast.current) hideToast();
        hasErrorToast.current = false;
        try {
            await work(...args);
        } catch (error) {
            hasErrorToast.current = !inline;
            if (inline) setFailure(explain(error));
            else showToast(explain(error), 'error');
        } finally {
            running.current = false;
            setBusy(false);
        }
    }

    return { run, busy, failure };
}
