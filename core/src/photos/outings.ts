import type { Mountain } from '../catalog/model';
import { metresBetween } from '../geo/point';
import { UNKNOWN_FACTS, type HikeFacts } from '../record/facts';
import type { RecordMountain } from '../record/model';
import { recordMountainOf, summitsPassed } from '../record/summits';
import { HOUR_MS, japanDate } from '../time/japanTime';
import type { Track } from '../track/model';
import { GOAL_M, type Surroundings } from './surroundings';

/** A photo taken near a summit or a trail. */
export interface PlacedPhoto extends Surroundings {
    id: string;
    takenAt: number;
    lat: number;
    lon: number;
}

/** A hike as its photos tell it. Straight lines between them give no distance, ascent or pace. */
export interface Outing {
    facts: HikeFacts;
    track: Track;
    photos: { id: string; takenAt: number }[];
    /** False for a day that shows no sign of climbing, such as one in a town beside a trail. */
    likely: boolean;
}

/** Between two photos, a hiker has gone elsewhere if it is this far, or nearly so and too fast. */
const ELSEWHERE = { alwaysM: 15_000, rideM: 4000, ridePerHourM: 8000 };
const LEAST_CLIMB_M = 150;
/** A brisk walk, where a metre of height counts as several along the ground. */
const BRISK = { perHourM: 7000, heightWeight: 8, slackM: 500 };
/** A lower top on no list may well be a town's park or castle. */
const LEAST_SUMMIT_M = 300;

const apartM = (a: { lon: number; lat: number }, b: { lon: number; lat: number }) =>
    metresBetween(a.lon, a.lat, b.lon, b.lat);

function wentElsewhere(from: PlacedPhoto, to: PlacedPhoto): boolean {
    const onFootM = ((to.takenAt - from.takenAt) / HOUR_MS) * ELSEWHERE.ridePerHourM;
    return apartM(from, to) > Math.min(ELSEWHERE.alwaysM, Math.max(ELSEWHERE.rideM, onFootM));
}

/** Whether the photos gain or lose real height along footpaths, at a pace that needs no ride. */
function showsClimb(photos: PlacedPhoto[]): boolean {
    let last: { lon: number; lat: number; eleM: number; takenAt: number } | null = null;
    let [lowM, highM] = [0, 0];
    for (const { eleM, onFoot, ...photo } of photos) {
        if (!onFoot || eleM === null) continue;
        const walked =
            last !== null &&
            apartM(last, photo) + BRISK.heightWeight * Math.abs(eleM - last.eleM) <=
                BRISK.slackM + (BRISK.perHourM * (photo.takenAt - last.takenAt)) / HOUR_MS;
        lowM = walked ? Math.min(lowM, eleM) : eleM;
        highM = walked ? Math.max(highM, eleM) : eleM;
        if (highM - lowM >= LEAST_CLIMB_M) return true;
        last = { ...photo, eleM };
    }
    return false;
}

/** The mountain nearest to the highest photo, where one on a list counts as three times nearer. */
function goalOf(photos: PlacedPhoto[]): RecordMountain[] {
    const highest = photos.reduce((a, b) => ((b.eleM ?? 0) > (a.eleM ?? 0) ? b : a));
    const remoteness = (mountain: Mountain) =>
        apartM(highest, mountain) / (mountain.listIds.length > 0 ? 3 : 1);
    return highest.mountains
        .filter((mountain) => apartM(highest, mountain) <= GOAL_M)
        .sort((a, b) => remoteness(a) - remoteness(b))
        .slice(0, 1)
        .map((mountain) => recordMountainOf(mountain, false));
}

function outingOf(photos: PlacedPhoto[]): Outing {
    const points = photos.map(({ takenAt, lat, lon, eleM }) => ({
        t: takenAt,
        lat,
        lon,
        ele: eleM && Math.round(eleM),
    }));
    const nearby = new Map<string | null, Mountain>();
    for (const mountains of new Set(photos.map((photo) => photo.mountains))) {
        for (const mountain of mountains) nearby.set(mountain.id, mountain);
    }
    // Each photo stands alone, so that a summit between two of them is not counted.
    const summits = summitsPassed(
        points.map((point) => [point]),
        [...nearby.values()]
    );
    const reachedRealTop = summits.some(({ mountainId }) => {
        const top = nearby.get(mountainId);
        return top && (top.elevationM >= LEAST_SUMMIT_M || top.listIds.length > 0);
    });
    const heights = photos.flatMap(({ eleM, onFoot }) => (onFoot && eleM !== null ? eleM : []));
    return {
        facts: {
            ...UNKNOWN_FACTS,
            source: 'photo',
            date: japanDate(photos[0].takenAt),
            startedAt: photos[0].takenAt,
            endedAt: photos[photos.length - 1].takenAt,
            mountains: summits.length > 0 ? summits : goalOf(photos),
            highestM: heights.length > 0 ? Math.round(Math.max(...heights)) : null,
        },
        track: [points],
        photos: photos.map(({ id, takenAt }) => ({ id, takenAt })),
        likely: reachedRealTop || showsClimb(photos),
    };
}

/** One day's photos, in order, as hikes. A drive parts two, so a photo at home joins neither. */
export function outingsOf(photosOfDay: readonly PlacedPhoto[]): Outing[] {
    const groups: PlacedPhoto[][] = [];
    for (const photo of photosOfDay) {
        const group = groups.find((each) => !wentElsewhere(each[each.length - 1], photo));
        if (group) group.push(photo);
        else groups.unshift([photo]);
    }
    return groups.map(outingOf);
}

/** At most `count` photos, in order: those from the summits, and others spread over the day. */
export function highlightsOf({ photos, facts }: Outing, count: number): Outing['photos'] {
    if (photos.length <= count) return photos;
    const onTop = facts.mountains.flatMap(
        ({ summitAt }) => photos.find((photo) => photo.takenAt === summitAt) ?? []
    );
    const kept = new Set(onTop.slice(0, count));
    const others = photos.filter((photo) => !kept.has(photo));
    const room = count - kept.size;
    for (let i = 0; i < room; i++) kept.add(others[Math.floor(((i + 0.5) * others.length) / room)]);
    return photos.filter((photo) => kept.has(photo));
}
