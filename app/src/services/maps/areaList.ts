import { once } from '@yamashiori/core/once';
import { supersedes, type MapArea, type MapFailure } from '@yamashiori/core/tiles/area';
import { tilesOnlyIn } from '@yamashiori/core/tiles/tile';
import pLimit from 'p-limit';
import { createMapAreaStorage } from '../../storage/mapAreas.storage';
import type { TileStorage } from '../../storage/tiles.storage';
import type { Base } from '../base';

/** The areas and their states. They are held in memory too, so a full disk can still be reported. */
export function createAreaList({ storage, adapters, events }: Base, tiles: TileStorage) {
    const stored = createMapAreaStorage(storage.database, adapters.files);
    const queue = pLimit(1);
    const areas = new Map<string, MapArea>();
    const load = once(async () =>
        (await stored.list()).forEach((area) => areas.set(area.id, area))
    );
    const othersThan = ({ id }: MapArea) => [...areas.values()].filter((other) => other.id !== id);

    async function all(): Promise<MapArea[]> {
        await load();
        return [...areas.values()];
    }
    function show(area: MapArea) {
        areas.set(area.id, area);
        events.emit('changed', 'mapAreas');
    }
    async function save(area: MapArea) {
        await stored.put(area);
        show(area);
    }
    async function dropTiles(area: MapArea) {
        await stored.unseal(area.id);
        const needingTiles = othersThan(area).filter(({ state }) => state !== 'failed');
        await tiles.remove(tilesOnlyIn(area, needingTiles));
    }
    const failed = (area: MapArea, failure: MapFailure): MapArea => ({
        ...area,
        state: 'failed',
        failure,
        sizeBytes: 0,
        progress: 0,
    });
    async function remove(area: MapArea) {
        try {
            await dropTiles(area);
            await stored.remove(area.id);
        } catch (error) {
            show(failed(area, 'lost'));
            throw error;
        }
        areas.delete(area.id);
        events.emit('changed', 'mapAreas');
    }

    return {
        all,
        /** Changes take turns, so that no download counts on a tile that is being removed. */
        inTurn: <Result>(change: (areas: MapArea[]) => Promise<Result>) =>
            queue(async () => change(await all())),
        /** For a passing state, which a restart should forget. */
        show,
        remove,
        enqueue: (area: Omit<MapArea, 'state' | 'failure' | 'sizeBytes' | 'progress'>) =>
            save({ ...area, state: 'queued', failure: null, sizeBytes: 0, progress: 0 }),
        markReady: (area: MapArea, sizeBytes: number) =>
            save({ ...area, state: 'ready', sizeBytes, progress: 0 }),
        async removeSupersededBy(area: MapArea) {
            for (const other of othersThan(area)) if (supersedes(area, other)) await remove(other);
        },
        async markFailed(area: MapArea, failure: MapFailure) {
            try {
                await dropTiles(area);
                // If even this cannot be written, the area is tried again at the next launch.
                await stored.put(failed(area, failure)).catch(() => undefined);
            } finally {
                show(failed(area, failure));
            }
        },
    };
}

export type AreaList = ReturnType<typeof createAreaList>;
