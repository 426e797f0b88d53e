import type { createFakeBilling } from './fakeBilling';

type BillingControlsProps = { billing: ReturnType<typeof createFakeBilling> };

export function BillingControls(_props: BillingControlsProps): null {
  return null;
}
