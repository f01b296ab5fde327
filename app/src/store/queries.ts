import { freeze } from '@reduxjs/toolkit';
import { createApi, fakeBaseQuery, type EndpointBuilder } from '@reduxjs/toolkit/query/react';
import type { Services } from '../services/createServices';
import { TOPICS, type Topic } from '../storage/events';

const baseQuery = fakeBaseQuery<unknown>();

/** The cache of what screens read from the services. Each `*.queries.ts` adds its endpoints. */
export const queries = createApi({
    reducerPath: 'queries',
    baseQuery,
    tagTypes: TOPICS,
    // The default waits until no query is pending, so a slow forecast would freeze every screen.
    invalidationBehavior: 'immediately',
    endpoints: () => ({}),
});

/** An endpoint that calls a service, and calls it again whenever one of `topics` changes. */
export function serviceQuery<Result, Argument = void>(
    build: EndpointBuilder<typeof baseQuery, Topic, 'queries'>,
    topics: Topic[],
    read: (services: Services, argument: Argument) => Promise<Result>
) {
    return build.query<NoInfer<Result>, NoInfer<Argument>>({
        providesTags: topics,
        queryFn: (argument, { extra }) =>
            read(extra as Services, argument).then(
                // Immer skips a frozen root. Otherwise it would freeze every vertex of a line.
                (data) => ({ data: freeze(data) }),
                (error: unknown) => ({ error })
            ),
    });
}
