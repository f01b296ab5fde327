import { TRAILHEAD_NAME } from '../gazetteer/gather';
import {
    indexPoints,
    isArrival,
    metresApart,
    type Located,
    type Site,
    type SiteKind,
} from '../gazetteer/site';
import type { RoadHead } from '../graph/roadHeads';
import type { TrailGraph } from '../graph/trailGraph';
import { addTo, groupBy, remembered } from '../collections';
import { isInside, type Curated } from '../sources/curated';

/** A node that a hike might begin at. */
export interface Start extends Located {
    node: number;
    eleM: number;
    /** It is listed as a place that the public cannot drive or ride to. */
    barred: boolean;
    /** What stands around it, nearest first. */
    around: Site[];
    /** What marks it as a place where people arrive; most are 0 or 1. */
    signs: ReturnType<typeof signsOf>;
}

export interface Starts {
    /** Whether a road, a car park, a stop or a station is at the node. */
    has(node: number): boolean;
    at(node: number): Start;
    /** The mountains whose usual courses start at `node`. */
    getUsualMountainIds(node: number): string[];
}

const AROUND_M = 300;
const REMOTE_ABOVE_M = { noRoad: 1200, roughRoad: 1500 };
const RESORT_NAME = /温泉|鉱泉|公園|[のノ]森$|高原|牧場|キャンプ|スキー場|ダム|[神寺]社?$/;
const LONGEST_DRIVE_KM = 30;

function signsOf(here: Located, around: Site[], own: Site[], head: RoadHead | undefined) {
    const within = (metres: number, ...kinds: SiteKind[]) =>
        around.filter((site) => kinds.includes(site.kind) && metresApart(here, site) <= metres);
    const any = (sites: Site[]) => Number(sites.length > 0);
    const is = (kind: SiteKind) => Number(own.some((site) => site.kind === kind));
    return {
        trailhead: any(within(150, 'trailhead')),
        isTrailhead: is('trailhead'),
        namedForHikers: any(around.filter(({ name }) => name && TRAILHEAD_NAME.test(name))),
        parking: any(within(150, 'parking')),
        isParking: is('parking'),
        namedParking: any(within(200, 'parking').filter(({ name }) => name)),
        bus: any(within(200, 'bus')),
        isBus: is('bus'),
        isStation: is('station'),
        isRopeway: is('ropeway'),
        toilets: any(within(200, 'toilets')),
        signboard: any(within(100, 'sign')),
        gate: any(within(100, 'gate')),
        beds: any(within(250, 'lodging', 'hut', 'camp')),
        pass: any(within(200, 'pass')),
        shrine: any(within(250, 'shrine')),
        nearParking: any(within(AROUND_M, 'parking')),
        hamlet: any(within(AROUND_M, 'hamlet')),
        resort: any(around.filter(({ name }) => name && RESORT_NAME.test(name))),
        leavesRoad: Number(head !== undefined && head.road !== 'none'),
        deadEnd: Number(head?.road === 'none'),
        isolated: Number(head?.isolated === true),
        roadEnds: Number(head?.roadEnds === true),
        throughRoad: Number(head?.road === 'major'),
        serviceRoad: Number(head?.road === 'service'),
        forestRoad: Number(head?.road === 'track'),
        drive: Math.log1p(Math.min(LONGEST_DRIVE_KM, (head?.driveM ?? 0) / 1000)) / 2,
        noDrive: Number(head?.driveM === Infinity),
    };
}

/** A rough count of the reasons to think that people arrive here. */
export function amenityOf({ signs }: Start): number {
    const transport = Math.max(signs.bus, signs.isStation, signs.isRopeway);
    return signs.trailhead + signs.parking + (transport + signs.toilets) / 2;
}

/** Nobody arrives by a hut's supply track, or by a spur or a works road high on the mountain. */
export function isRemote({ signs, around, eleM, barred }: Start): boolean {
    if (barred) return true;
    const hasTransport = signs.parking || signs.bus || signs.isRopeway || signs.isStation;
    const hasRoad = signs.leavesRoad && !signs.forestRoad && !signs.serviceRoad;
    if (hasTransport || hasRoad) return false;
    if (signs.isolated && !signs.trailhead && !signs.hamlet) return true;
    const isHigh =
        !signs.trailhead && eleM > REMOTE_ABOVE_M[signs.leavesRoad ? 'roughRoad' : 'noRoad'];
    return isHigh || around.some(({ kind }) => kind === 'hut');
}

/** Whether a paved public road connects `start` to a through road. */
export function isOnPublicRoad({ signs, barred }: Start): boolean {
    return (
        signs.leavesRoad > 0 && !signs.forestRoad && !signs.serviceRoad && !signs.noDrive && !barred
    );
}

export const hasTransit = ({ signs }: Start) => signs.bus + signs.isStation + signs.isRopeway > 0;

export function findStarts(
    graph: TrailGraph,
    heads: readonly RoadHead[],
    allSites: readonly Site[],
    { noStarts, usualCourses }: Curated
): Starts {
    const sites = allSites.filter(({ fromPublishedRoutes }) => !fromPublishedRoutes);
    const sitesNear = indexPoints(sites);
    const headAt = new Map(heads.map((head) => [graph.nodeOf(head), head]));
    const sitesAt = new Map<number | undefined, Site[]>();
    for (const site of sites) {
        const node = graph.nodeOf(site);
        if (node === undefined) continue;
        const isOnRoad =
            graph.ways[graph.network.exits[graph.network.firstExit[node]] >> 1].road !== 'none';
        if (isArrival(site) || (site.kind === 'gate' && isOnRoad)) addTo(sitesAt, node, site);
    }

    const usualByNode = groupBy(usualCourses, ({ trailhead }) => graph.nodeOf(trailhead));

    function describe(node: number): Start {
        const [lon, lat, eleM] = graph.positionOf(node);
        const around = sitesNear({ lon, lat }, AROUND_M);
        const signs = signsOf({ lon, lat }, around, sitesAt.get(node) ?? [], headAt.get(node));
        const barred = isInside(noStarts, { lon, lat });
        return { node, lon, lat, eleM: eleM ?? NaN, barred, around, signs };
    }
    return {
        has: (node) => headAt.has(node) || sitesAt.has(node),
        at: remembered(describe),
        getUsualMountainIds: (node) => usualByNode.get(node)?.map(({ id }) => id) ?? [],
    };
}
