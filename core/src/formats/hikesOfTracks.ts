import { japanDate, MINUTE_MS } from '../time/japanTime';
import { stepM } from '../track/lines';
import type { Track } from '../track/model';
import { MAX_NIGHT_MS, splitIntoTrips } from '../track/trips';
import type { FoundHike } from './found';
import type { GpxTrack } from './gpx/model';

const RESUMES_WITHIN_M = 2000;
const RIDES_WITHIN_M = 10_000;
const BACK_AT_START_M = 300;

/** The title that an app or a logger gives a track by default, optionally before a timestamp. */
const DEFAULT_TITLE =
    /^(track|untitled( path)?|active log|current track|トラック|hiking|walking|(morning|lunch|afternoon|evening|night) (hike|walk)|(朝|昼|午後|夕方|夜)のハイキング)/i;
const TIMESTAMP = /^([\s#:\dTZ_/.-]|[ap]m|(?<=\d )[a-z]{3}(?= \d{4}))*$/i;

const isDefaultTitle = (title: string) => TIMESTAMP.test(title.replace(DEFAULT_TITLE, ''));

const firstOf = (track: Track) => track[0][0];
const lastOf = (track: Track) => track[track.length - 1][track[track.length - 1].length - 1];

/** Whether `next` is the way back, or the following day, of the hike so far. */
function continues(hike: Track, next: Track): boolean {
    const [end, start] = [lastOf(hike), firstOf(next)];
    const apartM = stepM(end, start);
    const resumes = apartM < RESUMES_WITHIN_M && stepM(firstOf(hike), end) > BACK_AT_START_M;
    if (end.t === null || start.t === null) return resumes;
    if (start.t < end.t - 5 * MINUTE_MS) return false;
    if (japanDate(start.t) === japanDate(end.t)) return apartM < RIDES_WITHIN_M;
    return resumes && start.t - end.t < MAX_NIGHT_MS;
}

/** 大岩山（往路） and 大岩山（復路） are 大岩山. */
function sharedName(names: string[]): string | undefined {
    const stems = new Set(
        names.map((name) =>
            name
                .replace(/[\s_-]?([(（][^(（]*[)）]|[往復]路|\d日目|day ?\d+|#?\d{1,2})$/i, '')
                .trim()
        )
    );
    return (names.length > 1 && stems.size === 1 && [...stems][0]) || names[0];
}

/** Sorts a file's tracks into hikes. `fileTitle` names a hike that is the file's only one. */
export function hikesOfTracks(tracks: GpxTrack[], fileTitle: string | null): FoundHike[] {
    const hikes: { track: Track; names: Set<string>; notes: Set<string> }[] = [];
    const trips = tracks.flatMap((gpxTrack) =>
        splitIntoTrips(gpxTrack.track).map((track) => ({ ...gpxTrack, track }))
    );
    for (const { name, note, track } of trips) {
        if (hikes.length === 0 || !continues(hikes[hikes.length - 1].track, track)) {
            hikes.push({ track: [], names: new Set(), notes: new Set() });
        }
        const hike = hikes[hikes.length - 1];
        for (const segment of track) hike.track.push(segment);
        if (name && !isDefaultTitle(name)) hike.names.add(name);
        if (note) hike.notes.add(note);
    }
    const fallback =
        hikes.length === 1 && fileTitle && !isDefaultTitle(fileTitle) ? fileTitle : null;
    return hikes.map(({ track, names, notes }) => ({
        row: null,
        facts: { name: sharedName([...names]) ?? fallback, note: [...notes].join('\n\n') },
        track,
        written: null,
    }));
}
