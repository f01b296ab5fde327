import type { Place } from '@yamashiori/core/catalog/model';
import { bearingDeg, lngLatOf } from '@yamashiori/core/geo/point';
import { addTo, leastBy, remembered, sortedBy } from '../collections';
import type { Country } from '../country';
import type { Draft } from '../courses/draft';
import { TRAILHEAD_NAME } from '../gazetteer/gather';
import { placeOf } from '../gazetteer/places';
import { indexPoints, metresApart, type Site, type SiteKind } from '../gazetteer/site';
import { SAME_START_M } from './learn';
import { isOnPublicRoad, isRemote, type Start } from './starts';

/** How far off each kind of thing may be and still lend a start its name. */
const NAMING_REACH_M: Partial<Record<SiteKind, number>> = {
    trailhead: 300,
    station: 300,
    ropeway: 250,
    pass: 200,
    parking: 180,
    bus: 220,
    hut: 150,
    camp: 200,
    shrine: 200,
    lodging: 100,
    locality: 150,
    junction: 80,
    gate: 80,
    sight: 80,
    label: 150,
    hamlet: 200,
};
const SAME_PLACE_M = 100;
const VICINITY_M = 1200;
const SUMMIT_NAMING_RADIUS_M = 6000;
const COMPASS_POINTS = ['北', '北東', '東', '南東', '南', '南西', '西', '北西'];
const VICINITY_KINDS: readonly SiteKind[] = [
    'hamlet',
    'label',
    'shrine',
    'pass',
    'bus',
    'station',
    'camp',
    'hut',
    'locality',
];

function labelOf({ kind, name }: Site): string | null {
    return kind === 'bus' && name && !TRAILHEAD_NAME.test(name) && !/バス|駐車場$/.test(name)
        ? `${name}バス停`
        : name;
}

/** The side of the higher of the two nearest summits that `start` lies on, as in 真昼岳北側. */
function nameBySummit(sitesNear: Country['sitesNear'], start: Start): string | null {
    const summits = sitesNear(start, SUMMIT_NAMING_RADIUS_M).filter(
        ({ kind }) => kind === 'summit'
    );
    const summit = leastBy(summits.slice(0, 2), ({ eleM }) => -(eleM ?? 0));
    if (!summit) return null;
    const sector =
        Math.round(bearingDeg(lngLatOf(summit), lngLatOf(start)) / 45) % COMPASS_POINTS.length;
    return `${summit.name}${COMPASS_POINTS[sector]}側`;
}

/** A name from what stands at the start, else from its road, else from what it is near (付近). */
function nameFromMap({ graph, sitesNear }: Country, start: Start) {
    const remoteness = (site: Site) =>
        (metresApart(start, site) + 40) / ((NAMING_REACH_M[site.kind] ?? 0) + 40);
    const beside = leastBy(
        start.around.filter(
            (site) => site.name && NAMING_REACH_M[site.kind] && remoteness(site) <= 1
        ),
        (site) =>
            remoteness(site) -
            Number(site.kind === 'trailhead' || site.kind === 'station') / 2 +
            Number(site.kind === 'hamlet') / 2
    );
    if (beside) return { name: labelOf(beside), reading: beside.reading, vague: false };

    const { exits, firstExit } = graph.network;
    const way = [...exits.subarray(firstExit[start.node], firstExit[start.node + 1])]
        .map((arc) => graph.ways[arc >> 1])
        .find(
            ({ name }) => name && /^.{2,12}(林道|登山道|コース|新道|参道)$|^林道.{2,12}$/.test(name)
        );
    const near = sitesNear(start, VICINITY_M).find(
        (site) => site.name && VICINITY_KINDS.includes(site.kind)
    );
    const isClose = near && metresApart(start, near) <= VICINITY_M / 2;
    return {
        name:
            way && !isClose ? way.name : near ? `${near.name}付近` : nameBySummit(sitesNear, start),
        reading: null,
        vague: true,
    };
}

export interface Trailhead {
    place: Place;
    /** Its name tells only the neighbourhood. */
    vague: boolean;
}

/** Gives each start one name: a usual course's, else a published route's, else one from the map. */
export function nameTrailheads(
    country: Country,
    courses: readonly Draft[]
): (start: Start) => Trailhead {
    const given = new Map<Start, string>();
    for (const { start, end, startName, endName } of sortedBy(courses, ({ origin }) =>
        Number(origin !== 'usual')
    )) {
        if (startName && !given.has(start)) given.set(start, startName);
        if (endName && !given.has(end)) given.set(end, endName);
    }
    const givenNear = indexPoints([...given.keys()]);

    const byName = new Map<string | null, Trailhead[]>();

    const listed = new Set(
        courses.flatMap(({ origin, start }) => (origin === 'usual' ? start : []))
    );

    /** Some published routes run from hut to hut, and their ends are no way off the mountain. */
    function kindOf(start: Start) {
        if (start.around.some(({ kind }) => kind === 'hut') && isRemote(start)) return 'hut';
        return isRemote(start) && !listed.has(start) ? 'junction' : 'trailhead';
    }

    function describe(start: Start): Trailhead {
        const neighbours = givenNear(start, SAME_START_M);
        const known = given.get(neighbours.find((other) => listed.has(other)) ?? neighbours[0]);
        const { name, reading, vague } = known
            ? { name: known, reading: null, vague: false }
            : nameFromMap(country, start);
        const same = byName
            .get(name)
            ?.find(({ place }) => metresApart(place, start) <= SAME_PLACE_M);
        if (same) return same;
        const site = start.around.find(
            (each) => each.name === name && ['station', 'ropeway'].includes(each.kind)
        );
        const kind =
            site?.kind === 'station' || site?.kind === 'ropeway' ? site.kind : kindOf(start);
        const isAmbiguous =
            vague &&
            name &&
            byName.get(name)?.some((other) => metresApart(other.place, start) <= 2 * VICINITY_M);
        const uniqueName = isAmbiguous
            ? `${name}（標高${Math.round(start.eleM / 10) * 10}m）`
            : name;
        const place = placeOf({ ...start, kind, name: uniqueName, reading });
        if (kind === 'trailhead' && isOnPublicRoad(start)) place.onPublicRoad = true;
        const trailhead = { place, vague };
        addTo(byName, name, trailhead);
        return trailhead;
    }
    return remembered(describe);
}
