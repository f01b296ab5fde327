import { planSchema, type Plan } from '@yamashiori/core/plan/model';
import pLimit from 'p-limit';
import { createRestoreJournalStorage } from '../../storage/restoreJournal.storage';
import type { Base } from '../base';
import type { LogbookServices } from '../logbook';
import type { PlanningServices } from '../planning';
import type { Collection } from './collections/collection';
import { mediaCollection } from './collections/mediaCollection';
import { recordCollection } from './collections/recordCollection';

function planCollection({ planStorage }: PlanningServices): Collection<Plan> {
    return {
        kind: 'plans',
        schema: planSchema,
        versions: planStorage.versions,
        version: planStorage.version,
        get: planStorage.get,
        merge: (plan) => planStorage.put(plan, plan),
        bury: async (stamp) => void (await planStorage.put(stamp, null)),
        revertItem: (id, { stamp, item }) => planStorage.revertPlan(id, stamp, item),
    };
}

/** What backup, restore and sync are built on. */
export function createKeeper(given: Base & LogbookServices & PlanningServices) {
    /** The smallest and most precious first, since a sync can be cut off at any point. */
    const collections: Collection[] = [
        recordCollection(given),
        planCollection(given),
        mediaCollection(given, given.storage.memos),
        mediaCollection(given, given.storage.photos),
    ];
    /** Keeps sync from changing anything under a backup or a restore. */
    const exclusively = pLimit(1);
    const restoreJournal = createRestoreJournalStorage(given.storage);
    return { ...given, collections, exclusively, restoreJournal };
}

export type Keeper = ReturnType<typeof createKeeper>;
