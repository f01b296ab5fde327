import type { WeatherSource } from '@yamashiori/app/src/interfaces/weather';
import { lngLatOf } from '@yamashiori/core/geo/point';
import { daylightOn } from '@yamashiori/core/sun/daylight';
import { japanIso } from '@yamashiori/core/time/japanTime';
import { forecastDates } from '@yamashiori/core/weather/reading';
import type { BaseStandIns } from '../baseStandIns';
import { observable } from '../observable';
import { SAMPLE_DAILY_RAIN, SAMPLE_DAYS, SAMPLE_OFFICE } from './sampleDays';

export function createWeatherStandIns({ clock, conditions }: BaseStandIns, server?: WeatherSource) {
    const forecastFaults = observable({ slow: false, refusing: false, malformed: false });
    const weatherSource: WeatherSource = {
        async forecastAt(point, signal) {
            const { slow, refusing, malformed } = forecastFaults.get();
            if (conditions.get().offline || refusing)
                throw new Error('The forecast server cannot be reached');
            if (slow)
                await new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
            if (malformed) return '<html>Sign in to the Wi-Fi</html>';
            if (server) return server.forecastAt(point, signal);
            return forecastDates(clock.now()).map((date, index) => {
                const { sunriseAt, sunsetAt } = daylightOn(date, lngLatOf(point));
                return {
                    ...SAMPLE_DAYS[index],
                    date,
                    precipProb: SAMPLE_DAILY_RAIN[index],
                    sunrise: japanIso(sunriseAt),
                    sunset: japanIso(sunsetAt),
                    station: {
                        name: { ja: 'サンプル観測所', en: 'Sample station' },
                        elevationM: 400,
                    },
                    area: { ja: 'サンプル地域', en: 'Sample area' },
                    issuedAt: japanIso(clock.now()),
                    issuedBy: SAMPLE_OFFICE,
                };
            });
        },
    };
    return { weatherSource, forecastFaults };
}
