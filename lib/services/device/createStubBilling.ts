import type { Entitlement } from '@/lib/premium/types';
import type { Billing } from '@/lib/services/Billing';

async function getFreeEntitlement(): Promise<Entitlement> {
  return { premium: false, checkedAt: Date.now() };
}

/** The adapter for a build without a store billing library: it has no plan, and premium is false. */
export function createStubBilling(): Billing {
  return {
    getPlan: async () => null,
    subscribe: getFreeEntitlement,
    restore: getFreeEntitlement,
    getEntitlement: getFreeEntitlement,
  };
}
