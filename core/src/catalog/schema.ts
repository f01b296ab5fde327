/** What the catalog finds by position. Each is a table with a `cell` and a `data` column. */
export type Layer = 'mountains' | 'places' | 'trails';

/** The keys of the `documents` table, whose values are read whole. */
export type DocumentKey =
    'info' | 'lists' | `${'all' | 'other'}Ids` | `${'mountains' | 'places'}Names` | `${Layer}Cells`;

/** `entry` is a row's number in its name index. */
export const CATALOG_SCHEMA = `
    CREATE TABLE documents (key TEXT PRIMARY KEY, value NOT NULL);
    CREATE TABLE mountains (
        entry INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, cell INTEGER NOT NULL, data TEXT NOT NULL
    );
    CREATE INDEX mountainsByCell ON mountains (cell);
    CREATE TABLE places (entry INTEGER PRIMARY KEY, cell INTEGER NOT NULL, data TEXT NOT NULL);
    CREATE INDEX placesByCell ON places (cell);
    CREATE TABLE trails (cell INTEGER PRIMARY KEY, data BLOB NOT NULL);
    CREATE TABLE courses (
        id TEXT NOT NULL UNIQUE, mountainId TEXT NOT NULL, rank INTEGER NOT NULL,
        data TEXT NOT NULL, way BLOB NOT NULL,
        PRIMARY KEY (mountainId, rank)
    );
`;
