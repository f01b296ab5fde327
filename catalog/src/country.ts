import type { Mountain } from '@yamashiori/core/catalog/model';
import { groupBy } from './collections';
import { indexPoints, isArrival, type Nearby, type Site } from './gazetteer/site';
import type { PreparedWays } from './graph/prepare';
import { buildTrailGraph, type Anchor, type TrailGraph } from './graph/trailGraph';
import { markAreas } from './hazards/areas';
import { markStretches } from './hazards/stretches';
import type { Curated } from './sources/curated';
import { findStarts, type Starts } from './trailheads/starts';

/** All that courses are made from: the marked graph, with summits, sites and starts tied to it. */
export interface Country {
    graph: TrailGraph;
    mountains: readonly Mountain[];
    /** With the summits among them. */
    sitesNear: Nearby<Site>;
    starts: Starts;
    /** Where a climb of the mountain turns back; undefined if no open trail leads there. */
    topOf(mountain: Mountain): number | undefined;
    summitAt(node: number): Mountain | undefined;
}

/** How far a trail may end from a summit, and how far below it, and still climb it. */
const SUMMIT = { offM: 150, listedOffM: 250, belowM: 80 };
const SITE_OFF_M = 200;
const LISTED_OFF_M = 250;

export function surveyCountry(
    { ways, heads }: PreparedWays,
    mountains: readonly Mountain[],
    sites: readonly Site[],
    curated: Curated
) {
    const summits = mountains.map(({ name, reading, lon, lat, elevationM }): Site => ({
        kind: 'summit',
        name: name.replace(/.*（|）/g, ''),
        reading,
        lon,
        lat,
        eleM: elevationM,
    }));
    const anchors: Anchor[] = [
        ...mountains.map((mountain) => ({
            point: mountain.hikersTop ?? mountain,
            withinM: mountain.listIds.length > 0 ? SUMMIT.listedOffM : SUMMIT.offM,
        })),
        ...summits.map((point) => ({ point, withinM: SUMMIT.offM })),
        ...sites
            .filter((site) => isArrival(site) || ['hut', 'pass', 'gate'].includes(site.kind))
            .map((point) => ({
                point,
                withinM: SITE_OFF_M,
                footpathM:
                    point.kind === 'ropeway' || point.kind === 'trailhead' ? SITE_OFF_M / 2 : 0,
            })),
        ...heads.map((point) => ({ point, withinM: 1 })),
        ...curated.usualCourses
            .flatMap(({ trailhead, up, down, finish }) => [
                trailhead,
                ...up,
                ...down,
                finish ?? trailhead,
            ])
            .map((point) => ({ point, withinM: LISTED_OFF_M })),
    ];
    const marked = markStretches(
        markAreas(markAreas(ways, curated.closedAreas, 'closed'), curated.crags, 'expert'),
        curated.stretches,
        curated.keepToTrail
    );
    const graph = buildTrailGraph(marked.ways, anchors);
    const sitesNear = indexPoints([...sites, ...summits]);

    function topOf(mountain: Mountain) {
        if (mountain.summitClosed && !mountain.hikersTop) return undefined;
        const top = mountain.hikersTop ?? mountain;
        const node = graph.nodeOf(top);
        const eleM = node === undefined ? null : graph.positionOf(node)[2];
        return eleM !== null && top.elevationM - eleM <= SUMMIT.belowM ? node : undefined;
    }

    const starts = findStarts(graph, heads, sites, sitesNear, curated.noStarts);
    const byTop = groupBy(mountains, topOf);
    const summitAt = (node: number) => byTop.get(node)?.[0];
    const country: Country = { graph, mountains, sitesNear, starts, topOf, summitAt };
    return { country, missing: marked.missing };
}
