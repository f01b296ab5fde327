export interface WeatherSource {
    /** The server's answer, unchecked. It rejects when the server is unreachable or refuses. */
    forecastAt(point: { lat: number; lon: number }, signal: AbortSignal): Promise<unknown>;
}

export interface WeatherAdapters {
    weatherSource: WeatherSource;
}
