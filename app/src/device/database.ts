import { openDatabaseAsync } from 'expo-sqlite';
import type { Database } from '../interfaces/database';

export async function openUserDatabase(): Promise<Database> {
    const connection = await openDatabaseAsync('yamashiori.db');
    return {
        all: (sql, params = []) => connection.getAllAsync(sql, params),
        run: async (sql, params = []) => void (await connection.runAsync(sql, params)),
        exec: (script) => connection.execAsync(script),
    };
}
