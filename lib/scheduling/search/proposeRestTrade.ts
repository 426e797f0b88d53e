import type { History } from '@/lib/scheduling/history';
import { pickInteger, type Random } from '@/lib/scheduling/random';
import { countRounds, getRoundsBefore, hasRound } from '@/lib/scheduling/roundSet';
import { getTeammateSlot, type Lineup } from './lineup';

/** The exchange of a player on court with a resting player. */
export type RestSwap = { lineup: Lineup; courtSlot: number; restSlot: number };

/**
 * Returns the swaps by which random players of lineup trade their turns to rest, or undefined when the trade
 * would make the rest counts uneven. block holds lineup and every drafted lineup after it.
 */
export function proposeRestTrade(
  lineup: Lineup,
  block: readonly Lineup[],
  history: History,
  random: Random,
): RestSwap[] | undefined {
  const { players, firstRestSlot, fixedPartners } = lineup;
  const courtSlot = pickInteger(random, 0, firstRestSlot);
  const restSlot = pickInteger(random, firstRestSlot, players.length);
  const swaps = listTradeSwaps({ lineup, courtSlot, restSlot }, block, history);
  const playingPartner = fixedPartners[players[courtSlot]];
  const restingPartner = fixedPartners[players[restSlot]];
  if (!swaps || (playingPartner === undefined && restingPartner === undefined)) return swaps;

  // A fixed pair trades with another pair or with two singles. With an odd resting count, every round needs
  // a single to rest, so the singles keep their turns.
  const isBetweenPairs = playingPartner !== undefined && restingPartner !== undefined;
  if (!isBetweenPairs && (players.length - firstRestSlot) % 2 === 1) return undefined;
  const secondSlot =
    restingPartner === undefined
      ? pickInteger(random, firstRestSlot, players.length)
      : players.indexOf(restingPartner);
  if (secondSlot === restSlot) return undefined;
  const secondSwap = { lineup, courtSlot: getTeammateSlot(courtSlot), restSlot: secondSlot };
  const secondSwaps = listTradeSwaps(secondSwap, block, history);
  return secondSwaps && [...swaps, ...secondSwaps];
}

/** Returns swap and, when it lies within block, the swap that hands the next rest of playerA to playerB. */
function listTradeSwaps(
  swap: RestSwap,
  block: readonly Lineup[],
  { restRounds }: History,
): RestSwap[] | undefined {
  const { players, roundIndex, restOffsets, isRestMovable } = swap.lineup;
  const playerA = players[swap.courtSlot];
  const playerB = players[swap.restSlot];
  const earlierRounds = getRoundsBefore(roundIndex);
  const restCountA = restOffsets[playerA] + countRounds(restRounds[playerA] & earlierRounds);
  const restCountB = restOffsets[playerB] + countRounds(restRounds[playerB] & earlierRounds);
  if (restCountA !== restCountB || !isRestMovable[playerA] || !isRestMovable[playerB]) return undefined;

  for (let index = block.indexOf(swap.lineup) + 1; index < block.length; index++) {
    const lineup = block[index];
    if (!lineup.isRestMovable[playerA] || !lineup.isRestMovable[playerB]) return undefined;
    if (!hasRound(restRounds[playerA] ^ restRounds[playerB], lineup.roundIndex)) continue;
    if (hasRound(restRounds[playerB], lineup.roundIndex)) return undefined;
    return [
      swap,
      { lineup, courtSlot: lineup.players.indexOf(playerB), restSlot: lineup.players.indexOf(playerA) },
    ];
  }
  return [swap];
}
