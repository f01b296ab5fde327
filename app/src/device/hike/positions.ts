import type { Fix } from '@yamashiori/core/guidance/fix';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import type { Positions } from '../../interfaces/hike/positions';
import { geoidHeightM } from './geoid';

export const POSITION_TASK = 'hike-positions';

/** Android measures from the ellipsoid and gives 0 for unknown; iOS gives a negative accuracy. */
function heightOf(coords: Location.LocationObjectCoords): number | null {
    const { altitude, altitudeAccuracy, longitude, latitude } = coords;
    if (Platform.OS === 'ios') return (altitudeAccuracy ?? 0) < 0 ? null : altitude;
    return altitude ? altitude - geoidHeightM(longitude, latitude) : null;
}

/** iOS marks a position that means nothing with a negative accuracy. */
export function fixesOf(locations: Location.LocationObject[]): Fix[] {
    return locations
        .filter(({ coords }) => (coords.accuracy ?? 0) >= 0)
        .map(({ coords, timestamp }) => ({
            at: Math.round(timestamp),
            lat: coords.latitude,
            lon: coords.longitude,
            eleM: heightOf(coords),
            accuracyM: coords.accuracy,
        }));
}

/** Android adds Japan's negative declination without wrapping, so there only -1 means unknown. */
function getHeadingDeg({ trueHeading, magHeading }: Location.LocationHeadingObject): number {
    const isUnknown = Platform.OS === 'ios' ? trueHeading < 0 : trueHeading === -1;
    return isUnknown ? magHeading : (trueHeading + 360) % 360;
}

export const positions: Positions = {
    start: ({ intervalMs, powerSaving, title, body }) =>
        Location.startLocationUpdatesAsync(POSITION_TASK, {
            accuracy: powerSaving ? Location.Accuracy.High : Location.Accuracy.Highest,
            ...(Platform.OS === 'ios'
                ? {
                      // The native default is to pause, and a distance filter gets the app suspended.
                      pausesUpdatesAutomatically: false,
                      showsBackgroundLocationIndicator: true,
                      activityType: Location.ActivityType.Fitness,
                  }
                : {
                      timeInterval: intervalMs,
                      distanceInterval: 0,
                      foregroundService: {
                          notificationTitle: title,
                          notificationBody: body,
                          killServiceOnDestroy: false,
                      },
                  }),
        }),
    async stop() {
        if (await Location.hasStartedLocationUpdatesAsync(POSITION_TASK)) {
            await Location.stopLocationUpdatesAsync(POSITION_TASK);
        }
    },
    async watch(listener) {
        const subscription = await Location.watchPositionAsync(
            { accuracy: Location.Accuracy.Highest, timeInterval: 2000, distanceInterval: 0 },
            (location) => fixesOf([location]).forEach((fix) => listener(fix))
        );
        return () => subscription.remove();
    },
    async watchHeading(listener) {
        const subscription = await Location.watchHeadingAsync((heading) =>
            listener(getHeadingDeg(heading))
        );
        return () => subscription.remove();
    },
};
