import type { Mountain } from '@yamashiori/core/catalog/model';
import { queries, serviceQuery } from './queries';

const { useCachedOutlookQuery, useLatestOutlookQuery } = queries.injectEndpoints({
    endpoints: (build) => ({
        cachedOutlook: serviceQuery(build, [], ({ weather }, mountain: Mountain) =>
            weather.cached(mountain)
        ),
        latestOutlook: serviceQuery(build, ['today'], ({ weather }, mountain: Mountain) =>
            weather.latest(mountain)
        ),
    }),
});

/** What is known at once, and then the server's answer. */
export function useOutlook(mountain: Mountain) {
    const options = { refetchOnMountOrArgChange: true };
    const cached = useCachedOutlookQuery(mountain, options);
    const latest = useLatestOutlookQuery(mountain, options);
    return {
        outlook: latest.currentData ?? cached.currentData,
        asking: latest.isFetching,
        query: latest,
    };
}
