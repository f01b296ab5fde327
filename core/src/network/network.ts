import type { TrailSegment } from '../catalog/model';
import { walkingMinutes } from '../course/walkingTime';
import { RADIANS_PER_DEGREE, type Position } from '../geo/point';

/**
 * Trail segments as a graph in flat arrays. Nodes are numbered from 0. Segment `s` has two arcs:
 * `2s` runs along its line and `2s + 1` against it, so `arc ^ 1` is the way back.
 */
export interface Network {
    segments: readonly TrailSegment[];
    /** A segment's place in `segments`, by its id. */
    segmentIndex: ReadonlyMap<number, number>;
    nodeCount: number;
    /** Node positions on one flat projection, in degrees of latitude. */
    nodeX: Float64Array;
    nodeY: Float64Array;
    /** The node that each arc leads to. */
    arcHead: Int32Array;
    arcMinutes: Float64Array;
    /** The arcs that leave node `n` are `exits[firstExit[n]]` up to `exits[firstExit[n + 1]]`. */
    firstExit: Int32Array;
    exits: Int32Array;
}

function groupExits(arcHead: Int32Array, nodeCount: number) {
    const firstExit = new Int32Array(nodeCount + 1);
    for (let arc = 0; arc < arcHead.length; arc++) firstExit[arcHead[arc ^ 1] + 1]++;
    for (let node = 0; node < nodeCount; node++) firstExit[node + 1] += firstExit[node];
    const nextFree = firstExit.slice();
    const exits = new Int32Array(arcHead.length);
    for (let arc = 0; arc < arcHead.length; arc++) exits[nextFree[arcHead[arc ^ 1]]++] = arc;
    return { firstExit, exits };
}

export const minutesBothWays = ({ line, kind }: TrailSegment) => ({
    along: walkingMinutes(line, kind),
    against: walkingMinutes(line, kind, true),
});

export function buildNetwork(
    segments: readonly TrailSegment[],
    minutesOf = minutesBothWays
): Network {
    const lonScale = Math.cos((segments[0]?.line[0][1] ?? 0) * RADIANS_PER_DEGREE);
    const nodeIndex = new Map<number, number>();
    const xs: number[] = [];
    const ys: number[] = [];
    const nodeFor = (id: number, position: Position) => {
        let node = nodeIndex.get(id);
        if (node === undefined) {
            nodeIndex.set(id, (node = xs.length));
            xs.push(position[0] * lonScale);
            ys.push(position[1]);
        }
        return node;
    };

    const segmentIndex = new Map<number, number>();
    const arcHead = new Int32Array(segments.length * 2);
    const arcMinutes = new Float64Array(segments.length * 2);
    segments.forEach(({ id, fromNode, toNode, kind, line }, index) => {
        segmentIndex.set(id, index);
        arcHead[2 * index + 1] = nodeFor(fromNode, line[0]);
        arcHead[2 * index] = nodeFor(toNode, line[line.length - 1]);
        const { along, against } = minutesOf(segments[index]);
        arcMinutes[2 * index] = along;
        arcMinutes[2 * index + 1] = against;
    });

    return {
        segments,
        segmentIndex,
        nodeCount: xs.length,
        nodeX: new Float64Array(xs),
        nodeY: new Float64Array(ys),
        arcHead,
        arcMinutes,
        ...groupExits(arcHead, xs.length),
    };
}
