import pLimit from 'p-limit';
import type { Database } from '../../interfaces/database';
import type { LibraryPhoto } from '../../interfaces/media/photos';
import { createPhotoQueue, type QueuedPhoto } from '../../storage/photoScan.storage';
import type { Base } from '../base';
import type { PhotosService } from './photos.service';

/**
 * Copies scanned photos into their records while the hiker does other things. One that cannot be
 * read, as when it is only in the cloud, is tried again on each return to the app.
 */
export function createPhotoCopiesService(
    { storage, adapters, events }: Base,
    photos: PhotosService
) {
    const queue = createPhotoQueue(storage);
    const inTurn = pLimit(1);
    let copying = false;

    function announce(busy: boolean) {
        copying = busy;
        events.emit('changed', 'photoScan');
    }

    async function copy({ libraryId, ...photo }: QueuedPhoto): Promise<void> {
        const settled =
            !(await storage.records.table.get(photo.recordId)) ||
            (await storage.photos.table.version(photo.id)) ||
            (await photos.save(photo, () => adapters.photoLibrary.uriOf(libraryId)));
        if (settled) await queue.remove(photo.id);
    }

    /** Never fails: a full disk is announced, and what is left stays queued. */
    const copyWaiting = () =>
        inTurn(async () => {
            try {
                for (const photo of await queue.waiting()) {
                    announce(true);
                    await copy(photo);
                }
            } finally {
                if (copying) announce(false);
            }
        }).catch((error: unknown) => events.emit('problem', error));

    events.on('foreground', () => void copyWaiting());

    return {
        copyWaiting,
        waitingFor: async (recordId: string) => ({
            count: (await queue.waiting(recordId)).length,
            copying,
        }),

        async enqueue(tx: Database, recordId: string, chosen: readonly LibraryPhoto[]) {
            for (const { id: libraryId, takenAt } of chosen) {
                await queue.add(tx, { id: adapters.ids.uuid(), recordId, libraryId, takenAt });
            }
        },

        /** Stops waiting for a record's photos, which may have left the library. */
        async giveUp(recordId: string): Promise<void> {
            for (const { id } of await queue.waiting(recordId)) await queue.remove(id);
            events.emit('changed', 'photoScan');
        },
    };
}

export type PhotoCopiesService = ReturnType<typeof createPhotoCopiesService>;
