import * as Notifications from 'expo-notifications';
import type { Notifier } from '@/lib/services/Notifier';
import { ALERT_ID_PREFIX } from '@/lib/surfaces/listTimerAlerts';

export const ALERT_CHANNEL_ID = 'timer-alerts';

type AlertScheduler = Pick<Notifier, 'listAlertIds' | 'scheduleAlert' | 'cancelAlert' | 'addPressListener'>;

/** The part of Notifier that expo-notifications provides on both platforms. */
export function createAlertScheduler(): AlertScheduler {
  // Without a handler, an alert is dropped while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async listAlertIds() {
      const scheduled = await Notifications.getAllScheduledNotificationsAsync();
      const delivered = await Notifications.getPresentedNotificationsAsync();
      // On Android the delivered notifications include the match clocks.
      return [...scheduled, ...delivered.map(({ request }) => request)]
        .map(({ identifier }) => identifier)
        .filter((id) => id.startsWith(ALERT_ID_PREFIX));
    },
    async scheduleAlert({ id, deadline, title, body }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          sound: true,
          interruptionLevel: 'timeSensitive',
          priority: Notifications.AndroidNotificationPriority.MAX,
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: deadline,
          channelId: ALERT_CHANNEL_ID,
        },
      });
    },
    async cancelAlert(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },
    addPressListener(listener) {
      function handlePress(): void {
        Notifications.clearLastNotificationResponse();
        listener();
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handlePress);
      if (Notifications.getLastNotificationResponse()) handlePress();
      return () => subscription.remove();
    },
  };
}
