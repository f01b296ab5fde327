import { metresApart } from '../gazetteer/site';
import type { TrailGraph } from '../graph/trailGraph';
import { findPassIndexes, metresOf, type Walk } from '../graph/walk';
import { isFootpath } from '../graph/way';
import { amenityOf, hasTransit } from '../trailheads/starts';
import type { Draft } from './draft';

/** Starts closer than this are the same trailhead. */
const MIN_APPROACH_M = 400;
const PASS_RADIUS_M = 300;
const MAX_DESCENT_M = 100;
/** The longest road walk to a trailhead, by whether a bus, train or ropeway already serves it. */
const MAX_ROAD_M = { served: 2000, unserved: 6000 };

/** The part of `course` before it reaches the start of `other`; null if it does not pass it. */
function findApproach(graph: TrailGraph, course: Draft, other: Draft): Walk | null {
    if (metresApart(course.start, other.start) < MIN_APPROACH_M) return null;
    const [index] = findPassIndexes(graph, course.walk, other.start, PASS_RADIUS_M);
    return index === undefined ? null : course.walk.slice(0, index + 1);
}

/** Whether `found` only adds a pointless walk to the trailhead of a course in `listed`. */
export function isRedundantApproach(
    graph: TrailGraph,
    found: Draft,
    listed: readonly Draft[]
): boolean {
    return listed.some((other) => {
        const approach = findApproach(graph, found, other);
        if (!approach) return false;
        const isConfirmed = other.origin !== 'found' || amenityOf(other.start) > 0;
        if (isConfirmed && found.start.eleM - other.start.eleM > MAX_DESCENT_M) return true;

        const roadM = metresOf(graph, approach, (way) => !isFootpath(way));
        if (roadM < metresOf(graph, approach) / 2) return false;
        const isServed =
            hasTransit(other.start) &&
            (other.start.signs.isStation || !found.start.signs.isStation);
        if (isConfirmed && roadM > MAX_ROAD_M[isServed ? 'served' : 'unserved']) return true;
        if (other.origin !== 'found' && amenityOf(found.start) + found.start.signs.gate === 0)
            return true;
        // One approach from public transport and one from elsewhere are enough for a trailhead.
        return listed.some(
            (rival) =>
                hasTransit(rival.start) === hasTransit(found.start) &&
                findApproach(graph, rival, other)
        );
    });
}
