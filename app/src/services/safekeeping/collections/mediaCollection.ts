import type { Photo, VoiceMemo } from '@yamashiori/core/record/model';
import type { AttachmentStorage } from '../../../storage/attachments.storage';
import type { Base } from '../../base';
import { hashFile } from '../bytes';
import type { Collection } from './collection';
import { putIfNewer } from './putIfNewer';

export function mediaCollection<Item extends Photo | VoiceMemo>(
    { storage: { database }, adapters }: Base,
    { kind, schema, extension, table, pathOf }: AttachmentStorage<Item>
): Collection<Item> {
    const { files } = adapters;
    const exists = async (path: string) => (await files.sizeOf(path)) !== null;
    const haveSameContent = async (path: string, otherPath: string) =>
        (await hashFile(adapters, path)) === (await hashFile(adapters, otherPath));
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
            if (stagedPath && (await exists(stagedPath))) {
                // The staged copy may not be flushed to disk yet, so it never replaces an intact file.
                const isIntact = hadFile && (await haveSameContent(path, stagedPath));
                if (!isIntact) await files.move(stagedPath, path);
            } else if (!hadFile) {
                return false;
            }

            const stored = await database.write((tx) => putIfNewer(tx, table, item, item));
            if (stored || !(await table.version(item.id))?.deleted) return stored || !hadFile;
            await files.remove(path);
            return false;
        },
        async revertItem(id, { stamp, item }) {
            await database.write((tx) => table.revertRow(tx, id, stamp, item));
            if (!item) await files.remove(pathOf(id));
        },
        async bury(stamp) {
            if (await database.write((tx) => putIfNewer(tx, table, stamp, null))) {
                await files.remove(pathOf(stamp.id));
            }
        },
    };
}
