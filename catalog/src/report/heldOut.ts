import type { Mountain } from '@yamashiori/core/catalog/model';
import { minutesAt, type Pace } from '@yamashiori/core/course/walkingTime';
import { groupBy, leastBy } from '../collections';
import type { Country } from '../country';
import type { Draft } from '../courses/draft';
import { findRoundTrips } from '../courses/found';
import { listCourses } from '../courses/listing';
import { rankCourses } from '../courses/rank';
import { gainOf, metresOf } from '../graph/walk';
import type { Wayfinders } from '../graph/wayfinder';
import { exertionOfWalk, fitPace } from '../published/pace';
import { mountainOf } from '../published/trace';
import type { PublishedRoute } from '../sources/tables';
import type { Approach } from '../trailheads/approaches';
import { learnTrailheads } from '../trailheads/learn';
import { nameTrailheads } from '../trailheads/naming';

export const FOLDS = 5;
/** A course counts as a published round trip if it agrees with it this closely. */
export const AGREEMENT = { startM: 50, length: 0.15 };

export interface Score {
    /** For each published round trip, whether the list shows it at first. */
    offered: boolean[];
    /** For each mountain, whether its first course is a published one. */
    first: boolean[];
    /** Ours over the published figure, for those offered. */
    timeRatios: number[];
    gainRatios: number[];
}

interface Evidence {
    routes: readonly PublishedRoute[];
    traced: readonly Draft[];
    usual: readonly Draft[];
    approachesOf(mountain: Mountain): Approach[];
}

function addScore(
    score: Score,
    country: Country,
    drafts: Draft[],
    routes: PublishedRoute[],
    pace: Pace
) {
    const { graph } = country;
    const ranked = rankCourses(graph, drafts);
    const listed = listCourses(country, ranked, nameTrailheads(country, ranked));
    const shown = ranked.filter(
        ({ featured, walk }) => featured && listed.some((course) => course.walk === walk)
    );
    const lengthOff = ({ walk }: Draft, { km }: PublishedRoute) =>
        Math.abs(metresOf(graph, walk) / (km * 1000) - 1);
    const agrees = (course: Draft, route: PublishedRoute) =>
        Math.abs(course.start.eleM - route.start_ele_m) <= AGREEMENT.startM &&
        lengthOff(course, route) <= AGREEMENT.length;
    score.first.push(shown.length > 0 && routes.some((route) => agrees(shown[0], route)));
    for (const route of routes) {
        const match = leastBy(
            shown.filter((course) => agrees(course, route)),
            (course) => lengthOff(course, route)
        );
        score.offered.push(match !== undefined);
        if (!match) continue;
        score.timeRatios.push(
            minutesAt(pace, exertionOfWalk(graph, match.walk)) / (route.hours * 60)
        );
        score.gainRatios.push(gainOf(graph, match.walk) / route.gain_m);
    }
}

/**
 * Cross-validation by mountain. Each fold's lists are made without its published routes, by a
 * trailhead model and a pace fitted on the other folds, and then compared with those routes.
 */
export function testOnHeldOut(
    country: Country,
    finders: Wayfinders,
    { routes, traced, usual, approachesOf }: Evidence
) {
    const { graph, mountains } = country;
    const foldOf = new Map(mountains.map((mountain, index) => [mountain, index % FOLDS]));
    const roundTrips = groupBy(
        routes.filter(({ shape, doubt }) => shape === 'round-trip' && !doubt),
        (route) => mountainOf(route, mountains)
    );
    const paceOf = (courses: readonly Draft[]) =>
        fitPace(
            courses.flatMap(({ walk, published }) =>
                published
                    ? { exertion: exertionOfWalk(graph, walk), minutes: published.hours * 60 }
                    : []
            )
        );
    const newScore = (): Score => ({ offered: [], first: [], timeRatios: [], gainRatios: [] });
    const [modelAlone, withUsual] = [newScore(), newScore()];

    for (let fold = 0; fold < FOLDS; fold++) {
        const fitted = [...traced, ...usual].filter(
            ({ mountain }) => foldOf.get(mountain) !== fold
        );
        const weigh = learnTrailheads(graph, fitted, approachesOf);
        const pace = paceOf(fitted);
        for (const [mountain, own] of roundTrips) {
            if (!mountain || foldOf.get(mountain) !== fold) continue;
            const found = findRoundTrips(graph, finders, mountain, weigh(mountain));
            addScore(modelAlone, country, found, own, pace);
            addScore(
                withUsual,
                country,
                [...usual.filter((course) => course.mountain === mountain), ...found],
                own,
                pace
            );
        }
    }
    return { modelAlone, withUsual, pace: paceOf(traced) };
}
