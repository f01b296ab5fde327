import type { Mountain } from '@yamashiori/core/catalog/model';
import { sortedBy } from '../collections';
import { isPopular } from '../gazetteer/mountains';
import { metresApart } from '../gazetteer/site';
import type { TrailGraph } from '../graph/trailGraph';
import { likeness, type Walk } from '../graph/walk';
import type { Wayfinders } from '../graph/wayfinder';
import type { WeighedApproach } from '../trailheads/learn';
import { amenityOf, type Start } from '../trailheads/starts';
import type { Draft } from './draft';

const NEAR_DUPLICATE = 0.8;
/** A start this much lower adds a climb that hikers plan for, however much of the trail is shared. */
const OTHER_START_M = 80;
const NEIGHBOURS = { apartM: 250, likeness: 0.6 };
/** A start with no car park, stop or sign of a trailhead has to be likelier to be offered. */
const LEAST_CHANCE = { weighed: 0.0003, equipped: 0.004, bare: 0.015 };
const OBSCURE_MOUNTAIN = 3;
const MOST_TRAILHEADS = 14;

/** Whether a hiker would take two walks for the same course. */
export function isNearDuplicate(
    graph: TrailGraph,
    a: { start: Start; walk: Walk },
    b: { start: Start; walk: Walk }
) {
    if (Math.abs(a.start.eleM - b.start.eleM) >= OTHER_START_M) return false;
    const areNeighbours = metresApart(a.start, b.start) <= NEIGHBOURS.apartM;
    return (
        likeness(graph, a.walk, b.walk) >= (areNeighbours ? NEIGHBOURS.likeness : NEAR_DUPLICATE)
    );
}

/** A round trip from each likely trailhead, likeliest first. Near-duplicates pool their chances. */
export function findRoundTrips(
    graph: TrailGraph,
    finders: Wayfinders,
    mountain: Mountain,
    approaches: readonly WeighedApproach[]
): Draft[] {
    const climbs = approaches
        .map(({ start, up, chance }) => ({ start, walk: up, chance }))
        .filter(({ chance }) => chance >= LEAST_CHANCE.weighed);
    const distinct: typeof climbs = [];
    for (const climb of sortedBy(climbs, ({ chance }) => -chance)) {
        const same = distinct.find((other) => isNearDuplicate(graph, climb, other));
        if (same) same.chance += climb.chance;
        else if (distinct.length < MOST_TRAILHEADS) distinct.push(climb);
    }
    return sortedBy(distinct, ({ chance }) => -chance).flatMap(({ start, walk: up, chance }, i) => {
        const least =
            LEAST_CHANCE[amenityOf(start) > 0 ? 'equipped' : 'bare'] *
            (isPopular(mountain) ? 1 : OBSCURE_MOUNTAIN);
        const walk = (i === 0 || chance >= least) && finders.ordinary.andBack(up);
        return walk ? { origin: 'found', mountain, walk, start, end: start, chance } : [];
    });
}
