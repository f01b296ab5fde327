import type { HikeRecord } from './model';

/** What a record says of its hike, apart from how it is stored. */
export type HikeFacts = Omit<HikeRecord, 'id' | 'updatedAt' | 'deviceId' | 'state'>;

/** Spread this first, then what is known. */
export const UNKNOWN_FACTS: Omit<HikeFacts, 'source' | 'date'> = {
    name: null,
    note: '',
    startedAt: null,
    endedAt: null,
    descentAt: null,
    mountains: [],
    planId: null,
    actualTimes: [],
    distanceM: null,
    gainM: null,
    lossM: null,
    movingMin: null,
    highestM: null,
    standardMin: null,
};
