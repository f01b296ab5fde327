import { interpolate } from '@yamashiori/core/geo/line';
import {
    distanceM,
    METRES_PER_DEGREE,
    RADIANS_PER_DEGREE,
    type Position,
} from '@yamashiori/core/geo/point';

/** A copy of the line with no step longer than `stepM`. */
export function densify(line: readonly Position[], stepM: number): Position[] {
    const dense: Position[] = [[...line[0]]];
    for (let i = 1; i < line.length; i++) {
        const steps = Math.ceil(distanceM(line[i - 1], line[i]) / stepM);
        for (let step = 1; step < steps; step++)
            dense.push(interpolate(line[i - 1], line[i], step / steps));
        dense.push([line[i][0], line[i][1], line[i][2]]);
    }
    return dense;
}

/** Douglas–Peucker in three dimensions, so that a straight way keeps its rises and dips. */
export function simplify(line: readonly Position[], toleranceM: number): Position[] {
    const metresPerLon = METRES_PER_DEGREE * Math.cos(line[0][1] * RADIANS_PER_DEGREE);
    const east = (a: number, b: number) => (line[b][0] - line[a][0]) * metresPerLon;
    const north = (a: number, b: number) => (line[b][1] - line[a][1]) * METRES_PER_DEGREE;
    const up = (a: number, b: number) => (line[b][2] ?? 0) - (line[a][2] ?? 0);
    const kept = [line[0]];
    const pending = [line.length - 1];
    for (let first = 0; pending.length > 0;) {
        const last = pending[pending.length - 1];
        const [dx, dy, dz] = [east(first, last), north(first, last), up(first, last)];
        let farthest = -1;
        let mostSquare = toleranceM ** 2;
        for (let i = first + 1; i < last; i++) {
            const [x, y, z] = [east(first, i), north(first, i), up(first, i)];
            const along = (x * dx + y * dy + z * dz) / (dx * dx + dy * dy + dz * dz || 1);
            const t = Math.min(1, Math.max(0, along));
            const square = (x - t * dx) ** 2 + (y - t * dy) ** 2 + (z - t * dz) ** 2;
            if (square > mostSquare) [farthest, mostSquare] = [i, square];
        }
        if (farthest >= 0) pending.push(farthest);
        else kept.push(line[(first = pending.pop()!)]);
    }
    return kept;
}
