import type { Mountain } from '@yamashiori/core/catalog/model';
import { groupBy, remembered } from '../collections';
import type { Country } from '../country';
import { wayIdsOf } from '../graph/walk';
import { createWayfinders, preference } from '../graph/wayfinder';
import { markGradedStretches } from '../hazards/graded';
import { traceRoutes } from '../published/trace';
import { testOnHeldOut } from '../report/heldOut';
import type { Curated } from '../sources/curated';
import type { PublishedRoute } from '../sources/tables';
import { approachesTo } from '../trailheads/approaches';
import { learnTrailheads } from '../trailheads/learn';
import { findRoundTrips } from './found';
import { rankCourses, removeReprints } from './rank';
import { walkUsualCourses } from './usual';

/** A way that a published or usual course follows is taken even if it is somewhat longer. */
const TRODDEN = 0.75;

/** Every mountain's courses in order. On the way it marks what only D and E routes use as expert. */
export function planCourses(
    country: Country,
    routes: readonly PublishedRoute[],
    { usualCourses }: Curated
) {
    const { graph } = country;
    const unaided = createWayfinders(graph);
    const { usual, missing } = walkUsualCourses(country, unaided, usualCourses);
    const traced = traceRoutes(
        country,
        unaided,
        routes,
        usualCourses.map(({ trailhead }) => trailhead),
        usual
    );
    const heldOut = testOnHeldOut(country, unaided, {
        routes,
        traced,
        usual,
        approachesOf: remembered((mountain: Mountain) => approachesTo(country, unaided, mountain)),
    });

    const tracedByTop = groupBy(traced, ({ mountain }) => country.topOf(mountain));
    const published = [...tracedByTop.values()].flatMap((drafts) => removeReprints(graph, drafts));
    markGradedStretches(graph, published);
    const known = [...usual, ...published];
    const trodden = wayIdsOf(known.flatMap(({ walk }) => walk));
    const finders = createWayfinders(
        graph,
        (way) => preference(way) * (trodden.has(way.id) ? TRODDEN : 1)
    );
    const weigh = learnTrailheads(graph, known, (mountain) =>
        approachesTo(country, finders, mountain)
    );

    // 浅間山 and 前掛山 share a top, and so their courses.
    const knownByTop = groupBy(known, ({ mountain }) => country.topOf(mountain));
    const lists = country.mountains.map((mountain) =>
        rankCourses(graph, [
            ...(knownByTop.get(country.topOf(mountain)) ?? []).map((course) => ({
                ...course,
                mountain,
            })),
            ...findRoundTrips(graph, finders, mountain, weigh(mountain)),
        ])
    );
    return { lists, traced, heldOut, missing };
}
