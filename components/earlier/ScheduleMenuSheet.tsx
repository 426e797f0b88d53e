import type { ReactElement } from 'react';
import { ActionRow } from '@/components/ui/ActionRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import type { Schedule } from '@/lib/session/types';
import { useScheduleLabels } from './useScheduleLabels';

type ScheduleMenuSheetProps = {
  schedule: Schedule;
  onShare: () => void;
  onDelete: () => void;
  onClose: () => void;
};

export function ScheduleMenuSheet({
  schedule,
  onShare,
  onDelete,
  onClose,
}: ScheduleMenuSheetProps): ReactElement {
  const { t } = useTranslation();
  const { date, time, players, courts, rounds } = useScheduleLabels(schedule);
  return (
    <Sheet title={`${date} · ${time}`} onClose={onClose}>
      <Text color="textSecondary">{[players, courts, rounds].join(' · ')}</Text>
      <RowGroup>
        <ActionRow icon="share-outline" title={t('share.title')} onPress={onShare} />
        <ActionRow icon="trash-outline" color="danger" title={t('common.delete')} onPress={onDelete} />
      </RowGroup>
    </Sheet>
  );
}
