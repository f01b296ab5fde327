import { forecastDates } from '@yamashiori/core/weather/reading';
import AREAS from '../../api/src/area/areas.generated.json';
import { SAMPLE_DAILY_RAIN, SAMPLE_DAYS, SAMPLE_OFFICE } from '../standins/weather/sampleDays';

/** A file in the agency's format that gives every area the sample days, starting today. */
export function sampleForecastFile(now: number): string {
    const dates = forecastDates(now);
    const [today, tomorrow] = SAMPLE_DAYS;
    const time = (day: number, hour = 0) =>
        `${dates[day]}T${String(hour).padStart(2, '0')}:00:00+09:00`;
    const series = (
        timeDefines: string[],
        places: { code: string }[],
        columns: Record<string, readonly unknown[]>
    ) => ({
        timeDefines,
        areas: [...new Set(places.map(({ code }) => code))].map((code) => ({
            area: { code },
            ...Object.fromEntries(
                Object.entries(columns).map(([name, values]) => [
                    name,
                    values.map((value) => String(value ?? '')),
                ])
            ),
        })),
    });
    const part = (...timeSeries: unknown[]) => ({
        publishingOffice: SAMPLE_OFFICE,
        reportDatetime: time(0),
        timeSeries,
    });
    const column = (key: keyof typeof today, days = 3) =>
        SAMPLE_DAYS.slice(0, days).map((day) => day[key]);
    const weeklyAreas = AREAS.flatMap((area) => area.weekly);
    const week = [time(0), time(1), time(2)];
    return JSON.stringify([
        part(
            series([time(0), time(1)], AREAS, {
                weatherCodes: column('weatherCode', 2),
                weathers: column('weatherText', 2),
                winds: column('wind', 2),
            }),
            series(
                [0, 1].flatMap((day) => [0, 6, 12, 18].map((hour) => time(day, hour))),
                AREAS,
                { pops: column('sixHourPrecipProb', 2).flat() }
            ),
            series(
                [time(0, 9), time(0), time(1), time(1, 9)],
                AREAS.flatMap((area) => area.stations),
                { temps: [today.tMaxC, today.tMaxC, tomorrow.tMinC, tomorrow.tMaxC] }
            )
        ),
        part(
            series(week, weeklyAreas, {
                weatherCodes: column('weatherCode'),
                pops: SAMPLE_DAILY_RAIN,
            }),
            series(
                week,
                weeklyAreas.map(({ station }) => station),
                { tempsMin: column('tMinC'), tempsMax: column('tMaxC') }
            )
        ),
    ]);
}
