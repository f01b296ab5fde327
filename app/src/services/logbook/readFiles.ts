import type { Mountain } from '@yamashiori/core/catalog/model';
import type { DateOrder, DateQuestion } from '@yamashiori/core/formats/found';
import { Cancelled, pacer, type Pacing } from '@yamashiori/core/formats/pacing';
import { readHikeFile } from '@yamashiori/core/formats/readHikeFile';
import type { SourceFile } from '@yamashiori/core/formats/sourceFile';
import { UNKNOWN_FACTS, type HikeFacts } from '@yamashiori/core/record/facts';
import { goesBy, identifyMountains, type NamedMountain } from '@yamashiori/core/record/namesakes';
import { encodeTrack } from '@yamashiori/core/track/codec';
import { pointCount } from '@yamashiori/core/track/lines';
import { outlineOf } from '@yamashiori/core/track/outline';
import { PREFECTURES_IN_ENGLISH } from '../../locales/prefectures';
import type { Base } from '../base';
import { describeTrack } from './describeTrack';

export interface ReadHike {
    /** The id that it will have as a record. */
    id: string;
    row: number | null;
    /** Without the mountains in `named`. */
    facts: Omit<HikeFacts, 'date'> & { date: string | null };
    named: NamedMountain[];
    /** Encoded, so that ten years of tracks fit in memory. */
    trackBytes: Uint8Array;
    points: number;
    outline: string;
}

export interface ReadFile {
    name: string;
    hikes: ReadHike[];
    /** Why the file, or some of its rows, could not be read. */
    problems: unknown[];
    dateQuestion: DateQuestion | null;
}

/** More than the commonest name, 城山, has bearers. */
const NAMESAKE_LIMIT = 400;
const LONGEST_NAME = 40;
/** How much of a file's time goes to parsing it. */
const PARSING_SHARE = 0.6;

/** Reads files into hikes, measured and matched against the catalog. It stores nothing. */
export function fileReader({ catalog, adapters }: Base) {
    const namesakes = new Map<string, Mountain[]>();
    const lookup = {
        romanise: (prefecture: string) => PREFECTURES_IN_ENGLISH[prefecture],
        async namesakesOf(name: string) {
            if (name.length > LONGEST_NAME) return [];
            const found =
                namesakes.get(name) ??
                (await catalog.searchMountains(name, NAMESAKE_LIMIT))
                    .filter((mountain) => goesBy(mountain, name))
                    .sort((a, b) => b.fame - a.fame);
            namesakes.set(name, found);
            return found;
        },
    };

    async function read(file: SourceFile, { onProgress, signal }: Pacing, dateOrder?: DateOrder) {
        const {
            source,
            hikes: found,
            ...rest
        } = await readHikeFile(file, {
            dateOrder,
            signal,
            onProgress: (fraction) => onProgress?.(fraction * PARSING_SHARE),
        });
        const pace = pacer({ onProgress, signal });
        const hikes: ReadHike[] = [];
        for (const { row, facts, track, written } of found) {
            await pace(PARSING_SHARE + ((1 - PARSING_SHARE) * hikes.length) / found.length);
            const named = written ? await identifyMountains(written, lookup) : [];
            // The catalog's names would drop the rest of what the hiker wrote.
            const asWritten =
                written && named.some(({ hasAside }) => hasAside) ? written.text : null;
            hikes.push({
                id: adapters.ids.uuid(),
                row,
                facts: {
                    ...UNKNOWN_FACTS,
                    source,
                    ...(await describeTrack(catalog, track)),
                    ...facts,
                    name: facts.name ?? asWritten,
                },
                named,
                trackBytes: encodeTrack(track),
                points: pointCount(track),
                outline: outlineOf(track),
            });
        }
        return { ...rest, hikes };
    }

    /** One bad file does not stop the others. */
    return async (file: SourceFile, pacing: Pacing, dateOrder?: DateOrder): Promise<ReadFile> => {
        try {
            return { name: file.name, ...(await read(file, pacing, dateOrder)) };
        } catch (problem) {
            if (problem instanceof Cancelled) throw problem;
            return { name: file.name, hikes: [], problems: [problem], dateQuestion: null };
        }
    };
}
