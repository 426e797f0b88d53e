import type { KeyValueStorage } from '@/lib/services/KeyValueStorage';
import { isNewerFormatKey } from '@/lib/storage/storageKeys';
import { persistedStores } from './persistedStores';
import { getRepository, openRepository } from './repository';
import { hydrateSchedules } from './useScheduleStore';
import { reportStorageProblem, useStorageProblemStore } from './useStorageProblemStore';

/** Loads every store from storage. Rejects when storage cannot be read. */
export async function hydrateStores(storage: KeyValueStorage): Promise<void> {
  openRepository(storage);
  useStorageProblemStore.setState({ problems: [] });
  const keys = await storage.getAllKeys();
  if (keys.some(isNewerFormatKey)) reportStorageProblem('newerData');
  await Promise.all([
    hydrateSchedules(keys),
    ...persistedStores.map((store) => store.hydrate(getRepository())),
  ]);
}
