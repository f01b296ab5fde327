import type { Mountain } from '@yamashiori/core/catalog/model';
import { isReady } from '@yamashiori/core/tiles/area';
import { queries, serviceQuery } from './queries';

const MOST_MATCHES = 25;

export const {
    useMapOverviewQuery,
    useMappableMountainsQuery,
    useReadyAreasQuery,
    useMountainAreasQuery,
} = queries.injectEndpoints({
    endpoints: (build) => ({
        mapOverview: serviceQuery(build, ['mapAreas', 'entitlement'], ({ maps }) =>
            maps.overview()
        ),
        readyAreas: serviceQuery(build, ['mapAreas'], async ({ maps }) =>
            (await maps.areas()).filter(isReady)
        ),
        mappableMountains: serviceQuery(build, [], ({ catalog }, text: string) =>
            catalog.searchMountains(text, MOST_MATCHES)
        ),
        mountainAreas: serviceQuery(build, [], ({ mountainAreas }, mountain: Mountain) =>
            mountainAreas.of(mountain)
        ),
    }),
});
