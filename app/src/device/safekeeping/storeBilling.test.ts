import * as iap from 'expo-iap';
import { Platform } from 'react-native';
import { createStoreBilling } from './storeBilling';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-iap', () => {
    const listeners = { updated: new Set(), failed: new Set() };
    const subscribeTo = (set) => (listener) => {
        set.add(listener);
        return { remove: () => set.delete(listener) };
    };
    return {
        listeners,
        ErrorCode: {
            UserCancelled: 'user-cancelled',
            DeferredPayment: 'deferred-payment',
            Pending: 'pending',
            AlreadyOwned: 'already-owned',
        },
        purchaseUpdatedListener: subscribeTo(listeners.updated),
        purchaseErrorListener: subscribeTo(listeners.failed),
        initConnection: jest.fn(),
        fetchProducts: jest.fn(),
        requestPurchase: jest.fn(),
        getAvailablePurchases: jest.fn(),
        getAllTransactionsIOS: jest.fn(),
        restorePurchases: jest.fn(),
        finishTransaction: jest.fn(),
    };
});

const PAID = {
    id: 'T1',
    productId: 'yamashiori_pro',
    purchaseState: 'purchased',
    transactionDate: 5,
};
const PRO = { pro: true, purchasedAt: 5, receiptId: 'T1' };

const emit = (event, payload) => iap.listeners[event].forEach((listener) => listener(payload));
const later = (event, payload) => async () => {
    setImmediate(() => emit(event, payload));
    return [];
};

let billing;
beforeEach(() => {
    jest.resetAllMocks();
    iap.listeners.updated.clear();
    iap.initConnection.mockResolvedValue(true);
    iap.getAvailablePurchases.mockResolvedValue([PAID]);
    billing = createStoreBilling();
});

test('gives the store’s own price, connecting again after a failure', async () => {
    iap.initConnection.mockRejectedValueOnce(new Error('Offline'));
    iap.fetchProducts.mockResolvedValueOnce([]).mockResolvedValue([{ displayPrice: '¥980' }]);
    await expect(billing.price()).rejects.toThrow('Offline');
    await expect(billing.price()).rejects.toThrow('does not sell');
    expect(await billing.price()).toBe('¥980');
});

test.each([
    ['paid, by promise', async () => PAID, PRO],
    ['paid, by listener', later('updated', PAID), PRO],
    ['paid, by both', async () => (emit('updated', PAID), [PAID]), PRO],
    ['pending', later('updated', { ...PAID, purchaseState: 'pending' }), 'pending'],
    ['deferred', later('failed', { code: 'deferred-payment' }), 'pending'],
    ['cancelled, by promise', () => Promise.reject({ code: 'user-cancelled' }), 'cancelled'],
    ['cancelled, by listener', later('failed', { code: 'user-cancelled' }), 'cancelled'],
    ['already owned', later('failed', { code: 'already-owned' }), PRO],
])('a purchase that is %s', async (_, answer, outcome) => {
    iap.requestPurchase.mockImplementation(answer);
    expect(await billing.purchasePro()).toEqual(outcome);
    expect(iap.listeners.updated.size + iap.listeners.failed.size).toBe(0);
    expect(iap.finishTransaction).not.toHaveBeenCalled();
});

test('any other failure is thrown', async () => {
    iap.requestPurchase.mockImplementation(later('failed', { code: 'network-error' }));
    await expect(billing.purchasePro()).rejects.toEqual({ code: 'network-error' });
});

test('neither another product nor an unpaid purchase is Pro', async () => {
    const others = [
        { ...PAID, productId: 'other' },
        { ...PAID, purchaseState: 'pending' },
    ];
    iap.getAvailablePurchases.mockResolvedValue(others);
    expect((await billing.owned()).pro).toBe(false);

    const listener = jest.fn();
    billing.onPurchased(listener);
    for (const purchase of [...others, PAID]) emit('updated', purchase);
    expect(listener.mock.calls).toEqual([[PRO]]);
});

test('reconnects after Play Billing has disconnected', async () => {
    let isConnected = false;
    iap.initConnection.mockImplementation(async () => (isConnected = true));
    iap.fetchProducts.mockImplementation(async () =>
        isConnected ? [{ displayPrice: '¥980' }] : Promise.reject({ code: 'not-prepared' })
    );
    await billing.price();
    isConnected = false;
    expect(await billing.price()).toBe('¥980');
});

describe('isRefunded', () => {
    const REFUNDED = { ...PAID, revocationDateIOS: 9 };

    test.each([
        ['a revoked transaction', [REFUNDED], true],
        ['a valid transaction', [{ ...PAID, revocationDateIOS: null }], false],
        ['a signed-out account', [], false],
        ['a repurchase', [REFUNDED, { ...PAID, id: 'T2' }], false],
        ['another account’s refund', [{ ...REFUNDED, id: 'T2' }], false],
    ])('on iOS with %s', async (_case, transactions, expected) => {
        Platform.OS = 'ios';
        iap.getAllTransactionsIOS.mockResolvedValue(transactions);
        expect(await billing.isRefunded('T1')).toBe(expected);
    });

    test('is false on Android, where a missing purchase proves nothing', async () => {
        Platform.OS = 'android';
        iap.getAvailablePurchases.mockResolvedValue([]);
        expect(await billing.isRefunded('T1')).toBe(false);
    });
});

test('only Restore may prompt for a sign-in', async () => {
    await billing.owned();
    expect(iap.restorePurchases).not.toHaveBeenCalled();
    expect(await billing.restore()).toEqual(PRO);
    expect(iap.restorePurchases).toHaveBeenCalled();
});

test('acknowledges a purchase that still needs it, without using it up', async () => {
    for (const purchase of [PAID, { ...PAID, isAcknowledgedAndroid: true }]) {
        iap.getAvailablePurchases.mockResolvedValue([purchase]);
        await billing.owned();
        await billing.acknowledge();
    }
    expect(iap.finishTransaction.mock.calls).toEqual([[{ purchase: PAID, isConsumable: false }]]);
});
