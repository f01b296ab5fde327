import axios from 'axios';
import type { WeatherSource } from '../../interfaces/weather';

/** The app has a cache of its own that shows its age. The system's would pass for a new answer. */
const headers = { 'Cache-Control': 'no-cache' };

export function forecastServer(baseURL: string | undefined): WeatherSource {
    return {
        async forecastAt({ lat, lon }, signal) {
            if (!baseURL) throw new Error('This build has no forecast server');
            const request = { baseURL, params: { lat, lon }, headers, signal };
            return (await axios.get<unknown>('/weather', request)).data;
        },
    };
}
