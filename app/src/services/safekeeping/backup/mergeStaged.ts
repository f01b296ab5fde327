import { pacer, type Pacing } from '@yamashiori/core/formats/pacing';
import { isNewer, type Stamp } from '@yamashiori/core/sync/stamp';
import type { z } from 'zod';
import { datedSettingsSchema } from '../../../storage/settings.storage';
import { textOfBytes } from '../bytes';
import { noCounts, type Collection, type Counts } from '../collections/collection';
import type { Keeper } from '../keeper';
import { attachmentPath, itemPath, ownerOf, SETTINGS_PATH } from './layout';
import { staged } from './stage';

/** Merges a checked backup into the hiker's data. Running it again finishes what a kill cut off. */
export async function mergeStaged(
    keeper: Keeper,
    stagedPaths: string[],
    { onProgress }: Pacing
): Promise<Counts> {
    const { adapters, storage, settings, records, collections } = keeper;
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
    const counts = noCounts();
    let done = 0;
    for (const path of paths) {
        await pace(done++ / paths.size);
        const owner = ownerOf(path, collections);
        if (!owner || path !== itemPath(owner.collection, owner.id)) continue;

        const { collection, id } = owner;
        const item = await revived(collection, await read(staged(path), collection.schema));
        const attached = attachmentPath(collection, id);
        if (
            await collection.merge(item, attached && paths.has(attached) ? staged(attached) : null)
        ) {
            counts[collection.kind]++;
        }
    }

    if (paths.has(SETTINGS_PATH)) {
        await storage.settings.adopt(await read(staged(SETTINGS_PATH), datedSettingsSchema));
        await settings.update({});
    }
    await records.promoteDrafts();
    return counts;
}
