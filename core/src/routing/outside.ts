import { STANDARD_PACE } from '../course/walkingTime';
import { containsPoint, type LngLatBounds } from '../geo/bounds';
import { distanceM, type LngLat } from '../geo/point';
import { positionOfSpot, type TrailSpot } from '../network/leg';
import type { Reach } from '../network/router';
import type { Area } from './area';

const LEAST_MIN_PER_M = Math.min(STANDARD_PACE.pathKm, STANDARD_PACE.roadKm) / 1000;

/** The junctions beyond the box that are in reach. Only at these can the area lack a trail. */
function rimOf(area: Area, [west, south, east, north]: LngLatBounds, reach: Reach) {
    const rim: { point: LngLat; cost: number }[] = [];
    for (const segment of area.network().segments) {
        const last = segment.line.length - 1;
        for (let at = 0; at <= last; at += last) {
            const point = segment.line[at];
            if (point[0] > west && point[0] < east && point[1] > south && point[1] < north)
                continue;
            const cost = reach.cost({ segment, at });
            if (cost !== null) rim.push({ point, cost });
        }
    }
    return rim;
}

/** A lower bound on the walking time between `spot` and the nearest edge of `box`. */
function getMinMinutesToEdge(box: LngLatBounds, spot: TrailSpot): number {
    const position = positionOfSpot(spot);
    if (!containsPoint(box, position)) return 0;
    const [lon, lat] = position;
    const [west, south, east, north] = box;
    const edgeDistanceM = Math.min(
        distanceM(position, [west, lat]),
        distanceM(position, [east, lat]),
        distanceM(position, [lon, south]),
        distanceM(position, [lon, north])
    );
    return edgeDistanceM * LEAST_MIN_PER_M;
}

/**
 * Whether, within `minutes` on ordinary trails, a walk could leave the box that the area was loaded
 * for and, if it has an end, come back to it. If not, a wider area holds nothing quicker.
 */
export function mayLeave(
    area: Area,
    box: LngLatBounds,
    minutes: number,
    from: TrailSpot,
    to?: TrailSpot
): boolean {
    const minMinutesBack = to ? getMinMinutesToEdge(box, to) : 0;
    if (getMinMinutesToEdge(box, from) + minMinutesBack > minutes) return false;
    const out = rimOf(area, box, area.router().reachFrom(from, minutes));
    if (!to || out.length === 0) return out.length > 0;
    return rimOf(area, box, area.router().reachTo(to, minutes)).some((back) =>
        out.some(
            ({ point, cost }) =>
                cost + back.cost < minutes &&
                cost + back.cost + distanceM(point, back.point) * LEAST_MIN_PER_M < minutes
        )
    );
}

/** Whether a spot is on a fragment of trail that lies wholly within the box. */
export function isCutOff(area: Area, box: LngLatBounds, spot: TrailSpot): boolean {
    const { reachFrom, reachTo } = area.router();
    return [reachFrom, reachTo].every(
        (reach) => rimOf(area, box, reach(spot, Infinity)).length === 0
    );
}
