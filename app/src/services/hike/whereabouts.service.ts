import { boundsAround } from '@yamashiori/core/geo/bounds';
import { bearingDeg, distanceM, lngLatOf, type LngLat } from '@yamashiori/core/geo/point';
import type { Base } from '../base';

const REACHES_M = [2000, 15_000];

export function createWhereaboutsService({ catalog }: Base) {
    return {
        /** The nearest named place, with the bearing from it to the point, as rescuers want it. */
        async nearestName(point: LngLat) {
            for (const reachM of REACHES_M) {
                const bounds = boundsAround(point, reachM);
                const [nearest] = [
                    ...(await catalog.mountainsIn(bounds)),
                    ...(await catalog.placesIn(bounds)),
                ]
                    .flatMap(({ name, reading, ...spot }) => {
                        const from = lngLatOf(spot);
                        const awayM = distanceM(from, point);
                        if (name === null || awayM > reachM) return [];
                        return [{ name, reading, awayM, bearingDeg: bearingDeg(from, point) }];
                    })
                    .sort((a, b) => a.awayM - b.awayM);
                if (nearest) return nearest;
            }
            return null;
        },
    };
}
