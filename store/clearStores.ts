import { persistedStores } from './persistedStores';
import { getRepository } from './repository';
import { useScheduleStore } from './useScheduleStore';
import { useStorageProblemStore } from './useStorageProblemStore';
import { useToastStore } from './useToastStore';

/** Empties every store and removes every storage key. Rejects when a key could not be removed. */
export async function clearStores(): Promise<void> {
  useToastStore.setState(useToastStore.getInitialState());
  useStorageProblemStore.setState(useStorageProblemStore.getInitialState());
  useScheduleStore.setState(useScheduleStore.getInitialState());
  for (const store of persistedStores) store.reset();
  await getRepository().removeAllValues();
}
