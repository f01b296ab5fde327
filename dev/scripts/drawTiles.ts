import { padBounds, type LngLatBounds } from '@yamashiori/core/geo/bounds';
import { tileAddress, tilesOnlyIn, type TilePyramid } from '@yamashiori/core/tiles/tile';
import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import sharp from 'sharp';
import { DRAWN_TILE_INDEX, DRAWN_TILE_PATH } from '../standins/maps/drawnTiles';
import { paintTile } from './tiles/paint';
import { openTerrain, TILE_PIXELS } from './tiles/terrain';

const OUTPUT = join(__dirname, '../public/tiles');
const RELIEF: TilePyramid = { bbox: [122, 24, 149, 46], zooms: [5, 10] };
/** A relief tile that packs smaller than this shows little that its parent does not. */
const FLAT_LAND_BYTES = 1500;
const WITH_CONTOURS: Record<string, LngLatBounds> = {
    takao: [139.2, 35.6, 139.285, 35.655],
    fuji: [138.69, 35.33, 138.8, 35.405],
    yariHotaka: [137.57, 36.24, 137.71, 36.365],
    tanzawa: [139.125, 35.4, 139.2, 35.5],
    tateshina: [138.26, 36.075, 138.33, 36.135],
    tsurumi: [131.38, 33.26, 131.465, 33.315],
};
const PYRAMIDS: TilePyramid[] = [
    RELIEF,
    ...Object.values(WITH_CONTOURS).flatMap((bbox): TilePyramid[] => [
        { bbox: padBounds(bbox, 15_000), zooms: [11, 11] },
        { bbox: padBounds(bbox, 8000), zooms: [12, 12] },
        { bbox: padBounds(bbox, 4000), zooms: [13, 13] },
        { bbox, zooms: [14, 15] },
    ]),
];

async function drawTiles(elevationFolder: string) {
    const heightsUnder = openTerrain(elevationFolder);
    const raw = { width: TILE_PIXELS, height: TILE_PIXELS, channels: 3 } as const;
    const drawn: string[] = [];
    await rm(OUTPUT, { recursive: true, force: true });
    for (const tile of PYRAMIDS.flatMap((each, i) => tilesOnlyIn(each, PYRAMIDS.slice(0, i)))) {
        const heights = await heightsUnder(tile);
        const isOpenSea = heights.every((heightM) => heightM < 1);
        if (isOpenSea && tile.z > RELIEF.zooms[0]) continue;
        const picture = await sharp(paintTile(tile, heights), { raw })
            .webp({ quality: 68, effort: 6 })
            .toBuffer();
        if (tile.z === RELIEF.zooms[1] && picture.length < FLAT_LAND_BYTES) continue;
        const path = tileAddress(DRAWN_TILE_PATH, tile);
        await mkdir(dirname(join(OUTPUT, path)), { recursive: true });
        await writeFile(join(OUTPUT, path), picture);
        drawn.push(path);
    }
    await writeFile(join(OUTPUT, DRAWN_TILE_INDEX), JSON.stringify(drawn));
}

const folder = resolve(process.env.INIT_CWD ?? '.', process.argv[2] ?? '');
if (existsSync(join(folder, '9'))) void drawTiles(folder);
else {
    console.error('Name the folder of elevation tiles, which holds 9/ and 12/.');
    process.exitCode = 1;
}
