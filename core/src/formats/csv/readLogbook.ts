import { saysTurnedBack } from '../../record/writtenNames';
import { Refusal } from '../../refusal';
import { japanInstant } from '../../time/japanTime';
import type { DateOrder, FoundHike, HikeFile } from '../found';
import { pacer, type Pacing } from '../pacing';
import { dateReader, splitDateTime, type DateReader } from './dates';
import type { Column } from './headings';
import { createDateTimeGetter, fillRepeatedCells } from './logbookCells';
import {
    CLIMB,
    DESCENT,
    DISTANCE,
    DURATION,
    HEIGHT,
    isNothing,
    quantityReader,
} from './quantities';
import { badCell, cellOf, refuseIfShifted, type Row, type Table } from './table';

/** A hike every day for over fifty years. */
const MOST_HIKES = 20_000;
/** Duplicate detection compares every two hikes of a day. More rows than this are a sensor log. */
const MAX_HIKES_PER_DAY = 600;
const SUM_OR_COMMENT = /^((grand |sub)?totals?|sum|average|[合小総累]?計|平均):?$|^(# |※|\/\/)/i;
const TICK = /^([○◯〇◎●✓✔✅☑]|([1y]|yes|true|済み?|登頂)$)/i;
const IN_DAYS = /[泊日]|day/i;
const SEVERAL_HEIGHTS = /\d{3}\D+\d\D?\d\d/;
const NUMBERED_MOUNTAIN_HEADING = /^(山名|mountain) ?[2-9]$/i;

function rowReader(table: Table, dateColumn: Column, dates: DateReader) {
    const { columns, headings } = table;
    const distance = quantityReader(table, columns.distance, DISTANCE);
    const gain = quantityReader(table, columns.gain, CLIMB);
    const loss = quantityReader(table, columns.loss, DESCENT);
    const height = quantityReader(table, columns.height, HEIGHT);
    const highest = quantityReader(table, columns.highest, HEIGHT);
    const movingColumn = columns.moving ?? columns.time;
    const moving = quantityReader(table, movingColumn, DURATION);
    // Where the tops reached are ticked, an empty cell is one that was not.
    const ticksSummits = table.rows.some((row) => TICK.test(cellOf(row, columns.summited)));
    const allColumns = headings.map((heading, index) => ({ heading, index }));
    const extraMountainColumns = allColumns.filter(({ heading }) =>
        NUMBERED_MOUNTAIN_HEADING.test(heading.normalize('NFKC'))
    );
    // A record has no field for its last day, so `endDate` also goes into the note.
    const { endDate, ...storedColumns } = columns;
    const storedIndexes = new Set(
        [...Object.values(storedColumns), ...extraMountainColumns].map(({ index }) => index)
    );
    const noteColumns = allColumns.filter(
        ({ heading, index }) => !storedIndexes.has(index) && !/^(no\.?|#|番号|)$/i.test(heading)
    );

    return (row: Row, dateTime: { day: string; clock: string }): FoundHike => {
        refuseIfShifted(row, table);
        const text = (column?: Pick<Column, 'index'>) => cellOf(row, column).normalize();
        const when = dates.read(dateTime);
        if (!when) throw badCell(text(dateColumn) ? 'csvDate' : 'csvNoDate', row, dateColumn);

        // What a record has no field for, such as the weather or the company, goes in its note.
        const isInDays = movingColumn && IN_DAYS.test(text(movingColumn) + movingColumn.unit);
        const remarks = isInDays ? [...noteColumns, movingColumn] : [...noteColumns];
        const instant = (column?: Column, defaultDay = '') => {
            const { day, clock } = splitDateTime(text(column));
            const at = dates.read({ day: day || defaultDay || when.date, clock })?.at ?? null;
            if (column && at === null) remarks.push(column);
            return at;
        };
        const isMidnight = when.at === japanInstant(when.date);
        const startedAt = instant(columns.start ?? columns.clock) ?? (isMidnight ? null : when.at);
        const endedAt = instant(columns.end, splitDateTime(text(endDate)).day);
        const noted = remarks
            .filter((column) => !isNothing(cellOf(row, column)))
            .map((column) => `${column.heading}: ${cellOf(row, column)}`);
        const mountains = [columns.mountain ?? columns.title, ...extraMountainColumns]
            .map(text)
            .filter((name) => !isNothing(name))
            .join('、');

        return {
            row: row.number,
            track: [],
            facts: {
                date: when.date,
                name: text(columns.title) || null,
                note: [cellOf(row, columns.note), ...noted].filter(Boolean).join('\n'),
                startedAt,
                endedAt: endedAt !== null && endedAt >= (startedAt ?? endedAt) ? endedAt : null,
                distanceM: distance(row),
                gainM: gain(row),
                lossM: loss(row),
                highestM: highest(row),
                movingMin: isInDays ? null : moving(row),
            },
            written:
                mountains === ''
                    ? null
                    : {
                          text: mountains,
                          isTitle: !columns.mountain,
                          summited: text(columns.summited)
                              .split(/[、,]/)
                              .map((mark) => (mark ? !saysTurnedBack(mark) : !ticksSummits)),
                          ids: text(columns.mountainIds).split(' '),
                          heightM: SEVERAL_HEIGHTS.test(text(columns.height)) ? null : height(row),
                          region: text(columns.region),
                      },
        };
    };
}

function rejectSensorLog(hikes: FoundHike[]): void {
    const countsByDate = new Map<string | undefined, number>();
    for (const { facts } of hikes) {
        const count = (countsByDate.get(facts.date) ?? 0) + 1;
        if (count > MAX_HIKES_PER_DAY) {
            throw new Refusal('logbook.errors.csvSameDate', { limit: MAX_HIKES_PER_DAY });
        }
        countsByDate.set(facts.date, count);
    }
}

/** A table with a row for each hike. */
export async function readLogbook(
    table: Table,
    dateOrder: DateOrder | undefined,
    pacing: Pacing
): Promise<HikeFile> {
    const { date, instant, day, start } = table.columns;
    const dateColumn = date ?? instant ?? day ?? start;
    if (!dateColumn) throw new Refusal('logbook.errors.csvHeader');
    if (table.rows.length > MOST_HIKES) {
        throw new Refusal('logbook.errors.csvTooLong', { limit: MOST_HIKES });
    }
    const pace = pacer(pacing);
    fillRepeatedCells(table);
    const getDateTime = createDateTimeGetter(table, dateColumn);
    const days = [];
    for (const row of table.rows) {
        await pace(0);
        days.push({ row: row.number, ...getDateTime(row) });
    }
    const dates = dateReader(days, dateOrder);
    const file: HikeFile = { source: 'csv', hikes: [], problems: [], dateQuestion: dates.question };
    if (dates.question) return file;

    await pace(0);
    const readRow = rowReader(table, dateColumn, dates);
    for (const [index, row] of table.rows.entries()) {
        await pace(index / table.rows.length);
        const isAside = row.cells.some((cell) => SUM_OR_COMMENT.test(cell.trim()));
        if (isAside && !dates.read(days[index])) continue;
        try {
            file.hikes.push(readRow(row, days[index]));
        } catch (problem) {
            if (!(problem instanceof Refusal)) throw problem;
            file.problems.push(problem);
        }
    }
    rejectSensorLog(file.hikes);
    return file;
}
