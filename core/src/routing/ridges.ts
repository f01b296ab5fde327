import type { Checkpoint, Course } from '../course/model';
import { minutesOver, type Route, type TrailSpot } from '../network/leg';
import type { Network } from '../network/network';
import { avoidExpert, createRouter, type Router, type Weighting } from '../network/router';
import type { Area } from './area';

/** Expert ground that the hiker has chosen is still left by its nearer end, within reason. */
const CHOSEN_EXPERT_WEIGHT = 2;
/** Ordinary trails that take longer than this to walk lead somewhere. */
const PATCH_MIN = 30;

/** A hiker who is a fifth of the way along a ridge means to cross it. */
const MOST_TIMES_THE_LEAST = 4;

/** Expert ground, by its names. */
export type Ridges = (string | null)[];

export const isExpert = (route: Route) => route.legs.some((leg) => leg.segment.expert);

/** The expert ridges that a spot lies on, or that are the only ways off its patch of ordinary trail. */
function ridgesAround(network: Network, { segment, at }: TrailSpot): Ridges {
    const { segments, arcHead, arcMinutes, firstExit, exits } = network;
    const along = 2 * network.segmentIndex.get(segment.id)!;
    const own = segment.expert ? [segment.hazardName] : [];
    const nodes = new Set<number>();
    if (!segment.expert || at === 0) nodes.add(arcHead[along + 1]);
    if (!segment.expert || at === segment.line.length - 1) nodes.add(arcHead[along]);
    const ridges = [...own];
    let minutes = 0;
    for (const node of nodes) {
        for (const arc of exits.subarray(firstExit[node], firstExit[node + 1])) {
            const { closed, expert, hazardName } = segments[arc >> 1];
            if (closed) continue;
            if (expert) ridges.push(hazardName);
            else if ((minutes += arcMinutes[arc] / 2) > PATCH_MIN) return own;
            else nodes.add(arcHead[arc]);
        }
    }
    return ridges;
}

/**
 * An end on an expert ridge, or ringed by such ridges, shows that the hiker means to be there. They
 * are then followed, where a few steps of them would otherwise be saved by a day in the valley.
 */
export function routerFor(area: Area, ends: readonly TrailSpot[], planned: Ridges = []): Router {
    const chosen = [...planned, ...ends.flatMap((end) => ridgesAround(area.network(), end))];
    if (chosen.length === 0) return area.router();
    const getWeight: Weighting = (segment) =>
        segment.expert && chosen.includes(segment.hazardName)
            ? CHOSEN_EXPERT_WEIGHT
            : avoidExpert(segment);
    return createRouter(area.network(), getWeight, area.contraflowWeight);
}

/** The ridges that a course takes to a checkpoint from the one before. */
export function ridgesBefore(
    { checkpoints, stretches }: Course,
    { lineIndex }: Checkpoint
): Ridges {
    const before = checkpoints.filter((other) => other.lineIndex < lineIndex).pop()?.lineIndex ?? 0;
    return stretches
        .filter(
            ({ expert, fromIndex, toIndex }) => expert && toIndex > before && fromIndex < lineIndex
        )
        .map(({ hazardName }) => hazardName);
}

const expertMinutes = ({ legs }: Route) => minutesOver(legs.filter((leg) => leg.segment.expert));

/**
 * What `search` finds with the least expert ground or, where some cannot be avoided, by the ridges
 * at its ends. A few steps onto a ridge are no reason to cross all of it.
 */
export function withinReason<Found extends { route: Route }>(
    area: Area,
    ends: readonly TrailSpot[],
    search: (router: Router) => Found | null
): Found | null {
    const safest = search(area.router());
    if (!safest || !isExpert(safest.route)) return safest;
    const direct = search(routerFor(area, ends)) ?? safest;
    const mostMinutes = MOST_TIMES_THE_LEAST * expertMinutes(safest.route);
    return expertMinutes(direct.route) <= mostMinutes ? direct : safest;
}
