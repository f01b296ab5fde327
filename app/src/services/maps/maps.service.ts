import { Refusal } from '@yamashiori/core/refusal';
import {
    requestForCourse,
    supersedes,
    type AreaRequest,
    type MapArea,
    type MappedCourse,
} from '@yamashiori/core/tiles/area';
import { coverageOf, type Coverage, type MapShelf } from '@yamashiori/core/tiles/coverage';
import type { TileStorage } from '../../storage/tiles.storage';
import type { Base } from '../base';
import { createAreaList } from './areaList';
import { createDownloadQueue } from './downloadQueue';

/** A larger map waits until the hiker has seen its size, since it may come over mobile data. */
const MOST_UNASKED_BYTES = 300e6;

export function createMapsService(base: Base, tiles: TileStorage) {
    const { adapters, events, limits } = base;
    const list = createAreaList(base, tiles);
    const downloads = createDownloadQueue(base, list, tiles);
    /** The last map that the free limit turned away. Pro, or a replacement, lets it in. */
    let turnedAway: AreaRequest | null = null;

    const shelf = async (): Promise<MapShelf> => ({
        areas: await list.all(),
        limit: (await limits.current()).mapAreas,
    });

    async function admit(wanted: AreaRequest, mostBytes = Infinity): Promise<Coverage> {
        const found = coverageOf(wanted, await shelf());
        turnedAway = found.state === 'limit' ? wanted : null;
        if (found.state === 'failed') await list.enqueue(found.area);
        if (found.state === 'missing' && found.estimateBytes <= mostBytes)
            await list.enqueue({ ...found.request, id: adapters.ids.uuid() });
        events.emit('changed', 'mapAreas');
        downloads.resume();
        return coverageOf(wanted, await shelf());
    }

    const withArea = (id: string, change: (area: MapArea) => Promise<unknown>) =>
        list.inTurn(async (areas) => {
            const area = areas.find((each) => each.id === id);
            if (area) await change(area);
        });

    async function remove(area: MapArea) {
        await downloads.stop(area.id);
        await list.remove(area);
    }

    events.on('foreground', downloads.resume);
    events.on('changed', (topic) => {
        if (topic !== 'entitlement' || !turnedAway) return;
        list.inTurn(async () => turnedAway && admit(turnedAway, MOST_UNASKED_BYTES)).catch(
            (error: unknown) => events.emit('problem', error)
        );
    });

    return {
        overview: async () => ({
            ...(await shelf()),
            online: await adapters.connectivity.isOnline(),
            turnedAway,
        }),
        areas: list.all,
        coverageOf: async (course: MappedCourse) =>
            coverageOf(requestForCourse(course), await shelf()),
        /** Reuses the area that covers a course, or queues one. The answer says if neither could be. */
        requestFor: (course: MappedCourse) =>
            list.inTurn(() => admit(requestForCourse(course), MOST_UNASKED_BYTES)),
        /** Queues a map whose size the hiker has seen. */
        async download(request: AreaRequest): Promise<Coverage> {
            const coverage = await list.inTurn(() => admit(request));
            if (coverage.state === 'tooLarge') throw new Refusal('maps.errors.tooLarge');
            return coverage;
        },
        retry: (id: string) =>
            withArea(id, async (area) => {
                if (area.state === 'failed') await list.enqueue(area);
                downloads.resume();
            }),
        /** Deletes an area, or cancels its download. Tiles that another area needs stay. */
        remove: (id: string) => withArea(id, remove),
        /** Gives an area's place to the map that the limit turned away. */
        replace: (id: string) =>
            withArea(id, async (area) => {
                const wanted = turnedAway;
                if (!wanted) return;
                for (const each of await list.all()) if (supersedes(area, each)) await remove(each);
                await admit(wanted);
            }),
    };
}
