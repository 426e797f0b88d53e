import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { createSampleRoster, createSampleSchedule } from '@/dev/sampleData';
import { SHORT_NAMES } from '@/dev/sampleNames';
import { getScheduleValues, type StoredValues } from '@/dev/storedValues';
import { getStorageKey } from '@/lib/storage/storageKeys';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { buildSchedule } from '@/test/support/buildSchedule';
import { launchApp, restartApp } from '@/test/support/launchApp';
import { getControl, press } from '@/test/support/userActions';

const NEWEST_EARLIER_ROW = /^Sun 7 Jan 2024, .*, 6 players, 1 court, 4 rounds$/;
const NEWEST_EARLIER_ACTIONS = /^Share or delete the schedule of Sun 7 Jan 2024/;

/** Returns a current schedule, and earlierCount schedules a week apart up to 7 January 2024. */
async function createHistoryValues(earlierCount: number): Promise<StoredValues> {
  const sample = await createSampleSchedule({ playerCount: 6, courtCount: 1, roundCount: 4 });
  const earlierSchedules = Array.from({ length: earlierCount }, (_, index) => ({
    ...sample,
    id: earlierCount - index,
    createdAt: dayjs('2024-01-07T10:00').subtract(index, 'week').valueOf(),
  }));
  return getScheduleValues(await createSampleSchedule({ id: earlierCount + 1 }), ...earlierSchedules);
}

async function countLaunchReads(stored: StoredValues, route: string): Promise<number> {
  const services = createFakeServices();
  const getItem = jest.spyOn(services.storage, 'getItem');
  await launchApp({ services, stored, route });
  screen.unmount();
  return getItem.mock.calls.length;
}

