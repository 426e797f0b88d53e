import type { ReactElement } from 'react';
import {
  FlexWidget,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  TextWidget,
  type WidgetInfo,
} from 'react-native-android-widget';
import realNotifee, {
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  type NotificationSettings,
} from 'react-native-notify-kit';
import { createDeviceNotifier } from '@/lib/services/device/createDeviceNotifier.android';
import { createDeviceWidgetBridge } from '@/lib/services/device/createDeviceWidgetBridge.android';
import { getLockScreenContent } from '@/lib/surfaces/getLockScreenContent';
import { listTimerAlerts } from '@/lib/surfaces/listTimerAlerts';
import type { LockScreenContent } from '@/lib/surfaces/types';
import { fakeExpoNotifications as Notifications } from '@/test/fakes/fakeExpoNotifications';
import { createSurfaceInput, START_TIME } from '@/test/support/createSurfaceInput';

const mockFile = {
  contents: undefined as string | undefined,
  get exists() {
    return this.contents !== undefined;
  },
  write(contents: string) {
    this.contents = contents;
  },
  async text() {
    return this.contents;
  },
};

jest.mock(
  'expo-notifications',
  () => jest.requireActual('@/test/fakes/fakeExpoNotifications').fakeExpoNotifications,
);
jest.mock('expo-file-system', () => ({ Paths: {}, File: jest.fn(() => mockFile) }));
jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));
jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));

const notifee = jest.mocked(realNotifee);
const input = createSurfaceInput([
  [START_TIME, 'done', START_TIME + 60_000],
  ['waiting', 'waiting', 'waiting'],
]);
const content = getLockScreenContent(input) as LockScreenContent;

beforeEach(() => {
  jest.clearAllMocks();
  mockFile.contents = undefined;
  notifee.getInitialNotification.mockResolvedValue(null);
  notifee.getDisplayedNotifications.mockResolvedValue([]);
});

describe('permission', () => {
  function mockSettings(authorizationStatus: AuthorizationStatus, alarm: AndroidNotificationSetting) {
    notifee.getNotificationSettings.mockResolvedValue({
      authorizationStatus,
      android: { alarm },
    } as NotificationSettings);
  }

  test.each([
    ['undetermined', AuthorizationStatus.NOT_DETERMINED, AndroidNotificationSetting.DISABLED],
    ['denied', AuthorizationStatus.DENIED, AndroidNotificationSetting.ENABLED],
    ['inexact', AuthorizationStatus.AUTHORIZED, AndroidNotificationSetting.DISABLED],
    ['granted', AuthorizationStatus.AUTHORIZED, AndroidNotificationSetting.ENABLED],
  ])('getPermission returns %s', async (expected, authorizationStatus, alarm) => {
    mockSettings(authorizationStatus, alarm);
    expect(await createDeviceNotifier().getPermission()).toBe(expected);
  });

  test('a blocked alert channel counts as denied', async () => {
    mockSettings(AuthorizationStatus.AUTHORIZED, AndroidNotificationSetting.ENABLED);
    notifee.isChannelBlocked.mockResolvedValueOnce(true);
    expect(await createDeviceNotifier().getPermission()).toBe('denied');
  });

  test('requestPermission goes through notify-kit, which records that the prompt was shown', async () => {
    await createDeviceNotifier().requestPermission();
    expect(notifee.requestPermission).toHaveBeenCalled();
  });

  test('openSettings opens the notification setting when denied', async () => {
    await createDeviceNotifier().openSettings('denied');
    expect(notifee.openNotificationSettings).toHaveBeenCalled();
  });

  test('openSettings opens the exact-alarm setting when inexact', async () => {
    // The library's mock lacks this method.
    notifee.openAlarmPermissionSettings = jest.fn() as typeof notifee.openAlarmPermissionSettings;
    await createDeviceNotifier().openSettings('inexact');
    expect(notifee.openAlarmPermissionSettings).toHaveBeenCalled();
  });
});

