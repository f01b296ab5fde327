import { getPowerStateAsync } from 'expo-battery';
import { getForegroundPermissionsAsync } from 'expo-location';
import { Linking } from 'react-native';
import { battery } from './battery';
import { permissions } from './permissions';

const mockCalls = [];

jest.mock('react-native', () => ({
    Platform: { OS: 'android' },
    Linking: { sendIntent: jest.fn() },
}));
jest.mock('./notifier', () => ({ createChannels: async () => mockCalls.push('channels') }));
jest.mock('expo-battery', () => ({ BatteryState: { CHARGING: 2 }, getPowerStateAsync: jest.fn() }));
jest.mock('expo-audio', () => ({
    getRecordingPermissionsAsync: async () => ({ granted: false, canAskAgain: false }),
}));
jest.mock('expo-notifications', () => ({
    getPermissionsAsync: async () => ({ granted: true }),
    requestPermissionsAsync: async () => mockCalls.push('prompt'),
}));
jest.mock('expo-location', () => ({
    getForegroundPermissionsAsync: jest.fn(),
    getBackgroundPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
    hasServicesEnabledAsync: async () => false,
}));

test.each([
    [{ ios: { accuracy: 'full' } }, true],
    [{ ios: { accuracy: 'reduced' } }, false],
    [{ android: { accuracy: 'coarse' } }, false],
])('permissions are read with location granted as %j', async (detail, precise) => {
    getForegroundPermissionsAsync.mockResolvedValue({ granted: true, ...detail });
    expect(await permissions.read()).toEqual({
        location: 'granted',
        backgroundLocation: 'askable',
        notifications: 'granted',
        microphone: 'denied',
        locationOn: false,
        precise,
    });
});

test('the channels exist before the prompt for notifications', async () => {
    await permissions.request('notifications');
    expect(mockCalls).toEqual(['channels', 'prompt']);
});

test('an unknown battery level is not an empty battery', async () => {
    getPowerStateAsync.mockResolvedValue({ batteryLevel: -1, batteryState: 2 });
    expect(await battery.read()).toEqual({ level: null, charging: true });
});

test('with location switched off, Android opens the page that has the switch', async () => {
    await permissions.openSettings();
    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
});
