import type { KeyValueStorage } from '@/lib/services/KeyValueStorage';

export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  /** The number of writes that succeed from now on. Later ones reject, as with a full disk or a killed app. */
  remainingWriteCount = Infinity;
  isReadable = true;

  async getItem(key: string) {
    this.assertReadable();
    return this.values.get(key) ?? null;
  }

  async getAllKeys() {
    this.assertReadable();
    return [...this.values.keys()];
  }

  async setItem(key: string, value: string) {
    this.countWrite();
    this.values.set(key, value);
  }

  async removeItem(key: string) {
    this.countWrite();
    this.values.delete(key);
  }

  private assertReadable() {
    if (!this.isReadable) throw new Error('MemoryStorage.isReadable is false');
  }

  private countWrite() {
    if (this.remainingWriteCount <= 0) throw new Error('MemoryStorage.remainingWriteCount is 0');
    this.remainingWriteCount -= 1;
  }
}
