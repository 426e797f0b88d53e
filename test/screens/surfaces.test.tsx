import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState, Linking } from 'react-native';
import { redirectSystemPath } from '@/app/+native-intent';
import { createSampleSchedule, type SampleOptions } from '@/dev/sampleData';
import { getScheduleValues } from '@/dev/storedValues';
import type { AlertPermission } from '@/lib/services/Notifier';
import { SCHEDULE_URL } from '@/lib/surfaces/links';
import { createFakeServices, type FakeServices } from '@/test/fakes/createFakeServices';
import { launchApp, restartApp } from '@/test/support/launchApp';
import { returnToForeground } from '@/test/support/returnToForeground';
import { advanceTime, enterText, getControl, press } from '@/test/support/userActions';

const DENIED_BANNER = /^Alerts are off/;

type SessionOptions = SampleOptions & { permission?: AlertPermission; route?: string };

async function launchSession({
  permission = 'granted',
  route = '/schedule',
  ...options
}: SessionOptions = {}) {
  const services = createFakeServices();
  services.notifier.permission = permission;
  const schedule = await createSampleSchedule({
    playerCount: 14,
    courtCount: 3,
    roundCount: 3,
    timerMinutes: 10,
    ...options,
  });
  return launchApp({ route, services, stored: getScheduleValues(schedule) });
}

async function runNavigation(action: () => void) {
  act(action);
  await advanceTime(100);
}

async function openUrl(url: string) {
  const listeners = jest.mocked(Linking.addEventListener).mock.calls;
  await runNavigation(() => listeners.forEach(([, listener]) => listener({ url })));
}

async function expectScheduleAboveHome() {
  expect(screen).toHavePathname('/schedule');
  await runNavigation(() => router.back());
  expect(screen).toHavePathname('/');
  expect(router.canGoBack()).toBe(false);
}

function listAlertTitles({ notifier }: FakeServices) {
  return notifier.scheduledAlerts.map((alert) => alert.title);
}

beforeEach(() => {
  jest.mocked(AppState.addEventListener).mockClear();
  jest.mocked(Linking.addEventListener).mockClear();
});

