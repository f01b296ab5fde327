import { distanceM, lngLatOf, type LngLat } from '../../../core/src/geo/point';
import { japanIso } from '../../../core/src/time/japanTime';
import { RAIN_SLOT_HOURS, type WeatherDay } from '../../../core/src/weather/model';
import type { Area, Station } from '../area/interfaces/area.type';
import type { Element, ForecastValueEntity } from '../forecast/interfaces/forecastValue.entity';
import CODES from './codes.generated.json';

export type AgencyDay = Omit<WeatherDay, 'sunrise' | 'sunset'>;

const wordings = CODES as Record<string, Pick<WeatherDay, 'sky' | 'summary'> | undefined>;
const numberOf = (found?: ForecastValueEntity) => (found ? Number(found.value) : null);

/** The stations to take temperatures from: the area's own, nearest first, then the weekly ones. */
export function stationsFor(area: Area, point: LngLat): Station[] {
    const away = (station: Station) => distanceM(lngLatOf(station), point);
    const nearestFirst = (stations: Station[]) => [...stations].sort((a, b) => away(a) - away(b));
    return [
        ...nearestFirst(area.stations),
        ...nearestFirst(area.weekly.map(({ station }) => station)),
    ];
}

export const areaCodesOf = (area: Area) => [area.code, ...area.weekly.map(({ code }) => code)];

/** Picks a day's values. The newest issue wins and, within one, the short-range part. */
export function agencyDay(
    date: string,
    area: Area,
    stations: Station[],
    values: ForecastValueEntity[]
): AgencyDay {
    const bestFirst = values
        .filter((value) => value.date === date)
        .sort(
            (a, b) =>
                +b.issuedAt - +a.issuedAt || Number(b.part === 'short') - Number(a.part === 'short')
        );
    // A weekly area can have the code of another short-range area, so the part is checked too.
    const ofArea = bestFirst.filter(({ part, place }) =>
        part === 'short' ? place === area.code : area.weekly.some(({ code }) => code === place)
    );
    const inArea = (element: Element) => ofArea.find((value) => value.element === element);
    const at = (station: Station | undefined, element: Element) =>
        bestFirst.find((value) => value.place === station?.code && value.element === element);

    const code = inArea('code');
    const sixHourPrecipProb = RAIN_SLOT_HOURS.map((hour) => numberOf(inArea(`rain${hour}`)));
    const chances = sixHourPrecipProb.filter((chance) => chance !== null);
    const newestAt = bestFirst.find(({ place }) =>
        stations.some((station) => station.code === place)
    )?.issuedAt;
    const station = stations.find((each) =>
        bestFirst.some(
            ({ place, issuedAt }) => place === each.code && +issuedAt === Number(newestAt)
        )
    );
    return {
        date,
        weatherCode: numberOf(code),
        ...((code && wordings[code.value]) ?? { sky: null, summary: null }),
        weatherText: inArea('text')?.value ?? null,
        wind: inArea('wind')?.value ?? null,
        tMaxC: numberOf(at(station, 'tMax')),
        tMinC: numberOf(at(station, 'tMin')),
        station: station ? { name: station.name, elevationM: station.elevationM } : null,
        precipProb: chances.length > 0 ? Math.max(...chances) : numberOf(inArea('rain')),
        sixHourPrecipProb,
        area: area.name,
        issuedAt: code ? japanIso(+code.issuedAt) : null,
        issuedBy: inArea('office')?.value ?? null,
    };
}
