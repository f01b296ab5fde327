import { Refusal } from '../../refusal';
import { forgetFalseHeights } from '../../track/falseHeights';
import type { TrackPoint } from '../../track/model';
import { parseInstant } from '../instant';
import { pacer, type Pacing } from '../pacing';
import { excerpt, isOnGlobe, readDecimal } from '../plain';
import { readTextChunks, splitText, type SourceFile, type TextChunk } from '../sourceFile';
import type { Gpx } from './model';
import { gpxParser, type GpxFault } from './parser';

/** How much text the XML parser gets before `readPlainPoints` is tried again. */
const XML_WRITE_LENGTH = 2048;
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
    while (at < text.length) {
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

interface TextPosition {
    line: number;
    column: number;
}

/** The position of the last character of `text`, which follows the character at `start`. */
function advancePosition(start: TextPosition, text: string): TextPosition {
    const lines = text.split('\n');
    const lastLineLength = lines[lines.length - 1].length;
    return {
        line: start.line + lines.length - 1,
        column: lines.length === 1 ? start.column + lastLineLength : lastLineLength,
    };
}

/** Parses GPX 1.0 or 1.1. It must be well-formed XML, but need not be valid against the schema. */
export async function parseGpxChunks(chunks: Iterable<TextChunk>, pacing: Pacing): Promise<Gpx> {
    const gpx: Gpx = { name: null, tracks: [], routes: [], waypoints: [] };
    let chunkText = '';
    let chunkStart: TextPosition = { line: 1, column: 0 };
    /** The index in `chunkText` of the first character that is not parsed yet. */
    let index = 0;
    let hasMarkup = false;

    function throwFault(fault: GpxFault, offset: number, value = ''): never {
        const precedingText = chunkText.slice(0, index + offset).trimEnd();
        const { line, column } = advancePosition(chunkStart, precedingText);
        const details = { line, column: Math.max(1, column), value: excerpt(value) };
        throw new Refusal(`logbook.errors.${fault}`, details);
    }

    const parser = gpxParser(gpx, throwFault);
    const pace = pacer(pacing);
    for (const { text, progress } of chunks) {
        await pace(progress);
        chunkStart = advancePosition(chunkStart, chunkText);
        chunkText = text;
        // XML allows nothing before its declaration, but pasted files often start with a blank line.
        index = hasMarkup ? 0 : text.length - text.trimStart().length;
        while (index < text.length) {
            if (!hasMarkup && text[index] !== '<') throwFault('notGpx', 1);
            hasMarkup = true;
            const ahead = text.slice(index, index + XML_WRITE_LENGTH);
            const pointEnd = ahead.lastIndexOf(POINT_END);
            const markup = pointEnd < 0 ? ahead : ahead.slice(0, pointEnd + POINT_END.length);
            const segment = parser.write(markup);
            index += markup.length;
            if (segment) index = readPlainPoints(text, index, segment);
        }
    }
    parser.end();
    for (const { track } of gpx.tracks) forgetFalseHeights(track.flat());
    for (const { points } of gpx.routes) forgetFalseHeights(points);
    return gpx;
}

export function readGpx(text: string, pacing: Pacing = {}): Promise<Gpx> {
    return parseGpxChunks(splitText(text), pacing);
}

export async function readGpxFile(file: SourceFile, pacing: Pacing = {}): Promise<Gpx> {
    return parseGpxChunks(await readTextChunks(file), pacing);
}
