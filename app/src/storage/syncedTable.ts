import {
    nextUpdatedAt,
    type Stamp,
    type Unstamped,
    type Version,
} from '@yamashiori/core/sync/stamp';
import type { z } from 'zod';
import type { Database, SqlReader, SqlValue } from '../interfaces/database';
import type { StorageContext } from './context';
import { parseStored } from './parseStored';
import { setAside } from './unreadable.storage';

/**
 * A table of items that sync. Its writes join the caller's transaction, so the caller announces
 * the change once that has committed.
 */
export function syncedTable<Item extends Stamp>(
    context: StorageContext,
    table: 'records' | 'photos' | 'memos',
    schema: z.ZodType<Item>
) {
    const { database, clock, deviceId } = context;

    /** `clause` is constant SQL that follows WHERE; values go in `params`. */
    async function where(clause: string, params: SqlValue[] = [], reader: SqlReader = database) {
        const rows = await reader.all<{ id: string; body: string }>(
            `SELECT id, body FROM ${table} WHERE body IS NOT NULL AND ${clause}`,
            params
        );
        const items: Item[] = [];
        for (const { id, body } of rows) {
            const item = parseStored(body, schema);
            if (item) items.push(item);
            else await setAside(context, `${table}/${id}`, body);
        }
        return items;
    }

    async function versionsWhere(
        clause: string,
        params: SqlValue[],
        reader: SqlReader
    ): Promise<Version[]> {
        const rows = await reader.all<Stamp & { deleted: number }>(
            `SELECT id, updated_at AS updatedAt, device_id AS deviceId, body IS NULL AS deleted
             FROM ${table} WHERE ${clause}`,
            params
        );
        return rows.map((row) => ({ ...row, deleted: row.deleted === 1 }));
    }

    async function version(id: string, reader: SqlReader = database): Promise<Version | null> {
        return (await versionsWhere('id = ?', [id], reader))[0] ?? null;
    }

    /** Stores an item, or with null its tombstone, under a stamp that it already has. */
    async function put(tx: Database, stamp: Stamp, item: Item | null) {
        await tx.run(
            `INSERT INTO ${table} (id, updated_at, device_id, body) VALUES (?, ?, ?, ?)
             ON CONFLICT (id) DO UPDATE SET updated_at = excluded.updated_at,
                 device_id = excluded.device_id, body = excluded.body`,
            [stamp.id, stamp.updatedAt, stamp.deviceId, item && JSON.stringify(item)]
        );
    }

    async function nextStamp(tx: Database, id: string): Promise<Stamp> {
        const previous = await version(id, tx);
        return { id, deviceId, updatedAt: nextUpdatedAt(clock.now(), previous?.updatedAt) };
    }

    return {
        where,
        version,
        put,
        versions: (reader: SqlReader = database) => versionsWhere('TRUE', [], reader),
        async get(id: string, reader: SqlReader = database): Promise<Item | null> {
            return (await where('id = ?', [id], reader))[0] ?? null;
        },
        /** Stores an edit made on this device. */
        async save(tx: Database, edit: Unstamped<Item> & { id: string }): Promise<Item> {
            const item = schema.parse({ ...edit, ...(await nextStamp(tx, edit.id)) });
            await put(tx, item, item);
            return item;
        },
        /**
         * Stores a change that the app made by itself. It is stamped just after the version it was
         * made from, so that it cannot win over what the hiker has since edited on another device.
         */
        async adjust(tx: Database, changed: Item): Promise<void> {
            const item = schema.parse({ ...changed, deviceId, updatedAt: changed.updatedAt + 1 });
            await put(tx, item, item);
        },
        /** Stores an earlier state of a row. A null `stamp` deletes it without a tombstone. */
        async revertRow(tx: Database, id: string, stamp: Stamp | null, item: Item | null) {
            if (stamp) await put(tx, stamp, item);
            else await tx.run(`DELETE FROM ${table} WHERE id = ?`, [id]);
        },
        async bury(tx: Database, id: string): Promise<void> {
            await put(tx, await nextStamp(tx, id), null);
        },
    };
}

export type SyncedTable<Item extends Stamp> = ReturnType<typeof syncedTable<Item>>;
