import type { Entitlement, Plan } from '@/lib/premium/types';
import type { Billing } from '@/lib/services/Billing';

export const BILLING_MODES = ['normal', 'slow', 'offline', 'refusing'] as const;
export const SUBSCRIPTION_DURATION_MS = 30 * 24 * 60 * 60_000;
const SLOW_RESPONSE_MS = 2000;

const PLAN: Plan = {
  price: '$1.99',
  period: 'month',
  terms: 'Sandbox plan: nothing is charged. Renews every month until you cancel it in your store account.',
};

export type BillingMode = (typeof BILLING_MODES)[number];

type FakeBillingState = {
  mode: BillingMode;
  /** The end of the store account's subscription, if it has had one. */
  expiresAt?: number;
};

export type FakeBilling = Billing & { state: FakeBillingState };

export function createFakeBilling(initialState: Partial<FakeBillingState> = {}): FakeBilling {
  const state: FakeBillingState = { mode: 'normal', ...initialState };

  async function simulateRequest(): Promise<void> {
    if (state.mode === 'offline') throw new Error('FakeBilling mode is "offline"');
    if (state.mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
  }

  function readEntitlement(): Entitlement {
    const { expiresAt = 0 } = state;
    const checkedAt = Date.now();
    return expiresAt > checkedAt ? { premium: true, expiresAt, checkedAt } : { premium: false, checkedAt };
  }

  return {
    state,
    getPlan: () => simulateRequest().then(() => PLAN),
    async subscribe() {
      await simulateRequest();
      if (state.mode !== 'refusing') state.expiresAt = Date.now() + SUBSCRIPTION_DURATION_MS;
      return readEntitlement();
    },
    restore: () => simulateRequest().then(readEntitlement),
    getEntitlement: () => simulateRequest().then(readEntitlement),
  };
}
