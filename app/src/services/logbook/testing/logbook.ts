import { writeGpx } from '@yamashiori/core/formats/gpx/write';
import { DAY_MS } from '@yamashiori/core/time/japanTime';
import { DAWN } from '@yamashiori/core/track/testing/walks';
import { launch } from '../../../../../dev/node/simulatedPhone';
import { outsideFile } from '../../../../../dev/standins/scriptedDocuments';
import type { OutsideFile } from '../../../interfaces/documents';
import { NO_ANSWERS, reviewImport, type ImportAnswers } from '../importReview';

export const csv = (...rows: string[]) => outsideFile('log.csv', rows.join('\n'));

/** A new phone, with the steps that tests of the logbook share. */
export async function openLogbook() {
    const { services, phone } = await launch();
    const { imports, catalog, storage } = services;
    const [top] = await catalog.searchMountains('雲取山', 1);
    const read = (files: OutsideFile[]) => imports.read(imports.stage(files));

    /** 100 minutes due north to the top, 1,112 m long and 500 m high. */
    const ascent = (daysAgo = 0) => [
        Array.from({ length: 101 }, (_, i) => ({
            t: DAWN - daysAgo * DAY_MS + i * 60_000,
            lat: top.lat - (100 - i) / 10_000,
            lon: top.lon,
            ele: 1500 + i * 5,
        })),
    ];

    return {
        services,
        phone,
        top,
        ascent,
        read,
        gpx: (daysAgo = 0) =>
            outsideFile(
                'walk.gpx',
                writeGpx({ tracks: [{ name: null, note: '', track: ascent(daysAgo) }] })
            ),
        all: () => storage.records.all(),
        async bringIn(files: OutsideFile[], answers: Partial<ImportAnswers> = {}) {
            const review = reviewImport(await read(files), { ...NO_ANSWERS, ...answers });
            await imports.save(review.hikes);
            return review;
        },
    };
}
