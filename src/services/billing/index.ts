import { BillingError, type Billing } from './types';

const TIME_LIMIT_MS = 15_000;

let store: Billing | undefined;

/** Gives the app its store. Without one, every call rejects as unreachable. */
export function connectStore(adapter: Billing): void {
    store = adapter;
}

function ask<T>(question: (adapter: Billing) => Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
        if (!store) throw new BillingError('unreachable');
        const timer = setTimeout(() => reject(new BillingError('slow')), TIME_LIMIT_MS);
        question(store)
            .then(resolve, reject)
            .finally(() => clearTimeout(timer));
    });
}

export const billing: Billing = {
    buyPro: () => ask((adapter) => adapter.buyPro()),
    restorePurchases: () => ask((adapter) => adapter.restorePurchases()),
    isProValid: (token) => ask((adapter) => adapter.isProValid(token)),
};
