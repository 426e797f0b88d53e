import type { AdSlot } from '@/lib/services/AdSlot';

export function createFakeAdSlot(): AdSlot {
  return {};
}
