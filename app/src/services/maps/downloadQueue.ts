import { estimateBytes, type MapArea } from '@yamashiori/core/tiles/area';
import pLimit from 'p-limit';
import type { TileStorage } from '../../storage/tiles.storage';
import type { Base } from '../base';
import type { AreaList } from './areaList';
import { downloadTiles, type Outcome } from './downloadTiles';

/** Left free, so that a map never takes the room that recording the hike needs. */
const RESERVE_BYTES = 100e6;
const PROGRESS_STEPS = 20;

/** Downloads the queued areas, one at a time, whenever there is a network. */
export function createDownloadQueue(
    { adapters, events }: Base,
    list: AreaList,
    tiles: TileStorage
) {
    const { connectivity, files, tileServer } = adapters;
    const oneAtATime = pLimit(1);
    let running: { area: MapArea; cancel: AbortController; outcome: Promise<Outcome> } | null =
        null;

    async function download(
        area: MapArea,
        areas: MapArea[],
        signal: AbortSignal
    ): Promise<Outcome> {
        if ((await files.freeBytes()) < estimateBytes(area, areas) + RESERVE_BYTES)
            return { failure: 'storage' };
        let shownStep = -1;
        function onProgress(progress: number, sizeBytes: number) {
            const step = Math.floor(progress * PROGRESS_STEPS);
            if (step > shownStep) list.show({ ...area, state: 'downloading', progress, sizeBytes });
            shownStep = step;
        }
        onProgress(0, 0);
        return downloadTiles(area, { server: tileServer, storage: tiles, signal, onProgress });
    }

    async function startNext(areas: MapArea[]) {
        const area = areas.find(({ state }) => state === 'queued');
        if (!area || !(await connectivity.isOnline())) return (running = null);
        const cancel = new AbortController();
        return (running = { area, cancel, outcome: download(area, areas, cancel.signal) });
    }

    async function conclude(area: MapArea, outcome: Outcome) {
        if ('failure' in outcome) {
            const lostSignal = outcome.failure === 'network' && !(await connectivity.isOnline());
            return lostSignal ? list.show(area) : list.markFailed(area, outcome.failure);
        }
        await list.markReady(area, outcome.sizeBytes).then(
            () => list.removeSupersededBy(area),
            () => list.markFailed(area, 'storage')
        );
    }

    async function drain() {
        for (let job; (job = await list.inTurn(startNext));) {
            const { area, cancel } = job;
            const outcome = await job.outcome;
            await list.inTurn(async () => cancel.signal.aborted || conclude(area, outcome));
        }
    }

    let listening = false;
    function resume() {
        if (!listening) {
            listening = true;
            connectivity.onChange((online) => {
                events.emit('changed', 'mapAreas');
                if (online) resume();
            });
        }
        oneAtATime(drain).catch((error: unknown) => events.emit('problem', error));
    }

    return {
        resume,
        /** Resolves once nothing more of this area will be written. */
        async stop(id: string) {
            if (running?.area.id !== id) return;
            running.cancel.abort();
            await running.outcome;
        },
    };
}
