import type { Located } from '../gazetteer/site';
import type { TrailGraph } from '../graph/trailGraph';
import { findPassIndexes, metresOf, type Walk } from '../graph/walk';
import type { Option } from './options';

const PASS_RADIUS_M = 150;
const MAX_REPEATED_M = 200;
/** Only this much of a walk, at either end, may come near its start or finish. */
const END_MARGIN_M = 2000;
const UNCONFIRMED = { maxPavedShare: 0.25, maxPavedShareFromParking: 0.45, trailheadMarginM: 1000 };

/** The length that `walk` covers more than once in the same direction. */
function measureRepeats(graph: TrailGraph, walk: Walk): number {
    return metresOf(graph, walk) - metresOf(graph, [...new Set(walk)]);
}

/** Whether `walk` passes `point` more than `marginM` from both of its ends. */
function passesMidway(graph: TrailGraph, walk: Walk, point: Located, marginM: number): boolean {
    return findPassIndexes(graph, walk, point, PASS_RADIUS_M).some((index) =>
        [walk.slice(0, index + 1), walk.slice(index + 1)].every(
            (part) => metresOf(graph, part) > marginM
        )
    );
}

/**
 * Whether an end that no name confirms is merely a point at the published height: the walk from it
 * is largely paved, or passes one of `otherTrailheads`, which the route does not mention.
 */
export function hasArbitraryEnd(
    graph: TrailGraph,
    { walk, from, to }: Option,
    otherTrailheads: readonly Located[]
): boolean {
    const unconfirmed = [from, to].filter(({ named }) => !named);
    if (unconfirmed.length === 0) return false;
    const maxPavedShare = unconfirmed.every(({ start }) => start.signs.parking || start.signs.gate)
        ? UNCONFIRMED.maxPavedShareFromParking
        : UNCONFIRMED.maxPavedShare;
    return (
        metresOf(graph, walk, ({ kind }) => kind === 'paved') >
            metresOf(graph, walk) * maxPavedShare ||
        otherTrailheads.some((point) =>
            passesMidway(graph, walk, point, UNCONFIRMED.trailheadMarginM)
        )
    );
}

/** Whether `option` reaches the published length only by repeats that no hiker would walk. */
export function isPadded(graph: TrailGraph, { walk, from, to }: Option): boolean {
    return (
        measureRepeats(graph, walk) > MAX_REPEATED_M ||
        [from, to].some(({ start }) => passesMidway(graph, walk, start, END_MARGIN_M))
    );
}
