import type { Mountain } from '@yamashiori/core/catalog/model';
import { queries, serviceQuery } from './queries';

export const {
    useCatalogInfoQuery,
    useMountainQuery,
    useMountainSearchQuery,

    useCoursesQuery,
    useCourseQuery,
    useShelfQuery,
    useShowpieceQuery,
    usePrefetch: useCatalogPrefetch,
} = queries.injectEndpoints({
    endpoints: (build) => ({
        catalogInfo: serviceQuery(build, [], ({ catalog }) => catalog.info()),
        mountain: serviceQuery(build, [], ({ catalog }, id: string) => catalog.mountain(id)),
        mountainSearch: serviceQuery(build, [], ({ browse }, text: string) => browse.search(text)),
        shelf: serviceQuery(build, [], ({ browse }, listId: string) => browse.shelf(listId)),
        showpiece: serviceQuery(build, [], ({ browse }, mountain: Mountain) =>
            browse.showpiece(mountain)
        ),

        courses: serviceQuery(build, [], ({ catalog }, mountainId: string) =>
            catalog.coursesOf(mountainId)
        ),
        course: serviceQuery(build, [], ({ catalog }, id: string) => catalog.course(id)),
    }),
});
