/**
 * `exchanges` holds the version of each item that was last sent to the cloud or received from it.
 * `restore_journal` holds the data that an unfinished restore has replaced.
 */
export const safekeepingTables = `
    CREATE TABLE exchanges (
        id TEXT PRIMARY KEY,
        updated_at INTEGER NOT NULL,
        device_id TEXT NOT NULL,
        whole INTEGER NOT NULL
    );
    CREATE TABLE restore_journal (path TEXT PRIMARY KEY, json TEXT NOT NULL, attachment BLOB);
`;
