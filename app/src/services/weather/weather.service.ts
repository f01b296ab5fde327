import type { Mountain } from '@yamashiori/core/catalog/model';
import { lngLatOf } from '@yamashiori/core/geo/point';
import { daylightOn, type Daylight } from '@yamashiori/core/sun/daylight';
import { forecastSchema, type WeatherDay } from '@yamashiori/core/weather/model';
import { forecastDates } from '@yamashiori/core/weather/reading';
import { createForecastStorage, type CachedForecast } from '../../storage/forecasts.storage';
import type { Base } from '../base';

const PATIENCE_MS = 8000;

export interface OutlookDay extends Daylight {
    date: string;
    forecast: WeatherDay | null;
}

/** Today and the next two days. The sun is always known; the forecast may not be. */
export interface Outlook {
    days: OutlookDay[];
    /** Null when none of the days has a forecast. */
    fetchedAt: number | null;
    checkedAt: number;
    fromCache: boolean;
}

export function createWeatherService({ adapters, storage, events }: Base) {
    const { clock, weatherSource } = adapters;
    const cache = createForecastStorage(storage);

    function outlookOf(
        mountain: Mountain,
        answer: CachedForecast | null,
        fromCache: boolean
    ): Outlook {
        const checkedAt = clock.now();
        const days = forecastDates(checkedAt).map((date) => ({
            date,
            ...daylightOn(date, lngLatOf(mountain)),
            forecast:
                answer?.days.find((day) => day.date === date && day.weatherCode !== null) ?? null,
        }));
        const fetchedAt = answer && days.some((day) => day.forecast) ? answer.fetchedAt : null;
        return { days, fetchedAt, checkedAt, fromCache };
    }

    async function download({ id, lat, lon }: Mountain): Promise<CachedForecast | null> {
        const abort = new AbortController();
        const timer = setTimeout(() => abort.abort(), PATIENCE_MS);
        try {
            const days = forecastSchema.parse(
                await weatherSource.forecastAt({ lat, lon }, abort.signal)
            );
            return { mountainId: id, fetchedAt: clock.now(), days };
        } catch {
            return null;
        } finally {
            clearTimeout(timer);
        }
    }

    const cached = async (mountain: Mountain) =>
        outlookOf(mountain, await cache.get(mountain.id), true);

    return {
        cached,
        /** Asks the server about the mountain's position, and falls back on its last answer. */
        async latest(mountain: Mountain): Promise<Outlook> {
            const answer = await download(mountain);
            if (!answer) return cached(mountain);
            await cache.put(answer).catch((error: unknown) => events.emit('problem', error));
            return outlookOf(mountain, answer, false);
        },
    };
}
