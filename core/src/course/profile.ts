import { distanceM, type Position } from '../geo/point';

export interface ProfilePoint {
    atM: number;
    eleM: number;
    position: Position;
}

export interface Profile {
    points: ProfilePoint[];
    lengthM: number;
    lowestM: number;
    highestM: number;
}

/**
 * Height over distance for lines walked one after another; the gaps between them add no distance.
 * Each of `columns` equal steps keeps its lowest and highest point, so no summit is shaved off.
 * Null when there are too few known heights to draw.
 */
export function profileOf(lines: readonly (readonly Position[])[], columns = 150): Profile | null {
    const known: ProfilePoint[] = [];
    let lengthM = 0;
    for (const line of lines) {
        line.forEach((position, index) => {
            if (index > 0) lengthM += distanceM(line[index - 1], position);
            if (position[2] !== null) known.push({ atM: lengthM, eleM: position[2], position });
        });
    }
    if (known.length < 2 || lengthM === 0) return null;

    const kept = new Set([0, known.length - 1]);
    const columnOf = (index: number) => Math.floor((known[index].atM / lengthM) * columns);
    for (let next = 0; next < known.length;) {
        const column = columnOf(next);
        let low = next;
        let high = next;
        for (; next < known.length && columnOf(next) === column; next++) {
            if (known[next].eleM < known[low].eleM) low = next;
            if (known[next].eleM > known[high].eleM) high = next;
        }
        kept.add(low).add(high);
    }
    const points = [...kept].sort((a, b) => a - b).map((index) => known[index]);
    const heights = points.map((point) => point.eleM);
    return { points, lengthM, lowestM: Math.min(...heights), highestM: Math.max(...heights) };
}
