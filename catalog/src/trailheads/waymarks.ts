import { lngLatOf } from '@yamashiori/core/geo/point';
import type { Snapper } from '@yamashiori/core/network/snap';
import type { Site, SiteKind } from '../gazetteer/site';
import type { TrailGraph } from '../graph/trailGraph';
import { isFootpath } from '../graph/way';

const WAYMARK_KINDS: readonly SiteKind[] = [
    'sign',
    'junction',
    'hut',
    'shelter',
    'toilets',
    'water',
    'locality',
];
const MAX_OFFSET_M = 40;

/** Counts the waymarks beside each footpath, by way id. A maintained trail has more of them. */
export function countWaymarks(graph: TrailGraph, snapper: Snapper, sites: readonly Site[]) {
    const counts = new Uint16Array(graph.ways.length);
    for (const site of sites.filter(({ kind }) => WAYMARK_KINDS.includes(kind))) {
        const snap = snapper.nearest(lngLatOf(site), MAX_OFFSET_M);
        if (snap && isFootpath(snap.segment)) counts[snap.segment.id]++;
    }
    return counts;
}
