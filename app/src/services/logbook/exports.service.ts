import { CSV_MIME_TYPE } from '@yamashiori/core/formats/csv/table';
import { formatLogbookCsvChunks, formatPointsCsvChunks } from '@yamashiori/core/formats/csv/write';
import { formatGpxChunks, GPX_MIME_TYPE } from '@yamashiori/core/formats/gpx/write';
import { pacer } from '@yamashiori/core/formats/pacing';
import type { HikeRecord } from '@yamashiori/core/record/model';
import { japanDate } from '@yamashiori/core/time/japanTime';
import type { Base } from '../base';

/** Drafts are exported like any record. */
export function createExportsService({ storage, settings, outbox, adapters }: Base) {
    /** Streams `chunks` to a file, yielding to the event loop between them, and shares it. */
    async function shareChunks(fileName: string, chunks: Iterable<string>, mimeType: string) {
        const path = outbox.pathOf(fileName);
        const encoder = new TextEncoder();
        const pace = pacer({});
        const writer = await adapters.files.openWriter(path);
        try {
            for (const chunk of chunks) {
                await writer.write(encoder.encode(chunk));
                await pace(0);
            }
        } finally {
            await writer.close();
        }
        await adapters.documents.share(path, mimeType);
    }

    return {
        /** As CSV, a record is its points, or its row of the logbook if it has no track. */
        async shareRecord(record: HikeRecord, format: 'gpx' | 'csv'): Promise<void> {
            const { names, language } = settings.wording();
            const name = names.record(record);
            const hike = { name, note: record.note, track: await storage.records.track(record.id) };
            const fileName = `${record.date} ${name}.${format}`;
            if (format === 'gpx') {
                return shareChunks(
                    fileName,
                    formatGpxChunks({ name, tracks: [hike] }),
                    GPX_MIME_TYPE
                );
            }
            const chunks =
                hike.track.length > 0
                    ? formatPointsCsvChunks(hike, language)
                    : formatLogbookCsvChunks([record], language);
            return shareChunks(fileName, chunks, CSV_MIME_TYPE);
        },

        async shareLogbook(): Promise<void> {
            const records = await storage.records.all();
            const chunks = formatLogbookCsvChunks(records, settings.wording().language);
            const fileName = `yamashiori-${japanDate(adapters.clock.now())}.csv`;
            await shareChunks(fileName, chunks, CSV_MIME_TYPE);
        },
    };
}
