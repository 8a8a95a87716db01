/** What the app needs of a store. Each call rejects when the store can't give an answer. */
export interface Billing {
    /** Resolves with the purchase's token. It also rejects when the store refuses. */
    buyPro(): Promise<string>;
    /** The token of an earlier purchase, or null where there is none. */
    restorePurchases(): Promise<string | null>;
    isProValid(purchaseToken: string): Promise<boolean>;
}

export class BillingError extends Error {
    constructor(readonly reason: 'unreachable' | 'slow' | 'refused') {
        super(`No answer from the store: ${reason}`);
    }
}
