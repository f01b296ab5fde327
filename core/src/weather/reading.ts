import { DAY_MS, japanDate } from '../time/japanTime';
import { FORECAST_DAYS, type WeatherDay } from './model';

export function forecastDates(now: number): string[] {
    return Array.from({ length: FORECAST_DAYS }, (_, day) => japanDate(now + day * DAY_MS));
}

/**
 * The agency tells of thunder in its text while the code says only "cloudy". A day that comes from
 * the weekly forecast has no text, so its thunder is unknown: null, not false.
 */
export function expectsThunder({ weatherText, summary }: WeatherDay): boolean | null {
    if (`${weatherText}${summary?.ja}`.includes('雷')) return true;
    return weatherText === null ? null : false;
}

/** From "やや強く", which is 10 m/s in the lowlands, upwards. */
export function expectsStrongWind({ wind, weatherText, summary }: WeatherDay): boolean {
    return /強く|猛烈/.test(wind ?? '') || /暴風|風雪|ふぶく/.test(`${weatherText}${summary?.ja}`);
}
