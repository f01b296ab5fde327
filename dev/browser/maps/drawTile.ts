import { LAST_OVERVIEW_ZOOM } from '@yamashiori/app/src/interfaces/maps/tiles';
import { once } from '@yamashiori/core/once';
import { tileAddress, type Tile } from '@yamashiori/core/tiles/tile';
import { toByteArray } from 'base64-js';
import type { TileDrawer } from '../../standins/maps';
import { DRAWN_TILE_INDEX, DRAWN_TILE_PATH } from '../../standins/maps/drawnTiles';

const TILE_PIXELS = 256;
/** A part of a coarser tile is sent no larger than its detail needs, which keeps downloads quick. */
const LEAST_PIXELS = 32;
const PICTURES_KEPT = 64;
/** GSI's overview covers the world. Ours has this for what lies round Japan. */
const OPEN_SEA: Tile = { z: 7, x: 116, y: 52 };

const loadIndex = once(async () => {
    const response = await fetch(`/tiles/${DRAWN_TILE_INDEX}`);
    return new Set((await response.json()) as string[]);
});

const pictures = new Map<string, Promise<ImageBitmap>>();

function pictureAt(path: string) {
    const picture =
        pictures.get(path) ??
        fetch(`/tiles/${path}`).then(async (response) => createImageBitmap(await response.blob()));
    pictures.delete(path);
    pictures.set(path, picture);
    const [oldest] = pictures.keys();
    if (pictures.size > PICTURES_KEPT) pictures.delete(oldest);
    return picture;
}

/** The drawn tile, or else the part of its nearest drawn parent. Null outside Japan. */
async function tileCanvas(tile: Tile): Promise<HTMLCanvasElement | null> {
    const index = await loadIndex();
    for (let up = 0; up <= tile.z; up++) {
        const path = tileAddress(DRAWN_TILE_PATH, {
            z: tile.z - up,
            x: tile.x >> up,
            y: tile.y >> up,
        });
        if (!index.has(path)) continue;
        const picture = await pictureAt(path);
        const parts = 2 ** up;
        const pixels = Math.max(TILE_PIXELS / parts, LEAST_PIXELS);
        const canvas = Object.assign(document.createElement('canvas'), {
            width: pixels,
            height: pixels,
        });
        canvas
            .getContext('2d', { willReadFrequently: true, alpha: false })
            ?.drawImage(
                picture,
                -(tile.x % parts) * pixels,
                -(tile.y % parts) * pixels,
                pixels * parts,
                pixels * parts
            );
        return canvas;
    }
    return null;
}

export const drawTile: TileDrawer = async (tile) => {
    const isOverview = tile.z <= LAST_OVERVIEW_ZOOM;
    const canvas = (await tileCanvas(tile)) ?? (isOverview ? await tileCanvas(OPEN_SEA) : null);
    return canvas && toByteArray(canvas.toDataURL('image/png').split(',')[1]);
};
