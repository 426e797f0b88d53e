import { HOUR_MS } from '@/lib/durations';
import { useNow } from '@/lib/hooks/useNow';
import { useEntitlementStore } from '@/store/useEntitlementStore';

/** Returns expiresAt while premium is active, and undefined otherwise. */
export function usePremiumExpiry(): number | undefined {
  const expiresAt = useEntitlementStore((entitlement) => (entitlement.premium ? entitlement.expiresAt : 0));
  // The hourly updates are aligned so that one falls on expiresAt.
  const now = useNow(HOUR_MS, expiresAt % HOUR_MS);
  return now < expiresAt ? expiresAt : undefined;
}
