import type { Mountain, PeakList } from '@yamashiori/core/catalog/model';
import { lngLatOf } from '@yamashiori/core/geo/point';
import { once } from '@yamashiori/core/once';
import { createStatsStorage, type Ascent } from '../../storage/stats.storage';
import type { Base } from '../base';

/** How far the hiker is through one of the catalog's lists, or through `other` or `all`. */
export interface Completion {
    id: string;
    /** Null for `other` and `all`, which the locales name. */
    names: Pick<PeakList, 'nameJa' | 'nameEn'> | null;
    climbed: number;
    total: number;
}

export interface PeakFilter {
    listId: string;
    search: string;
    show: 'all' | 'climbed' | 'left';
}

export interface Peak {
    mountain: Mountain;
    ascents: Ascent[];
}

/** Dots beyond this would hide the map. Every climbed mountain is shown all the same. */
const MOST_LEFT_ON_MAP = 1500;
/** Only a query as vague as 山 matches more, and its best known matches come first. */
const MOST_MATCHES = 1000;

export function createPeaksService({ storage, catalog }: Base) {
    const stats = createStatsStorage(storage.database);
    const checklists = once(async () => [
        ...(await catalog.lists()).map(({ id, mountainIds, ...names }) => ({
            id,
            names,
            mountainIds,
        })),
        { id: 'other', names: null, mountainIds: await catalog.mountainIds('other') },
        { id: 'all', names: null, mountainIds: await catalog.mountainIds('all') },
    ]);

    async function membersFound({ listId, search }: PeakFilter): Promise<string[]> {
        const members = (await checklists()).find(({ id }) => id === listId)?.mountainIds ?? [];
        if (search.trim() === '') return members;
        const listed = new Set(members);
        const found = await catalog.searchMountains(search, MOST_MATCHES);
        return found.map(({ id }) => id).filter((id) => listed.has(id));
    }

    async function matching(filter: PeakFilter, climbed: Set<string>): Promise<string[]> {
        const ids = await membersFound(filter);
        if (filter.show === 'all') return ids;
        return ids.filter((id) => climbed.has(id) === (filter.show === 'climbed'));
    }

    async function peaksOf(ids: readonly string[]): Promise<Peak[]> {
        const peaks = new Map<string, Peak>();
        for (const mountain of await catalog.mountains(ids)) {
            peaks.set(mountain.id, { mountain, ascents: [] });
        }
        for (const ascent of await stats.ascentsOf(ids)) {
            peaks.get(ascent.mountainId)?.ascents.push(ascent);
        }
        return [...peaks.values()];
    }

    return {
        async completion(): Promise<Completion[]> {
            const climbed = await stats.climbedIds();
            return (await checklists()).map(({ id, names, mountainIds }) => ({
                id,
                names,
                climbed: mountainIds.filter((member) => climbed.has(member)).length,
                total: mountainIds.length,
            }));
        },

        /** The first `limit` mountains that pass the filter, and how many pass in all. */
        async list(filter: PeakFilter, limit: number) {
            const ids = await matching(filter, await stats.climbedIds());
            return { peaks: await peaksOf(ids.slice(0, limit)), count: ids.length };
        },

        peak: async (id: string): Promise<Peak | null> => (await peaksOf([id]))[0] ?? null,

        async onMap(filter: PeakFilter) {
            const climbed = await stats.climbedIds();
            const ids = await matching(filter, climbed);
            const mountains = await catalog.mountains([
                ...ids.filter((id) => !climbed.has(id)).slice(0, MOST_LEFT_ON_MAP),
                ...ids.filter((id) => climbed.has(id)),
            ]);
            const dots = mountains.map((mountain) => ({
                id: mountain.id,
                at: lngLatOf(mountain),
                climbed: climbed.has(mountain.id),
            }));
            return { dots, count: ids.length };
        },
    };
}
