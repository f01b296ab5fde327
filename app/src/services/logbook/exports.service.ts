import { CSV_MIME_TYPE } from '@yamashiori/core/formats/csv/table';
import { writeLogbookCsv, writePointsCsv } from '@yamashiori/core/formats/csv/write';
import { GPX_MIME_TYPE, writeGpx } from '@yamashiori/core/formats/gpx/write';
import type { HikeRecord } from '@yamashiori/core/record/model';
import { japanDate } from '@yamashiori/core/time/japanTime';
import type { Base } from '../base';

/** Drafts are exported like any record. */
export function createExportsService({ storage, settings, outbox, adapters }: Base) {
    return {
        /** As CSV, a record is its points, or its row of the logbook if it has no track. */
        async shareRecord(record: HikeRecord, format: 'gpx' | 'csv'): Promise<void> {
            const { names, language } = settings.wording();
            const name = names.record(record);
            const hike = { name, note: record.note, track: await storage.records.track(record.id) };
            const fileName = `${record.date} ${name}.${format}`;
            if (format === 'gpx') {
                return outbox.share(fileName, writeGpx({ name, tracks: [hike] }), GPX_MIME_TYPE);
            }
            const text =
                hike.track.length > 0
                    ? writePointsCsv(hike, language)
                    : writeLogbookCsv([record], language);
            return outbox.share(fileName, text, CSV_MIME_TYPE);
        },

        async shareLogbook(): Promise<void> {
            const text = writeLogbookCsv(await storage.records.all(), settings.wording().language);
            const fileName = `yamashiori-${japanDate(adapters.clock.now())}.csv`;
            await outbox.share(fileName, text, CSV_MIME_TYPE);
        },
    };
}
