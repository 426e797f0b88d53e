import type { Entitlement, Plan } from '@/lib/premium/types';

/** The subscription service. Every method rejects when the service is unreachable. */
export type Billing = {
  /** Resolves to null when no subscription is on sale. */
  getPlan: () => Promise<Plan | null>;
  /** Resolves with premium false when the user cancels the purchase. */
  subscribe: () => Promise<Entitlement>;
  /** Resolves with premium false when the store account has no active subscription. */
  restore: () => Promise<Entitlement>;
  getEntitlement: () => Promise<Entitlement>;
};
