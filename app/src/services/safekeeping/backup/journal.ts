import { isNewer, stampSchema, type Stamp } from '@yamashiori/core/sync/stamp';
import { z } from 'zod';
import type { JournalRow } from '../../../storage/restoreJournal.storage';
import { datedSettingsSchema } from '../../../storage/settings.storage';
import type { Collection } from '../collections/collection';
import type { Keeper } from '../keeper';
import { itemPath, ownerOf, SETTINGS_PATH } from './layout';

// The phone's file API has no fsync, so a power cut can corrupt staged files during a merge. SQLite
// commits are durable, so the merge first saves there whatever it is about to replace.

export interface StagedItem {
    collection: Collection;
    item: Stamp;
}

const entrySchema = z.object({
    restoredStamp: stampSchema,
    previousStamp: stampSchema.nullable(),
    previousItem: z.unknown(),
});

/** Returns null if the merge will keep the stored item, or replace only an unreadable one. */
async function createJournalRow({ collection, item }: StagedItem): Promise<JournalRow | null> {
    const { id } = item;
    const previousStamp = await collection.version(id);
    let previousItem: Stamp | null = null;
    let attachment: Uint8Array | null = null;
    if (previousStamp && !previousStamp.deleted) {
        if (!isNewer(item, previousStamp)) return null;
        previousItem = await collection.get(id);
        if (!previousItem) return null;
        if (collection.attachment?.isMedia === false) {
            attachment = await collection.attachment.read(id);
        }
    }
    const entry = { restoredStamp: stampSchema.parse(item), previousStamp, previousItem };
    return { path: itemPath(collection, id), json: JSON.stringify(entry), attachment };
}

export async function journalItems({ restoreJournal }: Keeper, items: StagedItem[]): Promise<void> {
    const rows: JournalRow[] = [];
    for (const item of items) {
        const row = await createJournalRow(item);
        if (row) rows.push(row);
    }
    await restoreJournal.appendRows(rows);
}

export async function journalSettings({ restoreJournal, storage }: Keeper): Promise<void> {
    const json = JSON.stringify(await storage.settings.dated());
    await restoreJournal.appendRows([{ path: SETTINGS_PATH, json, attachment: null }]);
}

async function rollBackItem(collection: Collection, row: JournalRow): Promise<void> {
    const { restoredStamp, previousStamp, previousItem } = entrySchema.parse(JSON.parse(row.json));
    const currentStamp = await collection.version(restoredStamp.id);
    const wasEditedSince = currentStamp !== null && isNewer(currentStamp, restoredStamp);
    if (wasEditedSince) return;
    await collection.revertItem(restoredStamp.id, {
        stamp: previousStamp,
        item: collection.schema.nullable().parse(previousItem),
        attachment: row.attachment,
    });
}

/** Undoes a partial merge, if there is one. It is idempotent. */
export async function rollBackMerge(keeper: Keeper): Promise<void> {
    const { restoreJournal, collections, storage, settings, events } = keeper;
    const paths = await restoreJournal.listPaths();
    if (paths.length === 0) return;
    for (const path of paths) {
        const row = await restoreJournal.getRow(path);
        const owner = ownerOf(path, collections);
        if (owner) {
            await rollBackItem(owner.collection, row);
        } else {
            await storage.settings.replaceAll(datedSettingsSchema.parse(JSON.parse(row.json)));
            await settings.update({});
        }
    }
    await restoreJournal.clearRows();
    for (const { kind } of collections) events.emit('changed', kind);
}
