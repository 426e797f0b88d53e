import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { useTranslation } from '@/lib/i18n/LanguageContext';

export function LoadingSchedule(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('schedule.title')} />}>
      <Skeleton height={24} />
      <Skeleton height={104} />
      <Skeleton height={104} />
      <Skeleton height={104} />
    </Screen>
  );
}
