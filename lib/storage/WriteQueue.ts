import type { KeyValueStorage } from '@/lib/services/KeyValueStorage';

/**
 * Writes values one at a time, in the order in which their keys were queued. A failed write stays at the
 * head of the queue and is retried by the next flush.
 */
export class WriteQueue {
  /** The latest unwritten value of each key. null removes the key. */
  readonly pendingValues = new Map<string, string | null>();
  private lastFlush = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onError: (error: unknown) => void,
  ) {}

  enqueue(key: string, value: string | null): void {
    this.pendingValues.set(key, value);
    void this.flush();
  }

  /** Resolves when the queue is empty or a write has failed. */
  flush(): Promise<void> {
    this.lastFlush = this.lastFlush.then(() => this.writePendingValues()).catch(this.onError);
    return this.lastFlush;
  }

  private async writePendingValues(): Promise<void> {
    for (const [key, value] of this.pendingValues) {
      await (value === null ? this.storage.removeItem(key) : this.storage.setItem(key, value));
      // A value queued during the write stays for the flush that its enqueue started.
      if (this.pendingValues.get(key) === value) this.pendingValues.delete(key);
    }
  }
}
