import { useNavigation } from '@react-navigation/native';
import type { DateOrder } from '@yamashiori/core/formats/found';
import { Cancelled, type Pacing } from '@yamashiori/core/formats/pacing';
import { useState, useEffect, useRef } from 'react';
import { useServices } from '../../providers/ServicesProvider';
import type { ImportReading, ReviewedHike } from '../../services/logbook/importReview';

interface ImportWork {
    task: 'reading' | 'saving';
    fraction: number;
}

/** Reads a staged batch and saves it. Leaving the screen stops either. */
export function useImport(batchId: string) {
    const { imports } = useServices();
    const navigation = useNavigation();
    const [reading, setReading] = useState<ImportReading | null>(null);
    const [work, setWork] = useState<ImportWork | null>({ task: 'reading', fraction: 0 });
    const [error, setError] = useState<unknown>(null);
    const [round, setRound] = useState(0);
    const saving = useRef({ aborted: false });

    useEffect(() => {
        const signal = { aborted: false };
        imports
            .read(batchId, {
                signal,
                onProgress: (fraction) => setWork({ task: 'reading', fraction }),
            })
            .then(
                (read) => signal.aborted || setReading(read),
                (failure: unknown) => signal.aborted || setError(failure)
            )
            .finally(() => signal.aborted || setWork(null));
        return () => void (signal.aborted = true);
    }, [imports, batchId, round]);

    useEffect(
        () =>
            navigation.addListener('beforeRemove', () => {
                saving.current.aborted = true;
                imports.release(batchId);
            }),
        [navigation, imports, batchId]
    );

    function refetch() {
        setError(null);
        setWork({ task: 'reading', fraction: 0 });
        setRound((count) => count + 1);
    }

    return {
        reading,
        work,
        error,
        refetch,
        answerDateOrder(fileIndex: number, order: DateOrder) {
            imports.answerDateOrder(batchId, fileIndex, order);
            refetch();
        },
        /** Null if it was cancelled. After a failure the preview shows what is still to import. */
        async save(hikes: ReviewedHike[]) {
            const pacing: Pacing = {
                signal: saving.current,
                onProgress: (fraction) => setWork({ task: 'saving', fraction }),
            };
            pacing.onProgress?.(0);
            try {
                return await imports.save(hikes, pacing);
            } catch (failure) {
                if (failure instanceof Cancelled) return null;
                refetch();
                throw failure;
            }
        },
    };
}
