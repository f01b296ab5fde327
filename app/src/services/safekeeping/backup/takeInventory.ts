import { pacer, type Pacing } from '@yamashiori/core/formats/pacing';
import type { ByteWriter } from '../../../interfaces/files';
import { jsonBytes, sha256Hex } from '../bytes';
import { noCounts, type Collection } from '../collections/collection';
import type { Keeper } from '../keeper';
import { attachmentPath, itemPath, SETTINGS_PATH } from './layout';
import { refuseIfTooLarge, type Entry } from './manifest';

export interface Listed {
    entry: Entry;
    /** Given for media, which is read again from its place. The rest is in the spool, in order. */
    readAgain?: () => Promise<Uint8Array | null>;
}

async function liveItems(collections: Collection[]) {
    const items: { collection: Collection; id: string }[] = [];
    for (const collection of collections) {
        for (const { id, deleted } of await collection.versions()) {
            if (!deleted) items.push({ collection, id });
        }
    }
    return items;
}

/**
 * Lists and hashes all that goes into a backup, since the manifest is written first. Whatever could
 * be edited meanwhile is copied to `spool`. `unreadable` counts the items that could not go in whole.
 */
export async function takeInventory(
    { adapters, storage, collections }: Keeper,
    spool: ByteWriter,
    pacing: Pacing
) {
    const pace = pacer(pacing);
    const listed: Listed[] = [];
    const counts = noCounts();
    let unreadable = 0;

    async function list(path: string, bytes: Uint8Array, readAgain?: Listed['readAgain']) {
        const entry = {
            path,
            size: bytes.length,
            sha256: await sha256Hex(adapters.hashing, bytes),
        };
        refuseIfTooLarge(entry);
        if (!readAgain) await spool.write(bytes);
        listed.push({ entry, readAgain });
    }

    async function listItem(collection: Collection, id: string) {
        const { attachment } = collection;
        const item = await collection.get(id);
        const path = attachmentPath(collection, id);
        const attached = await attachment?.read(id);
        if (!item || attached === null) unreadable++;
        if (!item || (attachment?.isMedia && !attached)) return;

        counts[collection.kind]++;
        await list(itemPath(collection, id), jsonBytes(item));
        if (path && attached) {
            // Bound, not a closure: a closure here could keep `attached` in memory.
            const readAgain = attachment?.isMedia ? attachment.read.bind(null, id) : undefined;
            await list(path, attached, readAgain);
        }
    }

    await list(SETTINGS_PATH, jsonBytes(await storage.settings.dated()));
    const items = await liveItems(collections);
    for (const [index, { collection, id }] of items.entries()) {
        await listItem(collection, id);
        await pace(index / items.length);
    }
    return { listed, counts, unreadable };
}
