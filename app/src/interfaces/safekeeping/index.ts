import type { Billing } from './billing';
import type { Hashing } from './hashing';
import type { SyncStore } from './syncStore';

export interface SafekeepingAdapters {
    billing: Billing;
    hashing: Hashing;
    syncStore: SyncStore;
}
