import { z } from 'zod';
import type { Database } from '../interfaces/database';
import type { StorageContext } from './context';
import { storedValue } from './storedValue';

export interface QueuedPhoto {
    id: string;
    recordId: string;
    libraryId: string;
    takenAt: number | null;
}

/** Whether the one import that ignores the record limit has been made. */
export const firstImportFlag = (context: StorageContext) =>
    storedValue(context, { key: 'photoScanUsed', topic: 'photoScan', schema: z.boolean() });

/** Library photos still to be copied into their record, such as those only in the cloud. */
export function createPhotoQueue({ database }: StorageContext) {
    return {
        add: (tx: Database, { id, recordId, libraryId, takenAt }: QueuedPhoto) =>
            tx.run('INSERT OR IGNORE INTO photo_queue VALUES (?, ?, ?, ?)', [
                id,
                recordId,
                libraryId,
                takenAt,
            ]),
        /** Of one record, or of all. */
        waiting: (recordId: string | null = null) =>
            database.all<QueuedPhoto>(
                `SELECT photo_id AS id, record_id AS recordId, library_id AS libraryId,
                     taken_at AS takenAt
                 FROM photo_queue ${recordId ? 'WHERE record_id = ?' : ''} ORDER BY rowid`,
                recordId ? [recordId] : []
            ),
        remove: (id: string) =>
            database.write((tx) => tx.run('DELETE FROM photo_queue WHERE photo_id = ?', [id])),
    };
}
