import type { AdSlot } from '@/lib/services/AdSlot';

/** The adapter for a build without an ad network: it draws no banner. */
export function createStubAdSlot(): AdSlot {
  return { Banner: () => null };
}
