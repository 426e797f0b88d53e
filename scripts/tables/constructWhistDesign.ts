import { listIndexes } from '@/lib/scheduling/arrays';
import { shuffleItems, type Random } from '@/lib/scheduling/random';
import { convertLineupToRound } from '@/lib/scheduling/rounds';
import type { TableSize } from '@/lib/scheduling/tableFormat';
import type { PlannedRound } from '@/lib/scheduling/types';
import { measureQuality } from './measureQuality';

/** Adds two elements of the group of the given order: Z3 × Z3 for 9, which has no cyclic design. */
function addInGroup(a: number, b: number, order: number): number {
  if (order !== 9) return (a + b) % order;
  return 3 * ((Math.floor(a / 3) + Math.floor(b / 3)) % 3) + ((a + b) % 3);
}

/**
 * Returns roundCount rounds in which everyone partners everyone once and opposes everyone twice. It tries
 * random base rounds, each developed over the group of order roundCount. A player beyond that order is fixed.
 */
export function constructWhistDesign(
  { playerCount, courtCount }: TableSize,
  roundCount: number,
  random: Random,
): PlannedRound[] {
  for (;;) {
    const baseRound = shuffleItems(random, listIndexes(playerCount));
    const rounds = listIndexes(roundCount).map((shift) =>
      convertLineupToRound(
        baseRound.map((player) => (player < roundCount ? addInGroup(player, shift, roundCount) : player)),
        courtCount,
      ),
    );
    if (measureQuality(rounds).finalExcess === 0) return rounds;
  }
}
