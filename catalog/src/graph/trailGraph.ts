import { LONGEST_SEGMENT_M } from '@yamashiori/core/catalog/grid';
import { cumulativeM, indexAtOrBefore } from '@yamashiori/core/geo/line';
import { distanceM, lngLatOf, type Position } from '@yamashiori/core/geo/point';
import type { TrailSpot } from '@yamashiori/core/network/leg';
import { buildNetwork, type Network } from '@yamashiori/core/network/network';
import { createSnapper, type Snap } from '@yamashiori/core/network/snap';
import { sumOf } from '../collections';
import type { Located } from '../gazetteer/site';
import { componentsOf } from './components';
import {
    cutWays,
    gridPositionOf,
    isFootpath,
    lengthOf,
    numberWays,
    pointKey,
    type Way,
} from './way';

/** A point that needs a node on the nearest way, if one is near enough. */
export interface Anchor {
    point: Located;
    withinM: number;
    /** A footpath this near is taken before a nearer road. */
    footpathM?: number;
}

/** A way's id is its index in `ways` and in the network. */
export interface TrailGraph {
    ways: readonly Way[];
    network: Network;
    lengthM: Float64Array;
    /** The node of a point that was given as an anchor. */
    nodeOf(point: Located): number | undefined;
    positionOf(node: number): Position;
}

/** A scrap of line that leads nowhere must not capture a summit that a real trail also passes. */
const LEAST_NETWORK_M = 300;
const SAME_NODE_M = 12;

/** Moves `snap` to an end of its way if one is within `SAME_NODE_M`. */
export function snapToEnd(snap: Snap): TrailSpot {
    const { line } = snap.segment;
    const at = [0, line.length - 1].find(
        (end) => distanceM(line[end], snap.position) < SAME_NODE_M
    );
    return { segment: snap.segment, at: at ?? snap.at };
}

function cutsForLength(segment: Way): TrailSpot[] {
    const alongM = cumulativeM(segment.line);
    const totalM = alongM[alongM.length - 1];
    const pieces = Math.ceil(totalM / LONGEST_SEGMENT_M);
    return Array.from({ length: pieces - 1 }, (_, piece) => {
        const atM = (totalM * (piece + 1)) / pieces;
        const index = indexAtOrBefore(alongM, atM);
        return { segment, at: index + (atM - alongM[index]) / (alongM[index + 1] - alongM[index]) };
    });
}

export function buildTrailGraph(uncut: readonly Way[], anchors: readonly Anchor[]): TrailGraph {
    numberWays(uncut);
    const snapper = createSnapper(
        componentsOf(uncut.filter((way) => !way.closed))
            .filter((joined) => sumOf(joined, ({ line }) => lengthOf(line)) >= LEAST_NETWORK_M)
            .flat()
    );
    const spots = new Map<Located, TrailSpot>();
    for (const { point, withinM, footpathM = 0 } of anchors) {
        const snaps = snapper.within(lngLatOf(point), withinM);
        const snap =
            snaps.find((each) => each.distanceM <= footpathM && isFootpath(each.segment)) ??
            snaps[0];
        if (snap) spots.set(point, snapToEnd(snap));
    }
    const ways = cutWays(uncut, [...spots.values(), ...uncut.flatMap(cutsForLength)]);
    numberWays(ways);
    const network = buildNetwork(ways);

    const positionOf = (node: number) => {
        const arc = network.exits[network.firstExit[node]];
        const { line } = ways[arc >> 1];
        return line[arc & 1 ? line.length - 1 : 0];
    };
    const nodeAt = new Map<number, number>();
    for (let node = 0; node < network.nodeCount; node++)
        nodeAt.set(pointKey(positionOf(node)), node);
    const nodes = new Map(
        [...spots].map(([point, spot]) => [point, nodeAt.get(pointKey(gridPositionOf(spot)))])
    );
    return {
        ways,
        network,
        lengthM: Float64Array.from(ways, ({ line }) => lengthOf(line)),
        nodeOf: (point) => nodes.get(point),
        positionOf,
    };
}
