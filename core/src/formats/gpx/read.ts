import { Refusal } from '../../refusal';
import { forgetFalseHeights } from '../../track/falseHeights';
import type { TrackPoint } from '../../track/model';
import { parseInstant } from '../instant';
import { pacer, type Pacing } from '../pacing';
import { excerpt, isOnGlobe, readDecimal } from '../plain';
import { readText, type SourceFile } from '../sourceFile';
import type { Gpx } from './model';
import { gpxParser, type GpxFault } from './parser';

const BATCH_LENGTH = 32_768;
/** How much text the XML parser gets before `readPlainPoints` is tried again. */
const XML_WRITE_LENGTH = 2048;
const POINT_END = '</trkpt>';
const PLAIN_POINT =
    /[ \t\r\n]*<trkpt lat="([-\d.]+)" lon="([-\d.]+)">[ \t\r\n]*(?:<ele>([-\d.]*)<\/ele>[ \t\r\n]*)?(?:<time>([-+:.\dTZ]+)<\/time>[ \t\r\n]*)?<\/trkpt>/y;

/**
 * Most of a recording is points that match `PLAIN_POINT`, which is several times faster than the
 * XML parser. Appends up to a batch of them to `segment`, and returns the index after the last.
 */
function readPlainPoints(text: string, startIndex: number, segment: TrackPoint[]): number {
    let index = startIndex;
    PLAIN_POINT.lastIndex = index;
    while (index - startIndex < BATCH_LENGTH) {
        const match = PLAIN_POINT.exec(text);
        if (!match) break;
        const t = match[4] ? parseInstant(match[4], 'Z') : null;
        const point = { t, lat: +match[1], lon: +match[2], ele: readDecimal(match[3]) };
        if ((t === null && match[4]) || !isOnGlobe(point.lat, point.lon)) break;
        segment.push(point);
        index = PLAIN_POINT.lastIndex;
    }
    return index;
}

/** The line and column of the last non-blank character of `text` before `endIndex`. */
function getTextPosition(text: string, endIndex: number) {
    const lines = text
        .slice(0, endIndex)
        .trimEnd()
        .split(/\r\n?|\n/);
    return { line: lines.length, column: Math.max(1, lines[lines.length - 1].length) };
}

/** Parses GPX 1.0 or 1.1. It must be well-formed XML, but need not be valid against the schema. */
export async function readGpx(text: string, pacing: Pacing = {}): Promise<Gpx> {
    const gpx: Gpx = { name: null, tracks: [], routes: [], waypoints: [] };
    // XML allows nothing before its declaration, but pasted files often start with a blank line.
    let index = Math.max(0, text.search(/\S/));

    function throwFault(fault: GpxFault, offset: number, value = ''): never {
        const details = { ...getTextPosition(text, index + offset), value: excerpt(value) };
        throw new Refusal(`logbook.errors.${fault}`, details);
    }

    if (text[index] !== '<') throwFault('notGpx', 1);
    const parser = gpxParser(gpx, throwFault);
    const yieldIfBusy = pacer(pacing);
    let nextYieldIndex = 0;
    while (index < text.length) {
        if (index >= nextYieldIndex) {
            await yieldIfBusy(index / text.length);
            nextYieldIndex = index + BATCH_LENGTH;
        }
        const lookahead = text.slice(index, index + XML_WRITE_LENGTH);
        const pointEnd = lookahead.lastIndexOf(POINT_END);
        const markup = pointEnd < 0 ? lookahead : lookahead.slice(0, pointEnd + POINT_END.length);
        const segment = parser.write(markup);
        index += markup.length;
        if (segment) index = readPlainPoints(text, index, segment);
    }
    parser.end();
    for (const { track } of gpx.tracks) forgetFalseHeights(track.flat());
    for (const { points } of gpx.routes) forgetFalseHeights(points);
    return gpx;
}

export async function readGpxFile(file: SourceFile, pacing: Pacing = {}): Promise<Gpx> {
    return readGpx(await readText(file), pacing);
}
