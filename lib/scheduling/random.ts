import { swapItems } from './arrays';

/** Returns a uniformly distributed number in [0, 1). */
export type Random = () => number;

/** Returns the Mulberry32 generator for seed. */
export function createRandom(seed: number): Random {
  let state = seed | 0;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
}

/** Returns an integer from start, inclusive, to end, exclusive. Both are non-negative. */
export function pickInteger(random: Random, start: number, end: number): number {
  return start + ((random() * (end - start)) | 0);
}

/** Returns a copy of items in a uniformly random order. */
export function shuffleItems<Item>(random: Random, items: readonly Item[]): Item[] {
  const shuffled = [...items];
  for (let index = shuffled.length - 1; index > 0; index--) {
    swapItems(shuffled, index, pickInteger(random, 0, index + 1));
  }
  return shuffled;
}
