import escapeHtml from 'escape-html';
import notifee, {
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  EventType,
  type Event,
} from 'react-native-notify-kit';
import type { Notifier } from '@/lib/services/Notifier';
import { themeColors } from '@/lib/theme/colors';

const CLOCK_CHANNEL_ID = 'match-clocks';
const CLOCK_ID_PREFIX = 'clock-';

type MatchClocks = Pick<Notifier, 'showLockScreen' | 'hideLockScreen' | 'addPressListener'>;

async function cancelClocksExcept(keptIds: readonly string[]): Promise<void> {
  for (const { id } of await notifee.getDisplayedNotifications()) {
    if (id?.startsWith(CLOCK_ID_PREFIX) && !keptIds.includes(id))
      await notifee.cancelDisplayedNotification(id);
  }
}

/** Android's lock screen: a notification has one chronometer, so each running court gets its own. */
export function createMatchClocks(): MatchClocks {
  const pressListeners = new Set<() => void>();

  function reportPress(): void {
    for (const listener of pressListeners) listener();
  }

  async function handleEvent({ type }: Event): Promise<void> {
    if (type === EventType.PRESS) reportPress();
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async showLockScreen({ courts, versusText, channelName }) {
      // Without a sound the channel is silent. A lower importance would hide it from many lock screens.
      await notifee.createChannel({
        id: CLOCK_CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.DEFAULT,
        visibility: AndroidVisibility.PUBLIC,
        vibration: false,
        lights: false,
        badge: false,
      });
      const ids: string[] = [];
      for (const court of courts) {
        if (court.state !== 'playing') continue;
        const id = `${CLOCK_ID_PREFIX}${court.courtIndex}`;
        ids.push(id);
        await notifee.displayNotification({
          id,
          title: `${court.title} · ${court.roundTitle}`,
          // notify-kit parses the text as HTML.
          body: escapeHtml(`${court.teamA} ${versusText} ${court.teamB}`),
          android: {
            channelId: CLOCK_CHANNEL_ID,
            category: AndroidCategory.PROGRESS,
            visibility: AndroidVisibility.PUBLIC,
            // The drawable that the expo-notifications config plugin generates.
            smallIcon: 'notification_icon',
            color: themeColors.dark.accent,
            ongoing: true,
            autoCancel: false,
            onlyAlertOnce: true,
            showTimestamp: true,
            showChronometer: true,
            timestamp: court.startedAt,
            pressAction: { id: 'default' },
          },
        });
      }
      await cancelClocksExcept(ids);
    },
    hideLockScreen: () => cancelClocksExcept([]),
    addPressListener(listener) {
      pressListeners.add(listener);
      notifee.getInitialNotification().then(
        (initialNotification) => initialNotification && reportPress(),
        (error: unknown) => console.error('getInitialNotification failed', error),
      );
      return () => void pressListeners.delete(listener);
    },
  };
}
