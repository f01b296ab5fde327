import type { Mountain } from '../catalog/model';
import { boundsAround, boundsOf, boundsOverlap, type LngLatBounds } from '../geo/bounds';
import { projectOnLine } from '../geo/line';
import { lngLatOf, metresBetween } from '../geo/point';
import { stepM } from '../track/lines';
import type { Track, TrackPoint } from '../track/model';
import type { RecordMountain } from './model';

const SUMMIT_RADIUS_M = 100;
/** Inside a wide ring, such as Fuji's rim, the slopes further down than this do not count. */
const RIM_DEPTH_M = 130;
/** A longer step, as between two photos, says nothing of the ground in between. */
const TRUSTED_STEP_M = 400;
const RUN_POINTS = 256;

/** How far round a track to look for the mountains that it may have reached. */
export const SUMMIT_SEARCH_M = 4000;

type Fix = Pick<TrackPoint, 'lat' | 'lon' | 'ele'>;

interface Top {
    lat: number;
    lon: number;
    elevationM: number;
    radiusM: number;
}

function topsOf(mountain: Mountain): Top[] {
    const { lat, lon, elevationM, summitRadiusM, hikersTop } = mountain;
    const summit = { lat, lon, elevationM, radiusM: summitRadiusM ?? SUMMIT_RADIUS_M };
    return hikersTop ? [summit, { ...hikersTop, radiusM: SUMMIT_RADIUS_M }] : [summit];
}

function counts(top: Top, awayM: number, ele: number | null): boolean {
    if (awayM <= SUMMIT_RADIUS_M) return true;
    return awayM <= top.radiusM && (ele === null || ele >= top.elevationM - RIM_DEPTH_M);
}

/** Whether standing here climbs the mountain: on its summit, or on the top that hikers use. */
export function isOnSummit({ lat, lon, ele }: Fix, mountain: Mountain): boolean {
    return topsOf(mountain).some((top) =>
        counts(top, metresBetween(lon, lat, top.lon, top.lat), ele)
    );
}

/** A run of a segment's points, so that a top is compared only with the runs that come near it. */
interface Run {
    segment: TrackPoint[];
    first: number;
    end: number;
    /** How many points of the track come before its segment. */
    before: number;
    bounds: LngLatBounds;
}

function runsOf(track: Track): Run[] {
    const runs: Run[] = [];
    let before = 0;
    for (const segment of track) {
        for (let first = 0; first < segment.length; first += RUN_POINTS) {
            const points = segment.slice(first, first + RUN_POINTS).map(lngLatOf);
            runs.push({
                segment,
                first,
                end: first + points.length,
                before,
                bounds: boundsOf(points),
            });
        }
        before += segment.length;
    }
    return runs;
}

/** The point at which the track came nearest, with its place in the track, if that counts. */
function visitTo(top: Top, runs: Run[]) {
    const reachM = top.radiusM + TRUSTED_STEP_M;
    const around = boundsAround(lngLatOf(top), reachM);
    let visit: { awayM: number; order: number; at: number | null } | null = null;
    for (const { segment, first, end, before } of runs.filter(({ bounds }) =>
        boundsOverlap(bounds, around)
    )) {
        for (let i = first; i < end; i++) {
            const point = segment[i];
            const awayM = metresBetween(point.lon, point.lat, top.lon, top.lat);
            if (awayM >= (visit?.awayM ?? reachM)) continue;
            const step = [segment[i - 1], point, segment[i + 1]]
                .filter((other) => other && stepM(point, other) <= TRUSTED_STEP_M)
                .map(lngLatOf);
            if (counts(top, projectOnLine(step, lngLatOf(top)).distanceM, point.ele)) {
                visit = { awayM, order: before + i, at: point.t };
            }
        }
    }
    return visit;
}

export function recordMountainOf(
    { id, name, romaji, elevationM }: Mountain,
    summited: boolean,
    summitAt: number | null = null
): RecordMountain {
    return { mountainId: id, name, romaji, elevationM, summited, summitAt };
}

/** A top that the catalog does not hold, known only by the hiker's name for it. */
export function unlistedMountain(name: string, summited: boolean): RecordMountain {
    return { mountainId: null, name, romaji: null, elevationM: null, summited, summitAt: null };
}

/** Those of `mountains` whose top the track reached, in the order in which it reached them. */
export function summitsPassed(track: Track, mountains: readonly Mountain[]): RecordMountain[] {
    const runs = runsOf(track);
    return mountains
        .flatMap((mountain) => {
            const [visit] = topsOf(mountain).flatMap((top) => visitTo(top, runs) ?? []);
            return visit ? [{ mountain, ...visit }] : [];
        })
        .sort((a, b) => a.order - b.order)
        .map(({ mountain, at }) => recordMountainOf(mountain, true, at));
}
