import FlatQueue from 'flatqueue';
import type { Network } from './network';
import { CROSSROADS, rolesOf, SPUR } from './roles';

/** Where a search enters or leaves the graph, with the walk between that node and the true end. */
export interface Gate {
    node: number;
    cost: number;
    minutes: number;
}

interface Query {
    starts: readonly Gate[];
    /** Follows arcs against their direction, and so finds the ways to the starts. */
    backward?: boolean;
    maxMinutes?: number;
    /** With one or two goals the search is A*, and ends once the cheapest of them is certain. */
    goals?: readonly Gate[];
}

/** In `via`, the mark of a node that a search started at. */
export const NO_ARC = -1;

/** The least cost per unit of straight distance, which makes distance a safe estimate for A*. */
export function leastCostRate({ arcHead, nodeX, nodeY }: Network, arcCost: Float64Array): number {
    let rate = Infinity;
    for (let arc = 0; arc < arcHead.length; arc++) {
        const dx = nodeX[arcHead[arc]] - nodeX[arcHead[arc ^ 1]];
        const dy = nodeY[arcHead[arc]] - nodeY[arcHead[arc ^ 1]];
        const own = arcCost[arc] / Math.sqrt(dx * dx + dy * dy);
        if (own < rate) rate = own;
    }
    return rate === Infinity ? 0 : rate;
}

/** Follows the roles in a node's state: its cost is final. */
const SETTLED = SPUR + 1;

/**
 * The one shortest-path search. Only crossroads wait in its queue: other nodes are walked through at
 * once, and a search with goals stays out of spurs that hold neither end.
 *
 * Its arrays hold the last run's results by node, and a run clears only what the one before
 * touched, so a small search costs little on a large graph.
 */
export function createSearch(network: Network, arcCost: Float64Array) {
    const results = {
        cost: new Float64Array(network.nodeCount).fill(Infinity),
        minutes: new Float64Array(network.nodeCount),
        /** The arc by which the search came to each node. */
        via: new Int32Array(network.nodeCount),
    };
    const { roles, wayOut } = rolesOf(network);
    const states = roles.slice();
    const costRate = leastCostRate(network, arcCost);
    const touched = { reached: [] as number[], opened: [] as number[] };

    function clear(nodes: number[]) {
        const { cost } = results;
        for (let i = 0; i < nodes.length; i++) {
            const node = nodes[i];
            cost[node] = Infinity;
            states[node] = roles[node];
        }
    }

    /** Makes crossroads of the ends and of the spurs that lead to them. */
    function open(ends: readonly Gate[]): number[] {
        const opened: number[] = [];
        for (let { node } of ends) {
            for (; node >= 0 && states[node] !== CROSSROADS; node = wayOut[node]) {
                states[node] = CROSSROADS;
                opened.push(node);
            }
        }
        return opened;
    }

    /** Returns the nodes that it reached. */
    function run({ starts, backward = false, maxMinutes = Infinity, goals = [] }: Query): number[] {
        clear(touched.reached);
        clear(touched.opened);
        touched.opened = goals.length > 0 ? open([...starts, ...goals]) : [];
        const reached: number[] = (touched.reached = []);

        // An interpreter reads locals much faster than properties, imports and outer variables.
        const { arcHead, arcMinutes, exits, firstExit, nodeX, nodeY } = network;
        const { cost, minutes, via } = results;
        const { sqrt } = Math;
        const [state, costOfArc] = [states, arcCost];
        const [unreached, crossroads, settled] = [Infinity, CROSSROADS, SETTLED];
        const firstBarred = goals.length > 0 ? SPUR : SETTLED;
        const flip = backward ? 1 : 0;

        const aim = goals[0]?.node ?? -1;
        const otherAim = goals[1]?.node ?? -1;
        const rate = aim < 0 ? 0 : costRate;
        const aimX = nodeX[aim] ?? 0;
        const aimY = nodeY[aim] ?? 0;
        // The estimate aims at the first goal, and may overrate a way by the other by this much.
        let slack = -Infinity;
        for (const { node, cost: last } of goals)
            slack = Math.max(
                slack,
                rate * Math.hypot(nodeX[node] - aimX, nodeY[node] - aimY) - last
            );
        let stopAt = Infinity;

        const queue = new FlatQueue<number>();
        for (const { node, cost: first, minutes: firstMinutes } of starts) {
            if (first >= cost[node] || firstMinutes > maxMinutes) continue;
            if (cost[node] === unreached) reached.push(node);
            cost[node] = first;
            minutes[node] = firstMinutes;
            via[node] = NO_ARC;
            queue.push(node, first + rate * Math.hypot(nodeX[node] - aimX, nodeY[node] - aimY));
        }

        const passing: number[] = [];
        let passingCount = 0;
        let reachedCount = reached.length;
        while (passingCount > 0 || queue.length > 0) {
            let node: number;
            if (passingCount > 0) node = passing[--passingCount];
            else {
                if (stopAt !== unreached && queue.peekValue()! >= stopAt) break;
                node = queue.pop()!;
                if (state[node] === settled) continue;
                state[node] = settled;
                if (node === aim || node === otherAim) {
                    for (const goal of goals)
                        stopAt = Math.min(stopAt, cost[goal.node] + goal.cost + slack);
                }
            }
            const costHere = cost[node];
            const wayBack = via[node] ^ 1;
            for (let i = firstExit[node], end = firstExit[node + 1]; i < end; i++) {
                const arc = exits[i];
                if (arc === wayBack) continue;
                const next = arcHead[arc];
                const stateThere = state[next];
                if (stateThere >= firstBarred) continue;
                const costThere = costHere + costOfArc[arc ^ flip];
                const known = cost[next];
                if (costThere >= known) continue;
                const minutesThere = minutes[node] + arcMinutes[arc ^ flip];
                if (minutesThere > maxMinutes) continue;
                if (known === unreached) reached[reachedCount++] = next;
                cost[next] = costThere;
                minutes[next] = minutesThere;
                via[next] = arc;
                if (stateThere === crossroads) {
                    const dx = nodeX[next] - aimX;
                    const dy = nodeY[next] - aimY;
                    queue.push(next, costThere + rate * sqrt(dx * dx + dy * dy));
                } else passing[passingCount++] = next;
            }
        }
        return reached;
    }

    return { ...results, run };
}
