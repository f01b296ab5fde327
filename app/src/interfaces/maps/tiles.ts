import { tileZoomAt, type Tile, type ZoomRange } from '@yamashiori/core/tiles/tile';

/** Where downloaded tiles lie in the app's folder. Areas that overlap share their files. */
export const SAVED_TILE_PATH = 'maps/tiles/{z}/{x}-{y}.png';

export const ONLINE_ZOOMS: ZoomRange = [5, 18];

/** GSI draws the levels up to this one from other bodies' data too, and asks that they be named. */
export const LAST_OVERVIEW_ZOOM = 8;

export const creditKeyAt = (cameraZoom: number) =>
    tileZoomAt(cameraZoom) <= LAST_OVERVIEW_ZOOM ? 'maps.map.overviewCredit' : 'maps.map.credit';

export interface TileServer {
    /** Whatever the network answers, which need not be a tile. Rejects when nothing answers. */
    get(tile: Tile, signal?: AbortSignal): Promise<{ status: number; body: Uint8Array }>;
}
