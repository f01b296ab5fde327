import { hikeRecordSchema, type HikeRecord } from '@yamashiori/core/record/model';
import { LONGEST_HIKE_DAYS } from '@yamashiori/core/record/sameHike';
import { DAY_MS, japanDate, japanInstant } from '@yamashiori/core/time/japanTime';
import { decodeTrack, encodeTrack } from '@yamashiori/core/track/codec';
import { pointCount } from '@yamashiori/core/track/lines';
import type { Track } from '@yamashiori/core/track/model';
import { outlineOf } from '@yamashiori/core/track/outline';
import type { Database, SqlReader } from '../interfaces/database';
import type { StorageContext } from './context';
import { syncedTable } from './syncedTable';

export function createRecordStorage(context: StorageContext) {
    const { database } = context;
    const table = syncedTable(context, 'records', hikeRecordSchema);

    async function countOf(state: HikeRecord['state'], reader: SqlReader): Promise<number> {
        const [{ count }] = await reader.all<{ count: number }>(
            'SELECT count(*) AS count FROM records WHERE state = ?',
            [state]
        );
        return count;
    }

    const all = () => table.where('TRUE ORDER BY date, started_at, rowid');

    return {
        table,
        /** Oldest first. */
        all,
        newest: (count: number) =>
            table.where('TRUE ORDER BY date DESC, started_at DESC, rowid DESC LIMIT ?', [count]),
        /** Every record, with the size of its track. */
        async accounts() {
            const rows = await database.all<{ id: string; points: number }>(
                'SELECT record_id AS id, point_count AS points FROM track_outlines'
            );
            const sizes = new Map(rows.map(({ id, points }) => [id, points]));
            return (await all()).map((facts) => ({
                id: facts.id,
                facts,
                points: sizes.get(facts.id) ?? 0,
            }));
        },
        async outlines(recordIds: string[]): Promise<Map<string, string>> {
            const rows = await database.all<{ id: string; path: string }>(
                `SELECT record_id AS id, path FROM track_outlines
                 WHERE record_id IN (SELECT value FROM json_each(?))`,
                [JSON.stringify(recordIds)]
            );
            return new Map(rows.map(({ id, path }) => [id, path]));
        },
        /** The hikes that may have been under way on any of these days. */
        during(firstDate: string, lastDate: string) {
            const earliest = japanDate(japanInstant(firstDate) - LONGEST_HIKE_DAYS * DAY_MS);
            return table.where('date BETWEEN ? AND ? ORDER BY date DESC', [earliest, lastDate]);
        },
        async oldestDrafts(count: number, reader: SqlReader) {
            if (count <= 0) return [];
            const limit = count === Infinity ? -1 : count;
            return table.where("state = 'draft' ORDER BY date, rowid LIMIT ?", [limit], reader);
        },
        finishedCount: (reader: SqlReader = database) => countOf('finished', reader),
        draftCount: () => countOf('draft', database),
        async track(recordId: string, reader: SqlReader = database): Promise<Track> {
            const [row] = await reader.all<{ points: Uint8Array }>(
                'SELECT points FROM tracks WHERE record_id = ?',
                [recordId]
            );
            return row ? decodeTrack(row.points) : [];
        },
        /** A track is part of its record: save both in one transaction. An empty one is removed. */
        async putTrack(tx: Database, recordId: string, track: Track): Promise<void> {
            const points = pointCount(track);
            if (points === 0) {
                await tx.run('DELETE FROM tracks WHERE record_id = ?', [recordId]);
                await tx.run('DELETE FROM track_outlines WHERE record_id = ?', [recordId]);
                return;
            }
            await tx.run('REPLACE INTO tracks VALUES (?, ?)', [recordId, encodeTrack(track)]);
            await tx.run('REPLACE INTO track_outlines VALUES (?, ?, ?)', [
                recordId,
                points,
                outlineOf(track),
            ]);
        },
    };
}
