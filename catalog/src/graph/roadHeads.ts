import type { Network } from '@yamashiori/core/network/network';
import { createSearch } from '@yamashiori/core/network/search';
import type { Snapper } from '@yamashiori/core/network/snap';
import type { Located } from '../gazetteer/site';
import { isFootpath, lengthOf, ROAD_CLASSES, type RoadClass, type Way } from './way';

/**
 * Where a climb may begin: a footpath leaves a road, or a forest road leaves a paved one. A footpath's
 * dead end counts too, with no road, since the sources leave out many gated forest roads.
 */
export interface RoadHead extends Located {
    road: RoadClass;
    /** The drive from a through road, rough roads counting extra; Infinity if there is none. */
    driveM: number;
    roadEnds: boolean;
    /** A dead end with no mapped road within `ROAD_SEARCH_RADIUS_M`. */
    isolated: boolean;
}

const ROAD_SEARCH_RADIUS_M = 300;

const ROUGHNESS: Record<RoadClass, number> = {
    none: Infinity,
    track: 4,
    service: 2,
    minor: 1,
    major: 1,
};

/** Needs all the roads, so it runs before they are thinned out. */
export function findRoadHeads(
    ways: readonly Way[],
    network: Network,
    snapper: Snapper
): RoadHead[] {
    const { arcHead, exits, firstExit } = network;
    const arcCost = new Float64Array(arcHead.length).fill(Infinity);
    for (const { id, road, closed, line } of ways) {
        if (road !== 'none' && !closed)
            arcCost.fill(lengthOf(line) * ROUGHNESS[road], 2 * id, 2 * id + 2);
    }
    const drive = createSearch(network, arcCost);
    drive.run({
        starts: ways
            .filter((way) => way.road === 'major')
            .flatMap(({ id }) => [arcHead[2 * id], arcHead[2 * id + 1]])
            .map((node) => ({ node, cost: 0, minutes: 0 })),
    });

    const heads: RoadHead[] = [];
    for (let node = 0; node < network.nodeCount; node++) {
        const meeting: Way[] = [];
        for (let i = firstExit[node]; i < firstExit[node + 1]; i++)
            meeting.push(ways[exits[i] >> 1]);
        const roads = meeting.filter((way) => way.road !== 'none' && !way.closed);
        const paved = roads.filter((way) => way.kind === 'paved');
        const turnsRough = paved.length > 0 && paved.length < roads.length;
        const leavesOnFoot = meeting.some(isFootpath) && (roads.length > 0 || meeting.length === 1);
        if (!turnsRough && !leavesOnFoot) continue;
        const { line } = meeting[0];
        const [lon, lat] = line[exits[firstExit[node]] & 1 ? line.length - 1 : 0];
        heads.push({
            lon,
            lat,
            road: ROAD_CLASSES[Math.max(0, ...roads.map((way) => ROAD_CLASSES.indexOf(way.road)))],
            driveM: drive.cost[node],
            roadEnds: (paved.length || roads.length) === 1,
            isolated:
                roads.length === 0 &&
                !snapper.nearest(
                    [lon, lat],
                    ROAD_SEARCH_RADIUS_M,
                    ({ id }) => ways[id].road !== 'none'
                ),
        });
    }
    return heads;
}
