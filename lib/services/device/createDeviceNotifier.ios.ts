import * as Notifications from 'expo-notifications';
import { createLiveActivity, type LiveActivity } from 'expo-widgets';
import { Linking } from 'react-native';
import type { Notifier } from '@/lib/services/Notifier';
import { iosWidgetTheme } from '@/widgets/ios/iosWidgetTheme';
import { MatchActivity, type MatchActivityProps } from '@/widgets/ios/MatchActivity';
import { LIVE_ACTIVITY_NAME } from '@/widgets/widgetNames';
import { createAlertScheduler } from './createAlertScheduler';

async function endActivities(activities: readonly LiveActivity<MatchActivityProps>[]): Promise<void> {
  await Promise.all(activities.map((activity) => activity.end('immediate')));
}

/** The lock screen is one Live Activity for all courts. */
export function createDeviceNotifier(): Notifier {
  const activityFactory = createLiveActivity(LIVE_ACTIVITY_NAME, MatchActivity);
  return {
    ...createAlertScheduler(),
    lockScreenNeedsPermission: false,
    getPermission: async () => (await Notifications.getPermissionsAsync()).status,
    async requestPermission() {
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    openSettings: () => Linking.openSettings(),
    async showLockScreen(content) {
      const props = { content, theme: iosWidgetTheme };
      // A Live Activity outlives the process that started it.
      const [activity, ...duplicates] = activityFactory.getInstances();
      await endActivities(duplicates);
      if (activity) await activity.update(props);
      else activityFactory.start(props, content.url);
    },
    hideLockScreen: () => endActivities(activityFactory.getInstances()),
  };
}
