import type { LngLatBounds } from '../geo/bounds';
import { planeX, planeY } from './mercator';

/** A 256-pixel tile in XYZ numbering. */
export interface Tile {
    z: number;
    x: number;
    y: number;
}

export type ZoomRange = [min: number, max: number];

/** All the tiles that touch a box, over a range of zooms. */
export interface TilePyramid {
    bbox: LngLatBounds;
    zooms: ZoomRange;
}

/** The level of tiles that MapLibre draws at a camera's zoom. */
export const tileZoomAt = (cameraZoom: number) => Math.round(cameraZoom + 1);

function spanOf([west, south, east, north]: LngLatBounds, z: number) {
    const index = (onPlane: number) => Math.floor(onPlane * 2 ** z);
    return {
        left: index(planeX(west)),
        right: index(planeX(east)),
        top: index(planeY(north)),
        bottom: index(planeY(south)),
    };
}

export function countTiles({ bbox, zooms }: TilePyramid): number {
    let count = 0;
    for (let z = zooms[0]; z <= zooms[1]; z++) {
        const { left, right, top, bottom } = spanOf(bbox, z);
        count += (right - left + 1) * (bottom - top + 1);
    }
    return count;
}

/** Coarsest first. */
export function tilesOf({ bbox, zooms }: TilePyramid): Tile[] {
    const tiles: Tile[] = [];
    for (let z = zooms[0]; z <= zooms[1]; z++) {
        const { left, right, top, bottom } = spanOf(bbox, z);
        for (let y = top; y <= bottom; y++)
            for (let x = left; x <= right; x++) tiles.push({ z, x, y });
    }
    return tiles;
}

/** The tiles of `pyramid` that none of `others` holds. */
export function tilesOnlyIn(pyramid: TilePyramid, others: readonly TilePyramid[]): Tile[] {
    const tiles: Tile[][] = [];
    for (let z = pyramid.zooms[0]; z <= pyramid.zooms[1]; z++) {
        const own = spanOf(pyramid.bbox, z);
        const kept = others
            .filter(({ zooms }) => zooms[0] <= z && z <= zooms[1])
            .map(({ bbox }) => spanOf(bbox, z))
            .filter(({ left, right }) => left <= own.right && own.left <= right);
        const isKept = ({ x, y }: Tile) =>
            kept.some(
                (span) => span.left <= x && x <= span.right && span.top <= y && y <= span.bottom
            );
        tiles.push(tilesOf({ bbox: pyramid.bbox, zooms: [z, z] }).filter((tile) => !isKept(tile)));
    }
    return tiles.flat();
}

/** Fills in a template such as `{z}/{x}/{y}.png`. */
export function tileAddress(template: string, { z, x, y }: Tile): string {
    return template.replace('{z}', `${z}`).replace('{x}', `${x}`).replace('{y}', `${y}`);
}
