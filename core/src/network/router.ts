import type { TrailSegment } from '../catalog/model';
import { walkingMinutes } from '../course/walkingTime';
import { lineOfLeg, mayWalk, reverseLeg, type Leg, type Route, type TrailSpot } from './leg';
import type { Network } from './network';
import { createSearch, NO_ARC, type Gate } from './search';

/** How many ordinary minutes a minute on a segment counts as, when ways are compared. */
export type Weighting = (segment: TrailSegment) => number;

/** So heavy that any ordinary way, however long, is taken before a few steps of expert ground. */
const EXPERT_WEIGHT = 1e6;

export const avoidExpert: Weighting = (segment) => (segment.expert ? EXPERT_WEIGHT : 1);

/** The best ways between one spot and everything within a time of it. Null is out of reach. */
export interface Reach {
    minutes(spot: TrailSpot): number | null;
    /** The weighted minutes by which ways are compared. */
    cost(spot: TrailSpot): number | null;
    /** In walking order. */
    route(spot: TrailSpot): Route | null;
    /** The segments that have an end in reach. */
    segments(): TrailSegment[];
}

/** Never takes a closed way. */
export interface Router {
    route(from: TrailSpot, to: TrailSpot): Route | null;
    reachFrom(start: TrailSpot, maxMinutes: number): Reach;
    reachTo(end: TrailSpot, maxMinutes: number): Reach;
}

/** A gate with the leg from the spot to it. */
type SpotGate = Gate & { leg: Leg };

interface Label {
    cost: number;
    minutes: number;
    via: number;
}

export function arcCostsOf(
    { segments, arcMinutes }: Network,
    weightOf: Weighting,
    contraflowWeight = Infinity
): Float64Array {
    const costs = new Float64Array(arcMinutes.length).fill(Infinity);
    segments.forEach((segment, index) => {
        const weight = segment.closed ? Infinity : weightOf(segment);
        if (weight === Infinity) return;
        costs[2 * index] = arcMinutes[2 * index] * weight;
        const reverseWeight = segment.oneWay ? weight * contraflowWeight : weight;
        if (reverseWeight === Infinity) return;
        costs[2 * index + 1] = arcMinutes[2 * index + 1] * reverseWeight;
    });
    return costs;
}

/**
 * A weight of Infinity bars a segment. `contraflowWeight` multiplies the cost of walking against a
 * one-way segment.
 */
export function createRouter(
    network: Network,
    weightOf: Weighting = avoidExpert,
    contraflowWeight = Infinity
): Router {
    const { segments, segmentIndex, arcHead, firstExit, exits } = network;
    const search = createSearch(network, arcCostsOf(network, weightOf, contraflowWeight));

    function priceOf(leg: Leg, backward: boolean) {
        if (leg.from === leg.to) return { cost: 0, minutes: 0 };
        const walked = backward ? reverseLeg(leg) : leg;
        const weight = weightOf(leg.segment) * (mayWalk(walked) ? 1 : contraflowWeight);
        if (weight === Infinity || leg.segment.closed) return null;
        const minutes = walkingMinutes(lineOfLeg(walked), leg.segment.kind);
        return { cost: minutes * weight, minutes };
    }

    function gatesOf({ segment, at }: TrailSpot, backward: boolean): SpotGate[] {
        const index = segmentIndex.get(segment.id);
        if (index === undefined) return [];
        const last = segment.line.length - 1;
        return (at === 0 || at === last ? [at] : [0, last]).flatMap((to) => {
            const leg = { segment, from: at, to };
            const price = priceOf(leg, backward);
            const node = arcHead[to === 0 ? 2 * index + 1 : 2 * index];
            return price ? [{ node, leg, cost: price.cost, minutes: price.minutes }] : [];
        });
    }

    function legOfArc(arc: number): Leg {
        const segment = segments[arc >> 1];
        const last = segment.line.length - 1;
        return arc & 1 ? { segment, from: last, to: 0 } : { segment, from: 0, to: last };
    }

    const currentLabel = (node: number): Label => ({
        cost: search.cost[node],
        minutes: search.minutes[node],
        via: search.via[node],
    });

    /** Reads ways out of a search that began at `origin`, by its `starts`. */
    function waysOf(
        origin: TrailSpot,
        starts: SpotGate[],
        backward: boolean,
        labelOf: (node: number) => Label | undefined
    ) {
        function bestTo(spot: TrailSpot, gates = gatesOf(spot, !backward)) {
            const direct = { segment: origin.segment, from: origin.at, to: spot.at };
            const price = spot.segment.id === origin.segment.id ? priceOf(direct, backward) : null;
            let best = price && { ...price, lastLeg: direct, node: -1 };
            for (const { node, leg, cost, minutes } of gates) {
                const label = labelOf(node);
                if (!label || label.cost + cost >= (best?.cost ?? Infinity)) continue;
                best = {
                    cost: label.cost + cost,
                    minutes: label.minutes + minutes,
                    lastLeg: reverseLeg(leg),
                    node,
                };
            }
            return best;
        }

        function trace(best: NonNullable<ReturnType<typeof bestTo>>): Route {
            const legs = [best.lastLeg];
            if (best.node >= 0) {
                let node = best.node;
                for (let arc; (arc = labelOf(node)!.via) !== NO_ARC; node = arcHead[arc ^ 1])
                    legs.push(legOfArc(arc));
                const { cost } = labelOf(node)!;
                legs.push(starts.find((gate) => gate.node === node && gate.cost === cost)!.leg);
            }
            const moves = legs.filter((leg) => leg.from !== leg.to);
            return {
                legs: backward ? moves.map(reverseLeg) : moves.reverse(),
                minutes: best.minutes,
            };
        }

        return { bestTo, trace };
    }

    function reach(origin: TrailSpot, maxMinutes: number, backward: boolean): Reach {
        const starts = gatesOf(origin, backward);
        const labels = new Map<number, Label>();
        for (const node of search.run({ starts, backward, maxMinutes }))
            labels.set(node, currentLabel(node));
        const ways = waysOf(origin, starts, backward, (node) => labels.get(node));
        const inTime = (spot: TrailSpot) => {
            const best = ways.bestTo(spot);
            return best && best.minutes <= maxMinutes ? best : null;
        };
        return {
            minutes: (spot) => inTime(spot)?.minutes ?? null,
            cost: (spot) => inTime(spot)?.cost ?? null,
            route(spot) {
                const best = inTime(spot);
                return best && ways.trace(best);
            },
            segments() {
                const found = new Map([[origin.segment.id, origin.segment]]);
                for (const node of labels.keys()) {
                    for (let i = firstExit[node]; i < firstExit[node + 1]; i++)
                        found.set(segments[exits[i] >> 1].id, segments[exits[i] >> 1]);
                }
                return [...found.values()];
            },
        };
    }

    return {
        route(from, to) {
            const starts = gatesOf(from, false);
            const goals = gatesOf(to, true);
            if (goals.length > 0) search.run({ starts, goals });
            const ways = waysOf(from, starts, false, currentLabel);
            const best = ways.bestTo(to, goals);
            return best && ways.trace(best);
        },
        reachFrom: (start, maxMinutes) => reach(start, maxMinutes, false),
        reachTo: (end, maxMinutes) => reach(end, maxMinutes, true),
    };
}
