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
    // A removal can depend on earlier writes, such as a copy of the value, so it moves to the tail.
    if (value === null) this.pendingValues.delete(key);
    this.pendingValues.set(key, value);
    void this.flush();
  }

  /** Removes key ahead of the queued writes, which may be failing for lack of the space that it frees. */
  enqueueUrgentRemoval(key: string): void {
    const otherEntries = [...this.pendingValues].filter(([otherKey]) => otherKey !== key);
    this.pendingValues.clear();
    this.enqueue(key, null);
    for (const [otherKey, value] of otherEntries) this.pendingValues.set(otherKey, value);
  }

  /** Resolves when the queue is empty or a write has failed. */
  flush(): Promise<void> {
    this.lastFlush = this.lastFlush.then(() => this.writePendingValues()).catch(this.onError);
    return this.lastFlush;
  }

  private async writePendingValues(): Promise<void> {
    while (this.pendingValues.size > 0) {
      const [[key, value]] = this.pendingValues;
      await (value === null ? this.storage.removeItem(key) : this.storage.setItem(key, value));
      // A value queued for key during the write stays in the queue.
      if (this.pendingValues.get(key) === value) this.pendingValues.delete(key);
    }
  }
}
