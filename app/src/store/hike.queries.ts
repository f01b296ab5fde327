import type { LngLat } from '@yamashiori/core/geo/point';
import { queries, serviceQuery } from './queries';

export const { useHikeQuery, useAccessQuery, useBatteryQuery, useMemosQuery, useNearestNameQuery } =
    queries.injectEndpoints({
        endpoints: (build) => ({
            hike: serviceQuery(build, ['hike'], ({ hike }) => hike.view()),
            access: serviceQuery(build, ['permissions'], ({ access }) => access.read()),
            battery: serviceQuery(build, ['permissions'], async ({ adapters: { battery } }) => ({
                ...(await battery.read()),
                restricted: await battery.isRestricted(),
            })),
            memos: serviceQuery(build, ['memos'], async ({ memos }, recordId: string) => ({
                saved: await memos.ofRecord(recordId),
                recordingSince: memos.recordingSince(),
            })),
            nearestName: serviceQuery(build, [], ({ whereabouts }, point: LngLat) =>
                whereabouts.nearestName(point)
            ),
        }),
    });
