import { useState } from 'react';
import type { PurchaseAction, PurchaseOutcome } from '@/lib/premium/types';
import { useServices } from '@/lib/services/ServicesContext';
import { runPurchaseAction } from '@/store/useEntitlementStore';

type Purchase = {
  pendingAction: PurchaseAction | undefined;
  runAction: (action: PurchaseAction) => Promise<PurchaseOutcome>;
};

export function usePurchase(): Purchase {
  const { billing } = useServices();
  const [pendingAction, setPendingAction] = useState<PurchaseAction>();

  async function runAction(action: PurchaseAction): Promise<PurchaseOutcome> {
    setPendingAction(action);
    const outcome = await runPurchaseAction(billing, action);
    setPendingAction(undefined);
    return outcome;
  }

  return { pendingAction, runAction };
}
