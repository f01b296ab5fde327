import { forecastServer } from '@yamashiori/app/src/device/weather/forecastServer';
import type { BaseStandIns } from '../../standins/baseStandIns';
import { createWeatherStandIns } from '../../standins/weather';

/** Uses the server named by `?forecast=` in the page's address or by the build, if there is one. */
export function createBrowserWeatherAdapters(base: BaseStandIns) {
    const address =
        new URLSearchParams(location.search).get('forecast') ??
        process.env.EXPO_PUBLIC_FORECAST_URL;
    return createWeatherStandIns(base, address ? forecastServer(address) : undefined);
}
