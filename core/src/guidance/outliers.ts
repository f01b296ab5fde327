import { z } from 'zod';
import { fixSchema, metresApart, type Fix } from './fix';

/** Rejects position spikes, which a receiver in a gorge or under a cliff reports as accurate. */
export const outlierFilterSchema = z.object({
    acceptedFix: fixSchema.nullable(),
    /** Consecutive fixes that exceeded walking speed. */
    fastFixCount: z.number(),
});
type OutlierFilter = z.infer<typeof outlierFilterSchema>;

export const INITIAL_OUTLIER_FILTER: OutlierFilter = { acceptedFix: null, fastFixCount: 0 };

const MAX_WALKING_MPS = 2.5;
const POSITION_TOLERANCE_M = 20;
/** A longer run of fast fixes is real movement, such as a ride. */
const MAX_OUTLIER_COUNT = 2;

/** `fix` is accepted if it is the `acceptedFix` of the result. */
export function filterOutlier(filter: OutlierFilter, fix: Fix): OutlierFilter {
    const previous = filter.acceptedFix ?? fix;
    const elapsedS = Math.abs(fix.at - previous.at) / 1000;
    const maxDistanceM = POSITION_TOLERANCE_M + MAX_WALKING_MPS * elapsedS;
    const fastFixCount = metresApart(previous, fix) > maxDistanceM ? filter.fastFixCount + 1 : 0;
    const isOutlier = fastFixCount > 0 && fastFixCount <= MAX_OUTLIER_COUNT;
    return { acceptedFix: isOutlier ? previous : fix, fastFixCount };
}

/** `fixes` must be in time order. */
export function removeOutliers(fixes: readonly Fix[]): Fix[] {
    let filter = INITIAL_OUTLIER_FILTER;
    return fixes.filter((fix) => {
        filter = filterOutlier(filter, fix);
        return filter.acceptedFix === fix;
    });
}
