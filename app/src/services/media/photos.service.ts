import { Cancelled, type Pacing } from '@yamashiori/core/formats/pacing';
import { once } from '@yamashiori/core/once';
import type { HikeRecord, Photo } from '@yamashiori/core/record/model';
import { withoutMetadata } from '@yamashiori/core/photos/metadata';
import { lastDayOf } from '@yamashiori/core/record/sameHike';
import { Refusal } from '@yamashiori/core/refusal';
import type { Unstamped } from '@yamashiori/core/sync/stamp';
import { DAY_MS, japanInstant } from '@yamashiori/core/time/japanTime';
import pLimit from 'p-limit';
import type { LibraryPhoto, PickedPhoto } from '../../interfaces/media/photos';
import type { Base } from '../base';
import { listLibrary } from './libraryReader';

export interface ShownPhoto extends Photo {
    uri: string;
}

interface PhotoSource {
    takenAt: number | null;
    uri(): Promise<string>;
}

const LONGER_SIDE_PIXELS = 2048;

/** A camera that names no zone is taken to have been set to Japan's. */
function takenAtOf({ exifTime = '', exifOffset }: PickedPhoto): number | null {
    const local = exifTime.replace(/^(\d{4}):(\d\d):(\d\d) /, '$1-$2-$3T');
    return (local !== exifTime && Date.parse(local + (exifOffset || '+09:00'))) || null;
}

export function createPhotosService({ storage, adapters, events }: Base) {
    const { photos, records, database } = storage;
    const { files, ids, photoLibrary, photoEncoder, photoPicker } = adapters;
    // The encoder holds a whole decoded photo in memory.
    const oneAtATime = pLimit(1);
    const watchLibrary = once(async () =>
        photoLibrary.onChange(() => events.emit('changed', 'photoScan'))
    );

    /**
     * The one way in for a photo, so none keeps its position. False if the picture cannot be read.
     * A photo whose record has meanwhile been deleted is dropped.
     */
    async function save(photo: Unstamped<Photo>, uri: PhotoSource['uri']): Promise<boolean> {
        const jpeg = await oneAtATime(async () =>
            withoutMetadata(await photoEncoder.toJpeg(await uri(), LONGER_SIDE_PIXELS))
        ).catch(() => null);
        if (!jpeg) return false;
        const path = photos.pathOf(photo.id);
        let saved = null;
        try {
            await files.write(path, jpeg);
            saved = await database.write(
                async (tx) =>
                    (await records.table.get(photo.recordId, tx)) && photos.table.save(tx, photo)
            );
        } finally {
            if (!saved) await files.remove(path);
        }
        events.emit('changed', 'photos');
        return true;
    }

    async function add(recordId: string, sources: PhotoSource[], { onProgress, signal }: Pacing) {
        let unread = 0;
        for (const [index, { takenAt, uri }] of sources.entries()) {
            if (signal?.aborted) throw new Cancelled();
            onProgress?.(index / sources.length);
            if (!(await save({ id: ids.uuid(), recordId, takenAt }, uri))) unread++;
        }
        if (unread > 0) throw new Refusal('media.errors.unreadPhotos', { number: unread });
        return sources.length;
    }

    return {
        save,
        remove: photos.remove,

        /** In the order taken; those without a time come last. */
        async ofRecord(recordId: string): Promise<ShownPhoto[]> {
            const order = ({ takenAt }: Photo) => takenAt ?? Number.MAX_SAFE_INTEGER;
            const sorted = (await photos.ofRecord(recordId)).sort((a, b) => order(a) - order(b));
            return Promise.all(
                sorted.map(async (photo) => ({
                    ...photo,
                    uri: await files.uriOf(photos.pathOf(photo.id)),
                }))
            );
        },

        /** The library's photos from the days of a hike that its record does not hold yet. */
        async fromDaysOf(record: Pick<HikeRecord, 'id' | 'date' | 'endedAt'>) {
            const access = await photoLibrary.access();
            if (access === 'denied' || access === 'unasked') return { access, photos: [] };
            const held = new Set((await photos.ofRecord(record.id)).map(({ takenAt }) => takenAt));
            const taken = await listLibrary(photoLibrary, [
                japanInstant(record.date),
                japanInstant(lastDayOf(record)) + DAY_MS,
            ]);
            return { access, photos: taken.filter(({ takenAt }) => !held.has(takenAt)) };
        },

        libraryUri: (id: string) => photoLibrary.uriOf(id),

        async requestAccess(): Promise<void> {
            await photoLibrary.requestAccess();
            events.emit('changed', 'photoScan');
        },

        async chooseMore(): Promise<void> {
            await watchLibrary();
            await photoLibrary.chooseMore();
        },

        addFromLibrary(recordId: string, chosen: readonly LibraryPhoto[], pacing: Pacing = {}) {
            const sources = chosen.map(({ id, takenAt }) => ({
                takenAt,
                uri: () => photoLibrary.uriOf(id),
            }));
            return add(recordId, sources, pacing);
        },

        async addFromPicker(recordId: string, pacing: Pacing = {}) {
            const picked = await photoPicker.pick();
            const sources = picked.map((photo) => ({
                takenAt: takenAtOf(photo),
                uri: async () => photo.uri,
            }));
            return add(recordId, sources, pacing).finally(() => {
                for (const { uri } of picked) photoPicker.discard(uri);
            });
        },
    };
}

export type PhotosService = ReturnType<typeof createPhotosService>;
