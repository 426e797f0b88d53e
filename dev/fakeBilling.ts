import { createStore, type StoreApi } from 'zustand';
import { DAY_MS } from '@/lib/durations';
import type { Entitlement, Plan } from '@/lib/premium/types';
import type { Billing } from '@/lib/services/Billing';

export const BILLING_MODES = ['normal', 'slow', 'offline', 'refusing'] as const;
export const SUBSCRIPTION_DURATION_MS = 30 * DAY_MS;
const SLOW_RESPONSE_MS = 2000;

const PLAN: Plan = {
  price: '$1.99',
  period: 'month',
  terms: 'Sandbox plan: nothing is charged. Renews every month until you cancel it in your store account.',
};

type BillingMode = (typeof BILLING_MODES)[number];

type FakeBillingState = {
  mode: BillingMode;
  /** The end of the store account's subscription, or 0 if it has had none. */
  expiresAt: number;
};

export type FakeBilling = Billing & { store: StoreApi<FakeBillingState> };

export function createFakeBilling(initialState: Partial<FakeBillingState> = {}): FakeBilling {
  const store = createStore<FakeBillingState>(() => ({ mode: 'normal', expiresAt: 0, ...initialState }));

  async function simulateRequest(): Promise<void> {
    const { mode } = store.getState();
    if (mode === 'offline') throw new Error('FakeBilling mode is "offline"');
    if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
  }

  function readEntitlement(): Entitlement {
    const { expiresAt } = store.getState();
    const checkedAt = Date.now();
    return expiresAt > checkedAt ? { premium: true, expiresAt, checkedAt } : { premium: false, checkedAt };
  }

  return {
    store,
    getPlan: () => simulateRequest().then(() => PLAN),
    async subscribe() {
      await simulateRequest();
      if (store.getState().mode !== 'refusing') {
        store.setState({ expiresAt: Date.now() + SUBSCRIPTION_DURATION_MS });
      }
      return readEntitlement();
    },
    restore: () => simulateRequest().then(readEntitlement),
    getEntitlement: () => simulateRequest().then(readEntitlement),
  };
}
