import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { isFinished } from '@/lib/session/progress';
import { configureAlertPermission } from '@/store/surfaceSync';
import { useAlertPermissionStore } from '@/store/useAlertPermissionStore';
import { useScheduleStore } from '@/store/useScheduleStore';

/** Says that the timer alerts of the current schedule will not ring, or can ring late. */
export function AlertBanner(): ReactElement | null {
  const { t } = useTranslation();
  const permission = useAlertPermissionStore((state) => state.permission);
  const expectsAlerts = useScheduleStore(
    ({ schedule }) => schedule !== null && schedule.timerMinutes > 0 && !isFinished(schedule),
  );
  if (!expectsAlerts || (permission !== 'denied' && permission !== 'inexact')) return null;
  return (
    <Notice
      icon={permission === 'denied' ? 'notifications-off' : 'alarm'}
      message={t(`surfaces.${permission}Banner`)}
      action={{ label: t(`surfaces.${permission}Action`), onPress: configureAlertPermission }}
    />
  );
}
