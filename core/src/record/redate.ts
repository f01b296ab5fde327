import { japanInstant } from '../time/japanTime';
import type { Track } from '../track/model';
import type { HikeFacts } from './facts';

/** The hike on another day, at the same clock times, as when a logger's calendar was wrong. */
export function redate(facts: HikeFacts, track: Track, date: string) {
    const shiftMs = japanInstant(date) - japanInstant(facts.date);
    const moved = (at: number | null) => (at === null ? null : at + shiftMs);
    return {
        track: track.map((segment) => segment.map((point) => ({ ...point, t: moved(point.t) }))),
        change: {
            date,
            startedAt: moved(facts.startedAt),
            endedAt: moved(facts.endedAt),
            descentAt: moved(facts.descentAt),
            mountains: facts.mountains.map((one) => ({ ...one, summitAt: moved(one.summitAt) })),
            actualTimes: facts.actualTimes.map((passage) => ({
                ...passage,
                plannedAt: moved(passage.plannedAt),
                at: moved(passage.at),
            })),
        },
    };
}
