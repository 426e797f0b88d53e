import { runInNewContext } from 'node:vm';
import * as swiftUi from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { createLiveActivity, createWidget } from 'expo-widgets';
import { Linking } from 'react-native';
import { createDeviceNotifier } from '@/lib/services/device/createDeviceNotifier.ios';
import { createDeviceWidgetBridge } from '@/lib/services/device/createDeviceWidgetBridge.ios';
import { getLockScreenContent } from '@/lib/surfaces/getLockScreenContent';
import { getWidgetContent } from '@/lib/surfaces/getWidgetContent';
import { listTimerAlerts } from '@/lib/surfaces/listTimerAlerts';
import type { LockScreenContent } from '@/lib/surfaces/types';
import { fakeExpoNotifications as Notifications } from '@/test/fakes/fakeExpoNotifications';
import { createSurfaceInput, START_TIME } from '@/test/support/createSurfaceInput';
import { IosSessionWidget } from '@/widgets/ios/IosSessionWidget';
import { iosWidgetTheme as theme } from '@/widgets/ios/iosWidgetTheme';
import { MatchActivity } from '@/widgets/ios/MatchActivity';

const mockWidget = { updateSnapshot: jest.fn() };
const mockActivityFactory = { start: jest.fn(), getInstances: jest.fn() };

jest.mock(
  'expo-notifications',
  () => jest.requireActual('@/test/fakes/fakeExpoNotifications').fakeExpoNotifications,
);
jest.mock('expo-widgets', () => ({
  createWidget: jest.fn(() => mockWidget),
  createLiveActivity: jest.fn(() => mockActivityFactory),
}));

const input = createSurfaceInput([
  [START_TIME + 5000, 'done', START_TIME],
  ['waiting', 'waiting', 'waiting'],
]);
const content = getLockScreenContent(input) as LockScreenContent;

function createActivity() {
  return { update: jest.fn(), end: jest.fn() };
}

beforeEach(() => void jest.clearAllMocks());

