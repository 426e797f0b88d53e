import { screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { PLACEHOLDER_BANNER_TEXT } from '@/dev/fakeAdSlot';
import { createFakeBilling, SUBSCRIPTION_DURATION_MS, type FakeBilling } from '@/dev/fakeBilling';
import { createSampleRoster, createSampleSchedule } from '@/dev/sampleData';
import { SHORT_NAMES } from '@/dev/sampleNames';
import { getScheduleValues } from '@/dev/storedValues';
import { MINUTE_MS } from '@/lib/durations';
import { formatDate } from '@/lib/format/formatDate';
import { createStubBilling } from '@/lib/services/device/createStubBilling';
import { themeColors } from '@/lib/theme/colors';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { launchApp, restartApp } from '@/test/support/launchApp';
import { returnToForeground } from '@/test/support/returnToForeground';
import { advanceTime, getControl, press } from '@/test/support/userActions';

function createServices(billing: FakeBilling) {
  return { ...createFakeServices(), billing };
}

function createPremiumValues(durationMs: number) {
  return { entitlement: { premium: true, expiresAt: Date.now() + durationMs, checkedAt: Date.now() } };
}

function queryBanner() {
  return screen.queryByText(PLACEHOLDER_BANNER_TEXT);
}

describe('ads', () => {
  test.each(['/', '/roster'])('%s shows a banner', async (route) => {
    await launchApp({ route });
    expect(queryBanner()).toBeOnTheScreen();
  });

  test.each(['/schedule', '/settings'])('%s shows no banner', async (route) => {
    await launchApp({ route, stored: getScheduleValues(await createSampleSchedule()) });
    expect(queryBanner()).toBeNull();
  });

  test.each(['/', '/roster'])('%s shows no banner while a match is running', async (route) => {
    await launchApp({
      route,
      stored: getScheduleValues(await createSampleSchedule({ runningCourtIndexes: [0] })),
    });
    expect(queryBanner()).toBeNull();
  });

  test('acceptance check 12: subscribing removes the banners, also after an offline restart', async () => {
    const services = await launchApp();
    expect(queryBanner()).toBeOnTheScreen();
    await press('Settings');
    await press('Remove ads');
    await press('Subscribe');
    await press('Done');
    await press('Back');
    expect(screen).toHavePathname('/');
    expect(queryBanner()).toBeNull();

    services.billing.store.setState({ mode: 'offline' });
    await restartApp(services);
    expect(queryBanner()).toBeNull();
    await press('By name');
    expect(queryBanner()).toBeNull();
  });
});

describe('the entitlement', () => {
  test('holds offline until expiresAt and no longer', async () => {
    const services = createServices(createFakeBilling({ mode: 'offline' }));
    await launchApp({ services, stored: createPremiumValues(90 * MINUTE_MS) });
    await advanceTime(89 * MINUTE_MS);
    expect(queryBanner()).toBeNull();
    await advanceTime(MINUTE_MS);
    expect(queryBanner()).toBeOnTheScreen();
  });

  test('is revoked on launch when the subscription has ended', async () => {
    await launchApp({ stored: createPremiumValues(SUBSCRIPTION_DURATION_MS) });
    expect(queryBanner()).toBeOnTheScreen();
  });

  test('is re-checked on a return to the foreground', async () => {
    jest.mocked(AppState.addEventListener).mockClear();
    const { billing } = await launchApp();
    billing.store.setState({ expiresAt: Date.now() + SUBSCRIPTION_DURATION_MS });
    await returnToForeground();
    expect(queryBanner()).toBeNull();
  });

  test('from a purchase is not overwritten by a slower launch check', async () => {
    const billing = createFakeBilling();
    billing.getEntitlement = () =>
      new Promise((resolve) => setTimeout(resolve, 5000, { premium: false, checkedAt: Date.now() }));
    await launchApp({ route: '/paywall', services: createServices(billing) });
    await press('Subscribe');
    await advanceTime(5000);
    expect(screen.getByText('Ads are off')).toBeOnTheScreen();
  });
});

describe('Paywall', () => {
  test('disables Subscribe until the price and terms have loaded', async () => {
    await launchApp({ route: '/paywall', services: createServices(createFakeBilling({ mode: 'slow' })) });
    expect(screen.getByRole('button', { name: 'Loading the price…' })).toBeDisabled();
    await advanceTime(2000);
    expect(screen.getByText('$1.99')).toBeOnTheScreen();
    expect(screen.getByText(/Renews every month/)).toBeOnTheScreen();
    expect(getControl('Subscribe')).toBeEnabled();
  });

  test('disables both actions during a purchase', async () => {
    const { billing } = await launchApp({ route: '/paywall' });
    billing.store.setState({ mode: 'slow' });
    await press('Subscribe');
    expect(getControl('Waiting for the store…')).toBeDisabled();
    expect(getControl('Restore purchases')).toBeDisabled();
  });

  test('shows the end date after a purchase', async () => {
    const { billing } = await launchApp({ route: '/paywall' });
    await press('Subscribe');
    const date = formatDate(billing.store.getState().expiresAt, 'en', 'long');
    expect(screen.getByText(new RegExp(`^Subscribed until ${date}`))).toBeOnTheScreen();
  });

  test.each([
    ['refusing', 'Subscribe', /^Purchase cancelled/],
    ['offline', 'Subscribe', /^Couldn't reach the store/],
    ['normal', 'Restore purchases', /^Nothing to restore/],
  ] as const)('in %s mode, %s shows %s', async (mode, action, message) => {
    const { billing } = await launchApp({ route: '/paywall' });
    billing.store.setState({ mode });
    await press(action);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getControl('Subscribe')).toBeEnabled();
  });

  test('opened offline, loads the plan on Retry', async () => {
    const billing = createFakeBilling({ mode: 'offline' });
    await launchApp({ route: '/paywall', services: createServices(billing) });
    billing.store.setState({ mode: 'normal' });
    await press('Retry');
    expect(screen.getByText('$1.99')).toBeOnTheScreen();
  });

  test('with the production stub, offers no subscription', async () => {
    await launchApp({
      route: '/paywall',
      services: createServices({ ...createFakeBilling(), ...createStubBilling() }),
    });
    expect(screen.getByText('Subscriptions are unavailable')).toBeOnTheScreen();
    expect(screen.queryByText('Subscribe')).toBeNull();
  });
});

describe('Settings', () => {
  test('Restore purchases restores an active subscription', async () => {
    const { billing } = await launchApp({ route: '/settings' });
    billing.store.setState({ expiresAt: Date.now() + SUBSCRIPTION_DURATION_MS });
    await press('Restore purchases');
    expect(screen.getByText(/^Subscribed until/)).toBeOnTheScreen();
  });

  test('Restore purchases keeps premium when it fails offline', async () => {
    const services = createServices(createFakeBilling({ mode: 'offline' }));
    await launchApp({ route: '/settings', services, stored: createPremiumValues(SUBSCRIPTION_DURATION_MS) });
    await press('Restore purchases');
    expect(screen.getByText(/^Couldn't reach the store/)).toBeOnTheScreen();
    expect(screen.getByText(/^Subscribed until/)).toBeOnTheScreen();
  });

  test('the language applies at once and after a restart', async () => {
    const services = await launchApp({ route: '/settings' });
    await press('Español');
    expect(screen.getByRole('heading', { name: 'Ajustes' })).toBeOnTheScreen();
    await restartApp(services);
    expect(getControl('Por nombre')).toBeOnTheScreen();
  });

  test('the theme is kept after a restart', async () => {
    const services = await launchApp({ route: '/settings' });
    await press('Light');
    await restartApp(services, '/settings');
    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: themeColors.light.text });
  });

  test('a change that fails to save shows a toast, and Retry saves it', async () => {
    const services = await launchApp({ route: '/settings' });
    services.storage.remainingWriteCount = 0;
    await press('Light');
    expect(screen.getByText(/^Couldn't save to this phone/)).toBeOnTheScreen();
    services.storage.remainingWriteCount = Infinity;
    await press('Retry');
    await restartApp(services, '/settings');
    expect(getControl('Light')).toBeChecked();
  });

  test('a credit that cannot be opened shows its address', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No browser is installed'));
    await launchApp({ route: '/settings' });
    await press('Credits');
    await press('GeoNames');
    expect(screen.getByText("Couldn't open https://www.geonames.org/")).toBeOnTheScreen();
  });

  test('a credit opens its website', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(undefined);
    await launchApp({ route: '/settings' });
    await press('Credits');
    await press('GeoNames');
    expect(openUrl).toHaveBeenCalledWith('https://www.geonames.org/');
  });
});

describe('Clear all data', () => {
  async function openConfirmation() {
    const schedule = await createSampleSchedule({ id: 2, runningCourtIndexes: [0], timerMinutes: 30 });
    const services = await launchApp({
      route: '/settings',
      stored: {
        roster: createSampleRoster(SHORT_NAMES),
        settings: { theme: 'light', language: 'en' },
        setup: 'invalid',
        ...getScheduleValues(schedule, await createSampleSchedule({ id: 1 })),
      },
    });
    services.exporter.fileNames.add('schedule.pdf');
    await press('Clear all data');
    return services;
  }

  test('changes nothing when cancelled', async () => {
    const { storage } = await openConfirmation();
    const expectedValues = new Map(storage.values);
    await press('Cancel');
    expect(storage.values).toEqual(expectedValues);
  });

  test('removes every key and exported file', async () => {
    const { storage, exporter } = await openConfirmation();
    await press('Clear everything');
    expect([...storage.values.keys()]).toEqual([]);
    expect(exporter.fileNames.size).toBe(0);
  });

  test('empties Home', async () => {
    await openConfirmation();
    await press('Clear everything');
    await press('Back');
    expect(screen.getByText('No schedule yet')).toBeOnTheScreen();
    expect(screen.getByText('Add members, tick who came.')).toBeOnTheScreen();
  });

  test('removes the alerts, the lock-screen item and the widget content', async () => {
    const { notifier, widgetBridge } = await openConfirmation();
    const sessionPayload = widgetBridge.lastPayload;
    expect(notifier.scheduledAlerts).toHaveLength(1);
    expect(notifier.lockScreen).not.toBeNull();
    await press('Clear everything');
    expect(notifier.scheduledAlerts).toEqual([]);
    expect(notifier.lockScreen).toBeNull();
    expect(widgetBridge.lastPayload).not.toEqual(sessionPayload);
    expect(JSON.stringify(widgetBridge.lastPayload)).not.toMatch(new RegExp(SHORT_NAMES.join('|')));
  });

  test('shows a storage failure, and completes on Retry', async () => {
    const { storage } = await openConfirmation();
    storage.remainingWriteCount = 1;
    await press('Clear everything');
    expect(screen.getByText(/^Some data couldn't be deleted/)).toBeOnTheScreen();
    storage.remainingWriteCount = Infinity;
    await press('Retry');
    expect([...storage.values.keys()]).toEqual([]);
  });

  test('shows a failure to delete the exported files, and still removes the keys', async () => {
    const { storage, exporter } = await openConfirmation();
    jest.spyOn(exporter, 'deleteExportedFiles').mockRejectedValue(new Error('file system error'));
    await press('Clear everything');
    expect(screen.getByText(/^Some data couldn't be deleted/)).toBeOnTheScreen();
    expect([...storage.values.keys()]).toEqual([]);
  });
});
