import type { Photo, VoiceMemo } from '@yamashiori/core/record/model';
import type { AttachmentStorage } from '../../../storage/attachments.storage';
import type { Base } from '../../base';
import type { Collection } from './collection';
import { putIfNewer } from './putIfNewer';

export function mediaCollection<Item extends Photo | VoiceMemo>(
    { storage: { database }, adapters: { files } }: Base,
    { kind, schema, extension, table, pathOf }: AttachmentStorage<Item>
): Collection<Item> {
    const exists = async (path: string) => (await files.sizeOf(path)) !== null;
    return {
        kind,
        schema,
        versions: table.versions,
        version: table.version,
        get: table.get,
        attachment: {
            extension,
            isMedia: true,
            read: async (id) => ((await exists(pathOf(id))) ? files.read(pathOf(id)) : null),
            toStaged: (bytes) => bytes,
        },
        async merge(item, stagedPath) {
            const path = pathOf(item.id);
            const hadFile = await exists(path);
            // A run that was killed may have moved it already.
            if (stagedPath && (await exists(stagedPath))) await files.move(stagedPath, path);
            else if (!hadFile) return false;

            const stored = await database.write((tx) => putIfNewer(tx, table, item, item));
            if (stored || !(await table.version(item.id))?.deleted) return stored || !hadFile;
            await files.remove(path);
            return false;
        },
        async bury(stamp) {
            if (await database.write((tx) => putIfNewer(tx, table, stamp, null))) {
                await files.remove(pathOf(stamp.id));
            }
        },
    };
}
