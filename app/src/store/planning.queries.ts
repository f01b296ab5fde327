import type { Course } from '@yamashiori/core/course/model';
import { queries, serviceQuery } from './queries';

/** Tells courses apart in the cache without writing out their lines. */
const byCourse = {
    serializeQueryArgs: ({ queryArgs: { id, distanceM, line } }: { queryArgs: Course }) => ({
        course: [id, distanceM, line.length, line[0]].join(),
    }),
};

export const {
    useDraftPlanQuery,
    useKeptPlansQuery,
    useSavedPlansQuery,
    useRouteHazardsQuery,
    useEscapeRoutesQuery,
    useNoticeDetailsQuery,
} = queries.injectEndpoints({
    endpoints: (build) => ({
        draftPlan: serviceQuery(build, ['draftPlan', 'plans'], ({ draftPlan }) =>
            draftPlan.current()
        ),
        keptPlans: serviceQuery(build, ['plans'], ({ draftPlan }) => draftPlan.kept()),
        savedPlans: serviceQuery(build, ['plans'], async ({ plans, limits }) => ({
            plans: await plans.list(),
            limit: (await limits.current()).plans,
        })),
        // The form holds what is typed, so this is read afresh each time that it opens.
        noticeDetails: {
            ...serviceQuery(build, [], ({ climbingNotice }, courseId: string) =>
                climbingNotice.details(courseId)
            ),
            keepUnusedDataFor: 0,
        },
        escapeRoutes: {
            ...serviceQuery(build, [], ({ routing }, course: Course) =>
                routing.escapeRoutes(course)
            ),
            ...byCourse,
        },
        routeHazards: {
            ...serviceQuery(build, [], ({ planChecks }, course: Course) =>
                planChecks.hazards(course)
            ),
            ...byCourse,
        },
    }),
});
