import { cumulativeM } from '@yamashiori/core/geo/line';
import type { Position } from '@yamashiori/core/geo/point';
import { setGroundHeights } from '../sources/terrain';
import { densify, simplify } from './shape';
import { isFootpath, onGrid, wayAlong, type Way } from './way';

const SAMPLE_STEP_M = 30;
const TOLERANCE_M = 2.5;
/** A line a little off on a steep slope gains rises that the way has not. Roads are graded too. */
const SMOOTHING_M = { path: 45, road: 150 };

const hasHeights = (line: readonly Position[]): line is [number, number, number][] =>
    line.every((position) => position[2] !== null);

function* verticesOf(ways: readonly Way[]) {
    for (const way of ways) yield* way.line;
}

/** Gives ways the height of the ground. Bridges and tunnels run straight between their ends. */
export async function layOnTerrain(level: readonly Way[], tileFolder: string): Promise<Way[]> {
    const ways = level.map((way) => wayAlong(densify(way.line, SAMPLE_STEP_M), way));
    await setGroundHeights(tileFolder, verticesOf(ways));
    for (const { line, offGround } of ways) {
        if (!offGround || !hasHeights(line)) continue;
        const alongM = cumulativeM(line);
        const last = line.length - 1;
        for (let i = 1; i < last; i++)
            line[i][2] = line[0][2] + ((line[last][2] - line[0][2]) * alongM[i]) / alongM[last];
    }
    return ways;
}

/** Averages heights over a window that narrows towards the ends, which keep theirs. */
function smooth(line: readonly Position[], reachM: number): readonly Position[] {
    if (!hasHeights(line)) return line.map(([lon, lat]) => [lon, lat, null]);
    const alongM = cumulativeM(line);
    return line.map((position, i) => {
        const halfM = Math.min(reachM, alongM[i], alongM[line.length - 1] - alongM[i]);
        if (halfM === 0) return position;
        let first = i;
        while (alongM[i] - alongM[first - 1] < halfM) first--;
        let [sum, weights] = [0, 0];
        for (let j = first; alongM[j] - alongM[i] < halfM; j++) {
            const spanM = (alongM[j + 1] ?? alongM[j]) - (alongM[j - 1] ?? 0);
            const weight = (halfM - Math.abs(alongM[j] - alongM[i])) * (spanM + 0.01);
            sum += line[j][2] * weight;
            weights += weight;
        }
        return [position[0], position[1], sum / weights];
    });
}

/** The way as the catalog stores it: smoothed, with few vertices, in whole metres. */
export function finishShape(way: Way): Way {
    const smoothed = smooth(way.line, isFootpath(way) ? SMOOTHING_M.path : SMOOTHING_M.road);
    return wayAlong(
        simplify(smoothed, TOLERANCE_M).map((at) => onGrid(at, at[2])),
        way
    );
}
