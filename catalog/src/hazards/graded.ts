import type { Draft } from '../courses/draft';
import type { TrailGraph } from '../graph/trailGraph';
import { wayIdsOf } from '../graph/walk';
import { isFootpath } from '../graph/way';
import { isForExperts } from '../published/wording';

/** Marks as expert each footpath that a D or E route uses and no A to C route does. */
export function markGradedStretches(graph: TrailGraph, traced: readonly Draft[]): void {
    const collectWayIds = (forExperts: boolean) =>
        wayIdsOf(
            traced.flatMap(({ published, walk }) =>
                published?.difficulty && isForExperts(published) === forExperts ? walk : []
            )
        );
    const ordinaryIds = collectWayIds(false);
    for (const id of collectWayIds(true)) {
        if (!ordinaryIds.has(id) && isFootpath(graph.ways[id])) graph.ways[id].expert = true;
    }
}
