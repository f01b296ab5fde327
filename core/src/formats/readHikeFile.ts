import { Refusal } from '../refusal';
import { isNewTrip } from '../track/trips';
import { splitDateTime } from './csv/dates';
import { readLogbook } from './csv/readLogbook';
import { readPoints } from './csv/readPoints';
import { cellOf, readTable, type Table } from './csv/table';
import type { DateOrder, HikeFile } from './found';
import type { GpxRoute, GpxTrack } from './gpx/model';
import { readGpx } from './gpx/read';
import { hikesOfTracks } from './hikesOfTracks';
import { scalePacing, type Pacing } from './pacing';
import { readText, type SourceFile } from './sourceFile';

const OTHER_FORMATS = /\.(xlsx?|numbers|ods|zip|gz|fit|tcx|km[lz]|pdf|jpe?g|png|heic)$/i;
const XML_START = /^\W*<(\?xml|gpx)/;
const ROWS_TO_JUDGE_BY = 50;

/** Times that do not fit one trip are when a planner created each point, and are dropped. */
function convertRouteToTrack({ name, note, points }: GpxRoute): GpxTrack {
    const hasCreationTimes = points.slice(1).some((point, i) => isNewTrip(points[i], point));
    const segment = hasCreationTimes ? points.map((point) => ({ ...point, t: null })) : points;
    return { name, note, track: [segment] };
}

/** Beside a track, a route is only the plan for it. */
async function readGpxHikes(text: string, pacing: Pacing): Promise<HikeFile> {
    const { name, tracks, routes } = await readGpx(text, pacing);
    const lines = tracks.length > 0 ? tracks : routes.map(convertRouteToTrack);
    const hikes = hikesOfTracks(lines, name);
    if (hikes.length === 0) throw new Refusal('logbook.errors.noTrack');
    return { source: 'gpx', hikes, problems: [], dateQuestion: null };
}

/** A logbook may give each top's position. Unlike a track's, most of its rows start a new day. */
function listsHikes({ columns, rows }: Table): boolean {
    const days = rows
        .slice(0, ROWS_TO_JUDGE_BY)
        .map((row) => splitDateTime(cellOf(row, columns.date ?? columns.instant)));
    const distinct = new Set(days.flatMap(({ day }) => (/:|^\d{10}/.test(day) ? [] : day))).size;
    return !!columns.mountain || (!!columns.title && distinct > Math.max(1, days.length / 2));
}

async function readCsvHikes(text: string, dateOrder: DateOrder | undefined, pacing: Pacing) {
    const table = await readTable(text, scalePacing(pacing, 0, 0.4));
    const rowPacing = scalePacing(pacing, 0.4, 1);
    const { lat, lon } = table.columns;
    const file =
        lat && lon && !listsHikes(table)
            ? await readPoints(table, { lat, lon }, dateOrder, rowPacing)
            : await readLogbook(table, dateOrder, rowPacing);
    if (file.hikes.length + file.problems.length === 0 && !file.dateQuestion) {
        throw new Refusal('logbook.errors.csvNoRows');
    }
    return file;
}

/** The hikes in a GPX or CSV file. Some apps hand a file over without its extension. */
export async function readHikeFile(
    file: SourceFile,
    { dateOrder, ...pacing }: Pacing & { dateOrder?: DateOrder } = {}
): Promise<HikeFile> {
    if (OTHER_FORMATS.test(file.name)) throw new Refusal('logbook.errors.otherFormat');
    const text = await readText(file);
    const isXml = /\.gpx$/i.test(file.name) || XML_START.test(text.slice(0, 64));
    return isXml ? readGpxHikes(text, pacing) : readCsvHikes(text, dateOrder, pacing);
}
