import { listIndexes, sumBy } from '@/lib/scheduling/arrays';
import type { History } from '@/lib/scheduling/history';
import { createOptionTerms } from '@/lib/scheduling/options/createOptionTerms';
import { PLAYERS_PER_COURT } from '@/lib/scheduling/sizes';
import type { ScheduleRequest } from '@/lib/scheduling/types';
import { FINAL_COST_WEIGHT } from './costs';
import { createPairingTerm } from './createPairingTerm';
import { createRestTerm } from './createRestTerm';
import type { Lineup, MatchTerm, RestTerm } from './lineup';

/** The objective, and the history that its terms read. No term reads its own round from the history. */
export type CostModel = {
  history: History;
  roundWeights: readonly number[];
  /** Returns the cost of the match whose first slot is slot. */
  measureMatch: (lineup: Lineup, slot: number) => number;
  measureRest: RestTerm;
};

export function createCostModel(request: ScheduleRequest, history: History): CostModel {
  const { rounds } = request;
  // A cost that arises in a round is part of the cost after that round and after every later one.
  const roundWeights = rounds.map((_, roundIndex) => 1 - roundIndex / rounds.length + FINAL_COST_WEIGHT);
  const optionTerms = createOptionTerms(request, history);
  const termsByRound: MatchTerm[] = [];

  function measureMatch(lineup: Lineup, slot: number): number {
    const { players, roundIndex } = lineup;
    const term = (termsByRound[roundIndex] ??= optionTerms.reduce(
      addTerms,
      createPairingTerm(history, roundWeights, roundIndex),
    ));
    return term(lineup, players[slot], players[slot + 1], players[slot + 2], players[slot + 3]);
  }

  return { history, roundWeights, measureMatch, measureRest: createRestTerm(history, roundWeights) };
}

function addTerms(termA: MatchTerm, termB: MatchTerm): MatchTerm {
  return (lineup, a, b, c, d) => termA(lineup, a, b, c, d) + termB(lineup, a, b, c, d);
}

/** Returns the cost that the matches of lineup add to the other rounds of the history. */
export function measureMatches({ measureMatch }: CostModel, lineup: Lineup): number {
  const courtIndexes = listIndexes(lineup.firstRestSlot / PLAYERS_PER_COURT);
  return sumBy(courtIndexes, (courtIndex) => measureMatch(lineup, courtIndex * PLAYERS_PER_COURT));
}

/** Returns the cost that the rests of lineup add to the other rounds of the history. */
export function measureRests({ measureRest }: CostModel, lineup: Lineup): number {
  return sumBy(lineup.players.slice(lineup.firstRestSlot), (player) => measureRest(lineup, player));
}
