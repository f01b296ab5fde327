export const mapTables = `
    CREATE TABLE map_areas (
        id TEXT PRIMARY KEY,
        name TEXT,
        romaji TEXT,
        west REAL NOT NULL,
        south REAL NOT NULL,
        east REAL NOT NULL,
        north REAL NOT NULL,
        minZoom INTEGER NOT NULL,
        maxZoom INTEGER NOT NULL,
        state TEXT NOT NULL CHECK (state IN ('queued', 'ready', 'failed')),
        failure TEXT,
        sizeBytes INTEGER NOT NULL
    );`;
