/** The hike under way. Its state has a table to itself, so that a fix never rewrites the route. */
export const hikeTables = `
    CREATE TABLE hike (
        id TEXT PRIMARY KEY, started_at INTEGER NOT NULL, plan_id TEXT, name TEXT, plan TEXT);
    CREATE TABLE hike_state (body TEXT NOT NULL);
    CREATE TABLE hike_fixes (
        slot INTEGER PRIMARY KEY, at INTEGER NOT NULL,
        lat REAL NOT NULL, lon REAL NOT NULL, ele REAL, accuracy REAL);
`;
