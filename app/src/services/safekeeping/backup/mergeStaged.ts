import { splitIntoBatches } from '@yamashiori/core/formats/batches';
import { pacer, type Pacing } from '@yamashiori/core/formats/pacing';
import { isNewer, type Stamp } from '@yamashiori/core/sync/stamp';
import type { z } from 'zod';
import { datedSettingsSchema } from '../../../storage/settings.storage';
import { textOfBytes } from '../bytes';
import { noCounts, type Collection, type Counts } from '../collections/collection';
import type { Keeper } from '../keeper';
import { journalItems, journalSettings, type StagedItem } from './journal';
import { attachmentPath, itemPath, ownerOf, SETTINGS_PATH } from './layout';
import { staged } from './stage';

/** Items per journal transaction. The tracks that a batch replaces are in memory together. */
const JOURNAL_BATCH_SIZE = 20;

/** Merges a checked backup into the hiker's data. Running it again finishes what a kill cut off. */
export async function mergeStaged(
    keeper: Keeper,
    stagedPaths: string[],
    { onProgress }: Pacing
): Promise<Counts> {
    const { adapters, storage, settings, collections } = keeper;
    const pace = pacer({ onProgress });
    const read = async <Value>(path: string, schema: z.ZodType<Value>) =>
        schema.parse(JSON.parse(textOfBytes(await adapters.files.read(path))));

    /** Stamped just after its tombstone: sync does not delete it again, and a later edit still wins. */
    async function revived(collection: Collection, item: Stamp): Promise<Stamp> {
        const current = await collection.version(item.id);
        if (!current?.deleted || isNewer(item, current)) return item;
        return { ...item, updatedAt: current.updatedAt + 1, deviceId: storage.deviceId };
    }

    const paths = new Set(stagedPaths);
    const members = stagedPaths.flatMap((path) => {
        const owner = ownerOf(path, collections);
        const isItem = owner && path === itemPath(owner.collection, owner.id);
        return isItem ? [{ path, collection: owner.collection }] : [];
    });
    const counts = noCounts();
    let mergedCount = 0;
    for (const batch of splitIntoBatches(members, JOURNAL_BATCH_SIZE)) {
        const items: StagedItem[] = [];
        for (const { path, collection } of batch) {
            const item = await revived(collection, await read(staged(path), collection.schema));
            items.push({ collection, item });
        }
        await journalItems(keeper, items);
        for (const { collection, item } of items) {
            await pace(mergedCount++ / members.length);
            const path = attachmentPath(collection, item.id);
            const stagedPath = path && paths.has(path) ? staged(path) : null;
            if (await collection.merge(item, stagedPath)) counts[collection.kind]++;
        }
    }

    if (paths.has(SETTINGS_PATH)) {
        await journalSettings(keeper);
        await storage.settings.adopt(await read(staged(SETTINGS_PATH), datedSettingsSchema));
        await settings.update({});
    }
    return counts;
}
