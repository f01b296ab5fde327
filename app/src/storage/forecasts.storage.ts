import { forecastSchema } from '@yamashiori/core/weather/model';
import { z } from 'zod';
import type { StorageContext } from './context';
import { storedValue } from './storedValue';

const MOUNTAINS_KEPT = 30;

const cachedSchema = z.object({
    mountainId: z.string(),
    fetchedAt: z.number(),
    days: forecastSchema,
});
export type CachedForecast = z.infer<typeof cachedSchema>;

/** The last answer for each of the mountains looked at most recently. */
export function createForecastStorage(context: StorageContext) {
    const stored = storedValue(context, { key: 'forecasts', schema: z.array(cachedSchema) });
    return {
        async get(mountainId: string): Promise<CachedForecast | null> {
            return (
                (await stored.read())?.find((cached) => cached.mountainId === mountainId) ?? null
            );
        },
        async put(forecast: CachedForecast): Promise<void> {
            await stored.update((all) => {
                const others = (all ?? []).filter(
                    ({ mountainId }) => mountainId !== forecast.mountainId
                );
                return [forecast, ...others].slice(0, MOUNTAINS_KEPT);
            });
        },
    };
}
