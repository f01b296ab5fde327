import { lngLatOf } from '@yamashiori/core/geo/point';
import { buildNetwork } from '@yamashiori/core/network/network';
import { createSnapper } from '@yamashiori/core/network/snap';
import { sumOf } from '../collections';
import type { Located } from '../gazetteer/site';
import type { TrailSources } from '../sources/trails';
import { joinChains } from './chains';
import { componentsOf } from './components';
import { finishShape, layOnTerrain } from './heights';
import { mendWays, type MendOptions } from './mend';
import { findRoadHeads, type RoadHead } from './roadHeads';
import { withRoadLinks } from './roadLinks';
import { isFootpath, lengthOf, numberWays, pointKey, type Way } from './way';

/** Footpaths that come to less than this are stairs and crossings, and count as roads do. */
const LEAST_TRAIL_M = 250;
const BESIDE_M = 200;
/** Courses are sought over more roads than the catalog keeps, since some walk a long way in. */
const LINK_M = 4000;

/** A summit or a place of arrival, and the longest road to it that is worth keeping. */
export interface Goal extends Located {
    roadM: number;
}

export interface PreparedWays {
    ways: Way[];
    heads: RoadHead[];
}

export function trailsAmong(ways: readonly Way[]): Way[] {
    return componentsOf(ways.filter(isFootpath))
        .filter((paths) => sumOf(paths, ({ line }) => lengthOf(line)) >= LEAST_TRAIL_M)
        .flat();
}

/** One mended graph with heights: the footpaths, and the roads that lead to them or to `goals`. */
export async function prepareWays(
    { osmWays, gsiWays }: TrailSources,
    goals: readonly Goal[],
    tileDirectory: string,
    mendOptions: MendOptions
): Promise<PreparedWays> {
    const all = mendWays(osmWays, gsiWays, mendOptions);
    numberWays(all);
    const network = buildNetwork(all);
    const snapper = createSnapper(all);
    const kept = withRoadLinks(network, {
        trails: trailsAmong(all),
        linkM: LINK_M,
        targets: goals.flatMap((goal) => {
            const snap = snapper.nearest(lngLatOf(goal), BESIDE_M);
            return snap ? { wayId: snap.segment.id, withinM: goal.roadM } : [];
        }),
    });
    const ways = all.filter((way) => kept.has(way.id));
    const unpavedEnds = new Set(
        ways.flatMap(({ kind, line }) =>
            kind === 'paved' ? [] : [line[0], line[line.length - 1]].map(pointKey)
        )
    );
    const heads = findRoadHeads(all, network, snapper).filter((head) =>
        unpavedEnds.has(pointKey(lngLatOf(head)))
    );
    const laid = await layOnTerrain(ways, tileDirectory);
    const headKeys = new Set(heads.map((head) => pointKey(lngLatOf(head))));
    return { ways: joinChains(laid, headKeys).map(finishShape), heads };
}
