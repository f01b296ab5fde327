import { Injectable, Logger, NotFoundException, ServiceUnavailableException } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { daylightOn } from '../../../core/src/sun/daylight';
import { HOUR_MS, japanIso } from '../../../core/src/time/japanTime';
import type { WeatherDay } from '../../../core/src/weather/model';
import { forecastDates } from '../../../core/src/weather/reading';
import { AreaService } from '../area/area.service';
import type { Area, Station } from '../area/interfaces/area.type';
import { ForecastService } from '../forecast/forecast.service';
import { agencyDay, areaCodesOf, stationsFor, type AgencyDay } from './weatherDay';

/** The agency issues three a day. Past this age, what is left of a weekly forecast is not served. */
const OLDEST_ISSUE_MS = 48 * HOUR_MS;
const CACHE_MS = 2000;

@Injectable()
export class WeatherService {
    private readonly logger = new Logger(WeatherService.name);
    private readonly cache = new LRUCache<string, Promise<AgencyDay[]>>({
        max: 1000,
        ttl: CACHE_MS,
    });

    constructor(
        private readonly areas: AreaService,
        private readonly forecasts: ForecastService
    ) {}

    async forecastAt(point: [lon: number, lat: number], now: number): Promise<WeatherDay[]> {
        const area = this.areas.areaAt(point);
        if (!area) throw new NotFoundException('The point is outside Japan’s forecast areas');

        const dates = forecastDates(now);
        const stations = stationsFor(area, point);
        const key = [dates[0], area.code, ...stations.map(({ code }) => code)].join();
        let reading = this.cache.get(key);
        if (!reading) this.cache.set(key, (reading = this.read(dates, area, stations)));
        const days = await reading.catch((error: unknown) => {
            this.cache.delete(key);
            throw error;
        });

        const { issuedAt } = days[0];
        if (!issuedAt || now - Date.parse(issuedAt) > OLDEST_ISSUE_MS) {
            throw new ServiceUnavailableException(
                'No current forecast has been loaded for this area'
            );
        }
        return days.map((day) => {
            const { sunriseAt, sunsetAt } = daylightOn(day.date, point);
            return { ...day, sunrise: japanIso(sunriseAt), sunset: japanIso(sunsetAt) };
        });
    }

    private async read(dates: string[], area: Area, stations: Station[]): Promise<AgencyDay[]> {
        const places = [...areaCodesOf(area), ...stations.map(({ code }) => code)];
        const values = await this.forecasts.valuesAt(places, dates).catch((error: Error) => {
            this.logger.error(`The database did not answer: ${error.message}`);
            throw new ServiceUnavailableException('The forecast database is unavailable');
        });
        return dates.map((date) => agencyDay(date, area, stations, values));
    }
}