describe('Home', () => {
  test('the first launch shows "No schedule yet" and no Resume', async () => {
    await launchApp();
    expect(screen.getByText('No schedule yet')).toBeOnTheScreen();
    expect(screen.queryByText('Resume')).toBeNull();
  });

  test.each([
    ['By name', '/roster'],
    ['By number', '/count'],
    ['Resume', '/schedule'],
    ['Settings', '/settings'],
    ['See all', '/earlier'],
  ])('%s opens %s', async (name, pathname) => {
    await launchApp({ stored: await createHistoryValues(1) });
    await press(name);
    expect(screen).toHavePathname(pathname);
  });

  test.each([
    { chip: 'Not started', heading: 'Round 1 of 10', doneCount: 0, options: {} },
    {
      chip: '2 playing',
      heading: 'Round 3 of 10',
      doneCount: 4,
      options: { doneRoundCount: 2, runningCourtIndexes: [0, 1] },
    },
    { chip: 'On a break', heading: 'Round 3 of 10', doneCount: 4, options: { doneRoundCount: 2 } },
    { chip: 'Finished', heading: 'All played', doneCount: 20, options: { doneRoundCount: 10 } },
  ])('the current schedule shows the state "$chip"', async ({ chip, heading, doneCount, options }) => {
    await launchApp({ stored: getScheduleValues(await createSampleSchedule(options)) });
    expect(screen.getByText(chip)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
    expect(screen.getByText(`${doneCount} of 20 matches played · 2 courts`)).toBeOnTheScreen();
  });

  test.each([
    [0, 'Today'],
    [1, 'Yesterday'],
  ])('a schedule from %i days ago is dated %s', async (dayCount, label) => {
    const createdAt = dayjs().subtract(dayCount, 'day').valueOf();
    await launchApp({ stored: getScheduleValues(await createSampleSchedule({ createdAt })) });
    expect(screen.getByText(`${label} · 10 players`)).toBeOnTheScreen();
  });

  test.each([
    { state: 'finished', lastRound: 'AC-BD done', playerCount: 5 },
    { state: 'unfinished', lastRound: 'AC-BD', playerCount: 4 },
  ])('a $state schedule that 1 of 5 players left shows $playerCount', async ({ lastRound, playerCount }) => {
    const schedule = buildSchedule(['AB-CE done | D', lastRound], {}, { E: { hasLeft: true } });
    await launchApp({ stored: getScheduleValues(schedule) });
    expect(screen.getByText(new RegExp(` · ${playerCount} players$`))).toBeOnTheScreen();
  });

  test('By name shows the member count', async () => {
    await launchApp({ stored: { roster: createSampleRoster(SHORT_NAMES) } });
    expect(screen.getByText('Tick who came. 20 members.')).toBeOnTheScreen();
  });

  test('an invalid stored value shows a notice until it is closed', async () => {
    await launchApp({ stored: { roster: 'invalid' } });
    expect(screen.getByText(/couldn't be read/)).toBeOnTheScreen();
    await press('Close');
    expect(screen.queryByText(/couldn't be read/)).toBeNull();
  });

  test('200 earlier schedules take only the reads of the 3 visible rows', async () => {
    const [emptyHistory, fullHistory] = [await createHistoryValues(0), await createHistoryValues(200)];
    const baseReadCount = await countLaunchReads(emptyHistory, '/');
    expect(await countLaunchReads(fullHistory, '/')).toBe(baseReadCount + 3);
  });

  test('deleting the current schedule makes the newest earlier one current', async () => {
    await launchApp({ stored: await createHistoryValues(1) });
    await press('Share or delete the current schedule');
    await press('Delete');
    await press('Delete');
    expect(screen.getByRole('heading', { name: 'Round 1 of 4' })).toBeOnTheScreen();
  });
});

describe.each(['/', '/earlier'])('an earlier schedule on %s', (route) => {
  test('opens', async () => {
    await launchApp({ route, stored: await createHistoryValues(2) });
    await press(NEWEST_EARLIER_ROW);
    expect(screen).toHavePathname('/earlier/2');
  });

  test('is shared', async () => {
    const { exporter } = await launchApp({ route, stored: await createHistoryValues(2) });
    await press(NEWEST_EARLIER_ACTIONS);
    await press('Share or print');
    await press('Share the whole schedule');
    expect(exporter.sharedTexts).toEqual([expect.stringContaining('7 January 2024')]);
  });

  test('stays deleted after a restart', async () => {
    const services = await launchApp({ route, stored: await createHistoryValues(2) });
    await press(NEWEST_EARLIER_ACTIONS);
    await press('Delete');
    await press('Delete');
    expect(screen.queryByLabelText(NEWEST_EARLIER_ROW)).toBeNull();
    await restartApp(services, route);
    expect(screen.queryByLabelText(NEWEST_EARLIER_ROW)).toBeNull();
    expect(getControl(/^Sun 31 Dec 2023/)).toBeOnTheScreen();
  });
});

describe('Earlier', () => {
  test('cancelling the confirmation keeps the schedule', async () => {
    const { storage } = await launchApp({ route: '/earlier', stored: await createHistoryValues(1) });
    await press(NEWEST_EARLIER_ACTIONS);
    await press('Delete');
    await press('Cancel');
    expect(storage.values.has(getStorageKey('schedule/1'))).toBe(true);
  });

  test('states the cap', async () => {
    await launchApp({ route: '/earlier', stored: await createHistoryValues(2) });
    expect(screen.getByText(/^2 of 200 saved/)).toBeOnTheScreen();
  });

  test('reads only the rows near the viewport', async () => {
    expect(await countLaunchReads(await createHistoryValues(200), '/earlier')).toBeLessThan(50);
  });

  test('deleting the only, unreadable, schedule shows the empty state', async () => {
    await launchApp({
      route: '/earlier',
      stored: { ...(await createHistoryValues(1)), 'schedule/1': 'invalid' },
    });
    await press('Delete the unreadable schedule');
    await press('Delete');
    expect(screen.getByText('Nothing earlier')).toBeOnTheScreen();
  });
});
