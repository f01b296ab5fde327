import { DAY_MS, japanDate, japanInstant } from '../time/japanTime';
import {
    canMerge,
    isSameHike,
    lastDayOf,
    LONGEST_HIKE_DAYS,
    mergeHikes,
    type Account,
} from './sameHike';

interface Incoming extends Account {
    /** The id that it will have as a record. */
    id: string;
    /** Which of the batch's files it is from. */
    file: number;
}

export type ImportAction = 'add' | 'merge' | 'skip';

export interface ImportStep {
    id: string;
    action: ImportAction;
    /** The record, or the earlier hike of the batch, that this is another account of. */
    twin: Known | null;
    /** The twin already holds all that this could add. */
    isDuplicate: boolean;
}

/** `file` is the index of the last file that added or matched this hike. */
type Known = Account & { id: string; file?: number; isStored?: boolean };

function daysOf({ facts }: Account): string[] {
    const [days, last] = [[facts.date], lastDayOf(facts)];
    while (days[days.length - 1] < last && days.length < LONGEST_HIKE_DAYS) {
        days.push(japanDate(japanInstant(facts.date) + days.length * DAY_MS));
    }
    return days;
}

/**
 * Decides, in the order given, what becomes of each incoming hike, unless the hiker has chosen: a
 * duplicate is skipped, another account of a known hike is merged, and the rest are added.
 */
export function planImport(
    incoming: readonly Incoming[],
    existing: readonly (Account & { id: string })[],
    chosen: Readonly<Record<string, ImportAction | undefined>>
): ImportStep[] {
    const byDay = new Map<string, Known[]>();
    function remember(hike: Known) {
        const known = { ...hike };
        for (const day of daysOf(known)) {
            if (!byDay.get(day)?.push(known)) byDay.set(day, [known]);
        }
    }
    for (const record of existing) remember({ ...record, isStored: true });

    return incoming.map((hike) => {
        // Two rows of one logbook are two hikes, however alike.
        const isOtherRow = (known: Known) => known.file === hike.file && hike.points === 0;
        const matches = daysOf(hike)
            .flatMap((day) => byDay.get(day) ?? [])
            .filter((known) => !isOtherRow(known) && isSameHike(known.facts, hike.facts))
            .filter((known) => canMerge(known, hike))
            .map((known) => {
                const merged = mergeHikes(known, hike);
                const isSame = JSON.stringify(merged.facts) === JSON.stringify(known.facts);
                return { known, merged, isDuplicate: isSame && !merged.takesTrack };
            });
        const match = matches.find(({ isDuplicate }) => isDuplicate) ?? matches[0];
        const choice = chosen[hike.id];
        if (!match) {
            const action = choice === 'skip' ? 'skip' : 'add';
            if (action === 'add') remember(hike);
            return { id: hike.id, action, twin: null, isDuplicate: false };
        }
        const { known, merged, isDuplicate } = match;
        const action = choice ?? (isDuplicate ? 'skip' : 'merge');
        const twin = { ...known };
        if (action === 'add') remember(hike);
        else Object.assign(known, action === 'merge' && merged, { file: hike.file });
        return { id: hike.id, action, twin, isDuplicate };
    });
}