describe('notifications', () => {
  function mockDisplayedIds(...ids: string[]) {
    notifee.getDisplayedNotifications.mockResolvedValue(
      ids.map((id) => ({ id, notification: {}, trigger: { type: 0, timestamp: 0 } })),
    );
  }

  test('an alert uses a high-importance channel with a sound', async () => {
    await createDeviceNotifier().scheduleAlert(listTimerAlerts(input)[0]);
    const [channel] = notifee.createChannel.mock.calls[0];
    expect(channel).toMatchObject({
      name: 'Timer alerts',
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    expect(Notifications.scheduleNotificationAsync.mock.calls[0][0].trigger.channelId).toBe(channel.id);
  });

  test('each running court gets an ongoing chronometer from its start time', async () => {
    await createDeviceNotifier().showLockScreen(content);
    const chronometer = { ongoing: true, showChronometer: true, autoCancel: false };
    expect(notifee.displayNotification.mock.calls.flat()).toMatchObject([
      { id: 'clock-0', title: 'Court 1 · Round 1', android: { ...chronometer, timestamp: START_TIME } },
      {
        id: 'clock-2',
        title: 'Court 3 · Round 1',
        android: { ...chronometer, timestamp: START_TIME + 60_000 },
      },
    ]);
  });

  test('names are escaped, because notify-kit parses HTML', async () => {
    await createDeviceNotifier().showLockScreen({
      ...content,
      courts: [{ ...content.courts[0], teamA: '<b>&' }],
    });
    expect(notifee.displayNotification.mock.calls[0][0].body).toBe('&lt;b&gt;&amp; vs 3·4');
  });

  test('the clock of an ended match is removed', async () => {
    mockDisplayedIds('clock-0', 'clock-1', 'clock-2');
    await createDeviceNotifier().showLockScreen(content);
    expect(notifee.cancelDisplayedNotification.mock.calls).toEqual([['clock-1']]);
  });

  test('hideLockScreen removes the clocks and no other notification', async () => {
    mockDisplayedIds('clock-0', '0');
    await createDeviceNotifier().hideLockScreen();
    expect(notifee.cancelDisplayedNotification.mock.calls).toEqual([['clock-0']]);
  });

  test.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
    '%s reports presses only',
    async (method) => {
      const listener = jest.fn();
      createDeviceNotifier().addPressListener(listener);
      const [handleEvent] = notifee[method].mock.calls[0];
      await handleEvent({ type: EventType.DELIVERED, detail: {} });
      await handleEvent({ type: EventType.PRESS, detail: {} });
      expect(listener).toHaveBeenCalledTimes(1);
    },
  );

  test('the press that launched the app is reported', async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification: {}, pressAction: { id: 'default' } });
    const listener = jest.fn();
    createDeviceNotifier().addPressListener(listener);
    await Promise.resolve();
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('widget', () => {
  type WidgetElement = ReactElement<Record<string, unknown>>;

  const widgetInfo = { widgetName: 'SessionWidget', widgetId: 1, width: 340, height: 200 } as WidgetInfo;

  /** Calls components as plain functions, as the library does, and returns the primitives in drawing order. */
  function listPrimitives(node: unknown): WidgetElement[] {
    if (!node) return [];
    if (Array.isArray(node)) return node.flatMap(listPrimitives);
    const element = node as WidgetElement;
    if (element.type === FlexWidget || element.type === TextWidget) {
      return [element, ...listPrimitives(element.props.children)];
    }
    return listPrimitives((element.type as (props: object) => unknown)(element.props));
  }

  function listTexts(node: unknown) {
    return listPrimitives(node).flatMap(({ props }) => props.text ?? []);
  }

  async function renderUpdate(size: Partial<WidgetInfo> = {}) {
    await createDeviceWidgetBridge().updateWidget(content);
    const [request] = jest.mocked(requestWidgetUpdate).mock.calls[0];
    expect(request.widgetName).toBe('SessionWidget');
    return request.renderWidget({ ...widgetInfo, ...size });
  }

  async function renderInHeadlessTask() {
    createDeviceWidgetBridge();
    const renderWidget = jest.fn();
    await jest
      .mocked(registerWidgetTaskHandler)
      .mock.lastCall?.[0]({ widgetInfo, widgetAction: 'WIDGET_ADDED', renderWidget });
    return renderWidget.mock.calls[0][0];
  }

  test('shows the round, the start time of a running match and the next resters', async () => {
    expect(listTexts(await renderUpdate())).toEqual(
      expect.arrayContaining(['ROUND 1', '1·2', 'Playing since 14:05', 'Done', '15, 16']),
    );
  });

  test('keeps the court states and drops the names at its smallest size', async () => {
    const texts = listTexts(await renderUpdate({ width: 250, height: 130 }));
    expect(texts).toContain('Playing since 14:06');
    expect(texts).not.toContain('1·2');
  });

  test('a tap opens Schedule', async () => {
    expect(listPrimitives(await renderUpdate())[0].props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: 'changeover:///schedule' },
    });
  });

  test('has a label for TalkBack', async () => {
    expect(listPrimitives(await renderUpdate())[0].props.accessibilityLabel).toMatch(
      /^Round 1 of 2\. Court 1, Playing since 14:05\. Court 2, Done\./,
    );
  });

  test('a widget added while the app is closed shows the stored content', async () => {
    await createDeviceWidgetBridge().updateWidget(content);
    expect(listTexts(await renderInHeadlessTask())).toContain('ROUND 1');
  });

  test('a widget added before the first launch shows the empty state', async () => {
    expect(listTexts(await renderInHeadlessTask())).toContain('NO SCHEDULE YET');
  });
});
