import type { Entitlement } from '@yamashiori/app/src/interfaces/entitlement';
import { NOT_PURCHASED, type Billing } from '@yamashiori/app/src/interfaces/safekeeping/billing';
import type { BaseStandIns } from '../baseStandIns';
import { observable } from '../observable';

export const PURCHASE_OUTCOMES = ['paid', 'cancelled', 'pending', 'error'] as const;

/** An app store that takes no money. Setting `paid` completes a pending purchase. */
export function testBilling({ conditions, clock }: BaseStandIns) {
    const state = observable({
        outcome: 'paid' as (typeof PURCHASE_OUTCOMES)[number],
        paid: false,
        acknowledged: false,
        refunded: false,
    });
    const entitlement = (): Entitlement =>
        state.get().paid
            ? { pro: true, purchasedAt: clock.now(), receiptId: 'test-purchase' }
            : NOT_PURCHASED;
    const whenOnline =
        <Result>(answer: () => Result) =>
        async () => {
            if (conditions.get().offline) throw new Error('The store cannot be reached');
            return answer();
        };

    const billing: Billing = {
        price: whenOnline(() => '¥1,500'),
        purchasePro: whenOnline(() => {
            const { outcome } = state.get();
            if (outcome === 'error') throw new Error('The store refused the purchase');
            if (outcome !== 'paid') return outcome;
            state.set({ paid: true });
            return entitlement();
        }),
        restore: whenOnline(entitlement),
        owned: whenOnline(entitlement),
        isRefunded: whenOnline(() => state.get().refunded),
        onPurchased: (listener) =>
            state.subscribe(({ paid }, previous) => {
                if (paid && !previous.paid) listener(entitlement());
            }),
        acknowledge: whenOnline(() => state.set({ acknowledged: true })),
    };
    return { ...billing, state };
}
