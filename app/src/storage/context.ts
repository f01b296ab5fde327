import type { KeyValueStore } from '../interfaces/keyValueStore';
import type { Clock } from '../interfaces/system';
import type { AppEvents } from './events';
import type { UserDatabase } from './userDatabase';

/** What each storage module is built from. */
export interface StorageContext {
    database: UserDatabase;
    keyValues: KeyValueStore;
    events: AppEvents;
    clock: Clock;
    deviceId: string;
}
