import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { useServices } from '@/lib/services/ServicesContext';
import { clearStores } from '@/store/clearStores';
import { getTranslator } from '@/store/useSettingsStore';
import { showToast } from '@/store/useToastStore';

type ClearDataSheetProps = { onClose: () => void };

export function ClearDataSheet({ onClose }: ClearDataSheetProps): ReactElement {
  const { t } = useTranslation();
  const { exporter } = useServices();
  const queryClient = useQueryClient();

  async function clearAllData(): Promise<void> {
    onClose();
    queryClient.clear();
    const results = await Promise.allSettled([clearStores(), exporter.deleteExportedFiles()]);
    // clearStores resets the language setting.
    const translator = getTranslator();
    if (results.every((result) => result.status === 'fulfilled')) {
      showToast({ message: translator.t('settings.cleared') });
    } else {
      showToast({
        message: translator.t('settings.clearFailed'),
        isError: true,
        action: { label: translator.t('common.retry'), onPress: () => void clearAllData() },
      });
    }
  }

  return (
    <ConfirmSheet
      title={t('settings.clearTitle')}
      message={t('settings.clearMessage')}
      confirmLabel={t('settings.clearConfirm')}
      isDestructive
      onConfirm={() => void clearAllData()}
      onCancel={onClose}
    />
  );
}
