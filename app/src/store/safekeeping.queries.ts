import { queries, serviceQuery } from './queries';

export const {
    useIsProQuery,
    useProPriceQuery,
    useSyncAllowedQuery,
    useSyncStatusQuery,
    useLastBackupAtQuery,
    useUnreadableCountQuery,
} = queries.injectEndpoints({
    endpoints: (build) => ({
        isPro: serviceQuery(build, ['entitlement'], ({ pro }) => pro.isOwned()),
        proPrice: serviceQuery(build, [], ({ pro }) => pro.price()),
        syncAllowed: serviceQuery(
            build,
            ['entitlement'],
            async ({ limits }) => (await limits.current()).sync
        ),
        syncStatus: serviceQuery(build, ['sync', 'settings'], ({ sync }) => sync.status()),
        lastBackupAt: serviceQuery(build, ['settings'], ({ backup }) => backup.lastOfferedAt()),
        unreadableCount: serviceQuery(build, ['unreadable'], ({ unreadable }) =>
            unreadable.count()
        ),
    }),
});
