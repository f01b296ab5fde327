import type { DateOrder } from '@yamashiori/core/formats/found';
import { pacer, type Pacing } from '@yamashiori/core/formats/pacing';
import type { SourceFile } from '@yamashiori/core/formats/sourceFile';
import { japanDate } from '@yamashiori/core/time/japanTime';
import { decodeTrack } from '@yamashiori/core/track/codec';
import type { Base } from '../base';
import type { ImportReading, ReviewedHike } from './importReview';
import { fileReader, type ReadFile } from './readFiles';
import type { RecordsService } from './records.service';

interface StagedFile {
    source: SourceFile;
    dateOrder?: DateOrder;
    read?: ReadFile;
}

export function createImportsService(base: Base, records: RecordsService) {
    const { adapters, storage, limits, events } = base;
    const batches = new Map<string, StagedFile[]>();

    return {
        /** Holds files for the preview, which is opened with the id that this returns. */
        stage(files: SourceFile[]): string {
            const batchId = adapters.ids.uuid();
            batches.set(
                batchId,
                files.map((source) => ({ source }))
            );
            return batchId;
        },

        release: (batchId: string) => void batches.delete(batchId),

        /** Takes effect at the next `read`. */
        answerDateOrder(batchId: string, fileIndex: number, dateOrder: DateOrder): void {
            const batch = batches.get(batchId);
            if (batch) batch[fileIndex] = { source: batch[fileIndex].source, dateOrder };
        },

        /** Each file is parsed once; the logbook is read afresh every time. */
        async read(batchId: string, pacing: Pacing = {}): Promise<ImportReading> {
            const batch = batches.get(batchId) ?? [];
            const [readFile, pace] = [fileReader(base), pacer(pacing)];
            const files: ReadFile[] = [];
            for (const [index, staged] of batch.entries()) {
                await pace(index / batch.length);
                const onProgress = (part: number) =>
                    pacing.onProgress?.((index + part) / batch.length);
                staged.read ??= await readFile(
                    staged.source,
                    { ...pacing, onProgress },
                    staged.dateOrder
                );
                files.push(staged.read);
            }
            const existing = await storage.records.accounts();
            const room = (await limits.current()).records - (await storage.records.finishedCount());
            const today = japanDate(adapters.clock.now());
            return { files, existing, room: Math.max(0, room), today };
        },

        /**
         * Each hike is saved whole or not at all. After a failure or a cancel those saved remain,
         * and reading the batch again finds them to be duplicates.
         */
        async save(hikes: readonly ReviewedHike[], pacing: Pacing = {}) {
            const pace = pacer(pacing);
            const saved = { recordIds: new Set<string>(), drafts: 0 };
            const options = { unannounced: true };
            try {
                for (const [index, { id, action, twin, trackBytes, ...hike }] of hikes.entries()) {
                    await pace(index / hikes.length);
                    const { date } = hike.facts;
                    if (action === 'skip' || date === null) continue;
                    const [facts, track] = [{ ...hike.facts, date }, decodeTrack(trackBytes)];
                    const record =
                        action === 'merge' && twin
                            ? await records.merge(twin.id, facts, track, options)
                            : await records.add({ ...facts, id }, track, options);
                    saved.recordIds.add(record.id);
                    if (action === 'add' && record.state === 'draft') saved.drafts++;
                }
            } finally {
                if (saved.recordIds.size > 0) events.emit('changed', 'records');
            }
            return { recordIds: [...saved.recordIds], drafts: saved.drafts };
        },
    };
}
