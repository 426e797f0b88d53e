import { useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import type { Plan, PurchaseAction } from '@/lib/premium/types';
import { PlanCard } from './PlanCard';
import { PremiumHero } from './PremiumHero';
import { usePurchase } from './usePurchase';

type PlanOfferProps = {
  /** undefined while it loads. */
  plan: Plan | undefined;
};

/** The Paywall with the plan, Subscribe and Restore. */
export function PlanOffer({ plan }: PlanOfferProps): ReactElement {
  const { t } = useTranslation();
  const { pendingAction, runAction } = usePurchase();
  const [outcomeMessage, setOutcomeMessage] = useState<string>();

  async function startAction(action: PurchaseAction): Promise<void> {
    setOutcomeMessage(undefined);
    const message = t(`premium.${await runAction(action)}`);
    setOutcomeMessage(message);
    AccessibilityInfo.announceForAccessibility(message);
  }

  const subscribeLabel = pendingAction === 'subscribe' ? t('premium.purchasing') : t('premium.subscribe');
  const footer = (
    <>
      {outcomeMessage !== undefined && <Notice icon="information-circle" message={outcomeMessage} />}
      <Button
        label={plan ? subscribeLabel : t('premium.loadingPlan')}
        isBusy={pendingAction === 'subscribe'}
        isDisabled={!plan || pendingAction === 'restore'}
        onPress={() => void startAction('subscribe')}
      />
      <Button
        label={pendingAction === 'restore' ? t('premium.restoring') : t('premium.restore')}
        variant="secondary"
        isCompact
        isBusy={pendingAction === 'restore'}
        isDisabled={pendingAction === 'subscribe'}
        onPress={() => void startAction('restore')}
      />
    </>
  );
  return (
    <Screen header={<ScreenHeader title={t('premium.removeAds')} />} footer={footer}>
      <PremiumHero />
      <PlanCard plan={plan} />
    </Screen>
  );
}
