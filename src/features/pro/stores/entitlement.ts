import * as v from 'valibot';
import { reportIfUnsaved } from '@/components';
import { billing } from '@/services/billing';
import { defineSetting, DEVICE_KEY_PREFIX } from '@/services/database/settings';
import { isFree, type Need } from '../utils/rules';

// A device setting, so that a backup neither grants nor removes Pro.
const entitlement = defineSetting(
    `${DEVICE_KEY_PREFIX}pro`,
    v.object({ isPro: v.boolean(), purchaseToken: v.string() }),
    { isPro: false, purchaseToken: '' },
);

export type StoreOutcome = 'unlocked' | 'noPurchase' | 'unreachable';

export function useIsPro(): boolean {
    return entitlement.useValue().isPro;
}

export function isAllowed(need: Need): boolean {
    return entitlement.get().isPro || isFree(need);
}

export function useAllows(): (need: Need) => boolean {
    const isPro = useIsPro();
    return (need) => isPro || isFree(need);
}

async function unlockWith(request: Promise<string | null>): Promise<StoreOutcome> {
    const purchaseToken = await request.catch(() => undefined);
    if (purchaseToken === undefined) return 'unreachable';
    if (purchaseToken === null) return 'noPurchase';
    await reportIfUnsaved(entitlement.set({ isPro: true, purchaseToken }));
    return 'unlocked';
}

export function buyPro(): Promise<StoreOutcome> {
    return unlockWith(billing.buyPro());
}

export function restorePro(): Promise<StoreOutcome> {
    return unlockWith(billing.restorePurchases());
}

/** Ends Pro if the store says that the purchase no longer holds. Silence never does. */
export async function recheckPro(): Promise<void> {
    const checked = entitlement.get();
    if (!checked.isPro) return;
    const valid = await billing.isProValid(checked.purchaseToken).catch(() => true);
    if (!valid && entitlement.get() === checked) {
        await reportIfUnsaved(entitlement.set({ isPro: false, purchaseToken: '' }));
    }
}
