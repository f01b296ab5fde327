/** The version of each item that was last sent to the cloud or received from it. */
export const safekeepingTables = `
    CREATE TABLE exchanges (
        id TEXT PRIMARY KEY,
        updated_at INTEGER NOT NULL,
        device_id TEXT NOT NULL,
        whole INTEGER NOT NULL
    );
`;
