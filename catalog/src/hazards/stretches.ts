import { buildTrailGraph, type TrailGraph } from '../graph/trailGraph';
import { metresOf, type Walk } from '../graph/walk';
import { isFootpath, type Way } from '../graph/way';
import { createWayfinder } from '../graph/wayfinder';
import { sumOf } from '../collections';
import { metresApart } from '../gazetteer/site';
import type { HighArea, ListedStretch } from '../sources/curated';

const BESIDE_M = 150;
const VARIANT_M = 300;
/** A walk this many times the straight line has gone round by other trails: the stretch is unmapped. */
const MOST_WINDING = 3;

function mark(way: Way, { sort, name }: ListedStretch, against: boolean): void {
    if (sort === 'one-way') {
        if (against && !way.oneWay) way.line = [...way.line].reverse();
        way.oneWay = true;
    } else if (sort === 'closed') {
        Object.assign(way, { closed: true, hazardName: name });
    } else if (sort !== 'trail' && isFootpath(way)) {
        way.kind = 'chain';
        if (sort === 'expert' && !way.expert)
            Object.assign(way, { expert: true, hazardName: name });
    }
}

/** Adds the short ways that leave a walk and rejoin it: rock steps often have one for each direction. */
function withVariants({ network, lengthM }: TrailGraph, walk: Walk): Walk {
    const { arcHead, exits, firstExit } = network;
    const nodes = new Set(walk.map((arc) => arcHead[arc]));
    const leaving = [...nodes].flatMap((node) => [
        ...exits.subarray(firstExit[node], firstExit[node + 1]),
    ]);
    return [
        ...walk,
        ...leaving.filter((arc) => nodes.has(arcHead[arc]) && lengthM[arc >> 1] <= VARIANT_M),
    ];
}

const reaches = ({ line }: Way, { centre, radius_m, above_m }: HighArea) =>
    line.some(
        ([lon, lat, eleM]) =>
            eleM !== null && eleM >= above_m && metresApart(centre, { lon, lat }) <= radius_m
    );

/**
 * Marks the ways that run through each listed stretch's points, and closes all other ways in the
 * `keepToTrail` areas. Also tells which stretches were not found.
 */
export function markStretches(
    unmarked: readonly Way[],
    stretches: readonly ListedStretch[],
    keepToTrail: readonly HighArea[]
) {
    const graph = buildTrailGraph(
        unmarked,
        stretches.flatMap(({ through }) => through.map((point) => ({ point, withinM: BESIDE_M })))
    );
    const finder = createWayfinder(graph, () => 1);
    const missing: string[] = [];
    const listed = new Set<Way>();
    for (const stretch of stretches) {
        const { through } = stretch;
        const nodes = through.flatMap((point) => graph.nodeOf(point) ?? []);
        const walk = nodes.length === through.length ? finder.through(nodes) : null;
        const straightM = sumOf(through.slice(1).entries(), ([i, point]) =>
            metresApart(through[i], point)
        );
        if (!walk?.length || metresOf(graph, walk) > straightM * MOST_WINDING)
            missing.push(stretch.name);
        else
            for (const arc of stretch.sort === 'expert' ? withVariants(graph, walk) : walk) {
                mark(graph.ways[arc >> 1], stretch, (arc & 1) === 1);
                listed.add(graph.ways[arc >> 1]);
            }
    }
    for (const area of keepToTrail) {
        for (const way of graph.ways.filter((each) => !listed.has(each) && reaches(each, area)))
            Object.assign(way, { closed: true, hazardName: area.centre.name });
    }
    return { ways: graph.ways, missing };
}
