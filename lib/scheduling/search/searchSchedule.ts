import { annealBlock } from './annealBlock';
import { createCostModel, measureMatches, measureRests } from './costModel';
import { FINAL_COST_WEIGHT, PENALTIES } from './costs';
import { createDrafter } from './createDrafter';
import { toggleLineup, type Lineup } from './lineup';
import { getPhoneSettings } from './settings';
import { createHistory, toggleRound } from '@/lib/scheduling/history';
import type { Random } from '@/lib/scheduling/random';
import { toPlannedRound } from '@/lib/scheduling/rounds';
import type { OpenRound, PlannedRound, ScheduleRequest } from '@/lib/scheduling/types';

/** The lowest cost of a broken rule: the mildest rule at the lowest round weight. */
const MIN_RULE_PENALTY = PENALTIES.consecutiveRest * FINAL_COST_WEIGHT;

type IndexedRound = { round: OpenRound; roundIndex: number };

type Run = { block: Lineup[]; cost: number; breaksRule: boolean };

/** Fills the open rounds of request, block by block. Often yields the share of the blocks that are done. */
export function* searchSchedule(
  request: ScheduleRequest,
  random: Random,
  settings = getPhoneSettings(request),
): Generator<number, PlannedRound[]> {
  const history = createHistory(request.playerCount);
  const plannedRounds: PlannedRound[] = [];
  const openRounds: IndexedRound[] = [];
  request.rounds.forEach((round, roundIndex) => {
    if (round.kind === 'open') {
      openRounds.push({ round, roundIndex });
    } else {
      plannedRounds[roundIndex] = round;
      toggleRound(history, roundIndex, round);
    }
  });
  const model = createCostModel(request, history);
  const draftLineup = createDrafter(request, history, random);

  /** Drafts and anneals rounds, and leaves history as it was. */
  function* runBlock(rounds: readonly IndexedRound[], progress: number): Generator<number, Run> {
    let matchCost = 0;
    let restCost = 0;
    const block = rounds.map(({ round, roundIndex }) => {
      const lineup = draftLineup(round, roundIndex);
      matchCost += measureMatches(model, lineup);
      restCost += measureRests(model, lineup);
      toggleLineup(history, lineup);
      return lineup;
    });
    const sweeps = annealBlock(block, model, settings, random);
    let sweep = sweeps.next();
    for (; !sweep.done; sweep = sweeps.next()) yield progress;
    for (const lineup of block) toggleLineup(history, lineup);
    const cost = matchCost + restCost + sweep.value;
    // The consecutive rests of a draft are unavoidable, so they break no rule.
    return { block, cost, breaksRule: cost - restCost >= MIN_RULE_PENALTY };
  }

  let isRelaxing = false;
  for (let start = 0; start < openRounds.length;) {
    // The blocks are as equal as possible, with the larger ones last.
    const remainingCount = openRounds.length - start;
    const blockSize = Math.floor(remainingCount / Math.ceil(remainingCount / settings.blockSize));
    const rounds = openRounds.slice(start, start + blockSize + settings.lookaheadSize);
    const progress = start / openRounds.length;

    let best = yield* runBlock(rounds, progress);
    for (let runIndex = 1; runIndex < settings.maxRunCount; runIndex++) {
      // When the previous block had to break a rule too, the rule is most likely unattainable.
      if (runIndex >= settings.runCount && (!best.breaksRule || isRelaxing)) break;
      const run = yield* runBlock(rounds, progress);
      if (run.cost < best.cost) best = run;
    }
    isRelaxing = best.breaksRule;

    best.block.slice(0, blockSize).forEach((lineup, index) => {
      toggleLineup(history, lineup);
      plannedRounds[lineup.roundIndex] = toPlannedRound(lineup.players, rounds[index].round.courtCount);
    });
    start += blockSize;
  }
  return plannedRounds;
}
