import type { ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { listRunningMatches } from '@/lib/session/matches';
import { hasPlayBegun, isFinished } from '@/lib/session/progress';
import type { Schedule } from '@/lib/session/types';

type ScheduleStateChipProps = { schedule: Schedule };

export function ScheduleStateChip({ schedule }: ScheduleStateChipProps): ReactElement {
  const { t } = useTranslation();
  const runningCount = listRunningMatches(schedule).length;
  if (runningCount > 0) {
    return <Chip icon="ellipse" tone="accent" label={t('home.playing', { count: runningCount })} />;
  }
  if (isFinished(schedule)) return <Chip icon="checkmark" tone="secondary" label={t('home.finished')} />;
  if (hasPlayBegun(schedule)) return <Chip icon="pause" label={t('home.betweenMatches')} />;
  return <Chip label={t('home.notStarted')} />;
}
