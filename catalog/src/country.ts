import type { Mountain } from '@yamashiori/core/catalog/model';
import { createSnapper, type Snapper } from '@yamashiori/core/network/snap';
import { groupBy } from './collections';
import { indexPoints, isArrival, type Nearby, type Site } from './gazetteer/site';
import type { PreparedWays } from './graph/prepare';
import { applySummitHeights } from './graph/summitHeights';
import { buildTrailGraph, type Anchor, type TrailGraph } from './graph/trailGraph';
import { markAreas } from './hazards/areas';
import { closeMotorRoads } from './hazards/motorRoads';
import { markStretches } from './hazards/stretches';
import { listCoursePoints, type Curated } from './sources/curated';
import { findStarts, type Starts } from './trailheads/starts';
import { countWaymarks } from './trailheads/waymarks';

/** All that courses are made from: the marked graph, with summits, sites and starts tied to it. */
export interface Country {
    graph: TrailGraph;
    snapper: Snapper;
    /** By way id, the number of signposts, huts and similar sites beside a footpath. */
    waymarkCounts: Uint16Array;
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
            .flatMap(listCoursePoints)
            .map((point) => ({ point, withinM: LISTED_OFF_M })),
    ];
    const tops = mountains.map((mountain) => mountain.hikersTop ?? mountain);
    const raised = applySummitHeights(ways, tops);
    const marked = markStretches(
        markAreas(markAreas(raised, curated.closedAreas, 'closed'), curated.crags, 'expert'),
        curated.stretches,
        curated.keepToTrail
    );
    const graph = buildTrailGraph(closeMotorRoads(marked.ways, curated.motorRoads), anchors);
    const sitesNear = indexPoints([...sites, ...summits]);

    function topOf(mountain: Mountain) {
        if (mountain.summitClosed && !mountain.hikersTop) return undefined;
        const top = mountain.hikersTop ?? mountain;
        const node = graph.nodeOf(top);
        const eleM = node === undefined ? null : graph.positionOf(node)[2];
        return eleM !== null && top.elevationM - eleM <= SUMMIT.belowM ? node : undefined;
    }

    const starts = findStarts(graph, heads, sites, curated);
    const byTop = groupBy(mountains, topOf);
    const summitAt = (node: number) => byTop.get(node)?.[0];
    const snapper = createSnapper(graph.ways);
    const waymarkCounts = countWaymarks(graph, snapper, sites);
    const country: Country = {
        graph,
        snapper,
        waymarkCounts,
        mountains,
        sitesNear,
        starts,
        topOf,
        summitAt,
    };
    return { country, missing: marked.missing };
}
