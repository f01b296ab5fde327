import { inJapan, japanDate } from '../../../core/src/time/japanTime';
import { currentStationCode } from '../area/stationCodes';
import type { Element, ForecastValueEntity } from './interfaces/forecastValue.entity';
import type { IssueInput } from './interfaces/issue.input';

const dateOf = (time: string) => japanDate(Date.parse(time));

/** Takes an office's file apart into single values, each under its own Japanese date. */
export function valuesOf([short, weekly]: IssueInput): ForecastValueEntity[] {
    const values: ForecastValueEntity[] = [];

    function collect<Row extends { area: { code: string } }>(
        part: ForecastValueEntity['part'],
        { timeDefines, areas }: { timeDefines: string[]; areas: Row[] },
        read: (row: Row, index: number, time: string) => Partial<Record<Element, string>>
    ) {
        const issuedAt = new Date((part === 'short' ? short : weekly).reportDatetime);
        for (const row of areas) {
            timeDefines.forEach((time, index) => {
                const key = {
                    place: currentStationCode(row.area.code),
                    date: dateOf(time),
                    part,
                    issuedAt,
                };
                for (const [element, value] of Object.entries(read(row, index, time))) {
                    if (value) values.push({ ...key, element: element as Element, value });
                }
            });
        }
    }

    const [weather, rain, temperature] = short.timeSeries;
    collect('short', weather, (row, i) => ({
        code: row.weatherCodes[i],
        text: row.weathers[i],
        wind: row.winds?.[i],
        office: short.publishingOffice,
    }));
    collect('short', rain, (row, i, time) => ({ [`rain${inJapan(time).hour()}`]: row.pops[i] }));
    collect('short', temperature, (row, i, time) => {
        if (inJapan(time).hour() !== 0) return { tMax: row.temps[i] };
        // The "minimum" of the day of issue only repeats its maximum.
        return dateOf(time) === dateOf(short.reportDatetime) && row.temps.length > 2
            ? {}
            : { tMin: row.temps[i] };
    });

    const [weeklyWeather, weeklyTemperature] = weekly.timeSeries;
    collect('weekly', weeklyWeather, (row, i) => ({
        code: row.weatherCodes[i],
        rain: row.pops[i],
        office: weekly.publishingOffice,
    }));
    collect('weekly', weeklyTemperature, (row, i) => ({
        tMin: row.tempsMin[i],
        tMax: row.tempsMax[i],
    }));
    return values;
}
