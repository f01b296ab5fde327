import { japanDate, MINUTE_MS } from '../time/japanTime';
import type { HikeFacts } from './facts';
import type { RecordMountain } from './model';

/** How far from its first day a hike is looked for. */
export const LONGEST_HIKE_DAYS = 31;

/** Two devices on one hike are started and stopped within this of each other. */
const SAME_MOMENT_MS = 15 * MINUTE_MS;
/** They also agree this well on its length and its highest point. */
const SAME_LENGTH_SHARE = 0.75;
const SAME_HEIGHT_M = 150;

export type HikeIdentity = Pick<HikeFacts, 'date' | 'startedAt' | 'endedAt' | 'mountains'> &
    Partial<Pick<HikeFacts, 'name' | 'distanceM'>>;

/** One account of a hike, with the number of points in its track. */
export interface Account {
    facts: HikeFacts;
    points: number;
}

export function isSameMountain(a: RecordMountain, b: RecordMountain): boolean {
    return a.mountainId !== null && b.mountainId !== null
        ? a.mountainId === b.mountainId
        : a.name === b.name || (a.writtenAs ?? a.name) === (b.writtenAs ?? b.name);
}

/** Lists each mountain once, as summited if any of its entries is. */
export function deduplicateMountains(mountains: RecordMountain[]): RecordMountain[] {
    const unique: RecordMountain[] = [];
    for (const mountain of mountains) {
        const first = unique.find(
            (other) => other.mountainId === mountain.mountainId && other.name === mountain.name
        );
        if (first) first.summited ||= mountain.summited;
        else unique.push({ ...mountain });
    }
    return unique;
}

export function lastDayOf({ date, endedAt }: Pick<HikeFacts, 'date' | 'endedAt'>): string {
    const ended = endedAt === null ? date : japanDate(endedAt);
    return ended > date ? ended : date;
}

function spanOf({ startedAt, endedAt }: HikeIdentity) {
    return startedAt === null || endedAt === null ? null : { startedAt, endedAt };
}

/** A track lists only catalog summits that it reached, but its title may name any mountain. */
function isTitledAfter({ name: title }: HikeIdentity, { mountains }: HikeIdentity): boolean {
    return mountains.some(({ name }) => name && title?.includes(name));
}

/**
 * No one is on two hikes at once, so times decide where both have them. Otherwise the two must
 * share a day, and a mountain, a title or their exact length.
 */
export function isSameHike(a: HikeIdentity, b: HikeIdentity): boolean {
    const [first, second] = [spanOf(a), spanOf(b)];
    if (first && second) {
        const overlap = first.startedAt < second.endedAt && second.startedAt < first.endedAt;
        return overlap || first.startedAt === second.startedAt;
    }
    if (a.date > lastDayOf(b) || b.date > lastDayOf(a)) return false;
    if (isTitledAfter(a, b) || isTitledAfter(b, a)) return true;
    if (a.mountains.length > 0 && b.mountains.length > 0) {
        return a.mountains.some((one) => b.mountains.some((other) => isSameMountain(one, other)));
    }
    const sameLength = (a.distanceM ?? null) === (b.distanceM ?? null);
    const sameTitle = (a.name ?? null) === (b.name ?? null);
    if ((sameTitle && a.name) || (sameLength && a.distanceM)) return true;
    return sameTitle && sameLength && a.mountains.length === b.mountains.length;
}

/** The hiker may have corrected what is kept, so only a fuller track can turn a miss into a top. */
function mergeMountains(kept: RecordMountain[], added: RecordMountain[], trustAdded: boolean) {
    const merged = kept.map((mountain) => {
        const twin = added.find((other) => isSameMountain(mountain, other));
        if (!twin) return mountain;
        const summited = mountain.summited || (trustAdded && twin.summited);
        const summitAt = mountain.summitAt ?? (summited ? twin.summitAt : null);
        return {
            ...(mountain.mountainId || !twin.mountainId ? mountain : twin),
            summited,
            summitAt,
        };
    });
    const isNew = (mountain: RecordMountain) => !kept.some((one) => isSameMountain(one, mountain));
    return [...merged, ...added.filter(isNew)];
}

function mergeNotes(kept: string, added: string): string {
    if (kept.includes(added)) return kept;
    return added.includes(kept) ? added : `${kept}\n\n${added}`;
}

/** A recorded track outranks typed figures, and those outrank straight lines between photos. */
function authorityOf({ facts, points }: Account): number {
    if (facts.source === 'photo') return 0;
    return points === 0 ? 1 : 2;
}

function covers({ facts: outer }: Account, { facts: inner }: Account): boolean {
    const lateMs = (outer.startedAt ?? Infinity) - (inner.startedAt ?? Infinity);
    const earlyMs = (inner.endedAt ?? -Infinity) - (outer.endedAt ?? -Infinity);
    const isShorter = (outer.distanceM ?? NaN) < (inner.distanceM ?? NaN) * SAME_LENGTH_SHARE;
    const isLower = (outer.highestM ?? NaN) < (inner.highestM ?? NaN) - SAME_HEIGHT_M;
    return !(lateMs > SAME_MOMENT_MS || earlyMs > SAME_MOMENT_MS || isShorter || isLower);
}

/** False for two recordings that each hold a part that the other lacks: a merge would lose one. */
export function canMerge(kept: Account, added: Account): boolean {
    const bothRecorded = authorityOf(kept) === 2 && authorityOf(added) === 2;
    return !bothRecorded || covers(kept, added) || covers(added, kept);
}

/**
 * One hike from two accounts of it. Nothing that the hiker wrote is dropped, and a recorded track
 * gives way only to one that holds all of its time and more, as a watch's does when the phone died.
 */
export function mergeHikes(kept: Account, added: Account): Account & { takesTrack: boolean } {
    const [keptAuthority, addedAuthority] = [authorityOf(kept), authorityOf(added)];
    // The photos of a later day must not replace those of the first day, or move the hike's date.
    const hasMorePhotos =
        added.points > kept.points && (kept.points === 0 || added.facts.date === kept.facts.date);
    const takesTrack =
        keptAuthority < 2
            ? addedAuthority === 2 || hasMorePhotos
            : addedAuthority === 2 &&
              !kept.facts.trimmed &&
              covers(added, kept) &&
              !covers(kept, added);
    const addedLeads =
        addedAuthority > keptAuthority || (takesTrack && addedAuthority === keptAuthority);
    const [lead, other] = addedLeads ? [added.facts, kept.facts] : [kept.facts, added.facts];
    const isRepeat = keptAuthority === 2 && addedAuthority === 2 && !takesTrack;
    return {
        takesTrack,
        points: takesTrack ? added.points : kept.points,
        facts: {
            ...kept.facts,
            source: takesTrack && keptAuthority < 2 ? added.facts.source : kept.facts.source,
            name: kept.facts.name ?? (isRepeat ? null : added.facts.name),
            note: mergeNotes(kept.facts.note, added.facts.note),
            mountains: isRepeat
                ? kept.facts.mountains
                : mergeMountains(kept.facts.mountains, added.facts.mountains, addedLeads),
            date: lead.date,
            startedAt: lead.startedAt ?? other.startedAt,
            endedAt: lead.endedAt ?? other.endedAt,
            distanceM: lead.distanceM ?? other.distanceM,
            gainM: lead.gainM ?? other.gainM,
            lossM: lead.lossM ?? other.lossM,
            movingMin: lead.movingMin ?? other.movingMin,
            highestM: lead.highestM ?? other.highestM,
            standardMin: lead.standardMin,
        },
    };
}
