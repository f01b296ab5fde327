import type { LngLatBounds } from '@yamashiori/core/geo/bounds';
import { AREA_ZOOMS } from '@yamashiori/core/tiles/area';
import {
    boundsOfFrame,
    frameAround,
    planeUnder,
    projectionOf,
    type MapFrame,
    type Size,
} from '@yamashiori/core/tiles/mercator';
import { tilesOf, tileZoomAt, type Tile } from '@yamashiori/core/tiles/tile';
import { fromByteArray } from 'base64-js';
import pLimit from 'p-limit';
import { creditKeyAt, ONLINE_ZOOMS } from '../../interfaces/maps/tiles';
import type { TileStorage } from '../../storage/tiles.storage';
import type { Base } from '../base';
import { fetchTile, REQUESTS_AT_ONCE } from './downloadTiles';
import type { SceneryService } from './scenery.service';

/** A still map. Places are in pixels from its top left corner, as `projectionOf(frame)` gives. */
export interface MapPicture {
    frame: MapFrame;
    /** Those that could be had: offline and outside every area, none. */
    tiles: { uri: string; x: number; y: number; size: number }[];
    trails: [x: number, y: number][][];
    credit: string;
}

/** The share of the picture's width and height that the bounds may take. */
const FILL = 0.8;
const NETWORK_PATIENCE_MS = 8000;

export function createMapPictureService(
    { adapters, settings }: Base,
    saved: TileStorage,
    scenery: SceneryService
) {
    async function tilesUnder(frame: MapFrame): Promise<MapPicture['tiles']> {
        const z = Math.min(Math.max(tileZoomAt(frame.zoom), ONLINE_ZOOMS[0]), AREA_ZOOMS[1]);
        const { scale, left, top } = planeUnder(frame);
        const size = scale / 2 ** z;
        const online = await adapters.connectivity.isOnline();
        const patience = new AbortController();
        const timer = setTimeout(() => patience.abort(), NETWORK_PATIENCE_MS);

        async function fromNetwork(tile: Tile) {
            if (!online || patience.signal.aborted) return null;
            const answer = await fetchTile(adapters.tileServer, tile, patience.signal);
            return 'bytes' in answer ? answer.bytes : null;
        }
        async function placed(tile: Tile) {
            const bytes = (await saved.read(tile)) ?? (await fromNetwork(tile));
            if (!bytes) return [];
            const uri = `data:image/png;base64,${fromByteArray(bytes)}`;
            return [{ uri, x: tile.x * size - left, y: tile.y * size - top, size }];
        }

        const inTurn = pLimit(REQUESTS_AT_ONCE);
        const tiles = tilesOf({ bbox: boundsOfFrame(frame), zooms: [z, z] });
        const all = Promise.all(tiles.map((tile) => inTurn(placed, tile)));
        return (await all.finally(() => clearTimeout(timer))).flat();
    }

    return {
        async of(bounds: LngLatBounds, { width, height }: Size): Promise<MapPicture> {
            const room = { width: width * FILL, height: height * FILL };
            const frame = { ...frameAround(bounds, room, AREA_ZOOMS[1]), width, height };
            const [tiles, { trails }] = await Promise.all([
                tilesUnder(frame),
                scenery.within(boundsOfFrame(frame), Math.floor(frame.zoom)),
            ]);
            const project = projectionOf(frame);
            return {
                frame,
                tiles,
                trails: trails.map(({ line }) => line.map(project)),
                credit: settings.wording().t(creditKeyAt(frame.zoom)),
            };
        },
    };
}
