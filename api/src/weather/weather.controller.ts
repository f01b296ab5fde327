import { Controller, Get, Query, Res } from '@nestjs/common';
import type { Response } from 'express';
import { japanInstant } from '../../../core/src/time/japanTime';
import { PointInput } from './interfaces/point.input';
import { WeatherService } from './weather.service';

const MAX_AGE_SECONDS = 600;

@Controller('weather')
export class WeatherController {
    constructor(private readonly weather: WeatherService) {}

    @Get()
    async forecast(@Query() { lat, lon }: PointInput, @Res() response: Response): Promise<void> {
        const now = Date.now();
        response.setHeader('Cache-Control', 'no-store');
        const days = await this.weather.forecastAt([lon, lat], now);
        // No cache may hold the answer past midnight, when its first day stops being today.
        const secondsLeftToday = Math.floor((japanInstant(days[1].date) - now) / 1000);
        response.setHeader(
            'Cache-Control',
            `public, max-age=${Math.min(MAX_AGE_SECONDS, secondsLeftToday)}`
        );
        // Written directly: Express's own `json` is measurably slower.
        response
            .setHeader('Content-Type', 'application/json; charset=utf-8')
            .end(JSON.stringify(days));
    }
}
