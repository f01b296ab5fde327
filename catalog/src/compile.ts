import { join } from 'node:path';
import { surveyCountry } from './country';
import { listCourses } from './courses/listing';
import { planCourses } from './courses/plan';
import { gatherSites } from './gazetteer/gather';
import { describeLists, describeMountains } from './gazetteer/mountains';
import { choosePlaces, forksAmong, placeOf } from './gazetteer/places';
import { isArrival, type Located, type Site, type SiteKind } from './gazetteer/site';
import { prepareWays, type Goal } from './graph/prepare';
import { wayIdsOf } from './graph/walk';
import type { CatalogContents } from './output/database';
import { shippedWays } from './output/shippedWays';
import { scanCourses } from './report/sanity';
import { CLOSURES_AS_OF, isInside, listCoursePoints, type Curated } from './sources/curated';
import { readTables } from './sources/tables';
import { readTrails } from './sources/trails';
import { nameTrailheads } from './trailheads/naming';

/** The longest walk along roads from each kind of place to a trail. */
const APPROACH_M: Partial<Record<SiteKind, number>> = {
    trailhead: 20_000,
    hut: 20_000,
    gate: 10_000,
    station: 6000,
    ropeway: 3000,
    bus: 5000,
    parking: 5000,
    summit: 2500,
};

function goalsOf(peaks: readonly Located[], sites: readonly Site[]): Goal[] {
    return [...peaks.map((peak) => ({ ...peak, kind: 'summit' as const })), ...sites].flatMap(
        ({ kind, lon, lat }) => {
            const roadM = APPROACH_M[kind];
            return roadM ? { lon, lat, roadM } : [];
        }
    );
}

/** The longest road that is kept to reach a point of a usual course. */
const USUAL_APPROACH_M = 20_000;

/** Reads a source directory, and makes one graph with heights of its lines. */
export async function loadSources(directory: string, { usualCourses, gaps }: Curated) {
    const tables = readTables(directory);
    const trails = await readTrails(join(directory, 'trails'));
    const sites = gatherSites(tables, trails.sites);
    const prepared = await prepareWays(
        trails,
        [
            ...goalsOf(tables.peaks, sites),
            ...usualCourses
                .flatMap(listCoursePoints)
                .map((point) => ({ ...point, roadM: USUAL_APPROACH_M })),
        ],
        join(directory, 'elevation'),
        { summits: tables.peaks, gaps }
    );
    return { tables, sites, prepared, months: trails.months };
}

export function compile(
    { tables, sites, prepared, months }: Awaited<ReturnType<typeof loadSources>>,
    curated: Curated
) {
    const mountains = describeMountains(tables, curated);
    const { country, missing } = surveyCountry(prepared, mountains, sites, curated);
    const plan = planCourses(country, tables.routes, curated);

    const drafts = plan.lists.flat();
    const trailheadAt = nameTrailheads(country, drafts);
    const lists = plan.lists.map((list) => listCourses(country, list, trailheadAt));
    const courses = lists.flat();
    const endIds = new Set(
        courses.flatMap(({ listed }) => [listed.startTrailheadId, listed.endTrailheadId])
    );
    const trailheads = drafts
        .flatMap(({ start, end }) => [trailheadAt(start).place, trailheadAt(end).place])
        .filter(({ id }) => endIds.has(id));

    const ways = shippedWays(country.graph, wayIdsOf(courses.flatMap(({ walk }) => walk)), sites);
    const featured = wayIdsOf(courses.flatMap(({ listed, walk }) => (listed.featured ? walk : [])));
    const forks = curated.forks.map((fork) =>
        placeOf({ ...fork, kind: 'junction', reading: null, eleM: null })
    );
    const contents: CatalogContents = {
        info: {
            trailsFrom: months[0],
            trailsTo: months[months.length - 1],
            closuresAsOf: CLOSURES_AS_OF,
        },
        mountains: mountains.map((mountain, i) => ({ ...mountain, courseCount: lists[i].length })),
        lists: describeLists(tables),
        places: choosePlaces(
            [...trailheads, ...forks, ...forksAmong(country.graph, featured)],
            sites.filter((site) => !(isArrival(site) && isInside(curated.noStarts, site))),
            ways
        ),
        forks,
        ways,
        courses,
    };
    return {
        contents,
        routes: tables.routes,
        traced: plan.traced,
        heldOut: plan.heldOut,
        findings: scanCourses(country.graph, lists),
        missing: [...missing, ...plan.missing],
    };
}
export type Compiled = ReturnType<typeof compile>;
