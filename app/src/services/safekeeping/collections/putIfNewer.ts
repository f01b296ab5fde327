import { isNewer, type Stamp } from '@yamashiori/core/sync/stamp';
import type { Database } from '../../../interfaces/database';
import type { SyncedTable } from '../../../storage/syncedTable';

/** Any good copy also replaces an unreadable row, which reading has by then set aside. */
export async function putIfNewer<Item extends Stamp>(
    tx: Database,
    table: SyncedTable<Item>,
    stamp: Stamp,
    item: Item | null
): Promise<boolean> {
    const current = await table.version(stamp.id, tx);
    const unreadable = current?.deleted === false && !(await table.get(stamp.id, tx));
    const wins = isNewer(stamp, current) || (unreadable && item !== null);
    if (wins) await table.put(tx, stamp, item);
    return wins;
}
