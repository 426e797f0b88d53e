import { swapItems } from '@/lib/scheduling/arrays';
import { pickInteger, type Random } from '@/lib/scheduling/random';
import { PLAYERS_PER_COURT } from '@/lib/scheduling/sizes';
import type { CostModel } from './costModel';
import { getMatchSlot, getTeammateSlot, toggleMatchAt, type Lineup } from './lineup';
import { drawMaxIncrease } from './temperature';

/** One in this many swaps between two courts moves whole teams, which keeps the partnerships. */
const TEAM_SWAP_INTERVAL = 5;

/** Attempts attemptCount swaps of two players, or two teams, on the courts of lineup. Returns the change in cost. */
export function swapOnCourt(
  lineup: Lineup,
  { history, measureMatch }: CostModel,
  attemptCount: number,
  temperature: number,
  random: Random,
): number {
  const { players, firstMovableSlot, firstRestSlot, fixedPartners } = lineup;
  if (firstMovableSlot === firstRestSlot) return 0;
  /** By the first slot of each match. The other rounds do not change here, so these costs stay valid. */
  const matchCosts = new Array<number>(firstRestSlot);
  for (let slot = firstMovableSlot; slot < firstRestSlot; slot += PLAYERS_PER_COURT) {
    toggleMatchAt(history, lineup, slot);
    matchCosts[slot] = measureMatch(lineup, slot);
  }

  let totalChange = 0;
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    const slotA = pickInteger(random, firstMovableSlot, firstRestSlot);
    const slotB = pickInteger(random, firstMovableSlot, firstRestSlot);
    const matchA = getMatchSlot(slotA);
    const matchB = getMatchSlot(slotB);
    const isOneMatch = matchA === matchB;
    const hasFixedPair =
      fixedPartners[players[slotA]] !== undefined || fixedPartners[players[slotB]] !== undefined;
    if (isOneMatch && (hasFixedPair || slotB === slotA || slotB === getTeammateSlot(slotA))) continue;
    const movesTeams = hasFixedPair || (!isOneMatch && attempt % TEAM_SWAP_INTERVAL === 0);

    const costBefore = matchCosts[matchA] + (isOneMatch ? 0 : matchCosts[matchB]);
    const maxCost = costBefore + drawMaxIncrease(temperature, random);
    swapSlots(players, slotA, slotB, movesTeams);
    // No cost is negative, so the first match alone can reject the swap.
    const costA = measureMatch(lineup, matchA);
    const costB = isOneMatch || costA > maxCost ? 0 : measureMatch(lineup, matchB);
    if (costA + costB > maxCost) {
      swapSlots(players, slotA, slotB, movesTeams);
      continue;
    }
    matchCosts[matchA] = costA;
    if (!isOneMatch) matchCosts[matchB] = costB;
    totalChange += costA + costB - costBefore;
  }

  for (let slot = firstMovableSlot; slot < firstRestSlot; slot += PLAYERS_PER_COURT)
    toggleMatchAt(history, lineup, slot);
  return totalChange;
}

function swapSlots(players: number[], slotA: number, slotB: number, movesTeams: boolean): void {
  swapItems(players, slotA, slotB);
  if (movesTeams) swapItems(players, getTeammateSlot(slotA), getTeammateSlot(slotB));
}
