import type { Storage } from '../storage/openStorage';

export const FREE_LIMITS = { records: 3, mapAreas: 3, plans: 20, sync: false };
export type Limits = typeof FREE_LIMITS;

const PRO_LIMITS: Limits = { ...FREE_LIMITS, records: Infinity, mapAreas: Infinity, sync: true };

/** The one place that decides what the free version and Pro allow. */
export function createLimitsService(storage: Storage) {
    return {
        async current(): Promise<Limits> {
            return (await storage.entitlement.read())?.pro ? PRO_LIMITS : FREE_LIMITS;
        },
    };
}
