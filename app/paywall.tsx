import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { PaywallMessage } from '@/components/premium/PaywallMessage';
import { PlanOffer } from '@/components/premium/PlanOffer';
import { usePlanQuery } from '@/components/premium/usePlanQuery';
import { usePremiumExpiry } from '@/components/premium/usePremiumExpiry';
import { formatDate } from '@/lib/format/formatDate';
import { useTranslation } from '@/lib/i18n/LanguageContext';

export default function PaywallRoute(): ReactElement {
  const { t, language } = useTranslation();
  const expiresAt = usePremiumExpiry();
  const { data: plan, isLoadingError, refetch } = usePlanQuery();
  const doneAction = { label: t('common.done'), onPress: () => router.dismissTo('/settings') };

  if (expiresAt !== undefined) {
    return (
      <PaywallMessage
        icon="ribbon"
        title={t('premium.activeTitle')}
        message={t('premium.activeMessage', { date: formatDate(expiresAt, language, 'long') })}
        action={doneAction}
      />
    );
  }
  if (isLoadingError) {
    return (
      <PaywallMessage
        icon="cloud-offline-outline"
        title={t('premium.offlineTitle')}
        message={t('premium.offlineMessage')}
        action={{ label: t('common.retry'), onPress: () => void refetch() }}
      />
    );
  }
  if (plan === null) {
    return (
      <PaywallMessage
        icon="storefront-outline"
        title={t('premium.unavailableTitle')}
        message={t('premium.unavailableMessage')}
        action={doneAction}
      />
    );
  }
  return <PlanOffer plan={plan} />;
}
