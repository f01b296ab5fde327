import { arcCostsOf } from '@yamashiori/core/network/router';
import { createSearch, NO_ARC } from '@yamashiori/core/network/search';
import { sortedBy, sumOf } from '../collections';
import type { TrailGraph } from './trailGraph';
import { likeness, obeysOneWays, reversed, type Walk } from './walk';
import type { Way } from './way';

const DOUBT = { both: 1, osm: 1.35, gsi: 1.8 };
const ROAD_DISLIKE = { none: 1, track: 1.5, service: 1.6, minor: 1.7, major: 2.1 };
const RETRACING = 3;
const ALTERNATIVES = { wanted: 10, tried: 300, mostAlike: 0.88 };

/** Hikers keep to footpaths, and to those that both maps show. */
export const preference = (way: Way) => DOUBT[way.mappedBy] * ROAD_DISLIKE[way.road];

const gateAt = (node: number) => ({ node, cost: 0, minutes: 0 });

/** Finds walks between nodes. A weight of Infinity bars a way. */
export function createWayfinder(graph: TrailGraph, weightOf: (way: Way) => number) {
    const { network, ways } = graph;
    const { arcHead, exits, firstExit } = network;
    const arcCost = arcCostsOf(network, ({ id }) => weightOf(ways[id]));
    const outward = createSearch(network, arcCost);
    const inward = createSearch(network, arcCost);

    function backToRoot({ via }: typeof inward, from: number): Walk {
        const walk = [];
        for (let node = from; via[node] !== NO_ARC; node = arcHead[via[node] ^ 1])
            walk.push(via[node] ^ 1);
        return walk;
    }

    /** With `fresh`, each leg shuns the ground that the legs before it covered. */
    function through(nodes: readonly number[], { fresh = false } = {}): Walk | null {
        const usualCost = new Map<number, number>();
        let walk: number[] | null = [];
        for (let i = 1; walk && i < nodes.length; i++) {
            outward.run({
                starts: [gateAt(nodes[i - 1])],
                goals: [gateAt(nodes[i])],
                maxMinutes: 48 * 60,
            });
            if (outward.cost[nodes[i]] === Infinity) walk = null;
            else walk.push(...reversed(backToRoot(outward, nodes[i])));
            for (const arc of fresh && walk ? reversed(walk) : []) {
                if (usualCost.has(arc)) continue;
                usualCost.set(arc, arcCost[arc]);
                arcCost[arc] *= RETRACING;
            }
        }
        for (const [arc, cost] of usualCost) arcCost[arc] = cost;
        return walk;
    }

    /** The nodes within a time of the goal, nearest first. `walkFrom` is good until the next search. */
    function towards(goal: number, maxMinutes: number) {
        const reached = inward.run({ starts: [gateAt(goal)], backward: true, maxMinutes });
        return {
            nodes: sortedBy(reached, (node) => inward.cost[node]),
            walkFrom: (node: number) => backToRoot(inward, node),
        };
    }

    /** Different walks between two nodes, best first: each is the best one over some arc. */
    function alternatives(from: number, to: number, maxMinutes: number): Walk[] {
        inward.run({ starts: [gateAt(to)], backward: true, maxMinutes });
        const arcs = outward
            .run({ starts: [gateAt(from)], maxMinutes })
            .flatMap((node) => [...exits.subarray(firstExit[node], firstExit[node + 1])])
            .filter(
                (arc) =>
                    outward.via[arcHead[arc ^ 1]] !== (arc ^ 1) && inward.via[arcHead[arc]] !== arc
            );
        const costOver = (arc: number) =>
            outward.cost[arcHead[arc ^ 1]] + arcCost[arc] + inward.cost[arcHead[arc]];
        const found: Walk[] = [];
        const seen = new Set<number>();
        let tries = ALTERNATIVES.tried;
        for (const arc of sortedBy(
            arcs.filter((each) => costOver(each) < Infinity),
            costOver
        )) {
            if (seen.has(arc)) continue;
            const walk = [
                ...reversed(backToRoot(outward, arcHead[arc ^ 1])),
                arc,
                ...backToRoot(inward, arcHead[arc]),
            ];
            walk.forEach((step) => seen.add(step));
            const neverReturns =
                new Set([from, ...walk.map((step) => arcHead[step])]).size > walk.length;
            if (
                neverReturns &&
                found.every((other) => likeness(graph, walk, other) < ALTERNATIVES.mostAlike)
            )
                found.push(walk);
            if (found.length === ALTERNATIVES.wanted || --tries === 0) break;
        }
        return found;
    }

    /** Up, and down the same way; or by the descending trail, where the way up is one-way. */
    function andBack(up: Walk): Walk | null {
        const same = reversed(up);
        const down = obeysOneWays(graph, same)
            ? same
            : through([arcHead[same[0] ^ 1], arcHead[up[0] ^ 1]]);
        return down && [...up, ...down];
    }

    return {
        through,
        towards,
        alternatives,
        andBack,
        costOf: (walk: Walk) => sumOf(walk, (arc) => arcCost[arc]),
    };
}
export type Wayfinder = ReturnType<typeof createWayfinder>;

/** One finder that never takes expert ground, and one that takes it where it must or saves much. */
export function createWayfinders(graph: TrailGraph, weightOf = preference) {
    return {
        ordinary: createWayfinder(graph, (way) => (way.expert ? Infinity : weightOf(way))),
        expert: createWayfinder(graph, (way) => weightOf(way) * (way.expert ? 1.5 : 1)),
    };
}
export type Wayfinders = ReturnType<typeof createWayfinders>;
