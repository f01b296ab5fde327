import { PLACE_KINDS, type Place, type PlaceKind } from '@yamashiori/core/catalog/model';
import { lngLatOf } from '@yamashiori/core/geo/point';
import { createSnapper } from '@yamashiori/core/network/snap';
import { sortedBy } from '../collections';
import type { TrailGraph } from '../graph/trailGraph';
import { isFootpath, onGrid, pointKey, type Way } from '../graph/way';
import { indexPoints, type Site } from './site';

/** A place farther than this from every way is of no use on a hike. */
const USEFUL_WITHIN_M: Record<PlaceKind, number> = {
    trailhead: 2000,
    hut: 2000,
    station: 2000,
    ropeway: 500,
    camp: 500,
    water: 500,
    pass: 300,
    bus: 250,
    parking: 120,
    junction: 60,
};
/** Searches list these kinds first. */
const BY_INTEREST: readonly PlaceKind[] = [
    'trailhead',
    'hut',
    'station',
    'ropeway',
    'pass',
    'camp',
    'water',
    'parking',
    'bus',
    'junction',
];
/** An inn this far from any road can only be walked to. */
const HUT_FROM_ROAD_M = 400;
/** An unnamed car park farther than this from a footpath is a shop's or a resident's. */
const CAR_PARK_FROM_PATH_M = 250;

/** Its id comes from its kind and position, so it outlasts a rebuild. */
export function placeOf({ kind, name, reading, eleM, ...point }: Omit<Place, 'id'>): Place {
    const [lon, lat] = onGrid(lngLatOf(point), null);
    return {
        id: `${kind}-${pointKey([lon, lat]).toString(36)}`,
        kind,
        name,
        reading,
        lat,
        lon,
        eleM,
    };
}

/** Where the footpaths that courses follow part. */
export function forksAmong(
    { network, ways, positionOf }: TrailGraph,
    walked: ReadonlySet<number>
): Place[] {
    const branches = new Uint8Array(network.nodeCount);
    for (const id of walked) {
        if (isFootpath(ways[id]))
            for (const arc of [2 * id, 2 * id + 1]) branches[network.arcHead[arc]]++;
    }
    return [...branches.keys()]
        .filter((node) => branches[node] > 2)
        .map((node) => {
            const [lon, lat, eleM] = positionOf(node);
            return placeOf({ kind: 'junction', name: null, reading: null, lon, lat, eleM });
        });
}

/** The places that courses need, and the sites near the catalog's ways that do not repeat them. */
export function choosePlaces(
    needed: readonly Place[],
    sites: readonly Site[],
    ways: readonly Way[]
): Place[] {
    const snapper = createSnapper(ways);
    const neededNear = indexPoints(needed);
    const hutsNear = indexPoints(sites.filter((site) => site.kind === 'hut' && site.name));
    const isRoadless = (site: Site) =>
        !snapper.nearest(lngLatOf(site), HUT_FROM_ROAD_M, (way) => way.kind === 'paved');
    const isHut = (site: Site) =>
        site.kind === 'lodging' &&
        site.name &&
        hutsNear(site, 200).length === 0 &&
        snapper.nearest(lngLatOf(site), 100) &&
        isRoadless(site);

    const others = sites.flatMap((site) => {
        const kind = isHut(site) ? 'hut' : PLACE_KINDS.find((known) => known === site.kind);
        const snap = kind && snapper.nearest(lngLatOf(site), USEFUL_WITHIN_M[kind]);
        if (!kind || !snap) return [];
        if (kind === 'trailhead' && isRoadless(site) && hutsNear(site, 300).length > 0) return [];
        if (
            kind === 'parking' &&
            !site.name &&
            !snapper.nearest(lngLatOf(site), CAR_PARK_FROM_PATH_M, isFootpath)
        )
            return [];
        const repeats = neededNear(site, 300).some(
            (place) => place.kind === kind && (!site.name || place.name === site.name)
        );
        const besideM = snap.distanceM <= 50 ? onGrid(snap.position, snap.position[2])[2] : null;
        return repeats ? [] : placeOf({ ...site, kind, eleM: site.eleM ?? besideM });
    });
    const unique = new Map<string, Place>();
    for (const place of [...needed, ...others])
        if (!unique.has(place.id)) unique.set(place.id, place);
    return sortedBy(unique.values(), ({ kind }) => BY_INTEREST.indexOf(kind));
}
