import notifee, {
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidVisibility,
  AuthorizationStatus,
} from 'react-native-notify-kit';
import type { AlertPermission, Notifier } from '@/lib/services/Notifier';
import { ALERT_CHANNEL_ID, createAlertScheduler } from './createAlertScheduler';
import { createMatchClocks } from './createMatchClocks';

/** Uses notify-kit: expo-notifications reports neither an unanswered prompt nor the exact-alarm setting. */
async function getPermission(): Promise<AlertPermission> {
  const { authorizationStatus, android } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus === AuthorizationStatus.DENIED) return 'denied';
  if (await notifee.isChannelBlocked(ALERT_CHANNEL_ID)) return 'denied';
  return android.alarm === AndroidNotificationSetting.DISABLED ? 'inexact' : 'granted';
}

export function createDeviceNotifier(): Notifier {
  const alertScheduler = createAlertScheduler();
  const matchClocks = createMatchClocks();
  return {
    ...alertScheduler,
    ...matchClocks,
    lockScreenNeedsPermission: true,
    getPermission,
    async requestPermission() {
      await notifee.requestPermission();
    },
    openSettings: (permission) =>
      permission === 'inexact' ? notifee.openAlarmPermissionSettings() : notifee.openNotificationSettings(),
    async scheduleAlert(alert) {
      await notifee.createChannel({
        id: ALERT_CHANNEL_ID,
        name: alert.channelName,
        importance: AndroidImportance.HIGH,
        visibility: AndroidVisibility.PUBLIC,
        sound: 'default',
        vibration: true,
      });
      await alertScheduler.scheduleAlert(alert);
    },
    addPressListener(listener) {
      const removeAlertListener = alertScheduler.addPressListener(listener);
      const removeClockListener = matchClocks.addPressListener(listener);
      return () => {
        removeAlertListener();
        removeClockListener();
      };
    },
  };
}
