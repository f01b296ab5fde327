import { Cancelled, type Pacing } from '@yamashiori/core/formats/pacing';
import { useEffect, useState } from 'react';
import { useServices } from '../../providers/ServicesProvider';

export type LongJob<Result> = (pacing: Pacing) => Promise<Result>;

/** Runs a job while its component is mounted. A failure that comes after that is still reported. */
export function useLongJob<Result>(job: LongJob<Result>) {
    const { events } = useServices();
    const [fraction, setFraction] = useState(0);
    const [outcome, setOutcome] = useState<{ result?: Result; error?: unknown }>({});
    useEffect(() => {
        const signal = { aborted: false };
        job({ signal, onProgress: setFraction }).then(
            (result) => setOutcome({ result }),
            (error: unknown) => {
                if (!signal.aborted) setOutcome({ error });
                else if (!(error instanceof Cancelled)) events.emit('problem', error);
            }
        );
        return () => {
            signal.aborted = true;
        };
    }, [job, events]);
    return { fraction, ...outcome };
}
