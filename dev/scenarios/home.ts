import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSampleRoster, createSampleSchedule, type SampleOptions } from '@/dev/sampleData';
import { SHORT_NAMES } from '@/dev/sampleNames';
import { getScheduleValues, type StoredValues } from '@/dev/storedValues';
import { DAY_MS } from '@/lib/durations';
import type { KeyValueStorage } from '@/lib/services/KeyValueStorage';
import { FORMAT_VERSION, getStorageKey } from '@/lib/storage/storageKeys';
import { MAX_EARLIER_SCHEDULE_COUNT } from '@/store/useScheduleStore';
import type { Scenario } from './Scenario';

const WEEK_MS = 7 * DAY_MS;

const EARLIER_SAMPLES: SampleOptions[] = [
  { playerCount: 11, roundCount: 8, doneRoundCount: 8 },
  { playerCount: 6, courtCount: 1, roundCount: 6, doneRoundCount: 6, mode: 'number' },
  { playerCount: 9, roundCount: 10, doneRoundCount: 7 },
];

/** Returns a roster, the current schedule, and earlierCount schedules at weekly intervals before it. */
async function createClubValues(current: SampleOptions, earlierCount: number): Promise<StoredValues> {
  const samples = await Promise.all(EARLIER_SAMPLES.map(createSampleSchedule));
  const earlierSchedules = Array.from({ length: earlierCount }, (_, index) => {
    const sample = samples[index % samples.length];
    return { ...sample, id: earlierCount - index, createdAt: sample.createdAt - (index + 1) * WEEK_MS };
  });
  const schedule = await createSampleSchedule({
    playerCount: 14,
    courtCount: 3,
    id: earlierCount + 1,
    ...current,
  });
  return {
    roster: createSampleRoster(SHORT_NAMES.slice(0, 18), 14),
    ...getScheduleValues(schedule, ...earlierSchedules),
  };
}

function createFaultyStorage(overrides: Partial<KeyValueStorage>): { storage: KeyValueStorage } {
  return { storage: { ...AsyncStorage, ...overrides } };
}

export const homeScenarios: Scenario[] = [
  { name: 'first-launch', route: '/' },
  { name: 'home-not-started', route: '/', createStoredValues: () => createClubValues({}, 0) },
  {
    name: 'home-playing',
    route: '/',
    createStoredValues: () => createClubValues({ doneRoundCount: 1, runningCourtIndexes: [0, 1, 2] }, 8),
  },
  {
    name: 'home-between-matches',
    route: '/',
    createStoredValues: () => createClubValues({ playerCount: 20, roundCount: 30, doneRoundCount: 27 }, 1),
  },
  {
    name: 'home-finished',
    route: '/',
    createStoredValues: () => createClubValues({ doneRoundCount: 10 }, 2),
  },
  { name: 'earlier-empty', route: '/earlier' },
  {
    name: 'earlier-full',
    route: '/earlier',
    createStoredValues: () => createClubValues({}, MAX_EARLIER_SCHEDULE_COUNT),
  },
  {
    name: 'earlier-unreadable',
    route: '/earlier',
    createStoredValues: async () => ({ ...(await createClubValues({}, 4)), 'schedule/3': 'invalid' }),
  },
  { name: 'not-found', route: '/no-such-screen' },
  {
    name: 'storage-read-failure',
    route: '/',
    createServices: () =>
      createFaultyStorage({
        async getItem(key) {
          if (key === getStorageKey('roster')) throw new Error(`Simulated read failure for ${key}`);
          return AsyncStorage.getItem(key);
        },
      }),
  },
  {
    name: 'storage-write-failure',
    route: '/',
    createServices: () =>
      createFaultyStorage({
        setItem: (key) => Promise.reject(new Error(`Simulated write failure for ${key}`)),
      }),
  },
  {
    name: 'storage-invalid-value',
    route: '/',
    createStoredValues: async () => ({ ...(await createClubValues({}, 0)), roster: 'invalid' }),
  },
  {
    name: 'storage-newer-format',
    route: '/',
    createServices: () =>
      createFaultyStorage({
        getAllKeys: async () => [
          ...(await AsyncStorage.getAllKeys()),
          `changeover/v${FORMAT_VERSION + 1}/roster`,
        ],
      }),
  },
];
