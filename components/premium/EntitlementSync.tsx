import { useEffect } from 'react';
import { addForegroundListener } from '@/lib/services/addForegroundListener';
import { useServices } from '@/lib/services/ServicesContext';
import { refreshEntitlement } from '@/store/useEntitlementStore';

/** Re-checks the entitlement on launch and on every return to the foreground. */
export function EntitlementSync(): null {
  const { billing } = useServices();
  useEffect(() => {
    void refreshEntitlement(billing);
    return addForegroundListener(() => void refreshEntitlement(billing));
  }, [billing]);
  return null;
}
