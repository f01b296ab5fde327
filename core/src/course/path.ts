import { cumulativeM, indexAtOrBefore, positionAlong } from '../geo/line';
import { lineOfLeg, type Leg } from '../network/leg';
import type { Course, Stretch } from './model';
import { walkingMinutes } from './walkingTime';

/** A line, with stretches that cover it from end to end. */
export type Path = Pick<Course, 'line' | 'stretches'>;

/** A vertex this near to a wanted point serves in place of a new one. */
export const SAME_POINT_M = 4;

/** Carries the stretches on to vertex `toIndex`, over a way of the given sort. */
export function extendStretches(
    stretches: Stretch[],
    { kind, closed, expert, hazardName }: Omit<Stretch, 'fromIndex' | 'toIndex'>,
    toIndex: number
): void {
    const last: Stretch | undefined = stretches[stretches.length - 1];
    const fromIndex = last?.toIndex ?? 0;
    if (toIndex <= fromIndex) return;
    const isAlike =
        last?.kind === kind &&
        last.closed === closed &&
        last.expert === expert &&
        last.hazardName === hazardName;
    if (isAlike) last.toIndex = toIndex;
    else stretches.push({ fromIndex, toIndex, kind, closed, expert, hazardName });
}

export function pathOf(legs: readonly Leg[]): Path {
    const path: Path = { line: [], stretches: [] };
    for (const leg of legs) {
        const line = lineOfLeg(leg);
        for (let i = path.line.length === 0 ? 0 : 1; i < line.length; i++) path.line.push(line[i]);
        extendStretches(path.stretches, leg.segment, path.line.length - 1);
    }
    return path;
}

export const FOOTPATH = { kind: 'path', closed: false, expert: false, hazardName: null } as const;

/** A line about whose ground nothing is known. */
export function plainPath(line: Path['line']): Path {
    return { line, stretches: [{ ...FOOTPATH, fromIndex: 0, toIndex: line.length - 1 }] };
}

export function reversePath({ line, stretches }: Path): Path {
    const last = line.length - 1;
    return {
        line: [...line].reverse(),
        stretches: stretches
            .map((run) => ({
                ...run,
                fromIndex: last - run.toIndex,
                toIndex: last - run.fromIndex,
            }))
            .reverse(),
    };
}

/** Our estimate of the walk between two vertices. */
export function estimateMinutes({ line, stretches }: Path, fromIndex: number, toIndex: number) {
    let minutes = 0;
    for (const stretch of stretches) {
        const from = Math.max(fromIndex, stretch.fromIndex);
        const to = Math.min(toIndex, stretch.toIndex);
        if (from < to) minutes += walkingMinutes(line.slice(from, to + 1), stretch.kind);
    }
    return minutes;
}

/** Whole minutes to each of some vertices from the one before, optionally spreading a total. */
export function minutesBetween(path: Path, indexes: number[], totalMinutes?: number): number[] {
    let sum = 0;
    const totals = indexes.map(
        (index, i) => (sum += i === 0 ? 0 : estimateMinutes(path, indexes[i - 1], index))
    );
    const scale = totalMinutes === undefined || sum === 0 ? 1 : totalMinutes / sum;
    // Rounding the running total, not each part, loses no minute.
    const rounded = totals.map((total) => Math.round(total * scale));
    return rounded.map((total, i) => (i === 0 ? 0 : total - rounded[i - 1]));
}

/** The same path with a vertex at each of some ascending distances, and those vertices. */
export function withVerticesAt(path: Path, distancesM: readonly number[]) {
    const alongM = cumulativeM(path.line);
    const line: Path['line'] = [];
    const moved: number[] = [];
    const copyThrough = (index: number) => {
        while (moved.length <= index) moved.push(line.push(path.line[moved.length]) - 1);
        return moved[index];
    };
    const indexes = distancesM.map((atM) => {
        const before = indexAtOrBefore(alongM, atM);
        if (atM - alongM[before] <= SAME_POINT_M) return copyThrough(before);
        if (alongM[before + 1] - atM <= SAME_POINT_M) return copyThrough(before + 1);
        copyThrough(before);
        return line.push(positionAlong(path.line, alongM, atM)) - 1;
    });
    copyThrough(path.line.length - 1);
    const stretches = path.stretches.map((stretch) => ({
        ...stretch,
        fromIndex: moved[stretch.fromIndex],
        toIndex: moved[stretch.toIndex],
    }));
    return { path: { line, stretches }, indexes };
}
