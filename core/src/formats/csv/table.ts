import Papa from 'papaparse';
import { Refusal } from '../../refusal';
import { excerpt } from '../plain';
import { columnsOf, type Column, type Columns } from './headings';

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
/** What a spreadsheet would run, and text that only looks as if it had been made safe already. */
const FORMULA = /^'*[=+\-@\t\r＝＋－＠]/;

/** A cell of a row that gives the units below the headings. */
const UNIT_CELL = /^[([]?(km|mi|m|ft|h|min|s|時間|分|deg|°|-|)[)\]]?$/i;

function findHeader(text: string) {
    let best = { delimiter: ',', index: 0, columns: {} as Columns, known: 1 };
    for (const delimiter of DELIMITERS) {
        const options = { delimiter, newline: '\n', preview: HEADER_WITHIN_ROWS } as const;
        Papa.parse<string[]>(text.slice(0, 65_536), options).data.forEach((cells, index) => {
            const columns = columnsOf(cells);
            const known = Object.keys(columns).length;
            if (known > best.known) best = { delimiter, index, columns, known };
        });
    }
    if (best.known < 2) throw new Refusal('logbook.errors.csvHeader');
    return best;
}

export function readTable(content: string): Table {
    const text = content.replace(/[\ufeff\u200b\u001a]/g, '').replace(/\r+\n?/g, '\n');
    // A control character also makes the decoder give up, which would garble every name.
    const control = text.search(/[\0-\x07\x1b]/);
    if (control >= 0) {
        const line = text.slice(0, control).split('\n').length;
        throw new Refusal('logbook.errors.csvBinary', { line });
    }
    const { delimiter, index, columns } = findHeader(text);
    const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
    if (errors.length > 0) {
        throw new Refusal('logbook.errors.csvQuote', { row: (errors[0].row ?? 0) + 1 });
    }
    const headings = data[index].map((heading) => heading.trim());
    const known = Object.values(columns);
    const rows: Row[] = [];
    for (let at = index + 1; at < data.length; at++) {
        const cells = data[at];
        const isHeader = known.every((column) => cells[column.index]?.trim() === column.heading);
        if (!isHeader && cells.some((cell) => cell.trim())) rows.push({ number: at + 1, cells });
    }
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

/** The byte order mark is what makes Japanese Excel read UTF-8. */
export function writeTable(rows: (string | number | null)[][]): string {
    return `\ufeff${Papa.unparse(rows, { newline: '\r\n', escapeFormulae: FORMULA })}\r\n`;
}
