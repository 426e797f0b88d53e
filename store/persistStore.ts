import type { ZodType } from 'zod';
import type { StoreApi } from 'zustand';
import type { Repository } from '@/lib/storage/Repository';

export type PersistedStore = {
  name: string;
  /** Loads the stored state, and from then on writes every change. */
  hydrate: (repository: Repository) => Promise<void>;
  /** Returns to the initial state, which is stored as an absent key. */
  reset: () => void;
};

/** Describes how the whole state of store, which holds data only, is kept under name. */
export function persistStore<State>(
  name: string,
  store: StoreApi<State>,
  schema: ZodType<State>,
): PersistedStore {
  let unsubscribe: (() => void) | undefined;
  return {
    name,
    async hydrate(repository) {
      unsubscribe?.();
      store.setState((await repository.readValue(name, schema)) ?? store.getInitialState(), true);
      unsubscribe = store.subscribe((state) => {
        if (state === store.getInitialState()) repository.removeValue(name);
        else repository.writeValue(name, state);
      });
    },
    reset: () => store.setState(store.getInitialState(), true),
  };
}
