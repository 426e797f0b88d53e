import { expect, test, vi } from 'vitest';
import { WriteQueue } from '@/lib/storage/WriteQueue';
import { MemoryStorage } from '@/test/fakes/MemoryStorage';

function createQueue() {
  const storage = new MemoryStorage();
  const onError = vi.fn();
  return { storage, onError, queue: new WriteQueue(storage, onError) };
}

test('only the latest queued value of a key is written', async () => {
  const { storage, queue } = createQueue();
  const setItem = vi.spyOn(storage, 'setItem');
  queue.enqueue('a', '1');
  queue.enqueue('a', '2');
  await queue.flush();
  expect(setItem.mock.calls).toEqual([['a', '2']]);
});

test('a failed write is reported and retried before the next write', async () => {
  const { storage, onError, queue } = createQueue();
  storage.remainingWriteCount = 0;
  queue.enqueue('a', '1');
  await queue.flush();
  expect(onError).toHaveBeenCalled();

  storage.remainingWriteCount = Infinity;
  queue.enqueue('b', '2');
  await queue.flush();
  expect([...storage.values]).toEqual([
    ['a', '1'],
    ['b', '2'],
  ]);
});

test('a value queued during a write of its key is written before later keys', async () => {
  const { storage, queue } = createQueue();
  const setItem = vi.spyOn(storage, 'setItem').mockImplementationOnce(async () => {
    queue.enqueue('a', '2');
    queue.enqueue('b', '3');
  });
  queue.enqueue('a', '1');
  await queue.flush();
  expect(setItem.mock.calls).toEqual([
    ['a', '1'],
    ['a', '2'],
    ['b', '3'],
  ]);
});

test('a removal never runs before a write that was queued earlier', async () => {
  const { storage, queue } = createQueue();
  storage.values.set('original', '1');
  storage.remainingWriteCount = 1;
  queue.enqueue('original', '2');
  queue.enqueue('copy', '2');
  queue.enqueue('original', null);
  await queue.flush();
  expect(storage.values.get('copy')).toBe('2');
});

test('an urgent removal frees the space for a write that was failing', async () => {
  const { storage, queue } = createQueue();
  storage.values.set('old', '1');
  const setItem = storage.setItem.bind(storage);
  vi.spyOn(storage, 'setItem').mockImplementation((key, value) =>
    storage.values.size > 0 ? Promise.reject(new Error('storage is full')) : setItem(key, value),
  );
  queue.enqueue('new', '2');
  await queue.flush();
  queue.enqueueUrgentRemoval('old');
  await queue.flush();
  expect([...storage.values]).toEqual([['new', '2']]);
});
