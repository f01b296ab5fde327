import type { Mountain } from '@yamashiori/core/catalog/model';
import { leastBy, sortedBy } from '../collections';
import { isPopular } from '../gazetteer/mountains';
import { metresApart } from '../gazetteer/site';
import type { TrailGraph } from '../graph/trailGraph';
import { isDetour, likeness, minutesOf, needsExpert, retracedShare, shareOn } from '../graph/walk';
import { amenityOf, isOnPublicRoad, isRemote } from '../trailheads/starts';
import type { Draft, RankedDraft } from './draft';
import { isNearDuplicate } from './found';
import { isRedundantApproach } from './roadApproach';

const MOST_FEATURED = 8;
const MAX_FOUND_COUNT = { popular: 11, high: 7, low: 4 };
const MIN_HIGH_MOUNTAIN_M = 500;
const STROLL_MINUTES = 70;
const TREK = { minutes: 14 * 60, timesKnown: 1.8 };
/** The minimum chance of a featured found course on a mountain that has several usual ones. */
const MIN_CHANCE_BESIDE_USUAL = 0.015;
const LEAST_LIKENESS = { reprint: 0.8, usual: 0.7 };
const SAME_COURSE = { endsM: 700, shape: 0.3 };

/** Keeps the catalog under its size limit by listing fewer courses on little-known mountains. */
function getMaxFoundCount(mountain: Mountain): number {
    if (isPopular(mountain)) return MAX_FOUND_COUNT.popular;
    return mountain.elevationM >= MIN_HIGH_MOUNTAIN_M ? MAX_FOUND_COUNT.high : MAX_FOUND_COUNT.low;
}

/** Whether `b` can replace `a`. An expert course never replaces an ordinary one. */
function isSameCourse(graph: TrailGraph, a: Draft, b: Draft, least: number): boolean {
    const alike = likeness(graph, a.walk, b.walk);
    const apartM = Math.max(metresApart(a.start, b.start), metresApart(a.end, b.end));
    const shapeOff = Math.abs(retracedShare(graph, a.walk) - retracedShare(graph, b.walk));
    return (
        alike >= least &&
        apartM <= SAME_COURSE.endsM &&
        shapeOff <= SAME_COURSE.shape &&
        (needsExpert(graph, a.walk) || !needsExpert(graph, b.walk))
    );
}

/** A start partway up a known course, or a stroll from the top, is on a road shut to the public. */
function isBehindGate(graph: TrailGraph, found: Draft, known: readonly Draft[]): boolean {
    const { parking, bus, isRopeway, throughRoad } = found.start.signs;
    if (isRopeway || throughRoad || known.length === 0) return false;
    const quickest = Math.min(...known.map(({ walk }) => minutesOf(graph, walk)));
    return (
        (!bus && minutesOf(graph, found.walk) < Math.min(STROLL_MINUTES, quickest * 0.8)) ||
        (!parking && !bus && known.some(({ walk }) => shareOn(graph, found.walk, walk) > 0.95))
    );
}

/** Nobody walks there and back for days when every known round trip is far shorter. */
function isTrek(graph: TrailGraph, found: Draft, known: readonly Draft[]): boolean {
    const limits = known.map(({ walk }) => minutesOf(graph, walk) * TREK.timesKnown);
    return known.length > 0 && minutesOf(graph, found.walk) > Math.max(TREK.minutes, ...limits);
}

/** Of two editions of a route, the one that warns more: the harder grade, then the longer time. */
export function removeReprints(graph: TrailGraph, traced: readonly Draft[]): Draft[] {
    const caution = ({ published }: Draft) =>
        (published?.difficulty?.charCodeAt(0) ?? 0) * 100 + (published?.hours ?? 0);
    const kept: Draft[] = [];
    for (const route of sortedBy(traced, (each) => -caution(each))) {
        if (!kept.some((other) => isSameCourse(graph, route, other, LEAST_LIKENESS.reprint)))
            kept.push(route);
    }
    return kept;
}

const hasConfirmedStart = ({ origin, start }: Draft) => origin !== 'found' || amenityOf(start) > 0;

/**
 * Moves an ordinary course to the front. One from an unconfirmed start is often a disused trail,
 * so it is dropped rather than put before a usual or published course.
 */
function promoteOrdinary(graph: TrailGraph, list: readonly Draft[]): Draft[] {
    const ordinary = list.filter(({ walk }) => !needsExpert(graph, walk));
    const promoted = list[0]?.origin === 'found' ? ordinary[0] : ordinary.find(hasConfirmedStart);
    return promoted
        ? [promoted, ...list.filter((course) => course !== promoted)]
        : list.filter((course) => !ordinary.includes(course));
}

/**
 * One mountain's list: the usual courses (as published, where they are), the other published
 * routes with the day's walks before the traverses, and then the courses that we found.
 */
export function rankCourses(graph: TrailGraph, drafts: readonly Draft[]): RankedDraft[] {
    const from = (origin: Draft['origin']) => drafts.filter((draft) => draft.origin === origin);
    const published = new Set(from('published'));
    const list = from('usual').map((usual) => {
        const same = [...published].filter((route) =>
            isSameCourse(graph, usual, route, LEAST_LIKENESS.usual)
        );
        const route = leastBy(same, ({ walk }) => -likeness(graph, usual.walk, walk));
        if (!route) return usual;
        published.delete(route);
        return {
            ...route,
            origin: usual.origin,
            startName: usual.startName,
            endName: usual.endName,
            via: usual.via ?? route.via,
        };
    });

    const chanceOf = ({ start }: Draft) =>
        from('found').find((found) => metresApart(found.start, start) <= SAME_COURSE.endsM)
            ?.chance ?? 0;
    const lateness = (route: Draft) =>
        Number(route.start !== route.end) * 2 +
        Number(isRemote(route.start)) * 2 -
        chanceOf(route) +
        minutesOf(graph, route.walk) / 3000;
    list.push(...sortedBy(published, lateness));

    const roundTrips = list.filter(({ start, end }) => start === end);
    for (const found of from('found')) {
        if (
            list.filter(({ origin }) => origin === 'found').length >=
            getMaxFoundCount(found.mountain)
        )
            break;
        if (isBehindGate(graph, found, roundTrips) || isTrek(graph, found, roundTrips)) continue;
        if (list.some((other) => other.start === other.end && isNearDuplicate(graph, found, other)))
            continue;
        if (isRedundantApproach(graph, found, list)) continue;
        if (list.length > 0 && isDetour(graph, found.walk)) continue;
        // A traverse is not how most people climb a mountain.
        if (
            list.every(({ origin, start, end }) => origin === 'published' && start !== end) &&
            from('usual').length === 0
        )
            list.unshift(found);
        else list.push(found);
    }

    const ordered = promoteOrdinary(graph, list);
    const hasOrdinary = ordered.some(({ walk }) => !needsExpert(graph, walk));
    const isCredible = (course: Draft) =>
        from('usual').length <= 1 ||
        ((course.chance ?? 1) >= MIN_CHANCE_BESIDE_USUAL &&
            (hasConfirmedStart(course) || isOnPublicRoad(course.start)));
    let room = MOST_FEATURED - ordered.filter((course, i) => i === 0 || course.published).length;
    return ordered.map((course, i) => {
        const isRisk = course.origin === 'found' && hasOrdinary && needsExpert(graph, course.walk);
        const deserves = isCredible(course) && !isRisk;
        return { ...course, featured: i === 0 || !!course.published || (deserves && room-- > 0) };
    });
}
