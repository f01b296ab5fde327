import type { Draft } from '../courses/draft';
import type { TrailGraph } from '../graph/trailGraph';
import { shareOn, wayIdsOf } from '../graph/walk';
import { isFootpath } from '../graph/way';
import { isForExperts } from '../published/wording';

const SAME_ROUTE = 0.8;

/**
 * Marks as expert the footpaths that only D and E routes use. An easier published route clears
 * a path, and so does a usual course unless it is itself one of those D and E routes.
 */
export function markGradedStretches(
    graph: TrailGraph,
    traced: readonly Draft[],
    usual: readonly Draft[]
): void {
    const hard = traced.filter(({ published }) => published && isForExperts(published));
    const isHard = (course: Draft) =>
        hard.some(
            ({ mountain, walk }) =>
                mountain === course.mountain && shareOn(graph, course.walk, walk) > SAME_ROUTE
        );
    const easier = [
        ...traced.filter((route) => !hard.includes(route)),
        ...usual.filter((course) => !isHard(course)),
    ];
    const cleared = wayIdsOf(easier.flatMap(({ walk }) => walk));
    for (const id of wayIdsOf(hard.flatMap(({ walk }) => walk))) {
        if (!cleared.has(id) && isFootpath(graph.ways[id])) graph.ways[id].expert = true;
    }
}