describe('alerts', () => {
  test('an alert is time-sensitive, has a sound and fires at its deadline', async () => {
    const [alert] = listTimerAlerts(input);
    await createDeviceNotifier().scheduleAlert(alert);
    expect(Notifications.scheduleNotificationAsync.mock.calls[0][0]).toMatchObject({
      identifier: alert.id,
      content: { title: "Time's up: Court 1", sound: true, interruptionLevel: 'timeSensitive' },
      trigger: { type: 'date', date: alert.deadline },
    });
  });

  test('an alert rings in the foreground too', async () => {
    createDeviceNotifier();
    const [handler] = Notifications.setNotificationHandler.mock.calls[0];
    expect(await handler.handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: true,
    });
  });

  test('listAlertIds returns the scheduled and the delivered alerts, and nothing else', async () => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'alert-2' }]);
    Notifications.getPresentedNotificationsAsync.mockResolvedValue([
      { request: { identifier: 'alert-1' } },
      { request: { identifier: 'expo-notifications://foreign_notifications?id=7' } },
    ]);
    expect(await createDeviceNotifier().listAlertIds()).toEqual(['alert-2', 'alert-1']);
  });

  test('cancelAlert unschedules and dismisses', async () => {
    await createDeviceNotifier().cancelAlert('alert-1');
    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('alert-1');
    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('alert-1');
  });

  test('getPermission returns the system status', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied' });
    expect(await createDeviceNotifier().getPermission()).toBe('denied');
  });

  test('requestPermission asks for alerts and sounds only', async () => {
    await createDeviceNotifier().requestPermission();
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true },
    });
  });

  test("openSettings opens the app's system settings", async () => {
    await createDeviceNotifier().openSettings('denied');
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('the press that launched the app is reported and cleared', () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce({ actionIdentifier: 'default' });
    const listener = jest.fn();
    createDeviceNotifier().addPressListener(listener);
    expect(listener).toHaveBeenCalledTimes(1);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test('a press in a running app is reported', () => {
    const listener = jest.fn();
    createDeviceNotifier().addPressListener(listener);
    Notifications.addNotificationResponseReceivedListener.mock.calls[0][0]();
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('Live Activity and widget adapters', () => {
  test('the first running match starts an activity that links to Schedule', async () => {
    mockActivityFactory.getInstances.mockReturnValue([]);
    await createDeviceNotifier().showLockScreen(content);
    expect(createLiveActivity).toHaveBeenCalledWith('MatchActivity', MatchActivity);
    expect(mockActivityFactory.start).toHaveBeenCalledWith({ content, theme }, 'changeover:///schedule');
  });

  test('an activity of an earlier launch is updated, and a duplicate is ended', async () => {
    const [activity, duplicate] = [createActivity(), createActivity()];
    mockActivityFactory.getInstances.mockReturnValue([activity, duplicate]);
    await createDeviceNotifier().showLockScreen(content);
    expect(activity.update).toHaveBeenCalledWith({ content, theme });
    expect(duplicate.end).toHaveBeenCalledWith('immediate');
    expect(mockActivityFactory.start).not.toHaveBeenCalled();
  });

  test('hideLockScreen ends the activity at once', async () => {
    const activity = createActivity();
    mockActivityFactory.getInstances.mockReturnValue([activity]);
    await createDeviceNotifier().hideLockScreen();
    expect(activity.end).toHaveBeenCalledWith('immediate');
  });

  test('updateWidget stores a snapshot for the configured widget', async () => {
    await createDeviceWidgetBridge().updateWidget(content);
    expect(createWidget).toHaveBeenCalledWith('SessionWidget', IosSessionWidget);
    expect(mockWidget.updateSnapshot).toHaveBeenCalledWith({ content, theme });
  });
});

describe('compiled layouts', () => {
  type LayoutNode = { props: { children?: unknown; date?: Date; dateStyle?: string; modifiers?: object[] } };

  /** Evaluates the string that Babel compiled layout to, with only the globals of the widget runtime. */
  function evaluateLayout(layout: unknown, props: object, environment: object = {}) {
    const createNode = (type: unknown, nodeProps: object) => ({ type, props: nodeProps });
    const globals = { ...swiftUi, ...modifiers, _jsx: createNode, _jsxs: createNode, _jsxFileName: 'widget' };
    return runInNewContext(`(${layout})`, globals)(props, environment);
  }

  /** Returns the texts of node in order, with a self-ticking timer as its start time. */
  function listTexts(node: unknown): (string | number)[] {
    if (!node) return [];
    if (typeof node === 'string') return [node];
    if (Array.isArray(node)) return node.flatMap(listTexts);
    const { children, date, dateStyle } = (node as LayoutNode).props;
    return date && dateStyle === 'timer' ? [date.getTime()] : listTexts(children);
  }

  test.each(['systemSmall', 'systemMedium'])(
    'the %s widget shows the round, every court and the next resters',
    (widgetFamily) => {
      const texts = listTexts(evaluateLayout(IosSessionWidget, { content, theme }, { widgetFamily }));
      expect(texts).toEqual(
        expect.arrayContaining(['ROUND 1', START_TIME + 5000, 'Done', START_TIME, '15, 16']),
      );
    },
  );

  test('the widget links to Schedule', () => {
    const root: LayoutNode = evaluateLayout(IosSessionWidget, { content, theme });
    expect(root.props.modifiers).toContainEqual(modifiers.widgetURL('changeover:///schedule'));
  });

  test('the widget shows the empty state', () => {
    const props = { content: getWidgetContent({ ...input, schedule: null }), theme };
    expect(listTexts(evaluateLayout(IosSessionWidget, props))).toContain('NO SCHEDULE YET');
  });

  test("the widget draws WidgetKit's placeholder, which has no props", () => {
    expect(listTexts(evaluateLayout(IosSessionWidget, {}))).toEqual([]);
  });

  test.each(['banner', 'expandedBottom'])('the %s section has a timer for every running match', (section) => {
    const texts = listTexts(evaluateLayout(MatchActivity, { content, theme })[section]);
    expect(texts.filter((text) => typeof text === 'number')).toEqual([START_TIME + 5000, START_TIME]);
  });

  test('a single court has a timer in the widget and on the lock screen', () => {
    const props = { content: getWidgetContent(createSurfaceInput([[START_TIME]])), theme };
    expect(listTexts(evaluateLayout(IosSessionWidget, props))).toContain(START_TIME);
    expect(listTexts(evaluateLayout(MatchActivity, props).banner)).toContain(START_TIME);
  });

  test('the compact Dynamic Island follows the longest-running match', () => {
    const { compactLeading, compactTrailing } = evaluateLayout(MatchActivity, { content, theme });
    expect(listTexts([compactLeading, compactTrailing])).toEqual(['Court 3', START_TIME]);
  });
});
