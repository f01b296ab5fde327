import { isArrival, type Site } from '../gazetteer/site';
import { componentsOf } from '../graph/components';
import { trailsAmong } from '../graph/prepare';
import { withRoadLinks } from '../graph/roadLinks';
import type { TrailGraph } from '../graph/trailGraph';
import type { Way } from '../graph/way';

const LINK_M = 2000;
const CAR_PARK_M = 500;
/** Footpaths with less rise than this among them are pavements and park walks. */
const LEAST_RELIEF_M = 25;
/** Up here OpenStreetMap has every trail in use: one that only GSI draws has been given up. */
const ALPINE_M = 1800;

function heightRange(ways: readonly Way[]) {
    let [lowM, highM] = [Infinity, -Infinity];
    for (const [, , eleM] of ways.flatMap((way) => way.line)) {
        if (eleM !== null) [lowM, highM] = [Math.min(lowM, eleM), Math.max(highM, eleM)];
    }
    return { lowM, highM };
}

/** What the phone gets: all that courses walk, the hills' footpaths, and short road links. */
export function shippedWays(
    graph: TrailGraph,
    walked: ReadonlySet<number>,
    sites: readonly Site[]
): Way[] {
    const { network, ways } = graph;
    const isGivenUp = (way: Way) =>
        way.mappedBy === 'gsi' && !walked.has(way.id) && heightRange([way]).highM > ALPINE_M;
    const trails = componentsOf(trailsAmong(ways.filter((way) => !isGivenUp(way))))
        .filter((paths) => {
            const { lowM, highM } = heightRange(paths);
            return highM - lowM >= LEAST_RELIEF_M;
        })
        .flat();
    const targets = sites.filter(isArrival).flatMap((site) => {
        const node = graph.nodeOf(site);
        if (node === undefined) return [];
        const withinM = site.kind === 'parking' && !site.name ? CAR_PARK_M : LINK_M;
        return { wayId: network.exits[network.firstExit[node]] >> 1, withinM };
    });
    const linked = withRoadLinks(network, { trails, linkM: LINK_M, targets });
    return ways.filter((way) => walked.has(way.id) || (linked.has(way.id) && !isGivenUp(way)));
}
