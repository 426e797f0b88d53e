import { readLineup, type Lineup } from './lineup';
import { proposeMove } from './proposeMove';
import { tryMove, type CostModel } from './tryMove';
import { toggleRound } from '@/lib/scheduling/history';
import type { Random } from '@/lib/scheduling/random';

/** Temperatures are in units of cost: a move that adds one temperature is accepted with probability 1/e. */
export type Cooling = { attemptCount: number; startTemperature: number; endTemperature: number };

const ATTEMPTS_PER_STEP = 100;
/** Absorbs the rounding errors of the running cost. */
const COST_TOLERANCE = 1e-3;

/**
 * Improves lineups by simulated annealing and leaves them at the lowest cost found.
 * Yields the number of attempts made after each step.
 */
export function* annealLineups(
  lineups: readonly Lineup[],
  model: CostModel,
  { attemptCount, startTemperature, endTemperature }: Cooling,
  random: Random,
): Generator<number, void> {
  const copyPlayers = (): number[][] => lineups.map(({ players }) => players.slice());
  let bestPlayers = copyPlayers();
  let costAboveBest = 0;

  function runStep(temperature: number): void {
    for (let attempt = 0; attempt < ATTEMPTS_PER_STEP; attempt++) {
      const swaps = proposeMove(lineups, model.history, random);
      if (!swaps) continue;
      costAboveBest += tryMove(model, swaps, -temperature * Math.log(1 - random()));
      if (costAboveBest < -COST_TOLERANCE) {
        bestPlayers = copyPlayers();
        costAboveBest = 0;
      }
    }
  }

  const stepCount = Math.floor(attemptCount / ATTEMPTS_PER_STEP);
  for (let step = 0; step < stepCount; step++) {
    runStep(startTemperature * (endTemperature / startTemperature) ** (step / stepCount));
    yield ATTEMPTS_PER_STEP;
  }

  lineups.forEach((lineup, index) => {
    toggleRound(model.history, lineup.roundIndex, readLineup(lineup));
    lineup.players = bestPlayers[index];
    toggleRound(model.history, lineup.roundIndex, readLineup(lineup));
  });
}
