import type { Course } from '@yamashiori/core/course/model';
import { distanceM } from '@yamashiori/core/geo/point';

/** On the way up a round trip, the way home would paint over all that has been walked. */
function lastAhead(line: Course['line'], cut: number): number {
    const last = line.length - 1;
    if (2 * cut >= last) return last;
    let shared = 0;
    while (shared <= cut && distanceM(line[shared], line[last - shared]) < 1) shared++;
    return last - Math.max(0, shared - 1);
}

/** The course as the map draws it for a hiker who has passed this vertex. */
export function splitAt({ line, checkpoints, stretches }: Course, vertex: number) {
    const cut = Math.min(vertex, line.length - 2);
    const last = lastAhead(line, cut);
    return {
        passed: cut > 0 ? [line.slice(0, cut + 1)] : [],
        route: {
            line: line.slice(cut, last + 1),
            checkpoints,
            stretches: stretches
                .filter(({ fromIndex, toIndex }) => toIndex > cut && fromIndex < last)
                .map(({ fromIndex, toIndex, ...way }) => ({
                    ...way,
                    fromIndex: Math.max(0, fromIndex - cut),
                    toIndex: Math.min(last, toIndex) - cut,
                })),
        },
    };
}
