import { Controller, Get, Query, Res } from '@nestjs/common';
import type { Response } from 'express';
import { LRUCache } from 'lru-cache';
import { DAY_MS, japanDate, japanInstant } from '../../../core/src/time/japanTime';
import { PointInput } from './interfaces/point.input';
import { WeatherService } from './weather.service';

const MAX_AGE_SECONDS = 600;

@Controller('weather')
export class WeatherController {
    /** The app requests only summits, so the same points recur. Errors are not cached. */
    private readonly bodyCache = new LRUCache<string, Buffer>({ max: 10_000, ttl: 30_000 });

    constructor(private readonly weather: WeatherService) {}

    @Get()
    async getForecast(@Query() { lat, lon }: PointInput, @Res() response: Response): Promise<void> {
        const now = Date.now();
        const today = japanDate(now);
        response.setHeader('Cache-Control', 'no-store');

        const cacheKey = `${today} ${lon} ${lat}`;
        let body = this.bodyCache.get(cacheKey);
        if (!body) {
            body = Buffer.from(JSON.stringify(await this.weather.forecastAt([lon, lat], now)));
            this.bodyCache.set(cacheKey, body);
        }

        // No cache may keep the response past midnight, when its first day stops being today.
        const secondsUntilMidnight = Math.floor((japanInstant(today) + DAY_MS - now) / 1000);
        const maxAgeSeconds = Math.min(MAX_AGE_SECONDS, secondsUntilMidnight);
        response
            .setHeader('Cache-Control', `public, max-age=${maxAgeSeconds}`)
            .setHeader('Content-Type', 'application/json; charset=utf-8')
            .end(body);
    }
}
