import {
    distanceM,
    METRES_PER_DEGREE,
    RADIANS_PER_DEGREE,
    type LngLat,
    type Position,
} from './point';

/** The distance from the line's start to each of its vertices. */
export function cumulativeM(line: readonly LngLat[]): Float64Array {
    const alongM = new Float64Array(line.length);
    for (let i = 1; i < line.length; i++)
        alongM[i] = alongM[i - 1] + distanceM(line[i - 1], line[i]);
    return alongM;
}

/** The last index whose value is at most `value`, or 0 if there is none. */
export function indexAtOrBefore(ascending: ArrayLike<number>, value: number): number {
    let low = 0;
    let high = ascending.length - 1;
    while (low < high) {
        const middle = (low + high + 1) >> 1;
        if (ascending[middle] <= value) low = middle;
        else high = middle - 1;
    }
    return low;
}

export function interpolate(a: Position, b: Position, fraction: number): Position {
    return [
        a[0] + (b[0] - a[0]) * fraction,
        a[1] + (b[1] - a[1]) * fraction,
        a[2] === null || b[2] === null ? null : a[2] + (b[2] - a[2]) * fraction,
    ];
}

/** The point `atM` along the line, held to its ends. `alongM` is the line's `cumulativeM`. */
export function positionAlong(
    line: readonly Position[],
    alongM: Float64Array,
    atM: number
): Position {
    const index = indexAtOrBefore(alongM, atM);
    if (index === line.length - 1 || atM <= alongM[index]) return line[index];
    const fraction = (atM - alongM[index]) / (alongM[index + 1] - alongM[index]);
    return interpolate(line[index], line[index + 1], fraction);
}

export interface LineProjection {
    /** The nearest point is `fraction` of the way from this vertex to the next. */
    index: number;
    fraction: number;
    distanceM: number;
}

/** The nearest point of the line between two of its vertices; of equally near ones, the first. */
export function projectOnLine(
    line: readonly LngLat[],
    point: LngLat,
    firstIndex = 0,
    lastIndex = line.length - 1
): LineProjection {
    const lon = point[0];
    const lat = point[1];
    const lonScale = Math.cos(lat * RADIANS_PER_DEGREE);
    let ax = (line[firstIndex][0] - lon) * lonScale;
    let ay = line[firstIndex][1] - lat;
    let leastSquare = ax * ax + ay * ay;
    let index = firstIndex;
    let fraction = 0;
    for (let i = firstIndex; i < lastIndex; i++) {
        const next = line[i + 1];
        const bx = (next[0] - lon) * lonScale;
        const by = next[1] - lat;
        const dx = bx - ax;
        const dy = by - ay;
        const free = -(ax * dx + ay * dy) / (dx * dx + dy * dy);
        const t = free > 1 ? 1 : free > 0 ? free : 0;
        const x = ax + dx * t;
        const y = ay + dy * t;
        if (x * x + y * y < leastSquare) {
            leastSquare = x * x + y * y;
            index = i;
            fraction = t;
        }
        ax = bx;
        ay = by;
    }
    return { index, fraction, distanceM: Math.sqrt(leastSquare) * METRES_PER_DEGREE };
}
