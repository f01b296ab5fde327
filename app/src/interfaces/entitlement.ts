export interface Entitlement {
    pro: boolean;
    purchasedAt: number | null;
    receiptId: string | null;
}
