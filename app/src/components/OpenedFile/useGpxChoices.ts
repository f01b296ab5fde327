import type { Course } from '@yamashiori/core/course/model';
import { useEffect, useState } from 'react';
import type { OutsideFile } from '../../interfaces/documents';
import { useServices } from '../../providers/ServicesProvider';
import type { GpxChoice } from '../../services/trails/gpxCourses.service';

interface Reading {
    fraction: number;
    choices?: GpxChoice[];
    /** Made at once when the file holds only one. */
    onlyCourse?: Course;
    error?: unknown;
}

/** Reads a file for as long as the component that asks is mounted. */
export function useGpxChoices(file: OutsideFile): Reading {
    const { gpxCourses } = useServices();
    const [reading, setReading] = useState<Reading>({ fraction: 0 });
    useEffect(() => {
        const signal = { aborted: false };
        const report = (next: Reading) => void (signal.aborted || setReading(next));
        async function read() {
            const onProgress = (fraction: number) => report({ fraction });
            const choices = await gpxCourses.choicesIn(file, { signal, onProgress });
            const onlyCourse = choices.length === 1 ? await choices[0].course() : undefined;
            report({ fraction: 1, choices, onlyCourse });
        }
        read().catch((error: unknown) => report({ fraction: 1, error }));
        return () => void (signal.aborted = true);
    }, [gpxCourses, file]);
    return reading;
}
