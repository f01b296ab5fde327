import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { SafekeepingAdapters } from '../../interfaces/safekeeping';
import { folderSyncStore } from './folderSyncStore';
import { hashing } from './hashing';
import { iCloudFolder } from './iCloudFolder';
import { pickedFolder } from './pickedFolder';
import { createStoreBilling } from './storeBilling';

export const safekeepingAdapters: SafekeepingAdapters = {
    billing: createStoreBilling(),
    hashing,
    syncStore: folderSyncStore(Platform.OS === 'ios' ? iCloudFolder : pickedFolder(AsyncStorage)),
};
