import { Refusal } from '@yamashiori/core/refusal';
import type { SyncStep } from '@yamashiori/core/sync/reconcile';
import { isSameVersion, type Version } from '@yamashiori/core/sync/stamp';
import type { ExchangeStorage } from '../../../storage/exchanges.storage';
import { parseStored } from '../../../storage/parseStored';
import type { Collection } from '../collections/collection';
import type { Keeper } from '../keeper';
import { seal, unseal } from './envelope';
import { inTime } from './inTime';

export const INCOMING = 'incoming';

/** In the cloud an item's id is its kind, an underscore and its UUID. */
export const cloudPrefix = ({ kind }: Collection) => `${kind}_`;

type Transfers = Record<SyncStep['action'], (version: Version) => Promise<void>>;

/** Carries single versions of one collection to the cloud and from it. */
export function transfersOf(
    { adapters: { syncStore, hashing, files }, exclusively }: Keeper,
    exchanges: ExchangeStorage,
    collection: Collection
): Transfers {
    const { attachment } = collection;
    const localId = (version: Version) => version.id.slice(cloudPrefix(collection).length);

    async function sendTombstone(version: Version) {
        await inTime(syncStore.delete(version.id, version.updatedAt, version.deviceId));
        await exchanges.completed(version);
    }

    async function sendItem(version: Version) {
        const id = localId(version);
        const item = await collection.get(id);
        const attached = await attachment?.read(id);
        // If it has changed since it was listed, that change has asked for another round.
        if (!isSameVersion(version, await collection.version(id))) return;
        if (!item || attached === null) throw new Refusal('safekeeping.errors.syncDamagedHere');

        const blob = await seal(hashing, item, attached);
        await exchanges.begun(version);
        await inTime(syncStore.put(version.id, blob, version.updatedAt, version.deviceId));
        await exchanges.completed(version);
    }

    async function receiveItem(version: Version) {
        const blob = await inTime(syncStore.get(version.id));
        const opened = blob && (await unseal(hashing, blob));
        const item = opened && parseStored(opened.json, collection.schema);
        const content = opened && attachment?.toStaged(opened.attached);
        if (item?.id !== localId(version) || !isSameVersion(version, item) || content === null) {
            throw new Refusal('safekeeping.errors.syncUnreadable');
        }
        if (content) await files.write(INCOMING, content);
        await exclusively(() => collection.merge(item, content ? INCOMING : null));
    }

    return {
        agree: exchanges.completed,
        send: (version) => (version.deleted ? sendTombstone(version) : sendItem(version)),
        async receive(version) {
            const { updatedAt, deviceId } = version;
            const stamp = { id: localId(version), updatedAt, deviceId };
            if (version.deleted) await exclusively(() => collection.bury(stamp));
            else await receiveItem(version);
            await exchanges.completed(version);
        },
    };
}
