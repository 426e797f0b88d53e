import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useTranslation } from '@/lib/i18n/LanguageContext';

type MissingScheduleProps = { reason: 'empty' | 'unavailable' };

export function MissingSchedule({ reason }: MissingScheduleProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('schedule.title')} />}>
      <EmptyState
        icon="grid-outline"
        title={t(reason === 'empty' ? 'schedule.emptyTitle' : 'schedule.unavailableTitle')}
        message={t(reason === 'empty' ? 'schedule.emptyMessage' : 'schedule.unavailableMessage')}
        action={{ label: t('common.goHome'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
