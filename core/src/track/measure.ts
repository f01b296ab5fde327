import { sumClimb } from './climb';
import { smoothedHeights } from './heights';
import { distancesAlong, stepM } from './lines';
import type { Track, TrackPoint } from './model';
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

/** Long enough for a walker to outrun the receiver's wander. */
export const JUDGED_MS = 60_000;
const RESTING_MPS = 0.12;
/** A slow stretch held both a rest and a walk: this pace tells how much of it was walked. */
const SLOW_WALK_MPS = 0.5;
const WANDER_M = 15;

/** How much of a span was spent walking, given how far apart its two ends are. */
export function movingMsOf(movedM: number, spanMs: number): number {
    if (movedM * 1000 >= RESTING_MPS * spanMs) return spanMs;
    return movedM > WANDER_M ? (movedM / SLOW_WALK_MPS) * 1000 : 0;
}

function movingMs(segment: readonly TrackPoint[]): number {
    let total = 0;
    let from: TrackPoint | null = null;
    for (let i = 0; i < segment.length; i++) {
        const to = segment[i];
        if (to.t === null) continue;
        const spanMs = to.t - (from?.t ?? Infinity);
        if (from && spanMs >= 0) {
            if (spanMs < JUDGED_MS && i < segment.length - 1) continue;
            total += movingMsOf(stepM(from, to), spanMs);
        }
        from = to;
    }
    return total;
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
        sums.movingMs += movingMs(segment);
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
