import { getNetworkStateAsync } from 'expo-network';
import { connectivity } from './system';

jest.mock('expo-crypto', () => ({}));
jest.mock('expo-localization', () => ({}));
jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

test.each([
    [{ isConnected: true, isInternetReachable: true }, true],
    [{ isConnected: true }, true],
    [{ isConnected: true, isInternetReachable: false }, false],
    [{}, false],
])('a network state of %j is online: %s', async (state, online) => {
    getNetworkStateAsync.mockResolvedValue(state);
    expect(await connectivity.isOnline()).toBe(online);
});
