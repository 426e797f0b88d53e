import type { ComponentProps, ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useTranslation } from '@/lib/i18n/LanguageContext';

/** The Paywall in a state that has no plan to offer. */
export function PaywallMessage(props: ComponentProps<typeof EmptyState>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('premium.removeAds')} />}>
      <EmptyState {...props} />
    </Screen>
  );
}
