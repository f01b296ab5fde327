import type { TrailSegment } from '../catalog/model';
import type { Landmark } from '../course/landmark';
import type { CheckpointKind } from '../course/model';
import { distanceM, lngLatOf, type Position } from '../geo/point';
import { lineOfLeg, positionOfSpot, type Route, type TrailSpot } from '../network/leg';
import type { Reach } from '../network/router';
import type { Area } from './area';
import { pointFinder } from './pointFinder';
import { footingsAt } from './ways';

/** A place where a hike can end, and its point on the trails. */
export interface Exit {
    landmark: Landmark;
    spot: TrailSpot;
    /** Cars, buses or trains come here. Other trailheads may lie far up a gated road. */
    served: boolean;
    /** The hiker's own course, or one of the mountain's listed ones, starts or ends here. */
    usual: boolean;
    /** The walk that is reckoned to remain from here to transport. */
    minutesBeyond: number;
}

export interface WayOut extends Exit {
    route: Route;
}

const TRANSPORT: readonly CheckpointKind[] = ['station', 'ropeway', 'bus', 'parking'];
const EXIT_RADIUS_M = 100;
const SERVED_WITHIN_M = 300;
/** The walk that is reckoned to remain from a trailhead that nothing is known to serve. */
const ROAD_WALK_MIN = 90;
const BESIDE_M = 150;
/**
 * Some "trailheads" are only where a route leaves a mountain hut. A hut beside one and the lack of
 * a road are each a doubt. By the number of doubts, the valley is reckoned to lie at this height.
 */
const VALLEY_M = [Infinity, 1300, 800];
const DESCENT_MIN_PER_M = 0.4;
const VALLEY_RISE_M = 100;
/** A place that can be named to a taxi or the police is worth a few more steps. */
const NAME_WORTH_MIN = 5;

const isRoad = ({ kind }: TrailSegment) => kind === 'paved' || kind === 'forest_road';

export function exitsOf(area: Area, usualIds: readonly (string | null)[] = []): Exit[] {
    const transport = area.landmarks.filter(({ kind }) => TRANSPORT.includes(kind));
    const trailheads = area.landmarks.filter(({ kind }) => kind === 'trailhead');
    const hutsNear = pointFinder(area.landmarks.filter(({ kind }) => kind === 'hut').map(lngLatOf));
    const transportNear = pointFinder(transport.map(lngLatOf));
    return [...trailheads, ...transport].flatMap((landmark) => {
        const [spot] = footingsAt(area, lngLatOf(landmark), EXIT_RADIUS_M);
        if (!spot) return [];
        const usual = usualIds.some((id) => id === landmark.placeId);
        const exit = { landmark, spot, usual, served: true, minutesBeyond: 0 };
        if (landmark.kind !== 'trailhead') return exit;
        if (transportNear(lngLatOf(landmark), SERVED_WITHIN_M).length > 0) return exit;
        const atHut = hutsNear(spot.position, BESIDE_M).length > 0;
        const roadless = !area.snapper.nearest(spot.position, BESIDE_M, isRoad);
        const valleyM = VALLEY_M[Number(atHut) + Number(roadless)];
        const aboveM = Math.max((spot.position[2] ?? 0) - valleyM, 0);
        if (usual && !(atHut && roadless && aboveM > 0)) return exit;
        return {
            ...exit,
            served: false,
            minutesBeyond: ROAD_WALK_MIN + aboveM * DESCENT_MIN_PER_M,
        };
    });
}

function cheapestOf(reach: Reach, exits: readonly Exit[]): WayOut | null {
    let best: Exit | null = null;
    let leastCost = Infinity;
    for (const exit of exits) {
        const nameless = exit.landmark.name === null ? NAME_WORTH_MIN : 0;
        const cost = (reach.cost(exit.spot) ?? Infinity) + exit.minutesBeyond + nameless;
        if (cost < leastCost) [best, leastCost] = [exit, cost];
    }
    const route = best && reach.route(best.spot);
    return best && route && { ...best, route };
}

/** Whether a way comes by an exit, and from there only goes on down the valley. */
function goesOnFrom({ route }: WayOut, exit: Exit): boolean {
    const place = positionOfSpot(exit.spot);
    const isBeside = (point: Position) => distanceM(point, place) < SERVED_WITHIN_M;
    const passing = route.legs.findIndex((leg) => lineOfLeg(leg).some(isBeside));
    const onward = route.legs.slice(passing);
    if (passing < 0 || onward.some(({ segment }) => segment.expert)) return false;
    const line = onward.flatMap(lineOfLeg);
    const highestM = (place[2] ?? 0) + VALLEY_RISE_M;
    return line.slice(line.findIndex(isBeside)).every((point) => (point[2] ?? 0) <= highestM);
}

/**
 * The exit with the least expert ground on the way and, of those, the quickest to transport. It does
 * not stop at a gated road if the way to transport leads on from there.
 */
export function bestWayOut(reach: Reach, exits: readonly Exit[]): WayOut | null {
    const best = cheapestOf(reach, exits);
    if (!best || best.served) return best;
    const served = cheapestOf(
        reach,
        exits.filter((exit) => exit.served)
    );
    return served && goesOnFrom(served, best) ? served : best;
}
