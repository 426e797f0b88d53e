import { getMatchSlot, type Lineup, type MatchTerm, type RestTerm, type Swap } from './lineup';
import { swapItems } from '@/lib/scheduling/arrays';
import { toggleMatch, toggleRest, type History } from '@/lib/scheduling/history';

/** The terms of the cost, and the history that they read. */
export type CostModel = { history: History; matchTerms: readonly MatchTerm[]; restTerm: RestTerm };

/** Applies swaps when they raise the cost by at most maxIncrease. Returns the change in cost, 0 on rejection. */
export function tryMove(model: CostModel, swaps: readonly Swap[], maxIncrease: number): number {
  // Each swap is measured with the swaps before it applied. The last one is applied only on acceptance.
  const lastIndex = swaps.length - 1;
  let change = measureSwap(model, swaps[0]);
  for (let index = 1; index <= lastIndex; index++) {
    applySwap(model.history, swaps[index - 1]);
    change += measureSwap(model, swaps[index]);
  }
  if (change <= maxIncrease) {
    applySwap(model.history, swaps[lastIndex]);
    return change;
  }
  for (let index = lastIndex - 1; index >= 0; index--) applySwap(model.history, swaps[index]);
  return 0;
}

/** Returns the change in cost that swap would cause. No term reads its own round from history. */
function measureSwap(model: CostModel, swap: Swap): number {
  const { lineup, slotA, slotB } = swap;
  const costBefore = measureSlots(model, swap);
  swapItems(lineup.players, slotA, slotB);
  const costAfter = measureSlots(model, swap);
  swapItems(lineup.players, slotA, slotB);
  return costAfter - costBefore;
}

/** Returns the cost of the matches and the rest that the two slots belong to. */
function measureSlots({ matchTerms, restTerm }: CostModel, { lineup, slotA, slotB }: Swap): number {
  const matchSlotA = getMatchSlot(slotA);
  const matchSlotB = getMatchSlot(slotB);
  const cost = measureMatch(matchTerms, lineup, matchSlotA);
  if (slotB >= lineup.firstRestSlot) return cost + restTerm(lineup, lineup.players[slotB]);
  return matchSlotB === matchSlotA ? cost : cost + measureMatch(matchTerms, lineup, matchSlotB);
}

function measureMatch(terms: readonly MatchTerm[], lineup: Lineup, slot: number): number {
  const { players } = lineup;
  let cost = 0;
  for (let index = 0; index < terms.length; index++) {
    cost += terms[index](lineup, players[slot], players[slot + 1], players[slot + 2], players[slot + 3]);
  }
  return cost;
}

/** Exchanges the two players and updates history. A second call reverts the first. */
function applySwap(history: History, swap: Swap): void {
  toggleSlots(history, swap);
  swapItems(swap.lineup.players, swap.slotA, swap.slotB);
  toggleSlots(history, swap);
}

function toggleSlots(history: History, { lineup, slotA, slotB }: Swap): void {
  const matchSlotA = getMatchSlot(slotA);
  const matchSlotB = getMatchSlot(slotB);
  toggleMatchAt(history, lineup, matchSlotA);
  if (slotB >= lineup.firstRestSlot) toggleRest(history, lineup.roundIndex, lineup.players[slotB]);
  else if (matchSlotB !== matchSlotA) toggleMatchAt(history, lineup, matchSlotB);
}

function toggleMatchAt(history: History, { players, roundIndex }: Lineup, slot: number): void {
  toggleMatch(history, roundIndex, players[slot], players[slot + 1], players[slot + 2], players[slot + 3]);
}
