import type { HikeFacts } from '../record/facts';
import type { Refusal } from '../refusal';
import type { Track } from '../track/model';

export type DateOrder = 'YMD' | 'DMY' | 'MDY';

/** What a logbook's row says of its mountains, before the catalog has been asked. */
export interface WrittenMountains {
    text: string;
    /** The text is the row's title, which may or may not be a mountain's name. */
    isTitle: boolean;
    /** One for each mountain, or one for all. */
    summited: boolean[];
    ids: string[];
    heightM: number | null;
    region: string;
}

/** A hike as a file gives it. */
export interface FoundHike {
    /** Its row as a spreadsheet numbers it, where the file is a logbook. */
    row: number | null;
    facts: Partial<HikeFacts>;
    track: Track;
    written: WrittenMountains | null;
}

/** Dates such as 03/08/2024, which only the hiker can tell how to read. */
export interface DateQuestion {
    row: number;
    value: string;
    readings: { order: DateOrder; date: string }[];
}

export interface HikeFile {
    source: 'gpx' | 'csv';
    hikes: FoundHike[];
    /** Rows that could not be read. The others stand. */
    problems: Refusal[];
    /** While this is open there are no hikes. */
    dateQuestion: DateQuestion | null;
}
