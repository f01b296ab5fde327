import type { PeakFilter } from '../services/media/peaks.service';
import { queries, serviceQuery } from './queries';

export const {
    usePersonalPaceQuery,
    useStatsQuery,
    useCompletionQuery,
    usePeaksQuery,
    usePeakQuery,
    usePeakDotsQuery,
} = queries.injectEndpoints({
    endpoints: (build) => ({
        personalPace: serviceQuery(build, ['records'], ({ stats }) => stats.personalPace()),
        stats: serviceQuery(build, ['records'], ({ stats }) => stats.overview()),
        completion: serviceQuery(build, ['records'], ({ peaks }) => peaks.completion()),
        peaks: serviceQuery(
            build,
            ['records'],
            ({ peaks }, { limit, ...filter }: PeakFilter & { limit: number }) =>
                peaks.list(filter, limit)
        ),
        peak: serviceQuery(build, ['records'], ({ peaks }, id: string) => peaks.peak(id)),
        peakDots: serviceQuery(build, ['records'], ({ peaks }, filter: PeakFilter) =>
            peaks.onMap(filter)
        ),
    }),
});
