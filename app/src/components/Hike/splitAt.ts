import type { Course } from '@yamashiori/core/course/model';
import { distanceM, type Position } from '@yamashiori/core/geo/point';

/** On the way up a round trip, the way home would paint over all that has been walked. */
function lastAhead(line: Course['line'], cut: number): number {
    const last = line.length - 1;
    if (2 * cut >= last) return last;
    let shared = 0;
    while (shared <= cut && distanceM(line[shared], line[last - shared]) < 1) shared++;
    return last - Math.max(0, shared - 1);
}

/** The course as the map draws it for a hiker at `position`, between `vertex` and the next. */
export function splitAt(course: Course, vertex: number, position: Position) {
    const { line, checkpoints, stretches } = course;
    const cut = Math.min(vertex, line.length - 2);
    const last = lastAhead(line, cut);
    const ahead = [position, ...line.slice(cut + 1, last + 1)];
    const returnsByCurrentEdge =
        last > cut + 1 &&
        distanceM(line[last], line[cut]) < 1 &&
        distanceM(line[last - 1], line[cut + 1]) < 1;
    if (returnsByCurrentEdge) ahead[ahead.length - 1] = position;
    return {
        passed: [[...line.slice(0, cut + 1), position]],
        route: {
            line: ahead,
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
