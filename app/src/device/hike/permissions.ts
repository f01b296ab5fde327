import type { PermissionResponse } from 'expo';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { Permissions, PermissionState } from '../../interfaces/hike/permissions';
import { createChannels } from './notifier';

function stateOf({ granted, canAskAgain }: PermissionResponse): PermissionState {
    if (granted) return 'granted';
    return canAskAgain ? 'askable' : 'denied';
}

const REQUESTS = {
    location: () => Location.requestForegroundPermissionsAsync(),
    backgroundLocation: () => Location.requestBackgroundPermissionsAsync(),
    // Android shows its prompt only once the app has a channel.
    notifications: () =>
        createChannels().then(() =>
            Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })
        ),
    microphone: () => requestRecordingPermissionsAsync(),
};

export const permissions: Permissions = {
    async read() {
        const [location, background, notifications, microphone, locationOn] = await Promise.all([
            Location.getForegroundPermissionsAsync(),
            Location.getBackgroundPermissionsAsync(),
            Notifications.getPermissionsAsync(),
            getRecordingPermissionsAsync(),
            Location.hasServicesEnabledAsync(),
        ]);
        return {
            location: stateOf(location),
            backgroundLocation: stateOf(background),
            notifications: stateOf(notifications),
            microphone: stateOf(microphone),
            precise:
                location.ios?.accuracy !== 'reduced' && location.android?.accuracy !== 'coarse',
            locationOn,
        };
    },
    request: async (kind) => void (await REQUESTS[kind]()),
    // The app's own page has no switch for the phone's location, and iOS opens no other.
    openSettings: async () =>
        Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync())
            ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
            : Linking.openSettings(),
};
