import { z } from 'zod';
import type { Entitlement } from '../interfaces/entitlement';
import type { StorageContext } from './context';
import { storedValue } from './storedValue';

export function createEntitlementStorage(context: StorageContext) {
    return storedValue<Entitlement>(context, {
        key: 'entitlement',
        topic: 'entitlement',
        schema: z.object({
            pro: z.boolean(),
            purchasedAt: z.number().nullable(),
            receiptId: z.string().nullable(),
        }),
    });
}
