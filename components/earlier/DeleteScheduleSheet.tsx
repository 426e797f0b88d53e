import type { ReactElement } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { deleteSchedule } from '@/store/useScheduleStore';
import { showToast } from '@/store/useToastStore';

type DeleteScheduleSheetProps = { id: number; onClose: () => void };

export function DeleteScheduleSheet({ id, onClose }: DeleteScheduleSheetProps): ReactElement {
  const { t } = useTranslation();

  function confirmDeletion(): void {
    onClose();
    deleteSchedule(id).then(
      () => showToast({ message: t('home.deleted') }),
      () => showToast({ message: t('home.deleteFailed'), isError: true }),
    );
  }

  return (
    <ConfirmSheet
      title={t('home.deleteTitle')}
      message={t('home.deleteMessage')}
      confirmLabel={t('common.delete')}
      isDestructive
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}
