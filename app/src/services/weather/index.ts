import type { Base } from '../base';
import { createWeatherService } from './weather.service';

export function createWeatherServices(base: Base) {
    return { weather: createWeatherService(base) };
}