describe('alerts', () => {
  test('acceptance check 8: the lock screen shows the elapsed time and an alert arrives at 1:00', async () => {
    const { notifier } = await launchSession({ timerMinutes: 1 });
    const startedAt = Date.now();
    await press('Start round 1, court 2');
    screen.unmount();
    expect(notifier.lockScreen?.courts[1]).toMatchObject({ state: 'playing', startedAt });
    jest.setSystemTime(startedAt + 59_999);
    expect(notifier.deliveredAlerts).toEqual([]);
    jest.setSystemTime(startedAt + 60_000);
    expect(notifier.deliveredAlerts).toMatchObject([{ title: "Time's up: Court 2" }]);
  });

  test('Start all schedules one alert', async () => {
    const services = await launchSession();
    await press('Start all, round 1');
    expect(listAlertTitles(services)).toEqual(["Time's up: Court 1, Court 2, Court 3"]);
  });

  test('ending one court keeps the alert for the others', async () => {
    const services = await launchSession();
    await press('Start all, round 1');
    await press('End round 1, court 2');
    expect(listAlertTitles(services)).toEqual(["Time's up: Court 1, Court 3"]);
  });

  test('ending the last match cancels the alert and clears the lock screen', async () => {
    const { notifier } = await launchSession({ runningCourtIndexes: [1] });
    await press('End round 1, court 2');
    expect(notifier.scheduledAlerts).toEqual([]);
    expect(notifier.lockScreen).toBeNull();
  });

  test('Undo of End restores the original deadline', async () => {
    const { notifier } = await launchSession({ runningCourtIndexes: [1] });
    const [alert] = notifier.scheduledAlerts;
    await press('End round 1, court 2');
    await press('Undo');
    expect(notifier.scheduledAlerts).toEqual([alert]);
  });

  test('Undo of Start leaves no alert', async () => {
    const services = await launchSession();
    await press('Start all, round 1');
    await press('Undo');
    expect(listAlertTitles(services)).toEqual([]);
  });

  test('starting over leaves no alert', async () => {
    const services = await launchSession({ runningCourtIndexes: [0] });
    expect(listAlertTitles(services)).toHaveLength(1);
    await press('More');
    await press('Regenerate');
    await press('Start over');
    await advanceTime(5000);
    expect(listAlertTitles(services)).toEqual([]);
  });

  test('Clear all data empties every surface', async () => {
    const { notifier, widgetBridge } = await launchSession({ runningCourtIndexes: [0], route: '/settings' });
    await press('Clear all data');
    await press('Clear everything');
    expect(notifier.scheduledAlerts).toEqual([]);
    expect(notifier.lockScreen).toBeNull();
    expect(widgetBridge.lastPayload).toMatchObject({ title: 'No schedule yet' });
  });

  test('a restart does not duplicate the alert', async () => {
    const services = await launchSession({ runningCourtIndexes: [0] });
    await restartApp(services);
    expect(listAlertTitles(services)).toEqual(["Time's up: Court 1"]);
  });

  test('a launch removes the alert of a Start that was never stored', async () => {
    const services = await launchSession();
    services.storage.remainingWriteCount = 0;
    await press('Start all, round 1');
    await restartApp(services);
    expect(listAlertTitles(services)).toEqual([]);
  });

  test('a failure is shown and does not break Start', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const { notifier } = await launchSession();
    jest.spyOn(notifier, 'scheduleAlert').mockRejectedValue(new Error('scheduleAlert failed'));
    await press('Start round 1, court 1');
    logError.mockRestore();
    expect(getControl('End round 1, court 1')).toBeOnTheScreen();
    expect(screen.getByText(/^Couldn't update the timer alerts/)).toBeOnTheScreen();
  });
});

describe('permission', () => {
  test('is not requested before the first Start', async () => {
    const { notifier } = await launchSession({ permission: 'undetermined' });
    expect(notifier.calls).toEqual([]);
  });

  test('a slow answer delays neither the timer nor the deadline', async () => {
    const { notifier } = await launchSession({ permission: 'undetermined' });
    notifier.promptAnswer = new Promise((resolve) => setTimeout(resolve, 3000, 'granted'));
    const startedAt = Date.now();
    await press('Start round 1, court 1');
    expect(getControl('End round 1, court 1')).toBeOnTheScreen();
    await advanceTime(3000);
    expect(notifier.scheduledAlerts).toMatchObject([{ deadline: startedAt + 600_000 }]);
  });

  test('when it is denied, the timer runs and a banner says that alerts are off', async () => {
    const { notifier } = await launchSession({ permission: 'undetermined' });
    notifier.promptAnswer = 'denied';
    await press('Start round 1, court 1');
    expect(getControl('End round 1, court 1')).toBeOnTheScreen();
    expect(screen.getByText(DENIED_BANNER)).toBeOnTheScreen();
  });

  test.each([
    ['denied', 'Turn on'],
    ['inexact', 'Allow'],
  ] as const)('the %s banner opens its system setting', async (permission, label) => {
    const { notifier } = await launchSession({ permission });
    await press(label);
    expect(notifier.calls).toEqual([{ method: 'openSettings', permission }]);
  });

  test('granting it in the system setting removes the banner and schedules the alert', async () => {
    const services = await launchSession({ permission: 'denied', runningCourtIndexes: [0] });
    services.notifier.permission = 'granted';
    await returnToForeground();
    expect(screen.queryByText(DENIED_BANNER)).toBeNull();
    expect(listAlertTitles(services)).toEqual(["Time's up: Court 1"]);
  });

  test('a schedule without a timer has no banner', async () => {
    await launchSession({ permission: 'denied', timerMinutes: 0 });
    expect(screen.queryByText(DENIED_BANNER)).toBeNull();
  });

  test('Settings requests it and shows the result', async () => {
    await launchSession({ permission: 'undetermined', route: '/settings' });
    await press('Notifications, Not set');
    expect(getControl('Notifications, On')).toBeOnTheScreen();
  });
});

describe('widget and links', () => {
  test('acceptance check 11: the widget shows the round and the court states, and a tap opens Schedule', async () => {
    const services = await launchSession({ doneRoundCount: 1 });
    await press('Start round 2, court 1');
    await press('Start round 2, court 2');
    await press('End round 2, court 2');
    const payload = services.widgetBridge.lastPayload;
    expect(payload).toMatchObject({
      title: 'Round 2',
      courts: [{ state: 'playing' }, { state: 'done' }, { state: 'waiting' }],
      footerTitle: 'Resting next',
    });
    await restartApp(services, payload?.url);
    await expectScheduleAboveHome();
  });

  test('the widget follows the language setting', async () => {
    const { widgetBridge } = await launchSession({ route: '/settings' });
    await press('Español');
    expect(widgetBridge.lastPayload).toMatchObject({ title: 'Ronda 1' });
  });

  test('a notification opens Schedule from a cold start', async () => {
    const services = await launchSession({ runningCourtIndexes: [0] });
    screen.unmount();
    services.notifier.pressNotification();
    await launchApp({ services });
    await expectScheduleAboveHome();
  });

  test.each(['/', '/settings', '/schedule'])('a notification opens Schedule from %s', async (route) => {
    const { notifier } = await launchSession({ route });
    await runNavigation(() => notifier.pressNotification());
    await expectScheduleAboveHome();
  });

  test('a sheet left open on Home does not hide Schedule from screen readers', async () => {
    const { notifier } = await launchSession({ route: '/' });
    await press('Share or delete the current schedule');
    await runNavigation(() => notifier.pressNotification());
    expect(getControl('Start all, round 1')).toBeOnTheScreen();
  });

  test('unsaved text on Roster does not hide Schedule from screen readers', async () => {
    const { notifier } = await launchSession({ route: '/roster' });
    await enterText('Add member', 'Mei');
    await runNavigation(() => notifier.pressNotification());
    expect(getControl('Start all, round 1')).toBeOnTheScreen();
  });

  test('a widget link does not stack a second Schedule above Courtside', async () => {
    await launchSession();
    await runNavigation(() => router.navigate('/courtside'));
    expect(redirectSystemPath({ path: SCHEDULE_URL, initial: false })).toBeNull();
    await openUrl(SCHEDULE_URL);
    await expectScheduleAboveHome();
  });
});
