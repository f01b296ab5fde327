import type { CheckpointKind, Course } from '../../course/model';
import type { Position } from '../../geo/point';
import { inJapan } from '../../time/japanTime';
import { newItinerary, type PlanEdit } from '../itinerary';
import type { Itinerary } from '../model';

const OUT_AND_BACK: [name: string, kind: CheckpointKind, step: number, minutes: number][] = [
    ['登山口', 'trailhead', 0, 0],
    ['小屋', 'hut', 1, 60],
    ['山頂', 'summit', 2, 120],
    ['小屋', 'hut', 1, 90],
    ['登山口', 'trailhead', 0, 30],
];

/** Five hours: 2.2 km north from 36 N 138 E and back, from 1,000 m up to 2,000 m. */
export function roundTrip(change: Partial<Course> = {}): Course {
    const line = OUT_AND_BACK.map(([, , step]): Position => [
        138,
        36 + step / 100,
        1000 + step * 500,
    ]);
    return {
        id: 'round-trip',
        source: 'generated',
        shape: 'round-trip',
        mountainId: 'top',
        title: '試験岳',
        titleRomaji: 'Shiken-dake',
        startTrailheadId: null,
        endTrailheadId: null,
        startName: '登山口',
        endName: '登山口',
        via: null,
        distanceM: 4448,
        gainM: 1000,
        lossM: 1000,
        courseTimeMin: 300,
        constant: 20.9,
        difficulty: null,
        expert: false,
        publisher: null,
        line,
        stretches: [],
        checkpoints: OUT_AND_BACK.map(([name, kind, , segMinutes], lineIndex) => {
            const [lon, lat, eleM] = line[lineIndex];
            const mountainId = kind === 'summit' ? 'top' : null;
            return {
                id: `c${lineIndex}`,
                name,
                kind,
                mountainId,
                lon,
                lat,
                eleM,
                lineIndex,
                segMinutes,
            };
        }),
        ...change,
    };
}

export const edited = (plan: Itinerary, ...edits: PlanEdit[]): Itinerary =>
    edits.reduce((before, edit) => ({ ...before, ...edit(before) }), plan);

/** `departure` is a Japanese date and time: `2025-08-01 06:00`. */
export function leaving(departure: string, ...edits: PlanEdit[]): Itinerary {
    const departureAt = `${departure.replace(' ', 'T')}:00+09:00`;
    return edited({ ...newItinerary(roundTrip(), 0), departureAt }, ...edits);
}

export const dayClock = (at: number) => inJapan(at).format('MM-DD HH:mm');
