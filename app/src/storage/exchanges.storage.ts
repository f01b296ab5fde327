import type { Exchange } from '@yamashiori/core/sync/reconcile';
import type { Stamp } from '@yamashiori/core/sync/stamp';
import type { StorageContext } from './context';

export function createExchangeStorage({ database }: StorageContext) {
    const note = ({ id, updatedAt, deviceId }: Stamp, whole: 0 | 1) =>
        database.write((tx) =>
            tx.run('REPLACE INTO exchanges VALUES (?, ?, ?, ?)', [id, updatedAt, deviceId, whole])
        );
    return {
        async all(): Promise<Exchange[]> {
            const rows = await database.all<Stamp & { whole: number }>(
                'SELECT id, updated_at AS updatedAt, device_id AS deviceId, whole FROM exchanges'
            );
            return rows.map((row) => ({ ...row, whole: row.whole === 1 }));
        },
        begun: (stamp: Stamp) => note(stamp, 0),
        completed: (stamp: Stamp) => note(stamp, 1),
    };
}

export type ExchangeStorage = ReturnType<typeof createExchangeStorage>;
