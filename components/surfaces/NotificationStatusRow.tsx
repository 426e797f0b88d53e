import type { ReactElement } from 'react';
import { ActionRow } from '@/components/ui/ActionRow';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { configureAlertPermission } from '@/store/surfaceSync';
import { useAlertPermissionStore } from '@/store/useAlertPermissionStore';

export function NotificationStatusRow(): ReactElement {
  const { t } = useTranslation();
  const permission = useAlertPermissionStore((state) => state.permission);
  return (
    <ActionRow
      icon={permission === 'denied' ? 'notifications-off-outline' : 'notifications-outline'}
      title={t('surfaces.notifications')}
      description={permission ? t(`surfaces.${permission}Description`) : undefined}
      value={permission ? t(`surfaces.${permission}Status`) : undefined}
      trailingIcon={permission === 'undetermined' ? 'chevron-forward' : 'open-outline'}
      onPress={configureAlertPermission}
    />
  );
}
