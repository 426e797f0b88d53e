import { createFakeBilling, SUBSCRIPTION_DURATION_MS, type FakeBilling } from '@/dev/fakeBilling';
import { createStubBilling } from '@/lib/services/device/createStubBilling';
import type { Scenario } from './Scenario';

function createBillingScenario(name: string, route: string, createBilling: () => FakeBilling): Scenario {
  return { name, route, createServices: () => ({ billing: createBilling() }) };
}

function createSubscribedBilling(): FakeBilling {
  return createFakeBilling({ expiresAt: Date.now() + SUBSCRIPTION_DURATION_MS });
}

function createPendingPromise(): Promise<never> {
  return new Promise(() => {});
}

export const settingsScenarios: Scenario[] = [
  { name: 'settings', route: '/settings' },
  createBillingScenario('settings-subscribed', '/settings', createSubscribedBilling),
  { name: 'paywall', route: '/paywall' },
  createBillingScenario('paywall-loading', '/paywall', () => ({
    ...createFakeBilling(),
    getPlan: createPendingPromise,
  })),
  createBillingScenario('paywall-pending-purchase', '/paywall', () => ({
    ...createFakeBilling(),
    subscribe: createPendingPromise,
  })),
  createBillingScenario('paywall-refusing', '/paywall', () => createFakeBilling({ mode: 'refusing' })),
  createBillingScenario('paywall-offline', '/paywall', () => createFakeBilling({ mode: 'offline' })),
  createBillingScenario('paywall-subscribed', '/paywall', createSubscribedBilling),
  createBillingScenario('paywall-unavailable', '/paywall', () => ({
    ...createFakeBilling(),
    ...createStubBilling(),
  })),
];
