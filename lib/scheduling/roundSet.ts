import { MAX_ROUND_COUNT } from './sizes';

/** A set of round indexes, one bit per round. MAX_ROUND_COUNT rounds fit a small integer. */
export type RoundSet = number;

export function hasRound(rounds: RoundSet, roundIndex: number): boolean {
  return (rounds & (1 << roundIndex)) !== 0;
}

export function getRoundsBefore(roundIndex: number): RoundSet {
  return (1 << roundIndex) - 1;
}

export function getRoundsAfter(roundIndex: number): RoundSet {
  return -2 << roundIndex;
}

export function getAdjacentRounds(roundIndex: number): RoundSet {
  return (2 << roundIndex) | ((1 << roundIndex) >> 1);
}

/** Returns the lowest round index, or −1 for the empty set. */
export function getFirstRound(rounds: RoundSet): number {
  return getLastRound(rounds & -rounds);
}

/** Returns the highest round index, or −1 for the empty set. */
export function getLastRound(rounds: RoundSet): number {
  return 31 - Math.clz32(rounds);
}

/** Returns a function that sums weights[roundIndex] over a set of rounds, with one lookup per 10 rounds. */
export function createRoundWeigher(weights: readonly number[]): (rounds: RoundSet) => number {
  const [first, second, third] = [0, 10, 20].map((start) =>
    weights
      .slice(start, start + 10)
      .reduce((sums, weight) => sums.concat(sums.map((sum) => sum + weight)), [0]),
  );
  return (rounds) => first[rounds & 1023] + second[(rounds >> 10) & 1023] + third[rounds >> 20];
}

export const countRounds = createRoundWeigher(new Array<number>(MAX_ROUND_COUNT).fill(1));
