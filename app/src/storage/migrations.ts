import { Refusal } from '@yamashiori/core/refusal';
import { hikeTables } from './schema/hike';
import { mapTables } from './schema/maps';
import { mediaTables } from './schema/media';
import { recordTables } from './schema/records';
import { safekeepingTables } from './schema/safekeeping';
import type { UserDatabase } from './userDatabase';

/** Step n takes the database from version n to n + 1. A released step never changes. */
export const MIGRATIONS = [recordTables + hikeTables + mapTables + mediaTables + safekeepingTables];

export async function migrate(database: UserDatabase, migrations = MIGRATIONS): Promise<void> {
    const [{ user_version: stored }] = await database.all<{ user_version: number }>(
        'PRAGMA user_version'
    );
    if (stored > migrations.length) throw new Refusal('common.errors.newerData');
    for (let version = stored; version < migrations.length; version++) {
        await database.write((tx) =>
            tx.exec(`${migrations[version]} PRAGMA user_version = ${version + 1};`)
        );
    }
}
