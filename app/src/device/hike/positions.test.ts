import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { geoidHeightM } from './geoid';
import { fixesOf, positions } from './positions';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-location', () => ({
    Accuracy: { High: 'high', Highest: 'highest' },
    ActivityType: { Fitness: 'fitness' },
    startLocationUpdatesAsync: jest.fn(),
    hasStartedLocationUpdatesAsync: jest.fn(),
    stopLocationUpdatesAsync: jest.fn(),
    watchHeadingAsync: jest.fn(),
}));

function heightOnFuji(os, coords) {
    Platform.OS = os;
    const onFuji = { latitude: 35.3606, longitude: 138.7274, accuracy: 5, altitudeAccuracy: 5 };
    return fixesOf([{ timestamp: 1, coords: { ...onFuji, ...coords } }])[0]?.eleM;
}

async function optionsOn(os, powerSaving) {
    Platform.OS = os;
    await positions.start({ intervalMs: 20_000, powerSaving, title: 'Title', body: 'Body' });
    return Location.startLocationUpdatesAsync.mock.lastCall[1];
}

test('both systems give the same height above the sea', () => {
    expect(heightOnFuji('ios', { altitude: 3776 })).toBe(3776);
    expect(Math.abs(heightOnFuji('android', { altitude: 3818 }) - 3776)).toBeLessThan(2);
});

test('an unknown height is null, and a meaningless position is no fix', () => {
    expect(heightOnFuji('android', { altitude: 0 })).toBeNull();
    expect(heightOnFuji('ios', { altitude: 0, altitudeAccuracy: -1 })).toBeNull();
    expect(heightOnFuji('ios', { altitude: 10, accuracy: -1 })).toBeUndefined();
});

test.each([
    ['Yarigatake', 137.6476, 36.342, 41],
    ['Asahidake', 142.8541, 43.6636, 32],
    ['Rishiri', 141.242, 45.1786, 28],
    ['outside Japan', 6.86, 45.83, 0],
])('the geoid at %s', (_place, lon, lat, heightM) => {
    expect(Math.abs(geoidHeightM(lon, lat) - heightM)).toBeLessThan(1.5);
});

test('an iPhone never pauses, and has no distance filter', async () => {
    expect(await optionsOn('ios', false)).toEqual({
        accuracy: 'highest',
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        activityType: 'fitness',
    });
});

test('Android reports by time, from a service that outlives the screen', async () => {
    expect(await optionsOn('android', true)).toMatchObject({
        accuracy: 'high',
        timeInterval: 20_000,
        distanceInterval: 0,
        foregroundService: { killServiceOnDestroy: false },
    });
});

test('only tracking that was started is stopped', async () => {
    for (const started of [false, true]) {
        Location.hasStartedLocationUpdatesAsync.mockResolvedValue(started);
        await positions.stop();
    }
    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});

test('the heading is magnetic only until the true one is known', async () => {
    const [remove, listener] = [jest.fn(), jest.fn()];
    Location.watchHeadingAsync.mockImplementation(async (report) => {
        report({ trueHeading: -1, magHeading: 98 });
        report({ trueHeading: 90, magHeading: 98 });
        return { remove };
    });
    (await positions.watchHeading(listener))();
    expect(listener.mock.calls).toEqual([[98], [90]]);
    expect(remove).toHaveBeenCalled();
});

test('a true heading that Android reports as negative is wrapped', async () => {
    Platform.OS = 'android';
    const listener = jest.fn();
    Location.watchHeadingAsync.mockImplementation(async (report) =>
        report({ trueHeading: -6, magHeading: 2 })
    );
    await positions.watchHeading(listener);
    expect(listener).toHaveBeenCalledWith(354);
});
