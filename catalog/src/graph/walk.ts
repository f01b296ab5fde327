import { legOfArc } from '@yamashiori/core/catalog/courseWay';
import { pathOf, type Path } from '@yamashiori/core/course/path';
import { distanceM, lngLatOf } from '@yamashiori/core/geo/point';
import { sumClimb } from '@yamashiori/core/track/climb';
import { sumOf } from '../collections';
import type { Located } from '../gazetteer/site';
import type { TrailGraph } from './trailGraph';
import type { Way } from './way';

/** Arcs of the network, in walking order. */
export type Walk = readonly number[];

export const reversed = (walk: Walk): Walk => walk.map((arc) => arc ^ 1).reverse();

export function metresOf(
    graph: TrailGraph,
    walk: Walk,
    counts: (way: Way) => boolean = () => true
) {
    return sumOf(walk, (arc) => (counts(graph.ways[arc >> 1]) ? graph.lengthM[arc >> 1] : 0));
}

export const minutesOf = ({ network }: TrailGraph, walk: Walk) =>
    sumOf(walk, (arc) => network.arcMinutes[arc]);

export const needsExpert = ({ ways }: TrailGraph, walk: Walk) =>
    walk.some((arc) => ways[arc >> 1].expert);

export const obeysOneWays = ({ ways }: TrailGraph, walk: Walk) =>
    !walk.some((arc) => arc & 1 && ways[arc >> 1].oneWay);

export const pathOfWalk = ({ ways }: TrailGraph, walk: Walk): Path =>
    pathOf(walk.map((arc) => legOfArc(arc, ways[arc >> 1])));

export const gainOf = (graph: TrailGraph, walk: Walk) =>
    sumClimb(pathOfWalk(graph, walk).line.map((position) => position[2]))?.gainM ?? 0;

export const wayIdsOf = (walk: Walk) => new Set(walk.map((arc) => arc >> 1));

/** The indexes of the arcs of `walk` that end within `radiusM` of `point`. */
export function findPassIndexes(
    { network, positionOf }: TrailGraph,
    walk: Walk,
    point: Located,
    radiusM: number
): number[] {
    const target = lngLatOf(point);
    return [...walk.keys()].filter(
        (index) => distanceM(target, positionOf(network.arcHead[walk[index]])) <= radiusM
    );
}

const DETOUR = { minRatio: 8, minLengthM: 6000 };

/** Whether `walk` is over `DETOUR.minRatio` times the distance from its start to its farthest point. */
export function isDetour(graph: TrailGraph, walk: Walk): boolean {
    const lengthM = metresOf(graph, walk);
    if (lengthM < DETOUR.minLengthM) return false;
    const { line } = pathOfWalk(graph, walk);
    return line.every((position) => distanceM(line[0], position) * DETOUR.minRatio < lengthM);
}

const knownWayIds = new WeakMap<Walk, Set<number>>();

/** The share of a walk's length that runs on the ways of another. */
export function shareOn(graph: TrailGraph, walk: Walk, other: Walk): number {
    const shared = knownWayIds.get(other) ?? wayIdsOf(other);
    knownWayIds.set(other, shared);
    let [sharedM, totalM] = [0, 0];
    for (const arc of walk) {
        totalM += graph.lengthM[arc >> 1];
        if (shared.has(arc >> 1)) sharedM += graph.lengthM[arc >> 1];
    }
    return sharedM / totalM;
}

/** The share of a walk's length that it covers in both directions. */
export function retracedShare(graph: TrailGraph, walk: Walk): number {
    const arcs = new Set(walk);
    return (
        metresOf(
            graph,
            walk.filter((arc) => arcs.has(arc ^ 1))
        ) / metresOf(graph, walk)
    );
}

/** 1 for two walks over the same ground, 0 for two with none in common. */
export const likeness = (graph: TrailGraph, a: Walk, b: Walk) =>
    Math.min(shareOn(graph, a, b), shareOn(graph, b, a));
