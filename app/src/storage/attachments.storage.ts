import type { Photo, VoiceMemo } from '@yamashiori/core/record/model';
import type { Unstamped } from '@yamashiori/core/sync/stamp';
import type { z } from 'zod';
import type { Files } from '../interfaces/files';
import type { StorageContext } from './context';
import { syncedTable } from './syncedTable';

const EXTENSIONS = { photos: 'jpg', memos: 'm4a' };

/** A record's photos or memos: a row each, and a file whose place follows from the row's id. */
export function createAttachmentStorage<Item extends Photo | VoiceMemo>(
    context: StorageContext,
    files: Files,
    kind: keyof typeof EXTENSIONS,
    schema: z.ZodType<Item>
) {
    const { database, events } = context;
    const table = syncedTable(context, kind, schema);
    const extension = EXTENSIONS[kind];
    const pathOf = (id: string) => `${kind}/${id}.${extension}`;
    return {
        kind,
        schema,
        extension,
        table,
        pathOf,
        ofRecord: (recordId: string) => table.where('record_id = ? ORDER BY rowid', [recordId]),
        /** The file must be at `pathOf(item.id)` first, so that no row ever lacks its file. */
        async save(item: Unstamped<Item> & { id: string }): Promise<Item> {
            const saved = await database.write((tx) => table.save(tx, item));
            events.emit('changed', kind);
            return saved;
        },
        async remove(id: string): Promise<void> {
            await database.write((tx) => table.bury(tx, id));
            events.emit('changed', kind);
            await files.remove(pathOf(id));
        },
    };
}

export type AttachmentStorage<Item extends Photo | VoiceMemo> = ReturnType<
    typeof createAttachmentStorage<Item>
>;
