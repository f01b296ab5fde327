import { pacer, type Pacing } from '@yamashiori/core/formats/pacing';
import { Refusal } from '@yamashiori/core/refusal';
import { reconcile } from '@yamashiori/core/sync/reconcile';
import type { Version } from '@yamashiori/core/sync/stamp';
import type { ExchangeStorage } from '../../../storage/exchanges.storage';
import type { Collection, Kind } from '../collections/collection';
import type { Keeper } from '../keeper';
import { inTime } from './inTime';
import { cloudPrefix, INCOMING, transfersOf } from './transfer';

/** After this many failures in a row it is the cloud or the phone that is at fault, not an item. */
const FAILURES_IN_A_ROW = 3;

const isAboutOneItem = (error: unknown) =>
    error instanceof Refusal && /\.sync(Unreadable|Newer|DamagedHere)$/.test(error.key);

/** A collection's versions under their ids in the cloud. */
export async function localVersions(collection: Collection): Promise<Version[]> {
    const versions = await collection.versions();
    return versions.map((version) => ({ ...version, id: cloudPrefix(collection) + version.id }));
}

async function stepsOf(keeper: Keeper, exchanges: ExchangeStorage) {
    const remote = await inTime(keeper.adapters.syncStore.list());
    const exchanged = await exchanges.all();
    const ofEachCollection = keeper.collections.map(async (collection) => {
        const transfers = transfersOf(keeper, exchanges, collection);
        const theirs = remote.filter(({ id }) => id.startsWith(cloudPrefix(collection)));
        const steps = reconcile(await localVersions(collection), theirs, exchanged);
        return steps.map((step) => ({ ...step, kind: collection.kind, transfers }));
    });
    return (await Promise.all(ofEachCollection)).flat();
}

/** Exchanges all that differs. One item's failure does not hold up the rest; it is thrown last. */
export async function syncRound(keeper: Keeper, exchanges: ExchangeStorage, pacing: Pacing) {
    const pace = pacer(pacing);
    const steps = await stepsOf(keeper, exchanges);
    const changed = new Set<Kind>();
    let failure: unknown = null;
    let inARow = 0;
    try {
        for (const [index, { action, version, kind, transfers }] of steps.entries()) {
            await pace(index / steps.length);
            try {
                if (action === 'receive') changed.add(kind);
                await transfers[action](version);
                inARow = 0;
            } catch (error) {
                failure = error;
                if (!isAboutOneItem(error) && ++inARow === FAILURES_IN_A_ROW) break;
            }
        }
    } finally {
        for (const kind of changed) keeper.events.emit('changed', kind);
    }
    if (changed.size > 0) await keeper.adapters.files.remove(INCOMING);
    if (changed.has('records')) await keeper.records.promoteDrafts();
    if (failure) throw failure;
}
