import { splitDateTime } from './dates';
import type { Column } from './headings';
import { cellOf, type Row, type Table } from './table';

const DITTO_MARKS = ['〃', '同上'];
const DATE_WITH_YEAR = /\d{4}|年|\d([-/. ])\d+\1\d/;
/** Identifies Strava's activities.csv, whose times are UTC without saying so. */
const STRAVA_ID_HEADINGS = ['Activity ID', 'アクティビティID'];

/** Whether each year is written only on its first row. Otherwise an empty year is unknown. */
function omitsRepeatedYears({ rows, columns }: Table): boolean {
    const years = rows.map((row) => cellOf(row, columns.year)).filter(Boolean);
    return new Set(years).size === years.length;
}

/** Replaces each ditto mark and each omitted year with the cell above it, in place. */
export function fillRepeatedCells(table: Table): void {
    const { rows, columns } = table;
    const yearIndex = omitsRepeatedYears(table) ? columns.year?.index : undefined;
    for (let rowIndex = 1; rowIndex < rows.length; rowIndex++) {
        const previousCells = rows[rowIndex - 1].cells;
        rows[rowIndex].cells = rows[rowIndex].cells.map((cell, columnIndex) => {
            const isOmittedYear = columnIndex === yearIndex && cell.trim() === '';
            const isRepeated = isOmittedYear || DITTO_MARKS.includes(cell.trim());
            return isRepeated ? (previousCells[columnIndex] ?? '') : cell;
        });
    }
}

/** Prefixes the date cell with the year and month, where they have columns of their own. */
function getDateText(row: Row, { columns }: Table, dateColumn: Column): string {
    const cell = cellOf(row, dateColumn);
    if (!columns.year || cell === '' || DATE_WITH_YEAR.test(cell.normalize('NFKC'))) return cell;
    const prefixColumns =
        dateColumn === columns.day ? [columns.year, columns.month] : [columns.year];
    const prefixes = prefixColumns.map((column) => cellOf(row, column).replace(/[年月]$/, ''));
    return `${prefixes[0]}年${[...prefixes.slice(1), cell].join('/')}`;
}

/** Creates a function that returns a row's day and clock time, as `DateReader.read` takes them. */
export function createDateTimeGetter(table: Table, dateColumn: Column) {
    const isUtc = dateColumn.unit === 'utc' || STRAVA_ID_HEADINGS.includes(table.headings[0]);
    return (row: Row) => {
        const { day, clock } = splitDateTime(getDateText(row, table, dateColumn));
        const lacksZone = /^[\d:.]+$/.test(clock);
        return { day, clock: isUtc && lacksZone ? `${clock}Z` : clock };
    };
}
