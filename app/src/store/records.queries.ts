import { queries, serviceQuery } from './queries';

export const {
    useRecordQuery,
    useRecordPageQuery,
    useRecordTrackQuery,
    useSuggestedMountainsQuery,
} = queries.injectEndpoints({
    endpoints: (build) => ({
        record: serviceQuery(build, ['records'], ({ records }, id: string) => records.get(id)),
        recordPage: serviceQuery(
            build,
            ['records', 'entitlement'],
            ({ recordList }, wanted: { query: string; count: number }) => recordList.page(wanted)
        ),
        suggestedMountains: serviceQuery(
            build,
            [],
            ({ recordEdits }, wanted: { name: string; recordId?: string }) =>
                recordEdits.suggestedMountains(wanted)
        ),
        // Behind a function, so that the cache neither freezes nor compares every point.
        recordTrack: serviceQuery(build, ['records'], async ({ records }, id: string) => {
            const track = await records.track(id);
            return { read: () => track };
        }),
    }),
});
