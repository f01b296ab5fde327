import type { CheckpointKind, Course } from '@yamashiori/core/course/model';
import type { LngLat } from '@yamashiori/core/geo/point';
import { queries, serviceQuery } from './queries';

interface PlaceSearch {
    text: string;
    near?: LngLat;
    /** What to suggest round `near` while no text is typed. */
    suggest?: readonly CheckpointKind[];
}

export const { useDescentsQuery, usePlaceSearchQuery } = queries.injectEndpoints({
    endpoints: (build) => ({
        descents: serviceQuery(build, [], ({ routing }, course: Course) =>
            routing.descents(course)
        ),
        placeSearch: serviceQuery(
            build,
            [],
            async ({ places }, { text, near, suggest = [] }: PlaceSearch) => {
                if (text !== '') return places.search(text, near);
                return near ? places.nearby(near, suggest) : [];
            }
        ),
    }),
});
