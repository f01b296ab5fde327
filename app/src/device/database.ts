import { once } from '@yamashiori/core/once';
import { openDatabaseAsync } from 'expo-sqlite';
import type { Database } from '../interfaces/database';

/**
 * A retried launch must reuse the connection. On Android two handles share one native database,
 * which is closed as soon as either handle is garbage-collected.
 */
const openConnection = once(() => openDatabaseAsync('yamashiori.db'));

export async function openUserDatabase(): Promise<Database> {
    const connection = await openConnection();
    return {
        all: (sql, params = []) => connection.getAllAsync(sql, params),
        run: async (sql, params = []) => void (await connection.runAsync(sql, params)),
        exec: (script) => connection.execAsync(script),
    };
}
