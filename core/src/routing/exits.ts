import type { TrailSegment } from '../catalog/model';
import type { Landmark } from '../course/landmark';
import type { CheckpointKind } from '../course/model';
import { lngLatOf } from '../geo/point';
import type { Route } from '../network/leg';
import type { Reach } from '../network/router';
import type { Snap } from '../network/snap';
import { inJapan, MINUTE_MS } from '../time/japanTime';
import type { Area } from './area';
import { pointFinder } from './pointFinder';
import { footingsAt } from './ways';

/** A place where a hike can end, and its point on the trails. */
interface Exit {
    landmark: Landmark;
    spot: Snap;
    /** People are known to arrive here. Other trailheads may lie far up a gated road. */
    served: boolean;
    /** The hiker's own course, or a standard one, starts or ends here. */
    usual: boolean;
    /** The only transport here is a ropeway or lift. */
    needsRopeway: boolean;
    hasHut: boolean;
    /** The estimated descent that remains from an exit that is not served. */
    aboveValleyM: number;
}

export interface WayOut extends Exit {
    route: Route;
}

const GROUND_TRANSPORT: readonly CheckpointKind[] = ['station', 'bus', 'parking'];
const EXIT_RADIUS_M = 100;
export const SERVED_WITHIN_M = 300;
const BESIDE_M = 150;
/**
 * Some "trailheads" are only where a route leaves a mountain hut. A hut beside one and the lack of
 * a road are each a doubt. By the number of doubts, the valley is reckoned to lie at this height.
 */
const VALLEY_M = [Infinity, 1300, 800];
const DESCENT_MIN_PER_M = 0.4;
/**
 * An unconfirmed exit is taken only if every confirmed one is this much further. The higher a road
 * end lies, the longer the gated road below it may be.
 */
const UNCONFIRMED_PENALTY = { minutes: 120, minutesPerHeightM: 0.25 };
/** A taxi or an ambulance can reach a public road, unless it has a gate that is not mapped. */
const PUBLIC_ROAD_PENALTY_FACTOR = 0.5;
/** A place that can be named to a taxi or the police is worth a few more steps. */
const UNNAMED_PENALTY_MIN = 5;
/** A hiker who arrives outside these hours, Japan time, would wait for the ropeway overnight. */
const ROPEWAY_HOURS = { from: 5, until: 17 };

const isRoad = ({ kind }: TrailSegment) => kind === 'paved' || kind === 'forest_road';

type PlaceIds = readonly (string | null)[];

/**
 * `ownIds` are the ends of the hiker's own route. One that is neither a trailhead nor in `usualIds`
 * may be a hut or a junction on a ridge, so it is an exit only in a valley.
 */
export function exitsOf(area: Area, usualIds: PlaceIds = [], ownIds: PlaceIds = []): Exit[] {
    const listLandmarks = (...kinds: CheckpointKind[]) =>
        area.landmarks.filter(({ kind }) => kinds.includes(kind));
    const transport = listLandmarks(...GROUND_TRANSPORT);
    const ropeways = listLandmarks('ropeway');
    const hutsNear = pointFinder(listLandmarks('hut').map(lngLatOf));
    const transportNear = pointFinder(transport.map(lngLatOf));
    const ropewaysNear = pointFinder(ropeways.map(lngLatOf));
    const isAmong = (ids: PlaceIds, { placeId }: Landmark) => ids.some((id) => id === placeId);
    const trailheads = area.landmarks.filter(
        (landmark) => landmark.kind === 'trailhead' || isAmong(ownIds, landmark)
    );
    return [...trailheads, ...ropeways, ...transport].flatMap((landmark) => {
        const point = lngLatOf(landmark);
        const [spot] = footingsAt(area, point, EXIT_RADIUS_M);
        if (!spot) return [];
        const usual = isAmong(ownIds, landmark) || isAmong(usualIds, landmark);
        const hasTransport = transportNear(point, SERVED_WITHIN_M).length > 0;
        const needsRopeway = !hasTransport && ropewaysNear(point, SERVED_WITHIN_M).length > 0;
        const hasHut = hutsNear(spot.position, BESIDE_M).length > 0;
        const exit = { landmark, spot, usual, needsRopeway, hasHut, served: true, aboveValleyM: 0 };
        if (hasTransport || needsRopeway) return exit;
        const roadless =
            !landmark.onPublicRoad && !area.snapper.nearest(spot.position, BESIDE_M, isRoad);
        const isTrailhead = landmark.kind === 'trailhead';
        const mayBeOnRidge = hasHut || !isTrailhead;
        const valleyM = VALLEY_M[Number(mayBeOnRidge) + Number(roadless)];
        const aboveValleyM = Math.max((spot.position[2] ?? 0) - valleyM, 0);
        if (!isTrailhead && !isAmong(usualIds, landmark) && aboveValleyM > 0) return [];
        if (usual && !(mayBeOnRidge && roadless && aboveValleyM > 0)) return exit;
        return { ...exit, served: false, aboveValleyM };
    });
}

/** A ropeway that no standard course uses may be a ski lift or a ruin. */
function isConfirmed(exit: Exit, arrivalAt: number | null): boolean {
    if (!exit.needsRopeway) return exit.served;
    if (!exit.usual) return false;
    if (arrivalAt === null || exit.hasHut) return true;
    const hour = inJapan(arrivalAt).hour();
    return hour >= ROPEWAY_HOURS.from && hour < ROPEWAY_HOURS.until;
}

function getPenaltyMinutes(exit: Exit, arrivalAt: number | null): number {
    if (isConfirmed(exit, arrivalAt)) return exit.landmark.name === null ? UNNAMED_PENALTY_MIN : 0;
    const { minutes, minutesPerHeightM } = UNCONFIRMED_PENALTY;
    const heightM = exit.spot.position[2] ?? 0;
    const factor = exit.landmark.onPublicRoad ? PUBLIC_ROAD_PENALTY_FACTOR : 1;
    return factor * (minutes + minutesPerHeightM * heightM) + DESCENT_MIN_PER_M * exit.aboveValleyM;
}

/**
 * The exit with the least expert ground on the way and, of those, the quickest that people can
 * leave from. With a null `departureAt`, ropeways are assumed to be running.
 */
export function bestWayOut(
    reach: Reach,
    exits: readonly Exit[],
    departureAt: number | null = null
): (WayOut & { penaltyMinutes: number }) | null {
    let best: (Exit & { penaltyMinutes: number }) | null = null;
    let minCost = Infinity;
    for (const exit of exits) {
        const walkCost = reach.cost(exit.spot) ?? Infinity;
        if (walkCost >= minCost) continue;
        const walkMs = (reach.minutes(exit.spot) ?? 0) * MINUTE_MS;
        const arrivalAt = departureAt === null ? null : departureAt + walkMs;
        const penaltyMinutes = getPenaltyMinutes(exit, arrivalAt);
        if (walkCost + penaltyMinutes >= minCost) continue;
        best = { ...exit, penaltyMinutes };
        minCost = walkCost + penaltyMinutes;
    }
    const route = best && reach.route(best.spot);
    return best && route && { ...best, route };
}
