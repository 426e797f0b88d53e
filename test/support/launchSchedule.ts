import { createSampleSchedule, type SampleOptions } from '@/dev/sampleData';
import { getScheduleValues, type StoredValues } from '@/dev/storedValues';
import { getStorageKey } from '@/lib/storage/storageKeys';
import { scheduleSchema } from '@/store/scheduleSchema';
import type { FakeServices } from '@/test/fakes/createFakeServices';
import { launchApp } from './launchApp';

/** Launches the app on Schedule with a stored sample schedule. */
export async function launchSchedule(options: SampleOptions = {}, otherValues: StoredValues = {}) {
  const schedule = await createSampleSchedule(options);
  const services = await launchApp({
    route: '/schedule',
    stored: { ...getScheduleValues(schedule), ...otherValues },
  });
  return { schedule, services };
}

export function readStoredSchedule({ storage }: FakeServices, id = 1) {
  return scheduleSchema.parse(JSON.parse(storage.values.get(getStorageKey(`schedule/${id}`)) ?? 'null'));
}
