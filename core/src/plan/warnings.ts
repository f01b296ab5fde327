import { HOUR_MS, japanInstant, MINUTE_MS } from '../time/japanTime';
import type { RouteHazards } from './hazards';
import type { Itinerary, PlanCheckpoint } from './model';
import { isInSeason, type Season } from './seasons';
import {
    BOARDING_MARGIN_MIN,
    DUSK_MARGIN_MIN,
    timetableOf,
    type PlanDay,
    type Timetable,
} from './timetable';

/** Huts expect their guests by this hour. */
const HUT_ARRIVAL = '15:00';
/** No start is suggested earlier than this before sunrise. */
const BEFORE_SUNRISE_MS = HOUR_MS;
const SUGGESTION_STEP_MS = 5 * MINUTE_MS;

/** A day that ends too late, with what would mend it. */
export interface LateWarning {
    kind: 'afterSunset' | 'nearSunset' | 'missedRide';
    dayIndex: number;
    finishAt: number;
    /** The sunset, or the last ride. */
    limitAt: number;
    /** Null when even a start at first light is too late. */
    latestStartAt: number | null;
    /** A hut among the day's checkpoints that is reached in good time. */
    hutIndex: number | null;
}

export type PlanWarning =
    | LateWarning
    | { kind: 'darkStart'; dayIndex: number; startAt: number; sunriseAt: number }
    | { kind: 'closed' | 'expert'; names: string[] }
    | { kind: 'closedSummit' | 'volcano'; mountain: RouteHazards['volcanoes'][number] }
    | { kind: 'noHeights' }
    | { kind: 'snow' | 'fujiClosed'; season: Season };

const GRAVE: PlanWarning['kind'][] = [
    'closed',
    'closedSummit',
    'fujiClosed',
    'afterSunset',
    'missedRide',
];

/** Whether the plan should not be walked as it stands. */
export const isGrave = ({ kind }: PlanWarning) => GRAVE.includes(kind);

function latestStart(day: PlanDay, finishBy: number): number | null {
    const exact = finishBy - (day.finishAt - day.startAt);
    const at = Math.floor(exact / SUGGESTION_STEP_MS) * SUGGESTION_STEP_MS;
    return at >= day.sunriseAt - BEFORE_SUNRISE_MS ? at : null;
}

/** Maps also call emergency shelters, rock caves, rest houses and ruins huts. */
function takesGuests({ kind, name }: PlanCheckpoint): boolean {
    return kind === 'hut' && name !== null && !/避難|岩小[屋舎]|休憩|茶屋|売店|跡/.test(name);
}

function lastHutBy(limitAt: number, day: PlanDay, { stops }: Timetable): number | null {
    for (let index = day.lastIndex - 1; index > day.firstIndex; index--) {
        const { checkpoint, arriveAt } = stops[index];
        if (takesGuests(checkpoint) && arriveAt <= limitAt) return index;
    }
    return null;
}

function dayWarnings(timetable: Timetable, dayIndex: number): PlanWarning[] {
    const day = timetable.days[dayIndex];
    const { startAt, finishAt, sunriseAt, sunsetAt } = day;
    const duskAt = sunsetAt - DUSK_MARGIN_MIN * MINUTE_MS;
    const rideAt = dayIndex === timetable.days.length - 1 ? timetable.lastRideAt : null;
    const warnings: PlanWarning[] = [];
    if (finishAt > duskAt) {
        const expectedAt = Math.min(duskAt, japanInstant(day.date, HUT_ARRIVAL));
        warnings.push({
            kind: finishAt > sunsetAt ? 'afterSunset' : 'nearSunset',
            dayIndex,
            finishAt,
            limitAt: sunsetAt,
            latestStartAt: latestStart(day, duskAt),
            hutIndex: lastHutBy(expectedAt, day, timetable) ?? lastHutBy(duskAt, day, timetable),
        });
    }
    if (rideAt !== null && finishAt > rideAt - BOARDING_MARGIN_MIN * MINUTE_MS) {
        warnings.push({
            kind: 'missedRide',
            dayIndex,
            finishAt,
            limitAt: rideAt,
            latestStartAt: latestStart(day, rideAt - BOARDING_MARGIN_MIN * MINUTE_MS),
            hutIndex: null,
        });
    }
    if (startAt < sunriseAt - DUSK_MARGIN_MIN * MINUTE_MS) {
        warnings.push({ kind: 'darkStart', dayIndex, startAt, sunriseAt });
    }
    return warnings;
}

function routeWarnings(hazards: RouteHazards, days: PlanDay[]): PlanWarning[] {
    const { closed, expert, closedSummits, volcanoes, snowSeason, fujiSeason } = hazards;
    const warnings: PlanWarning[] = [];
    if (closed) warnings.push({ kind: 'closed', names: closed });
    for (const mountain of closedSummits) warnings.push({ kind: 'closedSummit', mountain });
    if (fujiSeason && days.some(({ date }) => !isInSeason(date, fujiSeason))) {
        warnings.push({ kind: 'fujiClosed', season: fujiSeason });
    }
    if (expert) warnings.push({ kind: 'expert', names: expert });
    if (snowSeason && days.some(({ date }) => isInSeason(date, snowSeason))) {
        warnings.push({ kind: 'snow', season: snowSeason });
    }
    if (volcanoes.length > 0) warnings.push({ kind: 'volcano', mountain: volcanoes[0] });
    return warnings;
}

/** What a hiker should know before walking a plan, gravest first. Without hazards, only its times. */
export function planWarnings(itinerary: Itinerary, hazards: RouteHazards | null): PlanWarning[] {
    const timetable = timetableOf(itinerary);
    const warnings: PlanWarning[] = [
        ...(itinerary.course.gainM === null ? [{ kind: 'noHeights' } as const] : []),
        ...(hazards ? routeWarnings(hazards, timetable.days) : []),
        ...timetable.days.flatMap((_day, dayIndex) => dayWarnings(timetable, dayIndex)),
    ];
    return [...warnings.filter(isGrave), ...warnings.filter((warning) => !isGrave(warning))];
}
