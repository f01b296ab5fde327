import { z } from 'zod';

const named = z.object({ ja: z.string(), en: z.string() });
const figure = z.number().nullable();
const instant = z.iso.datetime({ offset: true });

export const SKIES = ['clear', 'cloudy', 'rain', 'snow'] as const;
export const RAIN_SLOT_HOURS = [0, 6, 12, 18] as const;
export const FORECAST_DAYS = 3;

/** One Japanese day of the agency's forecast. Whatever it has not published is null. */
export const weatherDaySchema = z.object({
    date: z.iso.date(),
    weatherCode: z.int().nullable(),
    /** The agency's group and wording for the code. */
    sky: z.enum(SKIES).nullable(),
    summary: named.nullable(),
    weatherText: z.string().nullable(),
    wind: z.string().nullable(),
    tMaxC: figure,
    tMinC: figure,
    /** The town that the temperatures are for. */
    station: z.object({ name: named, elevationM: z.number() }).nullable(),
    /** Per cent: the day's highest six-hour chance, or the weekly forecast's figure for the day. */
    precipProb: figure,
    /** Per cent, for the six hours from each of `RAIN_SLOT_HOURS`. */
    sixHourPrecipProb: z.array(figure).length(RAIN_SLOT_HOURS.length),
    sunrise: instant,
    sunset: instant,
    area: named,
    issuedAt: instant.nullable(),
    issuedBy: z.string().nullable(),
});
export type WeatherDay = z.infer<typeof weatherDaySchema>;

export const forecastSchema = z.array(weatherDaySchema).length(FORECAST_DAYS);
