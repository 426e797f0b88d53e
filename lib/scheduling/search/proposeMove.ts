import { getMatchSlot, getTeammateSlot, type Lineup, type Swap } from './lineup';
import type { History } from '@/lib/scheduling/history';
import { pickInteger, type Random } from '@/lib/scheduling/random';
import { countRounds, getRoundsBefore } from '@/lib/scheduling/roundSet';

/** The share of the swaps between two courts that move whole teams, which keeps the partnerships. */
const TEAM_SWAP_PROBABILITY = 0.2;

/** Returns the swaps of one random move that keeps the rest counts even, or undefined for a void attempt. */
export function proposeMove(
  lineups: readonly Lineup[],
  history: History,
  random: Random,
): Swap[] | undefined {
  const lineup = lineups[pickInteger(random, 0, lineups.length)];
  const { players, firstMovableSlot, firstRestSlot, fixedPartners } = lineup;
  if (firstMovableSlot === firstRestSlot) return undefined;
  const slotA = pickInteger(random, firstMovableSlot, firstRestSlot);
  const slotB = pickInteger(random, firstMovableSlot, players.length);
  const teammateSlot = getTeammateSlot(slotA);
  if (slotB === slotA || slotB === teammateSlot) return undefined;
  const swap = { lineup, slotA, slotB };
  const movesFixedPair =
    fixedPartners[players[slotA]] !== undefined || fixedPartners[players[slotB]] !== undefined;

  if (slotB >= firstRestSlot) {
    return movesFixedPair
      ? tradePairRests(swap, lineups, history, random)
      : tradeRests(swap, lineups, history);
  }
  if (getMatchSlot(slotA) === getMatchSlot(slotB)) return movesFixedPair ? undefined : [swap];
  if (!movesFixedPair && random() >= TEAM_SWAP_PROBABILITY) return [swap];
  return [swap, { lineup, slotA: teammateSlot, slotB: getTeammateSlot(slotB) }];
}

/**
 * Lets two players with equal rest counts trade turns: the player in slotA rests now, and the player in
 * slotB takes that player's next rest.
 */
function tradeRests(swap: Swap, lineups: readonly Lineup[], { restRounds }: History): Swap[] | undefined {
  const { players, roundIndex, restOffsets, isRestMovable } = swap.lineup;
  const playerA = players[swap.slotA];
  const playerB = players[swap.slotB];
  const earlierRounds = getRoundsBefore(roundIndex);
  const restCountA = restOffsets[playerA] + countRounds(restRounds[playerA] & earlierRounds);
  const restCountB = restOffsets[playerB] + countRounds(restRounds[playerB] & earlierRounds);
  if (restCountA !== restCountB || !isRestMovable[playerA] || !isRestMovable[playerB]) return undefined;

  for (let index = lineups.indexOf(swap.lineup) + 1; index < lineups.length; index++) {
    const lineup = lineups[index];
    if (!lineup.isRestMovable[playerA] || !lineup.isRestMovable[playerB]) return undefined;
    const round = 1 << lineup.roundIndex;
    if (((restRounds[playerA] ^ restRounds[playerB]) & round) === 0) continue;
    if ((restRounds[playerA] & round) === 0) return undefined;
    return [swap, { lineup, slotA: lineup.players.indexOf(playerB), slotB: lineup.players.indexOf(playerA) }];
  }
  return [swap];
}

/** Lets the team of slotA trade turns with two resting players, where at least one side is a fixed pair. */
function tradePairRests(
  swap: Swap,
  lineups: readonly Lineup[],
  history: History,
  random: Random,
): Swap[] | undefined {
  const { lineup, slotA, slotB } = swap;
  const { players, firstRestSlot, fixedPartners } = lineup;
  const partnerB = fixedPartners[players[slotB]];
  // With an odd resting count every round needs a single to rest, so singles keep their turns for that.
  const isBetweenPairs = partnerB !== undefined && fixedPartners[players[slotA]] !== undefined;
  if (!isBetweenPairs && (players.length - firstRestSlot) % 2 === 1) return undefined;

  const secondSlot =
    partnerB === undefined ? pickInteger(random, firstRestSlot, players.length) : players.indexOf(partnerB);
  if (secondSlot === slotB) return undefined;
  const firstSwaps = tradeRests(swap, lineups, history);
  const secondSwaps = tradeRests(
    { lineup, slotA: getTeammateSlot(slotA), slotB: secondSlot },
    lineups,
    history,
  );
  return firstSwaps && secondSwaps && [...firstSwaps, ...secondSwaps];
}
