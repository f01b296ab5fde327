import { PLACE_KINDS } from '@yamashiori/core/catalog/model';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { listCell, numberCell, optionalNumber, optionalText, readCsv } from './csv';

const text = z.string();
const position = { lat: numberCell, lon: numberCell };

const peak = z.object({
    id: text,
    name: text,
    reading: optionalText,
    romaji: optionalText,
    aliases: listCell,
    prefecture: listCell,
    ...position,
    elevation_m: numberCell,
});
export type PeakRow = z.infer<typeof peak>;

const publishedRoute = z.object({
    peak_id: optionalText,
    mountain: text,
    route: text,
    start: text,
    end: text,
    shape: z.enum(['round-trip', 'loop', 'traverse']),
    hours: numberCell,
    km: numberCell,
    gain_m: numberCell,
    start_ele_m: numberCell,
    top_ele_m: numberCell,
    end_ele_m: numberCell,
    source: text,
    difficulty: optionalText.pipe(z.enum(['A', 'B', 'C', 'D', 'E']).nullable()),
    doubt: optionalText,
});
export type PublishedRoute = z.infer<typeof publishedRoute>;

const list = z.object({ list_id: text, name_ja: text, name_en: text });
const member = z.object({ list_id: text, listed_name: text, peak_id: text });
const notable = z.object({ peak_id: text, reasons: listCell });
const label = z.object({ name: text, reading: optionalText, category: text, ...position });
const place = z.object({
    kind: z.enum(PLACE_KINDS),
    name: optionalText,
    reading: optionalText,
    ...position,
    elevation_m: optionalNumber,
    source: text,
});

/** The tables of a source folder. Only the peaks are required. */
export function readTables(folder: string) {
    const optional = <Row>(file: string, schema: z.ZodType<Row>) =>
        existsSync(join(folder, file)) ? readCsv(join(folder, file), schema) : [];
    return {
        peaks: readCsv(join(folder, 'peaks/peaks.csv'), peak),
        lists: optional('peaks/lists.csv', list),
        members: optional('peaks/list-members.csv', member),
        notable: optional('peaks/other-notable.csv', notable),
        places: optional('peaks/places.csv', place),
        labels: optional('peaks/map-labels.csv.br', label),
        routes: optional('routes/published-routes.csv', publishedRoute),
    };
}
export type Tables = ReturnType<typeof readTables>;
