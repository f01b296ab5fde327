import type { Landmark } from '@yamashiori/core/course/landmark';
import type { Course } from '@yamashiori/core/course/model';
import { BLANK_SKETCH, type Sketch } from '@yamashiori/core/routing/sketch';
import pLimit from 'p-limit';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useServices } from '../../providers/ServicesProvider';

export type End = 'start' | 'end';

/** A sketch, its course, and what Undo goes back to. */
interface Version {
    sketch: Sketch;
    course: Course | null;
    before: Version | null;
}

/** A quicker change is drawn once, with no spinner before it. */
const SLOW_MS = 80;
const FIRST: Version = { sketch: BLANK_SKETCH, course: null, before: null };

/**
 * Changes are made in the order asked for, so a tap made while routing is not lost. Each resolves
 * to the new version, or to null if it was refused, which the hiker has then been told.
 */
export function useSketch({ start, end }: Partial<Record<End, Landmark>>) {
    const { courseBuilder, events } = useServices();
    const [inOrder] = useState(() => pLimit(1));
    const latest = useRef(FIRST);
    const [version, setVersion] = useState(FIRST);
    const [busy, setBusy] = useState(false);

    const update = useCallback(
        (next: (current: Version) => Promise<Version>) =>
            inOrder(async () => {
                const slow = setTimeout(() => setBusy(true), SLOW_MS);
                try {
                    setVersion((latest.current = await next(latest.current)));
                    return latest.current;
                } catch (error) {
                    events.emit('problem', error);
                    return null;
                } finally {
                    clearTimeout(slow);
                    setBusy(false);
                }
            }),
        [inOrder, events]
    );

    const change = useCallback(
        (step: (sketch: Sketch) => Promise<Sketch>) =>
            update(async (before) => {
                const sketch = await step(before.sketch);
                if (sketch === before.sketch) return before;
                return { sketch, course: await courseBuilder.courseOf(sketch), before };
            }),
        [update, courseBuilder]
    );

    const choose = useCallback(
        (which: End, landmark: Landmark) => {
            const step = which === 'start' ? courseBuilder.startAt : courseBuilder.goTo;
            return change(async (sketch) => step(sketch, await courseBuilder.stopAt(landmark)));
        },
        [change, courseBuilder]
    );

    useEffect(() => {
        if (start) void choose('start', start);
        if (end) void choose('end', end);
    }, [choose, start, end]);

    return {
        sketch: version.sketch,
        course: version.course,
        busy,
        canUndo: version.before !== null,
        change,
        choose,
        undo: () => update(async (current) => current.before ?? current),
    };
}
