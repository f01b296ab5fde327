import { getTimes } from 'suncalc';
import type { LngLat } from '../geo/point';
import { japanInstant } from '../time/japanTime';

/** Milliseconds since 1970. */
export interface Daylight {
    sunriseAt: number;
    sunsetAt: number;
}

/**
 * Sunrise and sunset on a Japanese day (`YYYY-MM-DD`), for a sea-level horizon. A summit sees the
 * sun for longer, but hikers finish in the valley. Where the sun does not set or rise, as on a GPX
 * route from the Arctic, both fall on solar midnight or solar noon.
 */
export function daylightOn(date: string, [lon, lat]: LngLat): Daylight {
    const times = getTimes(new Date(japanInstant(date, '12:00')), lat, lon);
    const noonAt = times.solarNoon.getTime();
    const halfDayMs = times.alwaysUp ? Math.abs(noonAt - times.nadir.getTime()) : 0;
    return {
        sunriseAt: times.sunrise?.getTime() ?? noonAt - halfDayMs,
        sunsetAt: times.sunset?.getTime() ?? noonAt + halfDayMs,
    };
}
