import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { refreshEntitlement } from '@/store/useEntitlementStore';
import { BILLING_MODES, type FakeBilling } from './fakeBilling';

const MODE_OPTIONS = BILLING_MODES.map((mode) => ({ value: mode, label: mode }));

type BillingControlsProps = { billing: FakeBilling };

export function BillingControls({ billing }: BillingControlsProps): ReactElement {
  const { mode, expiresAt } = useStore(billing.store);

  function endSubscription(): void {
    billing.store.setState({ expiresAt: 0 });
    void refreshEntitlement(billing);
  }

  return (
    <Section title="Billing">
      <SegmentedControl
        label="Billing mode"
        options={MODE_OPTIONS}
        value={mode}
        onChange={(value) => billing.store.setState({ mode: value })}
      />
      {expiresAt > 0 && (
        <Button label="End subscription" variant="secondary" isCompact onPress={endSubscription} />
      )}
    </Section>
  );
}
