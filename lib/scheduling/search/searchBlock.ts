import type { Random } from '@/lib/scheduling/random';
import type { OpenRound } from '@/lib/scheduling/types';
import { annealBlock } from './annealBlock';
import { measureMatches, measureRests, type CostModel } from './costModel';
import { FINAL_COST_WEIGHT, PENALTIES } from './costs';
import type { Drafter } from './createDrafter';
import { toggleLineup, type Lineup } from './lineup';
import type { SearchSettings } from './settings';

/** The lowest cost of a broken rule: the mildest rule at the lowest round weight. */
const MIN_RULE_PENALTY = PENALTIES.consecutiveRest * FINAL_COST_WEIGHT;

export type IndexedRound = { round: OpenRound; roundIndex: number };

export type SearchContext = {
  model: CostModel;
  draftLineup: Drafter;
  settings: SearchSettings;
  random: Random;
};

export type BlockResult = { block: Lineup[]; cost: number; breaksRule: boolean };

/** Returns the best of several runs on rounds, and leaves the history as it was. Yields after each sweep. */
export function* searchBlock(
  rounds: readonly IndexedRound[],
  context: SearchContext,
  allowsExtraRuns: boolean,
): Generator<void, BlockResult> {
  const { runCount, maxRunCount } = context.settings;
  let best = yield* runBlock(rounds, context);
  for (
    let runIndex = 1;
    runIndex < (allowsExtraRuns && best.breaksRule ? maxRunCount : runCount);
    runIndex++
  ) {
    const result = yield* runBlock(rounds, context);
    if (result.cost < best.cost) best = result;
  }
  return best;
}

function* runBlock(
  rounds: readonly IndexedRound[],
  { model, draftLineup, settings, random }: SearchContext,
): Generator<void, BlockResult> {
  let matchCost = 0;
  let restCost = 0;
  const block = rounds.map(({ round, roundIndex }) => {
    const lineup = draftLineup(round, roundIndex);
    matchCost += measureMatches(model, lineup);
    restCost += measureRests(model, lineup);
    toggleLineup(model.history, lineup);
    return lineup;
  });
  const cost = matchCost + restCost + (yield* annealBlock(block, model, settings, random));
  for (const lineup of block) toggleLineup(model.history, lineup);
  // The consecutive rests of a draft are unavoidable, so they break no rule.
  return { block, cost, breaksRule: cost - restCost >= MIN_RULE_PENALTY };
}
