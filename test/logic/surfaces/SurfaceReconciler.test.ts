import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createFakeWidgetBridge } from '@/dev/fakeWidgetBridge';
import type { AlertPermission } from '@/lib/services/Notifier';
import { SurfaceReconciler } from '@/lib/surfaces/SurfaceReconciler';
import type { SurfaceInput } from '@/lib/surfaces/types';
import { createFakeNotifier } from '@/test/fakes/fakeNotifier';
import { createSurfaceInput, START_TIME } from '@/test/support/createSurfaceInput';

const DEADLINE = START_TIME + 600_000;
const RUNNING = createSurfaceInput([[START_TIME], ['waiting']]);
const ENDED = createSurfaceInput([['done'], ['waiting']]);
const RUNNING_WITHOUT_TIMER = createSurfaceInput([[START_TIME]], { timerMinutes: 0 });

beforeEach(() => void vi.useFakeTimers({ now: START_TIME }));
afterEach(() => void vi.useRealTimers());

function createHarness(permission: AlertPermission = 'granted') {
  const notifier = createFakeNotifier();
  notifier.permission = permission;
  const widgetBridge = createFakeWidgetBridge();
  const onError = vi.fn();
  let currentInput: SurfaceInput;
  const reconciler = new SurfaceReconciler({
    notifier,
    widgetBridge,
    getInput: () => currentInput,
    onPermission: () => {},
    onError,
  });

  /** Waits for everything except a call that never settles. */
  async function reconcile(input: SurfaceInput, options?: { isForced: boolean }) {
    currentInput = input;
    void reconciler.reconcile(options);
    await vi.advanceTimersByTimeAsync(0);
  }

  const countCalls = (method: string) => notifier.calls.filter((call) => call.method === method).length;
  return { notifier, widgetBridge, onError, reconcile, countCalls };
}

test('unchanged content is applied once', async () => {
  const { reconcile, countCalls } = createHarness();
  await reconcile(RUNNING);
  await reconcile(RUNNING);
  expect(countCalls('scheduleAlert')).toBe(1);
});

test('a forced reconcile restores a lock screen that the user dismissed', async () => {
  const { notifier, reconcile } = createHarness();
  await reconcile(RUNNING);
  notifier.lockScreen = null;
  await reconcile(RUNNING, { isForced: true });
  expect(notifier.lockScreen).toMatchObject({ title: 'Round 1' });
});

test('a delivered alert stays and does not ring again', async () => {
  const { notifier, reconcile, countCalls } = createHarness();
  await reconcile(RUNNING);
  vi.setSystemTime(DEADLINE + 5000);
  await reconcile(RUNNING, { isForced: true });
  expect(notifier.deliveredAlerts).toHaveLength(1);
  expect(countCalls('scheduleAlert')).toBe(1);
});

test('a delivered alert is removed when its match ends', async () => {
  const { notifier, reconcile } = createHarness();
  await reconcile(RUNNING);
  vi.setSystemTime(DEADLINE + 5000);
  await reconcile(ENDED);
  expect(notifier.deliveredAlerts).toEqual([]);
});

test('an alert is not rescheduled in its last second', async () => {
  const { reconcile, countCalls } = createHarness();
  await reconcile(RUNNING);
  vi.setSystemTime(DEADLINE - 500);
  await reconcile(RUNNING, { isForced: true });
  expect(countCalls('scheduleAlert')).toBe(1);
});

test('an End during a slow scheduleAlert leaves no alert', async () => {
  const { notifier, reconcile } = createHarness();
  const scheduleAlert = notifier.scheduleAlert.bind(notifier);
  notifier.scheduleAlert = async (alert) => {
    await new Promise((resolve) => setTimeout(resolve, 1000));
    await scheduleAlert(alert);
  };
  await reconcile(RUNNING);
  await reconcile(ENDED);
  await vi.advanceTimersByTimeAsync(1000);
  expect(notifier.calls.map((call) => call.method)).toEqual(['scheduleAlert', 'cancelAlert']);
});

test('a failure is reported and does not affect the other surfaces', async () => {
  const { notifier, widgetBridge, onError, reconcile } = createHarness();
  const error = new Error('Live Activities are off');
  vi.spyOn(notifier, 'showLockScreen').mockRejectedValue(error);
  await reconcile(RUNNING);
  expect(onError.mock.calls).toEqual([['lockScreen', error]]);
  expect(notifier.scheduledAlerts).toHaveLength(1);
  expect(widgetBridge.lastPayload).toMatchObject({ title: 'Round 1' });
});

test('a failed update is retried by the next reconcile', async () => {
  const { notifier, reconcile } = createHarness();
  vi.spyOn(notifier, 'scheduleAlert').mockRejectedValueOnce(new Error('busy'));
  await reconcile(RUNNING);
  await reconcile(RUNNING);
  expect(notifier.scheduledAlerts).toHaveLength(1);
});

test('an open permission prompt does not hold back later changes', async () => {
  const { notifier, widgetBridge, reconcile } = createHarness('undetermined');
  notifier.promptAnswer = new Promise(() => {});
  await reconcile(RUNNING);
  await reconcile(ENDED);
  expect(widgetBridge.lastPayload).toMatchObject({ title: 'Round 2' });
});

test('a dismissed permission prompt does not return in the same launch', async () => {
  const { notifier, reconcile, countCalls } = createHarness('undetermined');
  notifier.promptAnswer = 'undetermined';
  await reconcile(RUNNING);
  await reconcile(RUNNING, { isForced: true });
  expect(countCalls('requestPermission')).toBe(1);
});

test.each([
  { lockScreenNeedsPermission: false, expectedCount: 0 },
  { lockScreenNeedsPermission: true, expectedCount: 1 },
])(
  'without a timer, the prompt shows $expectedCount times when lockScreenNeedsPermission is $lockScreenNeedsPermission',
  async ({ lockScreenNeedsPermission, expectedCount }) => {
    const { notifier, reconcile, countCalls } = createHarness('undetermined');
    notifier.lockScreenNeedsPermission = lockScreenNeedsPermission;
    await reconcile(RUNNING_WITHOUT_TIMER);
    expect(countCalls('requestPermission')).toBe(expectedCount);
  },
);

test('an inexact alert is rescheduled once exact alarms are allowed', async () => {
  const { notifier, reconcile, countCalls } = createHarness('inexact');
  await reconcile(RUNNING);
  notifier.permission = 'granted';
  await reconcile(RUNNING, { isForced: true });
  expect(countCalls('scheduleAlert')).toBe(2);
});
