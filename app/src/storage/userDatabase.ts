import pLimit from 'p-limit';
import type { Database, SqlReader } from '../interfaces/database';

export interface UserDatabase extends SqlReader {
    /** Runs `work` as one transaction. Keep it brief, and inside it use only `tx`. */
    write<Result>(work: (tx: Database) => Promise<Result>): Promise<Result>;
    /** Runs a write that is not SQL in its turn, so that it cannot cross another. */
    inTurn<Result>(work: () => Promise<Result>): Promise<Result>;
}

/**
 * One queue in front of the one connection. A rollback then undoes only its own work, and a read
 * never sees half a transaction.
 */
export function queueDatabase(database: Database): UserDatabase {
    const inTurn = pLimit(1);
    return {
        inTurn,
        all: (sql, params) => inTurn(() => database.all(sql, params)),
        write: (work) =>
            inTurn(async () => {
                await database.exec('BEGIN IMMEDIATE');
                try {
                    const result = await work(database);
                    await database.exec('COMMIT');
                    return result;
                } catch (error) {
                    // On a full disk SQLite has rolled back already, and refuses to do so again.
                    await database.exec('ROLLBACK').catch(() => undefined);
                    throw error;
                }
            }),
    };
}
