import { readFileSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';
import Papa from 'papaparse';
import { z } from 'zod';

export const numberCell = z.string().trim().min(1).transform(Number).pipe(z.number());
export const optionalText = z
    .string()
    .optional()
    .transform((text) => text || null);
export const optionalNumber = optionalText.pipe(numberCell.nullable());
/** Several values in one cell, divided by `|`. */
export const listCell = optionalText.transform((text) => text?.split('|') ?? []);

/** Reads a table with a header row. Lines that start with `#` are comments. */
export function readCsv<Row>(path: string, schema: z.ZodType<Row>): Row[] {
    const bytes = readFileSync(path);
    const text = (path.endsWith('.br') ? brotliDecompressSync(bytes) : bytes).toString();
    const { data } = Papa.parse(text, { header: true, skipEmptyLines: true, comments: '#' });
    return data.map((cells, index) => {
        const row = schema.safeParse(cells);
        if (row.success) return row.data;
        throw new Error(`${path}, row ${index + 1}: ${z.prettifyError(row.error)}`);
    });
}
