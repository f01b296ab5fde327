import type { Mountain } from '@yamashiori/core/catalog/model';
import { createSnapper } from '@yamashiori/core/network/snap';
import { foldName } from '@yamashiori/core/search/fold';
import type { Country } from '../country';
import type { Draft } from '../courses/draft';
import { indexPoints } from '../gazetteer/site';
import type { Wayfinders } from '../graph/wayfinder';
import type { ListedPoint } from '../sources/curated';
import type { PublishedRoute } from '../sources/tables';
import { cluesOf, possibleEnds, spanOf } from './clues';
import { bestOption } from './judge';
import { optionsFor, usualOptions } from './options';
import { endNameOf, isForExperts, publisherOf, viaOf } from './wording';

const TOP_OFF_M = 30;

/** The mountain that a row names: by its id, or else by name, height and prefecture. */
export function mountainOf(
    route: PublishedRoute,
    mountains: readonly Mountain[]
): Mountain | undefined {
    if (route.peak_id) return mountains.find(({ id }) => id === route.peak_id);
    const [wanted, publisher] = [foldName(route.mountain), publisherOf(route)];
    return mountains.find(
        ({ name, aliases, elevationM, hikersTop, prefectures }) =>
            [elevationM, hikersTop?.elevationM ?? 0].some(
                (topM) => Math.abs(topM - route.top_ele_m) <= TOP_OFF_M
            ) &&
            (!publisher.endsWith('県') || prefectures.includes(publisher)) &&
            [name, ...aliases].some((known) => foldName(known) === wanted)
    );
}

/** Lays published routes on the graph by their names, heights and lengths, where those agree. */
export function traceRoutes(
    country: Country,
    finders: Wayfinders,
    routes: readonly PublishedRoute[],
    trailheads: readonly ListedPoint[],
    usual: readonly Draft[]
): Draft[] {
    const { graph } = country;
    const snapper = createSnapper(graph.ways);
    const trailheadsNear = indexPoints(
        trailheads.map((point) => Object.assign(point, { kind: 'trailhead' as const }))
    );

    return routes.flatMap((route): Draft | [] => {
        const mountain = mountainOf(route, country.mountains);
        const top = mountain && country.topOf(mountain);
        if (!mountain || top === undefined) return [];
        const finder = isForExperts(route) ? finders.expert : finders.ordinary;
        const shape =
            route.shape === 'traverse' && route.start === route.end ? 'loop' : route.shape;
        const maxMinutes = route.hours * 60 * (shape === 'round-trip' ? 1.1 : 1.5);
        const around = {
            landmarks: [
                ...trailheadsNear(mountain, spanOf(route)),
                ...country.sitesNear(mountain, spanOf(route)),
            ],
            inReach: finder.towards(top, maxMinutes).nodes,
        };
        const froms = possibleEnds(country, {
            ...around,
            name: route.start,
            eleM: route.start_ele_m,
        });
        const tos =
            shape === 'traverse'
                ? possibleEnds(country, { ...around, name: route.end, eleM: route.end_ele_m })
                : froms;
        const clues = cluesOf(country, snapper, route, mountain);
        const own = usual.filter((course) => country.topOf(course.mountain) === top);
        const best =
            bestOption(graph, route, clues, usualOptions(graph, route, own, froms)) ??
            bestOption(
                graph,
                route,
                clues,
                optionsFor(graph, finder, { shape, top, froms, tos, clues, maxMinutes })
            );
        if (!best) return [];
        return {
            origin: 'published',
            mountain,
            walk: best.walk,
            start: best.from.start,
            end: best.to.start,
            startName: endNameOf(route.start),
            endName: endNameOf(route.end),
            via: viaOf(route),
            published: route,
        };
    });
}
