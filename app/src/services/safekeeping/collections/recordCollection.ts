import { hikeRecordSchema, type HikeRecord } from '@yamashiori/core/record/model';
import { trackFromJson, trackToJson } from '@yamashiori/core/sync/trackJson';
import { decodeTrack, encodeTrack } from '@yamashiori/core/track/codec';
import { readableTrack } from '../../../storage/readableTrack';
import type { Base } from '../../base';
import { bytesOfText, textOfBytes } from '../bytes';
import type { Collection } from './collection';
import { putIfNewer } from './putIfNewer';

export function recordCollection({ storage, adapters }: Base): Collection<HikeRecord> {
    const { records, database } = storage;
    const { table } = records;
    return {
        kind: 'records',
        schema: hikeRecordSchema,
        versions: table.versions,
        version: table.version,
        get: table.get,
        attachment: {
            extension: 'track.json',
            isMedia: false,
            async read(id) {
                const track = await readableTrack(database, id);
                return track && bytesOfText(trackToJson(track));
            },
            toStaged(bytes) {
                try {
                    return encodeTrack(trackFromJson(textOfBytes(bytes)));
                } catch {
                    return null;
                }
            },
        },
        async merge(record, stagedPath) {
            const track = stagedPath && decodeTrack(await adapters.files.read(stagedPath));
            return database.write(async (tx) => {
                const stored = await putIfNewer(tx, table, record, record);
                if (!track) return stored;
                const mends = !stored && track.length > 0 && !(await readableTrack(tx, record.id));
                if (!stored && !mends) return false;
                await records.putTrack(tx, record.id, track);
                return true;
            });
        },
        revertItem: (id, { stamp, item, attachment }) =>
            database.write(async (tx) => {
                const track = attachment ? trackFromJson(textOfBytes(attachment)) : [];
                await table.revertRow(tx, id, stamp, item);
                await records.putTrack(tx, id, track);
            }),
        bury: (stamp) =>
            database.write(async (tx) => {
                if (await putIfNewer(tx, table, stamp, null)) {
                    await records.putTrack(tx, stamp.id, []);
                }
            }),
    };
}
