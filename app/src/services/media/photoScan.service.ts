import { pacer, type Pacing } from '@yamashiori/core/formats/pacing';
import { highlightsOf, type Outing } from '@yamashiori/core/photos/outings';
import type { HikeRecord } from '@yamashiori/core/record/model';
import { Refusal } from '@yamashiori/core/refusal';
import { pointCount } from '@yamashiori/core/track/lines';
import type { Database } from '../../interfaces/database';
import { firstImportFlag } from '../../storage/photoScan.storage';
import type { Base } from '../base';
import type { LogbookServices } from '../logbook';
import { findOutings } from './findOutings';
import { createPositionReader, listLibrary, type DatedPhoto } from './libraryReader';
import type { PhotoCopiesService } from './photoCopies.service';

export interface Candidate extends Outing {
    id: string;
    /** The record of the same hike, which importing adds to. */
    same: HikeRecord | null;
}

export interface ScanResult {
    candidates: Candidate[];
    /** Hikes left out because their photos are in the logbook already. */
    importedCount: number;
    photoCount: number;
    anyPosition: boolean;
}

/** Years of whole days would fill the phone a second time. The rest can be added to the record. */
export const PHOTOS_COPIED = 20;

export function createPhotoScanService(base: Base & LogbookServices, copies: PhotoCopiesService) {
    const { storage, adapters, catalog, records, limits, events } = base;
    const { photoLibrary, ids } = adapters;
    const used = firstImportFlag(storage);
    let positions = createPositionReader(photoLibrary);

    // The hiker may have been away to change the permission.
    events.on('foreground', () => events.emit('changed', 'photoScan'));

    async function search(photos: DatedPhoto[], pacing: Pacing) {
        let outings = await findOutings(catalog, positions, photos, pacing);
        if (!positions.foundAny()) {
            positions = createPositionReader(photoLibrary, true);
            await positions.sample(photos);
            if (positions.foundAny()) {
                outings = await findOutings(catalog, positions, photos, pacing);
            }
        }
        const anyPosition = positions.foundAny();
        positions = createPositionReader(photoLibrary);
        return { outings, anyPosition };
    }

    const timesHeldBy = async (recordId: string) =>
        new Set((await storage.photos.ofRecord(recordId)).map(({ takenAt }) => takenAt));

    async function isImported({ photos }: Outing, same: HikeRecord): Promise<boolean> {
        if (same.source === 'photo') {
            return pointCount(await records.track(same.id)) >= photos.length;
        }
        const held = await timesHeldBy(same.id);
        return photos.some(({ takenAt }) => held.has(takenAt));
    }

    return {
        async status() {
            const limit = (await limits.current()).records;
            const firstImport = !(await used.read());
            return {
                access: await photoLibrary.access(),
                /** The next import may pass the free limit. */
                freePass: firstImport && limit !== Infinity,
                room: firstImport
                    ? Infinity
                    : Math.max(0, limit - (await storage.records.finishedCount())),
            };
        },

        /** Changes nothing. It rejects with `Cancelled` once the signal is aborted. */
        async scan(pacing: Pacing = {}): Promise<ScanResult> {
            const access = await photoLibrary.requestAccess();
            events.emit('changed', 'photoScan');
            if (access === 'denied' || access === 'unasked') {
                throw new Refusal('media.errors.photosDenied');
            }
            const photos = await listLibrary(photoLibrary);
            const { outings, anyPosition } = await search(photos, pacing);
            const candidates: Candidate[] = [];
            const pace = pacer(pacing);
            for (const outing of outings) {
                await pace(1);
                const same = await records.findSame(outing.facts);
                if (same && (await isImported(outing, same))) continue;
                candidates.push({ ...outing, id: outing.photos[0].id, same });
            }
            const importedCount = outings.length - candidates.length;
            return { candidates, importedCount, photoCount: photos.length, anyPosition };
        },

        /** Saves the records at once; their photos follow. Only a new record uses the first import. */
        async import(chosen: readonly Outing[]) {
            const ignoreLimit = !(await used.read());
            const counts = { finished: 0, draft: 0, merged: 0 };
            const pace = pacer({});
            try {
                for (const outing of chosen) {
                    await pace(0);
                    const { facts, track } = outing;
                    const same = await records.findSame(facts);
                    const id = same?.id ?? ids.uuid();
                    const held = await timesHeldBy(id);
                    const wanted = highlightsOf(outing, PHOTOS_COPIED).filter(
                        ({ takenAt }) => !held.has(takenAt)
                    );
                    const alongside = (tx: Database) => copies.enqueue(tx, id, wanted);
                    const options = { ignoreLimit, alongside, unannounced: true };
                    const saved = await (same
                        ? records.merge(id, facts, track, options)
                        : records.add({ ...facts, id }, track, options));
                    counts[same?.state === 'finished' ? 'merged' : saved.state]++;
                }
                if (counts.finished > 0) await used.update(() => true);
            } finally {
                events.emit('changed', 'records');
                void copies.copyWaiting();
            }
            return counts;
        },
    };
}
