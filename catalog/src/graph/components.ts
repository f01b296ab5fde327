import { groupBy } from '../collections';
import type { Way } from './way';

/** Groups numbered ways into the networks that hang together. */
export function componentsOf(ways: readonly Way[]): Way[][] {
    const lastNode = ways.reduce((last, way) => Math.max(last, way.fromNode, way.toNode), 0);
    const parent = Int32Array.from({ length: lastNode + 1 }, (_, node) => node);
    const rootOf = (start: number) => {
        let node = start;
        while (parent[node] !== node) node = parent[node] = parent[parent[node]];
        return node;
    };
    for (const { fromNode, toNode } of ways) parent[rootOf(fromNode)] = rootOf(toNode);
    return [...groupBy(ways, (way) => rootOf(way.fromNode)).values()];
}
