import type { LngLatBounds } from '../geo/bounds';
import { indexAtOrBefore } from '../geo/line';
import type { LngLat } from '../geo/point';

const CELLS_PER_DEGREE = 20;
const CELLS_PER_COLUMN = 180 * CELLS_PER_DEGREE;

/** Positions are stored as whole numbers of this fraction of a degree, about a metre. */
export const UNITS_PER_DEGREE = 1e5;

/** A segment belongs to the cell that it starts in. At this length it reaches only the next one. */
export const LONGEST_SEGMENT_M = 3500;

export function cellOf(point: LngLat): number {
    const column = Math.floor((point[0] + 180) * CELLS_PER_DEGREE);
    return column * CELLS_PER_COLUMN + Math.floor((point[1] + 90) * CELLS_PER_DEGREE);
}

/** The cells of a layer that hold something, ascending, and then the box around each one's contents. */
export function encodeDirectory(boxes: ReadonlyMap<number, LngLatBounds>): Uint8Array {
    const entries = [...boxes].sort(([a], [b]) => a - b);
    const edges = entries.flatMap(([, box]) =>
        box.map((degrees, i) => Math.round(degrees * UNITS_PER_DEGREE) + (i < 2 ? -1 : 1))
    );
    return new Uint8Array(new Int32Array([...entries.map(([cell]) => cell), ...edges]).buffer);
}

/** Returns a search for the cells whose contents may overlap a box. */
export function openDirectory(bytes: Uint8Array): (bounds: LngLatBounds) => number[] {
    const numbers = new Int32Array(new Uint8Array(bytes).buffer);
    const cells = numbers.subarray(0, numbers.length / 5);
    const edges = numbers.subarray(cells.length);
    return (bounds) => {
        const [west, south, east, north] = bounds.map((degrees) => degrees * UNITS_PER_DEGREE);
        const first = cellOf([bounds[0], -90]) - CELLS_PER_COLUMN;
        const last = cellOf([bounds[2], 90]) + CELLS_PER_COLUMN;
        const found: number[] = [];
        for (let i = indexAtOrBefore(cells, first); i < cells.length && cells[i] <= last; i++) {
            const at = 4 * i;
            if (edges[at + 1] > north || edges[at + 3] < south) continue;
            if (edges[at] <= east && edges[at + 2] >= west) found.push(cells[i]);
        }
        return found;
    };
}
