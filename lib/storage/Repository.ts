import type { ZodType } from 'zod';
import type { KeyValueStorage } from '@/lib/services/KeyValueStorage';
import { getQuarantineKey, getStorageKey } from './storageKeys';
import { WriteQueue } from './WriteQueue';

type RepositoryListeners = {
  onWriteError: (error: unknown) => void;
  onInvalidValue: (name: string) => void;
};

function parseStoredValue<Value>(text: string, schema: ZodType<Value>): Value | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** Validated JSON values under versioned keys. */
export class Repository {
  private readonly queue: WriteQueue;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly listeners: RepositoryListeners,
  ) {
    this.queue = new WriteQueue(storage, listeners.onWriteError);
  }

  /** Returns undefined for a missing value. An invalid one moves to a quarantine key and is reported. */
  async readValue<Value>(name: string, schema: ZodType<Value>): Promise<Value | undefined> {
    const key = getStorageKey(name);
    const pendingText = this.queue.pendingValues.get(key);
    const text = pendingText === undefined ? await this.storage.getItem(key) : pendingText;
    if (text === null) return undefined;
    const value = parseStoredValue(text, schema);
    if (value === undefined) {
      // The queue is ordered, so nothing changes the original until its copy is written.
      this.queue.enqueue(getQuarantineKey(name, Date.now()), text);
      this.queue.enqueue(key, null);
      this.listeners.onInvalidValue(name);
    }
    return value;
  }

  writeValue(name: string, value: unknown): void {
    this.queue.enqueue(getStorageKey(name), JSON.stringify(value));
  }

  removeValue(name: string): void {
    this.queue.enqueue(getStorageKey(name), null);
  }

  /** Like removeValue, for a removal that depends on no earlier write. */
  removeValueUrgently(name: string): void {
    this.queue.enqueueUrgentRemoval(getStorageKey(name));
  }

  /** Removes every key, quarantined values and other format versions included. Rejects if one remains. */
  async removeAllValues(): Promise<void> {
    const keys = [...(await this.storage.getAllKeys()), ...this.queue.pendingValues.keys()];
    for (const key of keys) this.queue.pendingValues.set(key, null);
    await this.flush();
    const remainingCount = this.queue.pendingValues.size;
    if (remainingCount > 0) throw new Error(`removeAllValues left ${remainingCount} keys in storage`);
  }

  flush(): Promise<void> {
    return this.queue.flush();
  }
}
