import { createSampleRoster, createSampleSchedule } from '@/dev/sampleData';
import { SHORT_NAMES } from '@/dev/sampleNames';
import { getScheduleValues, writeStoredValues, type StoredValues } from '@/dev/storedValues';
import type { Schedule } from '@/lib/session/types';
import { FORMAT_VERSION, getStorageKey } from '@/lib/storage/storageKeys';
import { clearStores } from '@/store/clearStores';
import { hydrateStores } from '@/store/hydrateStores';
import { persistedStores } from '@/store/persistedStores';
import { getRepository } from '@/store/repository';
import { useRosterStore } from '@/store/useRosterStore';
import {
  addSchedule,
  deleteSchedule,
  getNextScheduleId,
  MAX_EARLIER_SCHEDULE_COUNT,
  readSchedule,
  resumeSchedule,
  useScheduleStore,
} from '@/store/useScheduleStore';
import { useSettingsStore } from '@/store/useSettingsStore';
import { useStorageProblemStore } from '@/store/useStorageProblemStore';
import { useToastStore } from '@/store/useToastStore';
import { MemoryStorage } from '@/test/fakes/MemoryStorage';

const ROSTER = createSampleRoster(SHORT_NAMES);
const SETTINGS = { theme: 'light', language: 'en' };
const NEW_SEED = 999;

let sampleSchedule: Schedule;

beforeAll(async () => {
  sampleSchedule = await createSampleSchedule({ playerCount: 5, courtCount: 1, roundCount: 2 });
});

beforeEach(() => useToastStore.setState(useToastStore.getInitialState()));

/** Returns the values of scheduleCount schedules. The seed of each equals its id, and survives a change of id. */
function createScheduleValues(scheduleCount: number): StoredValues {
  return getScheduleValues(
    ...Array.from({ length: scheduleCount }, (_, index) => ({
      ...sampleSchedule,
      id: index + 1,
      seed: index + 1,
    })),
  );
}

async function createStorage(values: StoredValues): Promise<MemoryStorage> {
  const storage = new MemoryStorage();
  await writeStoredValues(storage, values);
  return storage;
}

async function hydrateAndFlush(storage: MemoryStorage): Promise<void> {
  await hydrateStores(storage);
  await getRepository().flush();
}

/** Returns the seeds of the schedules that the app can open, newest first. */
async function listSeeds(): Promise<(number | undefined)[]> {
  const { schedule, earlierIds } = useScheduleStore.getState();
  const earlierSchedules = await Promise.all(earlierIds.map(readSchedule));
  return schedule ? [schedule, ...earlierSchedules].map((item) => item?.seed) : [];
}

function listQuarantinedTexts(storage: MemoryStorage): string[] {
  return [...storage.values].filter(([key]) => key.includes('/quarantine/')).map(([, text]) => text);
}

describe('hydration', () => {
  test('writes nothing when every value is valid', async () => {
    const storage = await createStorage({ roster: ROSTER, settings: SETTINGS, ...createScheduleValues(2) });
    storage.remainingWriteCount = 1;
    await hydrateAndFlush(storage);
    expect(storage.remainingWriteCount).toBe(1);
  });

  test('a state change before it ends does not overwrite the stored value', async () => {
    const storage = await createStorage({ roster: ROSTER });
    const hydration = hydrateAndFlush(storage);
    useRosterStore.setState({ members: [], attendingIds: [] });
    await hydration;
    expect(storage.values.get(getStorageKey('roster'))).toBe(JSON.stringify(ROSTER));
  });

  test('a read error rejects and leaves every value unchanged', async () => {
    const storage = await createStorage({ roster: ROSTER, ...createScheduleValues(2) });
    const expectedValues = new Map(storage.values);
    jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('read error'));
    await expect(hydrateStores(storage)).rejects.toThrow('read error');
    await getRepository().flush();
    expect(storage.values).toEqual(expectedValues);
  });
});

describe('a failed write', () => {
  let storage: MemoryStorage;

  beforeEach(async () => {
    storage = await createStorage({});
    await hydrateAndFlush(storage);
    storage.remainingWriteCount = 0;
    useRosterStore.setState(ROSTER);
    await getRepository().flush();
    storage.remainingWriteCount = Infinity;
  });

  test('shows an error toast and keeps the state in memory', () => {
    expect(useToastStore.getState().error?.message).toMatch("Couldn't save");
    expect(useRosterStore.getState()).toEqual(ROSTER);
  });

  test("is retried by the toast's action", async () => {
    useToastStore.getState().error?.action?.onPress();
    await new Promise(setImmediate);
    expect(storage.values.get(getStorageKey('roster'))).toBe(JSON.stringify(ROSTER));
  });

  test('is retried with the next write of another key', async () => {
    useSettingsStore.setState({ theme: 'light' });
    await new Promise(setImmediate);
    expect(storage.values.get(getStorageKey('roster'))).toBe(JSON.stringify(ROSTER));
  });

  test('does not bring its value back after clearStores', async () => {
    await clearStores();
    await getRepository().flush();
    expect(storage.values.size).toBe(0);
  });
});

