import type { Hashing } from '@yamashiori/app/src/interfaces/safekeeping/hashing';
import type { BaseStandIns } from '../baseStandIns';
import { memoryCloud } from './memoryCloud';
import { testBilling } from './testBilling';

const hashing: Hashing = {
    sha256: (bytes) => crypto.subtle.digest('SHA-256', bytes as Uint8Array<ArrayBuffer>),
};

export function createSafekeepingStandIns(base: BaseStandIns) {
    return { billing: testBilling(base), hashing, syncStore: memoryCloud(base.conditions) };
}
