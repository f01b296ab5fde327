import { skipToken } from '@reduxjs/toolkit/query';
import { boundsAround, type LngLatBounds } from '@yamashiori/core/geo/bounds';
import { lngLatOf, type LngLat } from '@yamashiori/core/geo/point';
import { topOf } from '@yamashiori/core/routing/descents';
import { useMountainQuery } from '../../store/catalog.queries';
import { useDraftPlanQuery } from '../../store/planning.queries';

const HOTAKA_RANGE: LngLat = [137.655, 36.295];
const OPENING_RADIUS_M = 3000;

/**
 * Where a map of the trails opens: at the place or mountain asked for, else at the current plan,
 * else in the Northern Alps. Null until that is known.
 */
export function useOpeningView(
    mountainId?: string,
    place?: { lat: number; lon: number }
): { centre: LngLat; bounds: LngLatBounds } | null {
    const mountain = useMountainQuery(mountainId ?? skipToken);
    const plan = useDraftPlanQuery();
    if (mountain.isLoading || plan.isLoading) return null;
    const focus = place ?? mountain.data ?? (plan.data && topOf(plan.data.course));
    const centre = focus ? lngLatOf(focus) : HOTAKA_RANGE;
    return { centre, bounds: boundsAround(centre, OPENING_RADIUS_M) };
}
