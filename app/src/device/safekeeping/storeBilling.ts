import { once } from '@yamashiori/core/once';
import {
    ErrorCode,
    fetchProducts,
    finishTransaction,
    getAvailablePurchases,
    initConnection,
    purchaseErrorListener,
    purchaseUpdatedListener,
    requestPurchase,
    restorePurchases,
    type Purchase,
} from 'expo-iap';
import type { Entitlement } from '../../interfaces/entitlement';
import {
    NOT_PURCHASED,
    type Billing,
    type PurchaseOutcome,
} from '../../interfaces/safekeeping/billing';

/** The same non-consumable product in App Store Connect and the Play Console. */
const sku = 'yamashiori_pro';

const isPaidPro = (purchase: Purchase) =>
    purchase.productId === sku && purchase.purchaseState === 'purchased';

/** The store answers by promise, by listener or by both. The first answer counts. */
async function askToBuy(): Promise<Purchase> {
    const subscriptions: { remove(): void }[] = [];
    try {
        return await new Promise((resolve, reject) => {
            const answer = (purchases: Purchase | Purchase[] | null) => {
                const ours = [purchases].flat().find((each) => each?.productId === sku);
                if (ours) resolve(ours);
            };
            subscriptions.push(purchaseUpdatedListener(answer), purchaseErrorListener(reject));
            requestPurchase({
                type: 'in-app',
                request: { apple: { sku }, google: { skus: [sku] } },
            }).then(answer, reject);
        });
    } finally {
        for (const subscription of subscriptions) subscription.remove();
    }
}

export function createStoreBilling(): Billing {
    const connect = once(async () => {
        if (!(await initConnection())) throw new Error('The store is not available');
    });
    let toFinish: Purchase | null = null;

    function entitlementOf(purchase: Purchase): Entitlement {
        const acknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
        toFinish = acknowledged ? null : purchase;
        return { pro: true, purchasedAt: purchase.transactionDate, receiptId: purchase.id };
    }

    async function owned(): Promise<Entitlement> {
        await connect();
        const purchase = (await getAvailablePurchases()).find(isPaidPro);
        return purchase ? entitlementOf(purchase) : NOT_PURCHASED;
    }

    async function restore(): Promise<Entitlement> {
        await connect();
        await restorePurchases();
        return owned();
    }

    async function outcomeOfFailure(error: { code?: ErrorCode }): Promise<PurchaseOutcome> {
        switch (error.code) {
            case ErrorCode.UserCancelled:
                return 'cancelled';
            case ErrorCode.DeferredPayment:
            case ErrorCode.Pending:
                return 'pending';
            case ErrorCode.AlreadyOwned:
                return restore();
            default:
                throw error;
        }
    }

    return {
        owned,
        restore,
        async price() {
            await connect();
            const [product] = (await fetchProducts({ skus: [sku], type: 'in-app' })) ?? [];
            if (!product) throw new Error(`The store does not sell ${sku}`);
            return product.displayPrice;
        },
        async purchasePro() {
            await connect();
            return askToBuy().then(
                (purchase) => (isPaidPro(purchase) ? entitlementOf(purchase) : 'pending'),
                outcomeOfFailure
            );
        },
        onPurchased(listener) {
            purchaseUpdatedListener((purchase) => {
                if (isPaidPro(purchase)) listener(entitlementOf(purchase));
            });
        },
        async acknowledge() {
            const purchase = toFinish;
            toFinish = null;
            if (purchase) await finishTransaction({ purchase, isConsumable: false });
        },
    };
}
