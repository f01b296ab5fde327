import type { MapArea } from '@yamashiori/core/tiles/area';
import type { Files } from '../interfaces/files';
import type { UserDatabase } from './userDatabase';

type Row = Omit<MapArea, 'bbox' | 'zooms' | 'progress'> &
    Record<'west' | 'south' | 'east' | 'north' | 'minZoom' | 'maxZoom', number>;

/**
 * A ready area has a seal, an empty file beside the tiles. A row alone is not believed: a phone
 * restored from its system's backup has the database but no tiles.
 */
const SEALS = 'maps/ready';

export function createMapAreaStorage(database: UserDatabase, files: Files) {
    return {
        /** Oldest first. */
        async list(): Promise<MapArea[]> {
            const rows = await database.all<Row>('SELECT * FROM map_areas ORDER BY rowid');
            const sealed = new Set(rows.length > 0 ? await files.list(SEALS) : []);
            return rows.map(({ west, south, east, north, minZoom, maxZoom, ...row }) => ({
                ...row,
                bbox: [west, south, east, north],
                zooms: [minZoom, maxZoom],
                progress: 0,
                ...(row.state === 'ready' &&
                    !sealed.has(row.id) && { state: 'failed', failure: 'lost', sizeBytes: 0 }),
            }));
        },
        async put({ id, name, romaji, bbox, zooms, state, failure, sizeBytes }: MapArea) {
            if (state === 'ready') await files.write(`${SEALS}/${id}`, new Uint8Array());
            await database.write((tx) =>
                tx.run(
                    `INSERT INTO map_areas VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
                     ON CONFLICT (id) DO UPDATE SET state = excluded.state,
                         failure = excluded.failure, sizeBytes = excluded.sizeBytes`,
                    [id, name, romaji, ...bbox, ...zooms, state, failure, sizeBytes]
                )
            );
        },
        /** Comes before any of its tiles is removed, and works on a full disk. */
        unseal: (id: string) => files.remove(`${SEALS}/${id}`),
        remove: (id: string) =>
            database.write((tx) => tx.run('DELETE FROM map_areas WHERE id = ?', [id])),
    };
}
