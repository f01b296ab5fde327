import type { TrailKind } from '../catalog/model';
import type { Course } from './model';
import { walkingMinutes } from './walkingTime';

/**
 * Course minutes from the start to each vertex. They agree with the checkpoints' minutes, and
 * between two checkpoints follow the ground: a steep step takes more of them than a level one.
 */
export function minutesAlong({
    line,
    stretches,
    checkpoints,
}: Pick<Course, 'line' | 'stretches' | 'checkpoints'>): Float64Array {
    const kinds = new Array<TrailKind>(line.length).fill('path');
    for (const { kind, fromIndex, toIndex } of stretches) kinds.fill(kind, fromIndex, toIndex);
    const estimate = new Float64Array(line.length);
    for (let i = 1; i < line.length; i++)
        estimate[i] = estimate[i - 1] + walkingMinutes([line[i - 1], line[i]], kinds[i - 1]);

    const minutes = new Float64Array(line.length);
    let from = 0;
    let total = 0;
    for (const { lineIndex: to, segMinutes } of checkpoints) {
        const span = estimate[to] - estimate[from];
        for (let i = from + 1; i < to; i++)
            minutes[i] =
                total + (span > 0 ? (segMinutes * (estimate[i] - estimate[from])) / span : 0);
        minutes[to] = total += segMinutes;
        from = to;
    }
    return minutes;
}
