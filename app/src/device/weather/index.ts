import type { WeatherAdapters } from '../../interfaces/weather';
import { forecastServer } from './forecastServer';

export const weatherAdapters: WeatherAdapters = {
    weatherSource: forecastServer(process.env.EXPO_PUBLIC_FORECAST_URL),
};
