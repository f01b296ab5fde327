import type { Base } from '../base';
import { createExportsService } from './exports.service';
import { createImportsService } from './imports.service';
import { createRecordEditsService } from './recordEdits.service';
import { createRecordListService } from './recordList.service';
import { createRecordsService } from './records.service';

export function createLogbookServices(base: Base) {
    const { events } = base;
    const records = createRecordsService(base);
    // In case the app was closed between making room and using it.
    events.on('foreground', () => {
        records.promoteDrafts().catch((error: unknown) => events.emit('problem', error));
    });
    return {
        records,
        recordList: createRecordListService(base),
        recordEdits: createRecordEditsService(base, records),
        imports: createImportsService(base, records),
        recordExports: createExportsService(base),
    };
}

export type LogbookServices = ReturnType<typeof createLogbookServices>;
