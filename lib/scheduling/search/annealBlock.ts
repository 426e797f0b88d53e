import type { Random } from '@/lib/scheduling/random';
import type { CostModel } from './costModel';
import { toggleLineup, type Lineup } from './lineup';
import { proposeRestTrade } from './proposeRestTrade';
import type { SearchSettings } from './settings';
import { swapOnCourt } from './swapOnCourt';
import { drawMaxIncrease, getTemperature } from './temperature';
import { tryRestTrade } from './tryRestTrade';

/** Rests stay as drafted for this share of a run, so that no rest rule gives way to the random first teams. */
const WARM_UP_SHARE = 0.1;
/** Absorbs the rounding errors of the running cost. */
const COST_TOLERANCE = 1e-3;

/**
 * Improves the lineups of block by simulated annealing and leaves them at the lowest cost found.
 * Yields after each sweep over the block, and returns the change in cost.
 */
export function* annealBlock(
  block: readonly Lineup[],
  model: CostModel,
  { sweepCount, swapsPerSweep, tradesPerSweep, startTemperature }: SearchSettings,
  random: Random,
): Generator<void, number> {
  const { history, roundWeights } = model;
  const copyPlayers = (): number[][] => block.map(({ players }) => players.slice());
  let change = 0;
  let best = { change, players: copyPlayers() };

  function sweepLineup(lineup: Lineup, progress: number): void {
    const temperature = getTemperature(startTemperature, progress) * roundWeights[block[0].roundIndex];
    const canTradeRests = progress > WARM_UP_SHARE && lineup.players.length > lineup.firstRestSlot;
    for (let attempt = 0; canTradeRests && attempt < tradesPerSweep; attempt++) {
      const swaps = proposeRestTrade(lineup, block, history, random);
      if (swaps) change += tryRestTrade(swaps, model, drawMaxIncrease(temperature, random));
    }
    change += swapOnCourt(lineup, model, swapsPerSweep, temperature, random);
    if (change < best.change - COST_TOLERANCE) best = { change, players: copyPlayers() };
  }

  for (let sweep = 0; sweep < sweepCount; sweep++) {
    for (const lineup of block) sweepLineup(lineup, sweep / sweepCount);
    yield;
  }

  block.forEach((lineup, index) => {
    toggleLineup(history, lineup);
    lineup.players = best.players[index];
    toggleLineup(history, lineup);
  });
  return best.change;
}
