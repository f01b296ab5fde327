import type { Tile } from '@yamashiori/core/tiles/tile';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';

export const TILE_PIXELS = 256;
/** Heights are taken one pixel beyond each edge, so that slopes agree across tiles. */
export const GRID = TILE_PIXELS + 2;

const FINE_ZOOM = 12;
const COARSE_ZOOM = 9;

/** A cubic B-spline's weights, which smooth the steps that rounding left in the data. */
function tapsAt(position: number) {
    const first = Math.floor(position) - 1;
    const t = position - first - 1;
    const weights = [
        (1 - t) ** 3,
        3 * t ** 3 - 6 * t ** 2 + 4,
        -3 * t ** 3 + 3 * t ** 2 + 3 * t + 1,
        t ** 3,
    ];
    return weights.map((weight, index) => ({ at: first + index, weight: weight / 6 }));
}

/** Reads a folder of Terrarium elevation tiles: zoom 12 in the mountains, zoom 9 everywhere. */
export function openTerrain(folder: string) {
    const pathOf = ({ z, x, y }: Tile) => join(folder, `${z}/${x}/${y}.webp`);

    async function decode(tile: Tile): Promise<Int16Array | null> {
        if (!existsSync(pathOf(tile))) return null;
        const rgb = await sharp(pathOf(tile)).removeAlpha().raw().toBuffer();
        const heights = new Int16Array(TILE_PIXELS ** 2);
        for (let i = 0; i < heights.length; i++)
            heights[i] = rgb[i * 3] * 256 + rgb[i * 3 + 1] - 32768;
        return heights;
    }

    /** Not a number where that zoom has no data. */
    async function resample(tile: Tile, z: number): Promise<Float32Array> {
        const tapsAlong = (index: number) =>
            Array.from({ length: GRID }, (_, pixel) =>
                tapsAt((index * TILE_PIXELS + pixel - 0.5) * 2 ** (z - tile.z) - 0.5)
            );
        const [columns, rows] = [tapsAlong(tile.x), tapsAlong(tile.y)];
        const [left, top] = [columns[0][0].at >> 8, rows[0][0].at >> 8];
        const sources: (Int16Array | null)[][] = [];
        for (let y = top; y <= rows[GRID - 1][3].at >> 8; y++) {
            sources.push([]);
            for (let x = left; x <= columns[GRID - 1][3].at >> 8; x++)
                sources[y - top].push(await decode({ z, x, y }));
        }

        const heights = new Float32Array(GRID ** 2);
        if (!sources.flat().some(Boolean)) return heights.fill(NaN);
        for (let i = 0; i < heights.length; i++) {
            for (const row of rows[Math.floor(i / GRID)]) {
                for (const column of columns[i % GRID]) {
                    const source = sources[(row.at >> 8) - top][(column.at >> 8) - left];
                    const height = source
                        ? source[(row.at & 255) * TILE_PIXELS + (column.at & 255)]
                        : NaN;
                    heights[i] += height * row.weight * column.weight;
                }
            }
        }
        return heights;
    }

    /** `GRID` rows of `GRID` heights in metres. The sea is 0. */
    return async function heightsUnder(tile: Tile): Promise<Float32Array> {
        const fine = tile.z > COARSE_ZOOM ? await resample(tile, FINE_ZOOM) : null;
        if (fine && !fine.some(Number.isNaN)) return fine;
        return (await resample(tile, COARSE_ZOOM)).map((height, i) => fine?.[i] || height || 0);
    };
}
