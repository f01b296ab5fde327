import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Clock, Connectivity, Ids, Locale } from '../interfaces/system';

export const clock: Clock = { now: Date.now };

export const ids: Ids = { uuid: randomUUID };

export const locale: Locale = { languageCode: () => getLocales()[0].languageCode };

const isOnline = (state: NetworkState) =>
    state.isConnected === true && state.isInternetReachable !== false;

export const connectivity: Connectivity = {
    isOnline: async () => isOnline(await getNetworkStateAsync()),
    onChange(listener) {
        const subscription = addNetworkStateListener((state) => listener(isOnline(state)));
        return () => subscription.remove();
    },
};
