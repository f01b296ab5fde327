import type { Mountain } from '@yamashiori/core/catalog/model';
import { foldName } from '@yamashiori/core/search/fold';
import type { Country } from '../country';
import type { Draft } from '../courses/draft';
import { indexPoints, type Located } from '../gazetteer/site';
import type { TrailGraph } from '../graph/trailGraph';
import { likeness, metresOf } from '../graph/walk';
import type { Wayfinders } from '../graph/wayfinder';
import type { ListedPoint } from '../sources/curated';
import type { PublishedRoute } from '../sources/tables';
import { cluesOf, possibleEnds, spanOf } from './clues';
import { bestOption } from './judge';
import { optionsFor, usualOptions } from './options';
import { endNameOf, isForExperts, parseTitleEnds, publisherOf, stemOf, viaOf } from './wording';

const TOP_OFF_M = 30;
const SAME_WALK_LIKENESS = 0.95;
/** The sources have no borders, so a point's prefecture is inferred from its nearest summits. */
const REGION_SAMPLE = { radiusM: 15_000, count: 6 };

/** The mountain that a row names: by its id, or else by name, height and prefecture. */
export function mountainOf(
    route: PublishedRoute,
    mountains: readonly Mountain[]
): Mountain | undefined {
    if (route.peak_id) return mountains.find(({ id }) => id === route.peak_id);
    const stem = foldName(route.mountain.replace(/(?<=..)[山岳嶽]$/, ''));
    const publisher = publisherOf(route);
    return mountains.find(
        ({ name, aliases, elevationM, hikersTop, prefectures }) =>
            [elevationM, hikersTop?.elevationM ?? 0].some(
                (topM) => Math.abs(topM - route.top_ele_m) <= TOP_OFF_M
            ) &&
            (!publisher.endsWith('県') || prefectures.includes(publisher)) &&
            [name, ...aliases].some(
                (known) => foldName(known).includes(stem) || route.mountain.endsWith(known)
            )
    );
}

/** Whether the publishing prefecture holds one of the first of `nearestMountains`. */
function isInPublisherRegion(
    route: PublishedRoute,
    nearestMountains: readonly Mountain[]
): boolean {
    const publisher = publisherOf(route);
    const sample = nearestMountains.slice(0, REGION_SAMPLE.count);
    return (
        !publisher.endsWith('県') ||
        sample.some(({ prefectures }) => prefectures.includes(publisher))
    );
}

/** Whether a route that names another trail was traced on the same walk, and fits its length better. */
function isMisattributed(graph: TrailGraph, draft: Draft, traced: readonly Draft[]): boolean {
    const getLengthError = ({ walk, published }: Draft) =>
        Math.abs(metresOf(graph, walk) / 1000 - (published?.km ?? 0));
    return traced.some(
        (other) =>
            other.mountain === draft.mountain &&
            other.via &&
            draft.via &&
            other.via !== draft.via &&
            likeness(graph, other.walk, draft.walk) >= SAME_WALK_LIKENESS &&
            getLengthError(other) < getLengthError(draft)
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
    const findMountainsNear = indexPoints(country.mountains);
    const trailheadsNear = indexPoints(
        trailheads.map((point) => Object.assign(point, { kind: 'trailhead' as const }))
    );

    const traced = routes.flatMap((route): Draft | [] => {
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
            isInRegion: (point: Located) =>
                isInPublisherRegion(route, findMountainsNear(point, REGION_SAMPLE.radiusM)),
            inReach: finder.towards(top, maxMinutes).nodes,
        };
        const titleEnds = parseTitleEnds(route);
        const froms = possibleEnds(country, {
            ...around,
            names: [route.start, ...titleEnds.slice(0, 1)],
            eleM: route.start_ele_m,
        });
        const tos =
            shape === 'traverse'
                ? possibleEnds(country, {
                      ...around,
                      names: [route.end, ...titleEnds.slice(1, 2)],
                      eleM: route.end_ele_m,
                  })
                : froms;
        const clues = cluesOf(country, route, mountain);
        const own = usual.filter((course) => country.topOf(course.mountain) === top);
        const title = foldName(route.route + route.start + route.end);
        const otherTrailheads = around.landmarks.filter(
            ({ kind, name }) =>
                kind === 'trailhead' && name && !title.includes(stemOf(name).slice(0, 2))
        );
        const sought = { shape, top, froms, tos, clues, maxMinutes };
        const best =
            bestOption(graph, route, [], usualOptions(graph, route, own, froms), []) ??
            bestOption(graph, route, clues, optionsFor(graph, finder, sought), otherTrailheads);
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
    return traced.filter((draft) => !isMisattributed(graph, draft, traced));
}
