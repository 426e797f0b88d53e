import { z } from 'zod';
import { create } from 'zustand';
import type { Entitlement, PurchaseAction, PurchaseOutcome } from '@/lib/premium/types';
import type { Billing } from '@/lib/services/Billing';
import { persistStore } from './persistStore';

const entitlementSchema = z.discriminatedUnion('premium', [
  z.object({ premium: z.literal(true), expiresAt: z.number(), checkedAt: z.number() }),
  z.object({ premium: z.literal(false), checkedAt: z.number() }),
]);

/** The last entitlement that the subscription service reported. checkedAt is 0 before the first report. */
export const useEntitlementStore = create<Entitlement>(() => ({ premium: false, checkedAt: 0 }));

export const persistedEntitlement = persistStore('entitlement', useEntitlementStore, entitlementSchema);

/** Keeps the stored entitlement when billing is unreachable. */
export async function refreshEntitlement(billing: Billing): Promise<void> {
  const previous = useEntitlementStore.getState();
  const entitlement = await billing.getEntitlement().catch(() => undefined);
  // A purchase that finished during the request is newer than the response.
  if (entitlement && useEntitlementStore.getState() === previous) {
    useEntitlementStore.setState(entitlement, true);
  }
}

/** Changes the stored entitlement only when action grants premium. */
export async function runPurchaseAction(billing: Billing, action: PurchaseAction): Promise<PurchaseOutcome> {
  const entitlement = await billing[action]().catch(() => undefined);
  if (!entitlement) return 'failed';
  if (!entitlement.premium) return action === 'subscribe' ? 'cancelled' : 'nothingToRestore';
  useEntitlementStore.setState(entitlement, true);
  return action === 'subscribe' ? 'subscribed' : 'restored';
}
