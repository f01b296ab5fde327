import {
    ErrorCode,
    fetchProducts,
    finishTransaction,
    getAllTransactionsIOS,
    getAvailablePurchases,
    initConnection,
    purchaseErrorListener,
    purchaseUpdatedListener,
    requestPurchase,
    restorePurchases,
    type Purchase,
} from 'expo-iap';
import { Platform } from 'react-native';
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

/**
 * Call before every request. Play Billing can disconnect at any time and then rejects with
 * `not-prepared`; `initConnection` returns immediately while the connection is open.
 */
async function ensureConnection(): Promise<void> {
    if (!(await initConnection())) throw new Error('initConnection returned false');
}

async function isRefunded(receiptId: string): Promise<boolean> {
    // Play only omits a refunded purchase, which is indistinguishable from a signed-out account.
    if (Platform.OS !== 'ios') return false;
    await ensureConnection();
    const transactions = (await getAllTransactionsIOS()).filter(
        ({ productId }) => productId === sku
    );
    return (
        transactions.some(({ id }) => id === receiptId) &&
        transactions.every(({ revocationDateIOS }) => typeof revocationDateIOS === 'number')
    );
}

export function createStoreBilling(): Billing {
    let toFinish: Purchase | null = null;

    function entitlementOf(purchase: Purchase): Entitlement {
        const acknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
        toFinish = acknowledged ? null : purchase;
        return { pro: true, purchasedAt: purchase.transactionDate, receiptId: purchase.id };
    }

    async function owned(): Promise<Entitlement> {
        await ensureConnection();
        const purchase = (await getAvailablePurchases()).find(isPaidPro);
        return purchase ? entitlementOf(purchase) : NOT_PURCHASED;
    }

    async function restore(): Promise<Entitlement> {
        await ensureConnection();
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
        isRefunded,
        async price() {
            await ensureConnection();
            const [product] = (await fetchProducts({ skus: [sku], type: 'in-app' })) ?? [];
            if (!product) throw new Error(`The store does not sell ${sku}`);
            return product.displayPrice;
        },
        async purchasePro() {
            await ensureConnection();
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
