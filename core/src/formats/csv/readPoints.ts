import { forgetFalseHeights } from '../../track/falseHeights';
import type { Track, TrackPoint } from '../../track/model';
import type { DateOrder, HikeFile } from '../found';
import { hikesOfTracks } from '../hikesOfTracks';
import { parseInstant } from '../instant';
import { pacer, type Pacing } from '../pacing';
import { isOnGlobe, readDecimal } from '../plain';
import { dateReader, splitDateTime } from './dates';
import type { Column } from './headings';
import { HEIGHT, isNothing, quantityReader } from './quantities';
import { badCell, cellOf, refuseIfShifted, type Row, type Table } from './table';

const ROWS_AT_ONCE = 500;
const UNIX_TIME = /^(\d{10}(\.\d+)?|\d{13})$/;

interface PointRow {
    row: Row;
    point: TrackPoint;
}

function heightReader(table: Table) {
    const column = table.columns.height;
    const unitM = HEIGHT.units[column?.unit ?? ''] ?? 1;
    let typed: ((row: Row) => number | null) | undefined;
    return (row: Row) => {
        const cell = cellOf(row, column);
        if (cell === '') return null;
        const plain = cell[cell.length - 4] === ',' ? null : readDecimal(cell);
        if (plain !== null) return plain * unitM;
        return (typed ??= quantityReader(table, column, HEIGHT))(row);
    };
}

/** The date and the time may share a cell or have one each. */
function timeCell({ columns: { instant, date, clock, time } }: Table) {
    const parts = (instant ? [instant] : [date, clock ?? time]).flatMap((column) => column ?? []);
    const isUtc = parts.some(({ unit }) => unit === 'utc');
    return {
        column: parts[parts.length - 1],
        textOf(row: Row) {
            if (parts.length < 2 && !isUtc) return cellOf(row, parts[0]);
            const [first = '', second = ''] = parts.map((column) => cellOf(row, column));
            const text = /^\d{4}\D/.test(second) ? second : `${first} ${second}`.trim();
            return isUtc && /[ T]\d\d?:[\d:.]+$/.test(text) ? `${text}Z` : text;
        },
    };
}

function degrees(row: Row, column: Column): number {
    const cell = cellOf(row, column);
    const value = readDecimal(cell) ?? readDecimal(cell.normalize('NFKC').replace(/[°度NE]/g, ''));
    if (value === null) throw badCell('csvPosition', row, column);
    return value;
}

function trackOfRows(rows: PointRow[], segmentColumn: Column | undefined): Track {
    // A spreadsheet sorted newest first would otherwise swap ascent and descent.
    if ((rows[0].point.t ?? NaN) > (rows[rows.length - 1].point.t ?? NaN)) rows.reverse();
    forgetFalseHeights(rows.map(({ point }) => point));
    const track: Track = [];
    let segmentName = '';
    rows.forEach(({ row, point }, index) => {
        const name = cellOf(row, segmentColumn) || segmentName;
        if (index === 0 || name !== segmentName) track.push([]);
        track[track.length - 1].push(point);
        segmentName = name;
    });
    return track;
}

/** A table with a row for each point. One bad row refuses it, since a track is read whole. */
export async function readPoints(
    table: Table,
    place: { lat: Column; lon: Column },
    dateOrder: DateOrder | undefined,
    pacing: Pacing
): Promise<HikeFile> {
    const { columns, rows } = table;
    const [heightOf, time, pace] = [heightReader(table), timeCell(table), pacer(pacing)];
    const points: PointRow[] = [];
    const typedTimes: (PointRow & { day: string; clock: string })[] = [];
    for (let index = 0; index < rows.length; index++) {
        if (index % ROWS_AT_ONCE === 0) await pace(index / rows.length);
        const row = rows[index];
        const lat = cellOf(row, place.lat);
        if (!+lat && isNothing(lat) && isNothing(cellOf(row, place.lon))) continue;
        refuseIfShifted(row, table);
        const text = time.textOf(row);
        const point = {
            t: UNIX_TIME.test(text)
                ? Math.round(+text * (+text < 1e10 ? 1000 : 1))
                : parseInstant(text),
            lat: degrees(row, place.lat),
            lon: degrees(row, place.lon),
            ele: heightOf(row),
        };
        if (!isOnGlobe(point.lat, 0)) throw badCell('csvPosition', row, place.lat);
        if (!isOnGlobe(0, point.lon)) throw badCell('csvPosition', row, place.lon);
        if (point.t === null && !isNothing(text))
            typedTimes.push({ row, point, ...splitDateTime(text) });
        points.push({ row, point });
    }

    const dates = dateReader(
        typedTimes.map(({ row, day }) => ({ row: row.number, day })),
        dateOrder
    );
    const file: HikeFile = { source: 'csv', hikes: [], problems: [], dateQuestion: dates.question };
    if (dates.question) return file;
    let onlyDay: string | undefined;
    for (const [index, typed] of typedTimes.entries()) {
        if (index % ROWS_AT_ONCE === 0) await pace(1);
        const when = dates.read(typed);
        if (!when) throw badCell('csvTime', typed.row, time.column);
        typed.point.t = when.at;
        if (when.at === null) onlyDay ??= when.date;
    }

    if (points.length === 0) return file;
    const name = cellOf(points[0].row, columns.title).normalize() || null;
    const note = cellOf(points[0].row, columns.note);
    file.hikes = hikesOfTracks([{ name, note, track: trackOfRows(points, columns.segment) }], null);
    if (onlyDay) for (const { facts } of file.hikes) facts.date = onlyDay;
    return file;
}
