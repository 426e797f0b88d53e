import type { Billing } from '@/lib/services/Billing';

export function createFakeBilling(): Billing {
  return {};
}
