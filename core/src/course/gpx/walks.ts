import type { Gpx, Waypoint } from '../../formats/gpx/model';
import { hikesOfTracks } from '../../formats/hikesOfTracks';
import { distancesAlong, stepM } from '../../track/lines';
import type { Track, TrackPoint } from '../../track/model';
import { walkedParts } from '../../track/rides';

/** One walk of a GPX file. */
export interface Walk {
    name: string | null;
    /** All of it, as the logbook would measure it. */
    track: Track;
    /** What is left when it is cut at every ride and wide gap. Each can be followed as it is. */
    parts: Track[];
    waypoints: Waypoint[];
}

/** A recording that was paused and resumed within this distance is one unbroken walk. */
const PAUSE_M = 150;
/** A piece this short beside a real walk is the platform of a ropeway, or a stray fix. */
const SCRAP = { lengthM: 500, share: 0.1 };
const LEAST_WALK_M = 1;

const lastOf = <Item>(items: Item[]) => items[items.length - 1];

const lengthOf = (track: Track) =>
    track.reduce((sum, segment) => sum + distancesAlong(segment)[segment.length - 1], 0);

function partsOf(track: Track): Track[] {
    const parts: Track[] = [];
    let end: TrackPoint | null = null;
    for (const segment of walkedParts(track)) {
        if (end && stepM(end, segment[0]) <= PAUSE_M) lastOf(parts).push(segment);
        else parts.push([segment]);
        end = lastOf(segment);
    }
    const lengthsM = parts.map(lengthOf);
    const longestM = lengthsM.reduce((most, lengthM) => Math.max(most, lengthM), 0);
    const leastM = Math.max(LEAST_WALK_M, Math.min(SCRAP.lengthM, longestM * SCRAP.share));
    return parts.filter((_, index) => lengthsM[index] >= leastM);
}

/** Planners number their route points, and a number tells a hiker nothing. */
const hasRealName = ({ name }: Waypoint) => name !== null && !/^[A-Za-z]{0,4}[\d\s_-]+$/.test(name);

/** The file's tracks and then its routes, without those that go nowhere. */
export function walksIn({ name, tracks, routes, waypoints }: Gpx): Walk[] {
    const recorded = hikesOfTracks(tracks, name).map(({ facts, track }) => ({
        name: facts.name ?? null,
        track,
        waypoints,
    }));
    const drawn = routes.map((route) => ({
        name: route.name ?? name,
        track: [route.points],
        waypoints: waypoints.concat(route.points.filter(hasRealName)),
    }));
    return [...recorded, ...drawn]
        .map((walk) => ({ ...walk, parts: partsOf(walk.track) }))
        .filter(({ parts }) => parts.length > 0);
}
