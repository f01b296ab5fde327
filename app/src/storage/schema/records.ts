const synced = `
    id TEXT PRIMARY KEY,
    updated_at INTEGER NOT NULL,
    device_id TEXT NOT NULL,
    body TEXT`;
const fromBody = (field: string, type = 'TEXT') =>
    `${type} GENERATED ALWAYS AS (iif(json_valid(body), body ->> '${field}', NULL)) STORED`;

/** `body` is the item as JSON. A row without one is a tombstone. */
export const recordTables = `
    CREATE TABLE records (${synced},
        date ${fromBody('date')},
        started_at ${fromBody('startedAt', 'REAL')},
        state ${fromBody('state')}
    );
    CREATE INDEX records_by_date ON records (date, started_at);
    CREATE INDEX records_by_state ON records (state);
    CREATE TABLE tracks (record_id TEXT PRIMARY KEY, points BLOB NOT NULL);
    CREATE TABLE track_outlines (
        record_id TEXT PRIMARY KEY,
        point_count INTEGER NOT NULL,
        path TEXT NOT NULL
    );
    CREATE TABLE photos (${synced}, record_id ${fromBody('recordId')});
    CREATE INDEX photos_by_record ON photos (record_id);
    CREATE TABLE memos (${synced}, record_id ${fromBody('recordId')});
    CREATE INDEX memos_by_record ON memos (record_id);
`;
