import Papa from 'papaparse';
import { Refusal } from '../../refusal';
import { pacer, type Pacing } from '../pacing';
import { excerpt } from '../plain';
import { columnsOf, type Column, type Columns } from './headings';
import { normalizeCsvText } from './text';

export const CSV_MIME_TYPE = 'text/csv';

export interface Row {
    /** As a spreadsheet counts it. */
    number: number;
    cells: string[];
}

export interface Table {
    delimiter: string;
    headings: string[];
    columns: Columns;
    /** Those below the header that hold something. */
    rows: Row[];
}

const DELIMITERS = [',', '\t', ';', '|', '，'];
const HEADER_WITHIN_ROWS = 30;
const CHUNK_LENGTH = 262_144;
/** What a spreadsheet would run, and text that only looks as if it had been made safe already. */
const FORMULA = /^'*[=+\-@\t\r＝＋－＠]/;

/** A cell of a row that gives the units below the headings. */
const UNIT_CELL = /^[([]?(km|mi|m|ft|h|min|s|時間|分|deg|°|-|)[)\]]?$/i;

function findHeader(text: string) {
    let best = { delimiter: ',', rowNumber: 0, headings: [''], columns: {} as Columns, known: 1 };
    for (const delimiter of DELIMITERS) {
        const options = { delimiter, newline: '\n', preview: HEADER_WITHIN_ROWS } as const;
        Papa.parse<string[]>(text.slice(0, 65_536), options).data.forEach((cells, index) => {
            const columns = columnsOf(cells);
            const known = Object.keys(columns).length;
            if (known <= best.known) return;
            const headings = cells.map((cell) => cell.trim());
            best = { delimiter, rowNumber: index + 1, headings, columns, known };
        });
    }
    if (best.known < 2) throw new Refusal('logbook.errors.csvHeader');
    return best;
}

/** Passes each row to `onRow`, and yields to the event loop between chunks of `text`. */
function parseRows(text: string, delimiter: string, pacing: Pacing, onRow: (row: Row) => void) {
    const pace = pacer(pacing);
    let rowCount = 0;
    return new Promise<void>((resolve, reject) => {
        const handleChunk = (chunk: Papa.ParseResult<string[]>, parser: Papa.Parser) => {
            parser.pause();
            // An error past `data` is in a partial row, which the next chunk parses again.
            const error = chunk.errors.find(({ row = 0 }) => row < chunk.data.length);
            if (error) {
                const row = rowCount + (error.row ?? 0) + 1;
                reject(new Refusal('logbook.errors.csvQuote', { row }));
                return;
            }
            for (const cells of chunk.data) onRow({ number: ++rowCount, cells });
            pace(chunk.meta.cursor / text.length)
                .then(() => parser.resume())
                .catch(reject);
        };
        Papa.parse<string[]>(text, {
            delimiter,
            newline: '\n',
            chunkSize: CHUNK_LENGTH,
            chunk: handleChunk,
            complete: () => resolve(),
        });
    });
}

export async function readTable(content: string, pacing: Pacing): Promise<Table> {
    const text = normalizeCsvText(content);
    const { delimiter, rowNumber, headings, columns } = findHeader(text);
    const known = Object.values(columns);
    const rows: Row[] = [];
    await parseRows(text, delimiter, pacing, (row) => {
        const { cells, number } = row;
        const isHeader = known.every((column) => cells[column.index]?.trim() === column.heading);
        if (number > rowNumber && !isHeader && cells.some((cell) => cell.trim())) rows.push(row);
    });
    if (rows[0]?.cells.every((cell) => UNIT_CELL.test(cell.normalize('NFKC').trim()))) {
        const [units] = rows.splice(0, 1);
        for (const column of known) {
            const [, unit = ''] = UNIT_CELL.exec(cellOf(units, column).normalize('NFKC')) ?? [];
            column.unit ||= unit.toLowerCase();
        }
    }
    return { delimiter, headings, columns, rows };
}

/** Empty where the table has no such column. */
export function cellOf({ cells }: Row, column: Pick<Column, 'index'> | undefined): string {
    const cell = (column && cells[column.index]?.trim()) ?? '';
    return cell[0] === "'" && FORMULA.test(cell) ? cell.slice(1) : cell;
}

export function badCell(key: string, row: Row, column: Column): Refusal {
    return new Refusal(`logbook.errors.${key}`, {
        row: row.number,
        heading: column.heading,
        value: excerpt(cellOf(row, column)),
    });
}

/** An unquoted comma has pushed every later cell under the wrong heading. */
export function refuseIfShifted(row: Row, { headings }: Table): void {
    if (row.cells.length > headings.length && row.cells.slice(headings.length).join('').trim()) {
        throw new Refusal('logbook.errors.csvShifted', { row: row.number });
    }
}

export function formatRows(rows: (string | number | null)[][]): string {
    return `${Papa.unparse(rows, { newline: '\r\n', escapeFormulae: FORMULA })}\r\n`;
}
