import type { KeyValueStorage } from '@/lib/services/KeyValueStorage';
import type { Schedule } from '@/lib/session/types';
import { getStorageKey } from '@/lib/storage/storageKeys';

/** Values by storage name, such as "roster" or "schedule/1". */
export type StoredValues = Record<string, unknown>;

export function getScheduleValues(...schedules: Schedule[]): StoredValues {
  return Object.fromEntries(schedules.map((schedule) => [`schedule/${schedule.id}`, schedule]));
}

export async function writeStoredValues(storage: KeyValueStorage, values: StoredValues): Promise<void> {
  for (const [name, value] of Object.entries(values)) {
    await storage.setItem(getStorageKey(name), JSON.stringify(value));
  }
}
