// The fixture is what version 1.0 stores. Never edit it: a new format adds a migration and its own fixture.
import { hydrateStores } from '@/store/hydrateStores';
import { useEntitlementStore } from '@/store/useEntitlementStore';
import { useRosterStore } from '@/store/useRosterStore';
import { readSchedule, useScheduleStore } from '@/store/useScheduleStore';
import { useSettingsStore } from '@/store/useSettingsStore';
import { useSetupStore } from '@/store/useSetupStore';
import { useWeatherStore } from '@/store/useWeatherStore';
import { MemoryStorage } from '@/test/fakes/MemoryStorage';
import fixture from '@/test/fixtures/storage-v1.json';

beforeAll(async () => {
  const storage = new MemoryStorage();
  for (const [key, value] of Object.entries(fixture)) await storage.setItem(key, JSON.stringify(value));
  await hydrateStores(storage);
});

const readers: Record<keyof typeof fixture, () => unknown> = {
  'changeover/v1/settings': useSettingsStore.getState,
  'changeover/v1/roster': useRosterStore.getState,
  'changeover/v1/setup': useSetupStore.getState,
  'changeover/v1/weather': useWeatherStore.getState,
  'changeover/v1/entitlement': useEntitlementStore.getState,
  'changeover/v1/schedule/1': () => readSchedule(1),
  'changeover/v1/schedule/2': () => useScheduleStore.getState().schedule,
};

test.each(Object.entries(fixture))('%s of format 1 opens whole', async (key, expectedValue) => {
  expect(await readers[key as keyof typeof fixture]()).toMatchObject(expectedValue);
});