describe('a corrupt value', () => {
  const names = [...persistedStores.map((store) => store.name), 'schedule/2'];
  const texts = ['', '{"members":[{"id', 'null', '[1]'];

  test.each(names.flatMap((name) => texts.map((text) => [name, text])))(
    'under %s (%j) is quarantined and reported',
    async (name, text) => {
      const storage = await createStorage({});
      storage.values.set(getStorageKey(name), text);
      await hydrateAndFlush(storage);
      expect(listQuarantinedTexts(storage)).toEqual([text]);
      expect(useStorageProblemStore.getState().problems).toEqual(['invalidData']);
    },
  );

  test.each(names)('under %s does not stop the other keys from loading', async (name) => {
    const values = { roster: ROSTER, settings: SETTINGS, ...createScheduleValues(2), [name]: 'invalid' };
    await hydrateAndFlush(await createStorage(values));
    expect(useRosterStore.getState()).toEqual(name === 'roster' ? useRosterStore.getInitialState() : ROSTER);
    expect(useSettingsStore.getState().theme).toBe(name === 'settings' ? 'dark' : 'light');
    expect(await listSeeds()).toEqual(name === 'schedule/2' ? [1] : [2, 1]);
  });

  test('of a schedule that names an unknown player is quarantined', async () => {
    const schedule = { ...sampleSchedule, players: sampleSchedule.players.slice(1) };
    const storage = await createStorage(getScheduleValues(schedule));
    await hydrateAndFlush(storage);
    expect(listQuarantinedTexts(storage)).toEqual([JSON.stringify(schedule)]);
  });

  test.each([0, 1, 2, 3])('is never overwritten when only %i writes succeed', async (writeCount) => {
    const storage = await createStorage({ roster: 'invalid' });
    storage.remainingWriteCount = writeCount;
    await hydrateAndFlush(storage);
    useRosterStore.setState(ROSTER);
    await getRepository().flush();
    expect([...storage.values.values()]).toContain('"invalid"');
  });
});

describe('a value of a newer format version', () => {
  const newerKey = `changeover/v${FORMAT_VERSION + 1}/roster`;
  let storage: MemoryStorage;

  beforeEach(async () => {
    storage = await createStorage({});
    storage.values.set(newerKey, '{"people":[]}');
    await hydrateAndFlush(storage);
  });

  test('is reported', () => {
    expect(useStorageProblemStore.getState().problems).toEqual(['newerData']);
  });

  test('is unchanged by a write of the same name', async () => {
    useRosterStore.setState(ROSTER);
    await getRepository().flush();
    expect(storage.values.get(newerKey)).toBe('{"people":[]}');
  });

  test('is removed by clearStores', async () => {
    await clearStores();
    expect(storage.values.size).toBe(0);
  });
});

describe('termination between any two writes', () => {
  /** Runs action once per write count from 0 until it completes, and returns the seeds after each restart. */
  async function listSeedsByWriteCount(scheduleCount: number, action: () => void | Promise<void>) {
    const results = [];
    for (let writeCount = 0, isComplete = false; !isComplete; writeCount += 1) {
      const storage = await createStorage(createScheduleValues(scheduleCount));
      await hydrateAndFlush(storage);
      useToastStore.setState({ error: null });
      storage.remainingWriteCount = writeCount;
      await action();
      await getRepository().flush();
      isComplete = useToastStore.getState().error === null;
      storage.remainingWriteCount = Infinity;
      await hydrateAndFlush(storage);
      results.push(await listSeeds());
    }
    return results;
  }

  function addNewSchedule(): void {
    addSchedule({ ...sampleSchedule, id: getNextScheduleId(), seed: NEW_SEED });
  }

  test('of generating keeps the previous schedules', async () => {
    expect(await listSeedsByWriteCount(2, addNewSchedule)).toEqual([
      [2, 1],
      [2, 1],
      [NEW_SEED, 2, 1],
    ]);
  });

  test('of generating at the cap removes the oldest only after the new one is stored', async () => {
    const scheduleCount = MAX_EARLIER_SCHEDULE_COUNT + 1;
    const seeds = Array.from({ length: scheduleCount }, (_, index) => scheduleCount - index);
    expect(await listSeedsByWriteCount(scheduleCount, addNewSchedule)).toEqual([
      seeds,
      seeds,
      [NEW_SEED, ...seeds],
      [NEW_SEED, ...seeds.slice(0, -1)],
    ]);
  });

  test('of generating at the cap leaves an excess that the next schedule removes', async () => {
    const storage = await createStorage(createScheduleValues(MAX_EARLIER_SCHEDULE_COUNT + 2));
    await hydrateAndFlush(storage);
    addNewSchedule();
    await getRepository().flush();
    expect(storage.values.size).toBe(MAX_EARLIER_SCHEDULE_COUNT + 1);
  });

  test('of deleting an earlier schedule keeps the others', async () => {
    expect(await listSeedsByWriteCount(3, () => deleteSchedule(2))).toEqual([
      [3, 2, 1],
      [3, 1],
    ]);
  });

  test('of deleting the current schedule keeps the others', async () => {
    expect(await listSeedsByWriteCount(3, () => deleteSchedule(3))).toEqual([
      [3, 2, 1],
      [2, 1],
    ]);
  });

  test('of resuming an earlier schedule keeps at least one copy of it', async () => {
    const resumeOldest = () => resumeSchedule({ ...sampleSchedule, id: 1, seed: 1 });
    expect(await listSeedsByWriteCount(2, resumeOldest)).toEqual([
      [2, 1],
      [2, 1],
      [1, 2, 1],
      [1, 2],
    ]);
  });
});
