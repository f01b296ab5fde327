import Flatbush from 'flatbush';
import { cumulativeM, projectOnLine } from '../geo/line';
import { offsetBy, type LngLat, type Position } from '../geo/point';

/** A line that can be searched without reading all of it. */
export interface IndexedLine {
    line: readonly Position[];
    alongM: Float64Array;
    lengthM: number;
    edges: Flatbush;
}

/** A place where the line comes closest to a point. A round trip passes most points twice. */
export interface Pass {
    atM: number;
    distanceM: number;
}

/** Nearer together than this along the line, two closest approaches are one pass. */
const SAME_PASS_M = 20;

export function indexLine(line: readonly Position[]): IndexedLine {
    const edges = new Flatbush(line.length - 1, 8);
    for (let i = 1; i < line.length; i++) {
        const [a, b] = [line[i - 1], line[i]];
        edges.add(
            Math.min(a[0], b[0]),
            Math.min(a[1], b[1]),
            Math.max(a[0], b[0]),
            Math.max(a[1], b[1])
        );
    }
    edges.finish();
    const alongM = cumulativeM(line);
    return { line, alongM, lengthM: alongM[line.length - 1], edges };
}

/** Every pass within reach of the point, in walking order. */
export function passesNear(
    { line, alongM, edges }: IndexedLine,
    point: LngLat,
    reachM: number
): Pass[] {
    const corner = offsetBy(point, reachM, reachM);
    const near = Uint32Array.from(
        edges.search(2 * point[0] - corner[0], 2 * point[1] - corner[1], corner[0], corner[1])
    ).sort();
    const passes: Pass[] = [];
    let approaching = true;
    for (let i = 0; i < near.length; i++) {
        const edge = near[i];
        const edgeM = alongM[edge + 1] - alongM[edge];
        const continues = near[i + 1] === edge + 1;
        if (i > 0 && near[i - 1] !== edge - 1) approaching = true;
        if (edgeM === 0 && continues) continue;

        const { fraction, distanceM } = projectOnLine(line, point, edge, edge + 1);
        const closest = (approaching || fraction > 0) && (fraction < 1 || !continues);
        approaching = fraction === 1;
        if (!closest || distanceM > reachM) continue;

        const pass = { atM: alongM[edge] + fraction * edgeM, distanceM };
        const last = passes.length - 1;
        if (last < 0 || pass.atM - passes[last].atM > SAME_PASS_M) passes.push(pass);
        else if (distanceM < passes[last].distanceM) passes[last] = pass;
    }
    return passes;
}

export const nearestOf = (passes: Pass[]) =>
    passes.reduce((nearest, pass) => (pass.distanceM < nearest.distanceM ? pass : nearest));

/** The nearest pass, for a point that is known to have none within `beyondM`. */
export function nearestPassBeyond(indexed: IndexedLine, point: LngLat, beyondM: number): Pass {
    const passes = passesNear(indexed, point, beyondM * 2);
    return passes.length > 0 ? nearestOf(passes) : nearestPassBeyond(indexed, point, beyondM * 2);
}
