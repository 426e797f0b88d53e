import { swapItems } from '@/lib/scheduling/arrays';
import { toggleRest, type History } from '@/lib/scheduling/history';
import type { CostModel } from './costModel';
import { getMatchSlot, toggleMatchAt } from './lineup';
import type { RestSwap } from './proposeRestTrade';

/** Applies swaps when they raise the cost by at most maxIncrease. Returns the change in cost, 0 on rejection. */
export function tryRestTrade(swaps: readonly RestSwap[], model: CostModel, maxIncrease: number): number {
  // Each swap is measured with the swaps before it applied. The last one is applied only on acceptance.
  const lastIndex = swaps.length - 1;
  let change = measureSwap(swaps[0], model);
  for (let index = 1; index <= lastIndex; index++) {
    applySwap(swaps[index - 1], model.history);
    change += measureSwap(swaps[index], model);
  }
  if (change <= maxIncrease) {
    applySwap(swaps[lastIndex], model.history);
    return change;
  }
  for (let index = lastIndex - 1; index >= 0; index--) applySwap(swaps[index], model.history);
  return 0;
}

/** Returns the change in cost that the swap would cause. */
function measureSwap(
  { lineup, courtSlot, restSlot }: RestSwap,
  { measureMatch, measureRest }: CostModel,
): number {
  const { players } = lineup;
  const matchSlot = getMatchSlot(courtSlot);
  const costBefore = measureMatch(lineup, matchSlot) + measureRest(lineup, players[restSlot]);
  swapItems(players, courtSlot, restSlot);
  const costAfter = measureMatch(lineup, matchSlot) + measureRest(lineup, players[restSlot]);
  swapItems(players, courtSlot, restSlot);
  return costAfter - costBefore;
}

/** Exchanges the two players and updates history. A second call reverts the first. */
function applySwap({ lineup, courtSlot, restSlot }: RestSwap, history: History): void {
  const { players, roundIndex } = lineup;
  const matchSlot = getMatchSlot(courtSlot);
  toggleMatchAt(history, lineup, matchSlot);
  swapItems(players, courtSlot, restSlot);
  toggleMatchAt(history, lineup, matchSlot);
  toggleRest(history, roundIndex, players[courtSlot]);
  toggleRest(history, roundIndex, players[restSlot]);
}
