import { foldName } from '@yamashiori/core/search/fold';
import type { Draft } from '../courses/draft';
import type { TrailGraph } from '../graph/trailGraph';
import { obeysOneWays, retracedShare, reversed, type Walk } from '../graph/walk';
import type { Wayfinder } from '../graph/wayfinder';
import type { PublishedRoute } from '../sources/tables';
import type { Clue, PossibleEnd } from './clues';
import { namesOnTheWay } from './wording';

/** A walk that a published route might be. `detour` is 0 for the plainest reading of its title. */
export interface Option {
    walk: Walk;
    from: PossibleEnd;
    to: PossibleEnd;
    detour: number;
}

interface Sought {
    shape: PublishedRoute['shape'];
    top: number;
    froms: readonly PossibleEnd[];
    tos: readonly PossibleEnd[];
    clues: readonly Clue[];
    maxMinutes: number;
}

/** Other ways than the best one are tried from this many of the likeliest ends. */
const EXPLORED_ENDS = 4;
/** A loop that comes back the same way for more than this is a round trip with a wobble. */
const MOST_RETRACED = 0.65;

/** The usual courses that a route's title describes. They know trails that the map leaves unnamed. */
export function usualOptions(
    graph: TrailGraph,
    route: PublishedRoute,
    usual: readonly Draft[],
    froms: readonly PossibleEnd[]
): Option[] {
    if (route.shape === 'traverse') return [];
    return usual.flatMap(({ walk, start, end: finish, via }) => {
        const from = froms.find((end) => end.named && end.start === start);
        const isDescribed = namesOnTheWay(route).every((name) =>
            foldName(via ?? '').includes(name)
        );
        const retraced = retracedShare(graph, walk);
        const hasShape =
            route.shape === 'loop' ? start === finish && retraced <= MOST_RETRACED : retraced === 1;
        return from && isDescribed && hasShape ? { walk, from, to: from, detour: 0 } : [];
    });
}

export function optionsFor(graph: TrailGraph, finder: Wayfinder, sought: Sought): Option[] {
    const { shape, top, froms, tos, clues, maxMinutes } = sought;
    const options: Option[] = [];
    const offer = (walk: Walk | null, from: PossibleEnd, to: PossibleEnd, detour: number) => {
        if (!walk?.length || !obeysOneWays(graph, walk)) return;
        if (shape !== 'loop' || retracedShare(graph, walk) <= MOST_RETRACED)
            options.push({ walk, from, to, detour });
    };
    const explore = (ends: readonly PossibleEnd[]) =>
        ends.slice(0, EXPLORED_ENDS).map((end) => {
            const walks = finder.alternatives(end.start.node, top, maxMinutes);
            const detourOf = (up: Walk, i: number) =>
                i === 0 ? 0 : finder.costOf(up) / finder.costOf(walks[0]) - 0.6;
            return { end, climbs: walks.map((up, i) => ({ up, detour: detourOf(up, i) })) };
        });

    // The title does not say where among its names the summit comes.
    const siteNodes = clues.flatMap(({ node }) => node ?? []);
    const allNodes = clues.flatMap(({ node, trailNode }) => node ?? trailNode ?? []);
    const tours = (allNodes.length > siteNodes.length ? [siteNodes, allNodes] : [siteNodes])
        .filter((nodes) => nodes.length > 0)
        .flatMap((nodes) =>
            [...nodes, top].map((_, i) => [...nodes.slice(0, i), top, ...nodes.slice(i)])
        );

    if (shape === 'round-trip') {
        const { walkFrom } = finder.towards(top, maxMinutes);
        const andBack = (up: Walk | null) => (up?.length ? finder.andBack(up) : null);
        for (const from of froms) offer(andBack(walkFrom(from.start.node)), from, from, 0);
        for (const { end, climbs } of explore(clues.length > 0 ? froms : [])) {
            for (const { up, detour } of climbs.slice(1)) offer(andBack(up), end, end, detour);
            for (const tour of tours)
                offer(andBack(finder.through([end.start.node, ...tour])), end, end, 0.1);
        }
        return options;
    }

    const finishes = shape === 'traverse' ? explore(tos) : null;
    for (const from of explore(froms)) {
        for (const to of finishes ?? [from]) {
            for (const out of from.climbs) {
                for (const back of to.climbs.filter((climb) => climb !== out))
                    offer(
                        [...out.up, ...reversed(back.up)],
                        from.end,
                        to.end,
                        out.detour + back.detour
                    );
            }
            for (const tour of tours) {
                const stops = [from.end.start.node, ...tour, to.end.start.node];
                offer(finder.through(stops, { fresh: shape === 'loop' }), from.end, to.end, 0.1);
            }
        }
    }
    return options;
}
