import type { Entitlement } from '../entitlement';

/** `pending` waits for someone else: a parent's approval, or payment at a convenience store. */
export type PurchaseOutcome = Entitlement | 'cancelled' | 'pending';

export const NOT_PURCHASED: Entitlement = { pro: false, purchasedAt: null, receiptId: null };

/** The app store's own billing, for the one product. */
export interface Billing {
    /** As the store writes it, currency included. */
    price(): Promise<string>;
    purchasePro(): Promise<PurchaseOutcome>;
    /** May ask the hiker to sign in to the store, so only a button calls it. */
    restore(): Promise<Entitlement>;
    /** What the store knows without asking the hiker anything. */
    owned(): Promise<Entitlement>;
    /** True only if the store confirms that `receiptId` was refunded and no valid purchase remains. */
    isRefunded(receiptId: string): Promise<boolean>;
    /** Reports every purchase that completes, a pending one included. */
    onPurchased(listener: (entitlement: Entitlement) => void): void;
    /** Tells the store that Pro has been delivered. Google refunds a purchase left without this. */
    acknowledge(): Promise<void>;
}
