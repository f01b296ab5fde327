import { gsiTiles } from '@yamashiori/app/src/device/maps/gsiTiles';
import type { TileServer } from '@yamashiori/app/src/interfaces/maps/tiles';
import { createTileStorage } from '@yamashiori/app/src/storage/tiles.storage';
import { isWholePng } from '@yamashiori/core/tiles/png';
import type { BaseStandIns } from '../../standins/baseStandIns';
import { createMapStandIns } from '../../standins/maps';
import { observable } from '../../standins/observable';
import { BrowserMapView } from './BrowserMapView';
import { drawTile } from './drawTile';
import { tileReaders } from './library';

export function createBrowserMapAdapters(base: BaseStandIns) {
    const standIns = createMapStandIns(base, drawTile);
    const tileSource = observable({ gsi: false });
    const tileServer: TileServer = {
        get(tile, signal) {
            const reachesGsi = tileSource.get().gsi && !base.conditions.get().offline;
            return (reachesGsi ? gsiTiles : standIns.tileServer).get(tile, signal);
        },
    };

    const connectMaps = () =>
        tileReaders.set({
            saved: createTileStorage(base.files).read,
            online: (tile) =>
                tileServer.get(tile).then(
                    ({ body }) => (isWholePng(body) ? body : null),
                    () => null
                ),
        });
    connectMaps();
    tileSource.subscribe(connectMaps);
    base.connectivity.onChange(connectMaps);

    return { ...standIns, tileServer, tileSource };
}

export const mapViews = { MapView: BrowserMapView };
