import { sumClimb } from './climb';
import { smoothedHeights } from './heights';
import { distancesAlong } from './lines';
import type { Track } from './model';
import { sumMovingMs } from './movingTime';
import { walkedParts } from './rides';

/** Whole metres and minutes. What the track lacks the heights or times for is null. */
interface TrackMeasure {
    distanceM: number;
    gainM: number | null;
    lossM: number | null;
    highestM: number | null;
    lowestM: number | null;
    movingMin: number | null;
    startedAt: number | null;
    endedAt: number | null;
}

function rangeOf(track: Track, field: 't' | 'ele'): [number, number] | [null, null] {
    let least = Infinity;
    let most = -Infinity;
    for (const segment of track) {
        for (let i = 0; i < segment.length; i++) {
            const value = segment[i][field];
            if (value === null) continue;
            if (value < least) least = value;
            if (value > most) most = value;
        }
    }
    return least <= most ? [Math.round(least), Math.round(most)] : [null, null];
}

/** The one measure of a recorded or imported track. Only what was walked counts. */
export function measureTrack(track: Track): TrackMeasure {
    const sums = { distanceM: 0, gainM: 0, lossM: 0, movingMs: 0 };
    for (const segment of walkedParts(track)) {
        const alongM = distancesAlong(segment);
        const climb = sumClimb(smoothedHeights(segment, alongM));
        sums.distanceM += alongM[segment.length - 1];
        sums.gainM += climb?.gainM ?? 0;
        sums.lossM += climb?.lossM ?? 0;
        sums.movingMs += sumMovingMs(segment);
    }
    const [lowestM, highestM] = rangeOf(track, 'ele');
    const [startedAt, endedAt] = rangeOf(track, 't');
    return {
        distanceM: Math.round(sums.distanceM),
        gainM: highestM === null ? null : Math.round(sums.gainM),
        lossM: highestM === null ? null : Math.round(sums.lossM),
        highestM,
        lowestM,
        movingMin: startedAt === endedAt ? null : Math.round(sums.movingMs / 60_000),
        startedAt,
        endedAt,
    };
}
