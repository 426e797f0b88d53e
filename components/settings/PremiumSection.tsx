import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { usePremiumExpiry } from '@/components/premium/usePremiumExpiry';
import { usePurchase } from '@/components/premium/usePurchase';
import { ActionRow } from '@/components/ui/ActionRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { formatDate } from '@/lib/format/formatDate';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { showToast } from '@/store/useToastStore';

export function PremiumSection(): ReactElement {
  const { t, language } = useTranslation();
  const expiresAt = usePremiumExpiry();
  const { pendingAction, runAction } = usePurchase();
  const isPremium = expiresAt !== undefined;
  const isRestoring = pendingAction === 'restore';

  async function restorePurchases(): Promise<void> {
    const outcome = await runAction('restore');
    showToast({ message: t(`premium.${outcome}`), isError: outcome === 'failed' });
  }

  return (
    <Section title={t('premium.title')}>
      <RowGroup>
        <ActionRow
          icon={isPremium ? 'ribbon' : 'ribbon-outline'}
          color={isPremium ? 'accentText' : 'text'}
          title={t('premium.removeAds')}
          description={
            isPremium
              ? t('premium.subscribedUntil', { date: formatDate(expiresAt, language, 'long') })
              : t('premium.removeAdsHint')
          }
          onPress={() => router.navigate('/paywall')}
        />
        <ActionRow
          icon="refresh-outline"
          title={isRestoring ? t('premium.restoring') : t('premium.restore')}
          trailingIcon={null}
          isDisabled={isRestoring}
          onPress={() => void restorePurchases()}
        />
      </RowGroup>
    </Section>
  );
}
