import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/lib/services/ServicesContext';
import { refreshEntitlement } from '@/store/useEntitlementStore';

/** Re-checks the entitlement on launch and on every return to the foreground. */
export function EntitlementSync(): null {
  const { billing } = useServices();
  useEffect(() => {
    void refreshEntitlement(billing);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshEntitlement(billing);
    });
    return () => subscription.remove();
  }, [billing]);
  return null;
}
