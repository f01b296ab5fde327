import { MINUTE_MS } from '@yamashiori/core/time/japanTime';
import type { LibraryPage, PhotoLibrary } from '../../interfaces/media/photos';

export interface DatedPhoto {
    id: string;
    takenAt: number;
}

type PhotoPosition = Awaited<ReturnType<PhotoLibrary['positionOf']>>;

const PAGE_SIZE = 1000;
const PROBE_EVERY_MS = 30 * MINUTE_MS;
/** Screenshots and received pictures have no position, so a probe tries the next few too. */
const PROBE_TRIES = 4;
const SAMPLE_SIZE = 30;

/** Every photo that has a date, oldest first. */
export async function listLibrary(library: PhotoLibrary, taken?: LibraryPage['taken']) {
    const dated: DatedPhoto[] = [];
    for (let offset = 0; ; offset += PAGE_SIZE) {
        const page = await library.page({ offset, limit: PAGE_SIZE, taken });
        for (const { id, takenAt } of page) if (takenAt) dated.push({ id, takenAt });
        if (page.length < PAGE_SIZE) return dated;
    }
}

/**
 * Reads photos' positions sparingly, because Android opens a file for each. What it has read it
 * remembers, in memory only, so a scan that was cancelled soon catches up.
 */
export function createPositionReader(library: PhotoLibrary, unredacted = false) {
    const known = new Map<string, PhotoPosition>();
    let located = false;

    async function of({ id }: DatedPhoto): Promise<PhotoPosition> {
        let position = known.get(id);
        if (position === undefined) {
            const read = await library.positionOf(id, unredacted).catch(() => null);
            // A position that the system withholds reads as 0, 0.
            position = read && (read.lat || read.lon) ? read : null;
            known.set(id, position);
            located ||= position !== null;
        }
        return position;
    }

    return {
        of,
        foundAny: () => located,

        /** The positions of about one photo for each half hour of a day. */
        async probe(day: readonly DatedPhoto[]) {
            const found = [];
            let slotEndsAt = -Infinity;
            let triesLeft = 0;
            for (const photo of day) {
                if (photo.takenAt >= slotEndsAt) {
                    slotEndsAt = photo.takenAt + PROBE_EVERY_MS;
                    triesLeft = PROBE_TRIES;
                }
                const position = triesLeft-- > 0 && (await of(photo));
                if (!position) continue;
                found.push(position);
                triesLeft = 0;
            }
            return found;
        },

        /** Reads a few photos from across the library. */
        async sample(photos: readonly DatedPhoto[]): Promise<void> {
            const stride = Math.ceil(photos.length / SAMPLE_SIZE);
            for (let i = 0; i < photos.length && !located; i += stride) await of(photos[i]);
        },
    };
}

export type PositionReader = ReturnType<typeof createPositionReader>;
