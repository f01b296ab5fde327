import { RADIANS_PER_DEGREE, type Position } from '@yamashiori/core/geo/point';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { groupBy, sortedBy } from '../collections';

const SIZE = 256;
const NO_DATA = 2 ** 23;

/** Metres from a pixel's 24 bits, by the tile's file type: Terrarium, or GSI's `dem_png`. */
const DECODERS = {
    webp: (rgb: number) => rgb / 256 - 32768,
    png: (rgb: number) => (rgb === NO_DATA ? NaN : (rgb < NO_DATA ? rgb : rgb - 2 ** 24) / 100),
};

async function readTile(stem: string): Promise<Float32Array | null> {
    for (const [extension, decode] of Object.entries(DECODERS)) {
        const path = `${stem}.${extension}`;
        if (!existsSync(path)) continue;
        const rgb = await sharp(path).removeAlpha().raw().toBuffer();
        if (rgb.length !== SIZE * SIZE * 3) throw new Error(`${path} is not a 256-pixel RGB tile`);
        const metres = new Float32Array(SIZE * SIZE);
        for (let i = 0; i < metres.length; i++)
            metres[i] = decode((rgb[3 * i] << 16) | (rgb[3 * i + 1] << 8) | rgb[3 * i + 2]);
        return metres;
    }
    return null;
}

/** Bilinear, over the pixels that have a height. `block` is a tile and those east and south of it. */
function sample(block: (Float32Array | null)[], x: number, y: number): number | null {
    let sum = 0;
    let weights = 0;
    for (let corner = 0; corner < 4; corner++) {
        const column = Math.floor(x) + (corner & 1);
        const row = Math.floor(y) + (corner >> 1);
        const tile = block[Math.floor(column / SIZE) + 2 * Math.floor(row / SIZE)];
        const metres = tile ? tile[(row % SIZE) * SIZE + (column % SIZE)] : NaN;
        if (Number.isNaN(metres)) continue;
        const weight = (1 - Math.abs(x - column)) * (1 - Math.abs(y - row));
        sum += metres * weight;
        weights += weight;
    }
    return weights > 0 ? sum / weights : null;
}

/** Gives each position the ground's height in the deepest zoom of a tile folder, or null. */
export async function setGroundHeights(folder: string, positions: Iterable<Position>) {
    const zoom = Math.max(...readdirSync(folder).map(Number).filter(Number.isInteger));
    if (zoom < 0) throw new Error(`${folder} holds no {z}/{x}/{y} elevation tiles`);
    const across = 2 ** zoom;
    const pixelX = (lon: number) => ((lon + 180) / 360) * across * SIZE - 0.5;
    const pixelY = (lat: number) =>
        ((1 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / Math.PI) / 2) * across * SIZE - 0.5;
    const byTile = groupBy(
        positions,
        (at) => Math.floor(pixelX(at[0]) / SIZE) * across + Math.floor(pixelY(at[1]) / SIZE)
    );

    // Tiles are visited column by column, so only two columns are ever held.
    const held = new Map<number, Float32Array | null>();
    for (const [key, inTile] of sortedBy(byTile, ([tile]) => tile)) {
        for (const old of held.keys()) if (old < key) held.delete(old);
        const block = [];
        for (const tile of [key, key + across, key + 1, key + across + 1]) {
            const stem = join(folder, `${zoom}/${Math.floor(tile / across)}/${tile % across}`);
            if (!held.has(tile)) held.set(tile, await readTile(stem));
            block.push(held.get(tile) ?? null);
        }
        const [left, top] = [Math.floor(key / across) * SIZE, (key % across) * SIZE];
        for (const at of inTile) at[2] = sample(block, pixelX(at[0]) - left, pixelY(at[1]) - top);
    }
}
