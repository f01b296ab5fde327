import type { Mountain } from '@yamashiori/core/catalog/model';
import { sortedBy } from '../collections';
import { isPopular } from '../gazetteer/mountains';
import { metresApart } from '../gazetteer/site';
import type { TrailGraph } from '../graph/trailGraph';
import { likeness, minutesOf, shareOn, type Walk } from '../graph/walk';
import type { Wayfinders } from '../graph/wayfinder';
import type { WeighedApproach } from '../trailheads/learn';
import { amenityOf, type Start } from '../trailheads/starts';
import type { Draft } from './draft';

const NEAR_DUPLICATE = 0.8;
/** A start this much lower adds a climb that hikers plan for, so it may share more of the trail. */
const LOWER_START = { minDifferenceM: 80, likeness: 0.9 };
const NEIGHBOURS = { apartM: 250, likeness: 0.6 };
/** A start with no car park, stop or sign of a trailhead has to be likelier to be offered. */
const LEAST_CHANCE = { weighed: 0.0003, equipped: 0.004, bare: 0.01 };
const OBSCURE_MOUNTAIN = 3;
const MOST_TRAILHEADS = 16;
/** A climb that shares little with any likelier one needs only this fraction of the minimum chance. */
const SEPARATE_TRAIL = { maxShare: 0.6, chanceFactor: 0.2 };
const TYPICAL_ASCENT_MINUTES = { min: 35, max: 200 };
/** On a lower hill a short stroll is the normal climb. */
const MIN_MOUNTAIN_M = 300;

/** Whether a hiker would take two walks for the same course. */
export function isNearDuplicate(
    graph: TrailGraph,
    a: { start: Start; walk: Walk },
    b: { start: Start; walk: Walk }
) {
    if (Math.abs(a.start.eleM - b.start.eleM) >= LOWER_START.minDifferenceM)
        return likeness(graph, a.walk, b.walk) >= LOWER_START.likeness;
    const areNeighbours = metresApart(a.start, b.start) <= NEIGHBOURS.apartM;
    return (
        likeness(graph, a.walk, b.walk) >= (areNeighbours ? NEIGHBOURS.likeness : NEAR_DUPLICATE)
    );
}

/** 1 for an ascent of a typical day's hike, and less for a stroll or a trek. */
function weighDuration(ascentMinutes: number, { elevationM }: Mountain): number {
    const { min, max } = TYPICAL_ASCENT_MINUTES;
    const strollFactor = elevationM < MIN_MOUNTAIN_M ? 1 : ascentMinutes / min;
    return Math.min(1, strollFactor ** 2, max / ascentMinutes) ** 2;
}

/** A round trip from each likely trailhead, likeliest first. Near-duplicates pool their chances. */
export function findRoundTrips(
    graph: TrailGraph,
    finders: Wayfinders,
    mountain: Mountain,
    approaches: readonly WeighedApproach[]
): Draft[] {
    const climbs = approaches
        .map(({ start, up, chance, isListed }) => ({ start, walk: up, chance, isListed }))
        .filter(({ chance }) => chance >= LEAST_CHANCE.weighed);
    const distinct: typeof climbs = [];
    for (const climb of sortedBy(climbs, ({ chance }) => -chance)) {
        const same = distinct.find((other) => isNearDuplicate(graph, climb, other));
        if (!same) {
            if (distinct.length < MOST_TRAILHEADS) distinct.push(climb);
            continue;
        }
        same.chance += climb.chance;
        const isSameTrailhead = metresApart(climb.start, same.start) <= NEIGHBOURS.apartM;
        if (isSameTrailhead && climb.isListed)
            Object.assign(same, { start: climb.start, walk: climb.walk });
    }
    const ranked = sortedBy(
        distinct,
        ({ chance, walk }) => -chance * weighDuration(minutesOf(graph, walk), mountain)
    );
    return ranked.flatMap(({ start, walk: up, chance }, i) => {
        const isSeparateTrail = ranked
            .slice(0, i)
            .every((other) => shareOn(graph, up, other.walk) < SEPARATE_TRAIL.maxShare);
        const minChance =
            LEAST_CHANCE[amenityOf(start) > 0 ? 'equipped' : 'bare'] *
            (isPopular(mountain) ? 1 : OBSCURE_MOUNTAIN) *
            (isSeparateTrail ? SEPARATE_TRAIL.chanceFactor : 1);
        const walk = (i === 0 || chance >= minChance) && finders.ordinary.andBack(up);
        return walk ? { origin: 'found', mountain, walk, start, end: start, chance } : [];
    });
}
