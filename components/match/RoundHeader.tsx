import type { ReactElement, ReactNode } from 'react';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { getCurrentRoundIndex, isFinished } from '@/lib/session/progress';
import type { Schedule } from '@/lib/session/types';

type RoundHeaderProps = { schedule: Schedule; children?: ReactNode };

export function RoundHeader({ schedule, children }: RoundHeaderProps): ReactElement {
  const { t } = useTranslation();
  if (isFinished(schedule))
    return <ScreenHeader title={t('schedule.finishedTitle')}>{children}</ScreenHeader>;
  return (
    <ScreenHeader
      title={t('common.round', { number: getCurrentRoundIndex(schedule) + 1 })}
      titleSuffix={t('common.ofTotal', { total: schedule.rounds.length })}
    >
      {children}
    </ScreenHeader>
  );
}
