import type { Network } from '@yamashiori/core/network/network';
import { createSearch, NO_ARC } from '@yamashiori/core/network/search';
import { lengthOf, type Way } from './way';

/** Forest roads are half trail, so links along them may be longer. */
const TRACK_SHARE = 0.4;

interface Wanted {
    trails: readonly Way[];
    /** The longest road that joins two trails. */
    linkM: number;
    /** Ways to be reached from the nearest trail, if that is near enough. */
    targets: readonly { wayId: number; withinM: number }[];
}

/** The ids of the trails, and of the shortest roads between their ends and on to the targets. */
export function withRoadLinks(network: Network, { trails, linkM, targets }: Wanted): Set<number> {
    const { segments, arcHead } = network;
    const kept = new Set(trails.map((way) => way.id));
    const arcCost = new Float64Array(arcHead.length).fill(Infinity);
    for (const { id, closed, kind, line } of segments) {
        if (closed || kept.has(id)) continue;
        arcCost.fill(lengthOf(line) * (kind === 'paved' ? 1 : TRACK_SHARE), 2 * id, 2 * id + 2);
    }
    const { run, cost, via } = createSearch(network, arcCost);
    const ends = trails.flatMap(({ id }) => [arcHead[2 * id], arcHead[2 * id + 1]]);
    run({ starts: ends.map((node) => ({ node, cost: 0, minutes: 0 })) });

    const nearestEnds = new Int32Array(network.nodeCount).fill(-1);
    const endNearest = (node: number): number => {
        if (nearestEnds[node] < 0)
            nearestEnds[node] = via[node] === NO_ARC ? node : endNearest(arcHead[via[node] ^ 1]);
        return nearestEnds[node];
    };
    const keepWayBack = (from: number) => {
        for (let node = from; via[node] !== NO_ARC; node = arcHead[via[node] ^ 1])
            kept.add(via[node] >> 1);
    };

    // A link crosses from the roads nearest to one trail end to those nearest to another.
    const links = new Map<number, { id: number; lengthM: number }>();
    for (const { id } of segments) {
        const [a, b] = [arcHead[2 * id], arcHead[2 * id + 1]];
        const lengthM = cost[a] + arcCost[2 * id] + cost[b];
        if (lengthM > linkM || endNearest(a) === endNearest(b)) continue;
        const pair =
            Math.min(endNearest(a), endNearest(b)) * network.nodeCount +
            Math.max(endNearest(a), endNearest(b));
        if (lengthM < (links.get(pair)?.lengthM ?? Infinity)) links.set(pair, { id, lengthM });
    }
    const reached = targets.filter(
        ({ wayId, withinM }) =>
            Math.min(cost[arcHead[2 * wayId]], cost[arcHead[2 * wayId + 1]]) <= withinM
    );
    for (const id of [
        ...[...links.values()].map((link) => link.id),
        ...reached.map((t) => t.wayId),
    ]) {
        kept.add(id);
        keepWayBack(arcHead[2 * id]);
        keepWayBack(arcHead[2 * id + 1]);
    }
    return kept;
}
