import { Refusal } from '../../refusal';
import { forgetFalseHeights } from '../../track/falseHeights';
import type { TrackPoint } from '../../track/model';
import { parseInstant } from '../instant';
import { pacer, type Pacing } from '../pacing';
import { excerpt, isOnGlobe, readDecimal } from '../plain';
import { textOf, type SourceFile } from '../sourceFile';
import type { Gpx } from './model';
import { gpxParser } from './parser';

const CHUNK_LENGTH = 32_768;
const POINT_END = '</trkpt>';
const PLAIN_POINT =
    /[ \t\r\n]*<trkpt lat="([-\d.]+)" lon="([-\d.]+)">[ \t\r\n]*(?:<ele>([-\d.]*)<\/ele>[ \t\r\n]*)?(?:<time>([-+:.\dTZ]+)<\/time>[ \t\r\n]*)?<\/trkpt>/y;

/**
 * Nearly all of a recording is points of one plain shape, which one match reads several times
 * faster than the XML parser. Stops at anything else, and returns where.
 */
function readPlainPoints(text: string, from: number, segment: TrackPoint[]): number {
    let at = from;
    PLAIN_POINT.lastIndex = at;
    while (at - from < CHUNK_LENGTH) {
        const match = PLAIN_POINT.exec(text);
        if (!match) break;
        const t = match[4] ? parseInstant(match[4], 'Z') : null;
        const point = { t, lat: +match[1], lon: +match[2], ele: readDecimal(match[3]) };
        if ((t === null && match[4]) || !isOnGlobe(point.lat, point.lon)) break;
        segment.push(point);
        at = PLAIN_POINT.lastIndex;
    }
    return at;
}

/** The line and column of the last of the first `length` characters. */
function placeOf(text: string, length: number) {
    const lines = text
        .slice(0, length)
        .trimEnd()
        .split(/\r\n?|\n/);
    return { line: lines.length, column: Math.max(1, lines[lines.length - 1].length) };
}

/** Reads GPX 1.0 or 1.1. It must be well-formed XML, but need not be valid against the schema. */
export async function readGpx(text: string, pacing: Pacing = {}): Promise<Gpx> {
    const gpx: Gpx = { name: null, tracks: [], routes: [], waypoints: [] };
    // XML allows nothing before its declaration, but pasted files often start with an empty line.
    let at = Math.max(0, text.search(/\S/));
    let bypassed = at;
    if (text[at] !== '<') throw new Refusal('logbook.errors.notGpx', placeOf(text, at + 1));
    const parser = gpxParser(gpx, (fault, read, value = '') => {
        const details = { ...placeOf(text, read + bypassed), value: excerpt(value) };
        throw new Refusal(`logbook.errors.${fault}`, details);
    });
    const pace = pacer(pacing);
    for (let paceAt = 0; at < text.length;) {
        if (at >= paceAt) {
            await pace(at / text.length);
            paceAt = at + CHUNK_LENGTH;
        }
        const ahead = text.slice(at, at + CHUNK_LENGTH / 16);
        const pointEnd = ahead.lastIndexOf(POINT_END);
        const chunk = pointEnd < 0 ? ahead : ahead.slice(0, pointEnd + POINT_END.length);
        const segment = parser.write(chunk);
        const parsedTo = at + chunk.length;
        at = segment ? readPlainPoints(text, parsedTo, segment) : parsedTo;
        bypassed += at - parsedTo;
    }
    parser.end();
    for (const { track } of gpx.tracks) forgetFalseHeights(track.flat());
    for (const { points } of gpx.routes) forgetFalseHeights(points);
    return gpx;
}

export async function readGpxFile(file: SourceFile, pacing?: Pacing): Promise<Gpx> {
    return readGpx(await textOf(file), pacing);
}
