/** A set of round indexes, one bit per round. MAX_ROUND_COUNT rounds fit a small integer. */
export type RoundSet = number;

export function countRounds(rounds: RoundSet): number {
  let count = 0;
  for (let remaining = rounds; remaining !== 0; remaining &= remaining - 1) count++;
  return count;
}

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
