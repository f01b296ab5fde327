import type { Column } from './headings';
import { badCell, cellOf, type Row, type Table } from './table';

interface Quantity {
    /** How many metres or minutes each unit is. */
    units: Record<string, number | undefined>;
    /** The unit of a column that names none, told by its middle value. */
    usualUnit(median: number): string;
    /** What a hike can measure. `least` only helps to tell 1.234 from 1,234. */
    least: number;
    most: number;
    ignoresSign?: boolean;
}

const spelled = (size: number, names: string) =>
    Object.fromEntries(names.split(' ').map((name) => [name, size]));

const LENGTHS = {
    ...spelled(1000, 'km kms kilometres kilometers キロ キロメートル'),
    ...spelled(1, 'm metres meters メートル'),
    ...spelled(1609.344, 'mi mile miles マイル'),
    ...spelled(0.3048, 'ft feet フィート'),
};

export const DISTANCE: Quantity = {
    units: LENGTHS,
    usualUnit: (median) => (median < 300 ? 'km' : 'm'),
    least: 100,
    most: 5_000_000,
};
export const HEIGHT: Quantity = { units: LENGTHS, usualUnit: () => 'm', least: 10, most: 9000 };
export const CLIMB: Quantity = { ...HEIGHT, most: 100_000 };
/** Also written as a negative number. */
export const DESCENT: Quantity = { ...CLIMB, ignoresSign: true };
export const DURATION: Quantity = {
    units: {
        ...spelled(1440, 'days'),
        ...spelled(60, 'h hr hrs hour hours 時間'),
        ...spelled(1, 'm min mins minutes 分'),
        ...spelled(1 / 60, 's sec seconds 秒'),
    },
    usualUnit(median) {
        // A spreadsheet stores 5:30 as 0.229, a fraction of a day.
        if (median > 0 && median < 0.5) return 'days';
        if (median <= 24) return 'h';
        return median <= 2000 ? 'min' : 's';
    },
    least: 10,
    most: 60_000,
};

/** Past this, 1,234 km is surely 1.234 km. */
const LONGEST_DOUBTED_M = 1_000_000;
const NOTHING = /^([-‐–—―ー?]*|#.*[!?]|#?n\/?a|nan|null|none|unknown|不明|なし|未計測)$/i;
/** Words around a figure that do not change its value. */
const QUALIFIERS =
    /^(about|およそ|往復|標高|[約~+↑↓])+|(程度|前後|[くぐ]らい|[弱強?]|\((往復|休憩[^)]*)\))$/g;
const AMOUNT = /^([\d.,]+(?:e[+-]?\d+)?)(\D*)$/;
const COLONS = /^(\d+):([0-5]\d)(?::([0-5]\d(?:\.\d+)?))?$/;
const HOURS_AND_MINUTES =
    /^(\d+)(?:時間?|h|hrs?|hours?)(?:(\d\d?)(?:(?:分|m|mins?|minutes)(?:\d\d?[秒s])?)?|(半))$/;
const WITH_POINT = /^(\d*|[1-9]\d{0,2}(,\d{3})+)(\.\d*)?(e[+-]?\d+)?$/;
const WITH_COMMA = /^(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d*)?(e[+-]?\d+)?$/;

/** Whether a cell says that there is no value. */
export const isNothing = (cell: string) => NOTHING.test(cell.normalize('NFKC'));

const compact = (cell: string) =>
    cell
        .normalize('NFKC')
        .toLowerCase()
        .replace(/[\s'’]/g, '')
        .replace(QUALIFIERS, '');

/** A cell's amount with each decimal mark: NaN where that mark makes no number of it. */
function amountOf(cell: string, { ignoresSign }: Quantity) {
    const text = ignoresSign ? compact(cell).replace(/^[-−▲]/, '') : compact(cell);
    const [, digits = 'none', unit = ''] = AMOUNT.exec(text) ?? [];
    return {
        unit,
        point: WITH_POINT.test(digits) ? +digits.replace(/,/g, '') : NaN,
        comma: WITH_COMMA.test(digits) ? +digits.replace(/\./g, '').replace(',', '.') : NaN,
    };
}

function clockMinutes(cell: string): number | null {
    const clock = COLONS.exec(cell);
    if (clock) return +clock[1] * 60 + +clock[2] + +(clock[3] ?? 0) / 60;
    const words = HOURS_AND_MINUTES.exec(cell);
    return words && +words[1] * 60 + (words[3] ? 30 : +words[2]);
}

/**
 * Reads a column in whole metres or minutes. Whether 1.234 is a thousand is settled by what a hike
 * can measure, then by the column's other cells; failing both, the cell is refused.
 */
export function quantityReader(table: Table, column: Column | undefined, quantity: Quantity) {
    if (!column) return () => null;
    const amounts = table.rows.map((row) => amountOf(cellOf(row, column), quantity));
    const usesComma = amounts.some(({ point, comma }) => isNaN(point) && !isNaN(comma));
    const usesPoint =
        amounts.some(({ point, comma }) => isNaN(comma) && !isNaN(point)) ||
        (table.delimiter !== ';' && !usesComma);
    const bare = amounts
        .flatMap(({ unit, point, comma }) =>
            unit ? [] : [Math.min(point || comma, comma || point)]
        )
        .filter((amount) => amount > 0)
        .sort((a, b) => a - b);
    const columnUnit = quantity.units[column.unit]
        ? column.unit
        : quantity.usualUnit(bare[bare.length >> 1] ?? 0);

    return (row: Row): number | null => {
        const cell = cellOf(row, column);
        if (isNothing(cell)) return null;
        const minutes = quantity === DURATION ? clockMinutes(compact(cell)) : null;
        if (minutes !== null && minutes <= quantity.most) return Math.round(minutes);

        const amount = amountOf(cell, quantity);
        const size = quantity.units[amount.unit || columnUnit] ?? NaN;
        const [point, comma] = [amount.point * size, amount.comma * size];
        const possible = [...new Set([point, comma])].filter((value) => value <= quantity.most);
        if (possible.length === 0) throw badCell('csvNumber', row, column);
        const likely = possible.filter((one) => one >= quantity.least && one < LONGEST_DOUBTED_M);
        const settled = possible.length === 1 ? possible : likely;
        if (settled.length === 1) return Math.round(settled[0]);
        if (usesPoint === usesComma) throw badCell('csvDecimal', row, column);
        return Math.round(usesPoint ? point : comma);
    };
}
