import { sumBy } from './arrays';
import { createHistory } from './history';
import { createRandom } from './random';
import { createOpenRounds } from './rounds';
import { countRounds, getRoundsBefore } from './roundSet';
import { createDrafter } from './search/createDrafter';
import { toggleLineup, type Lineup } from './search/lineup';
import { PLAYERS_PER_COURT } from './sizes';
import type { PairingOptions } from './types';

export type OptionWarning = { kind: 'unevenGames' | 'consecutiveRests' | 'repeatedMatches' };

export type WarningQuery = PairingOptions & { playerCount: number; courtCount: number; roundCount: number };

/**
 * Returns the rules that the fixed pairs make unattainable. It drafts the rests as the search does, and
 * counts the distinct matches that remain. The options must be free of conflicts.
 */
export function findOptionWarnings(query: WarningQuery): OptionWarning[] {
  const { playerCount, courtCount, roundCount, fixedPairs = [] } = query;
  if (fixedPairs.length === 0) return [];
  const rounds = createOpenRounds(playerCount, courtCount, roundCount);
  const request = { playerCount, rounds, fixedPairs, seed: 0, start1234: false, mixGroups: false };
  const history = createHistory(playerCount);
  const draftLineup = createDrafter(request, history, createRandom(request.seed));
  const lineups = rounds.map((round, roundIndex) => {
    const lineup = draftLineup(round, roundIndex);
    toggleLineup(history, lineup);
    return lineup;
  });

  const warnings: OptionWarning[] = [];
  const hasUnevenGames = rounds.some((_, roundIndex) => {
    const restCounts = history.restRounds.map((rests) =>
      countRounds(rests & getRoundsBefore(roundIndex + 1)),
    );
    return Math.max(...restCounts) - Math.min(...restCounts) > 1;
  });
  if (hasUnevenGames) warnings.push({ kind: 'unevenGames' });
  const usualCount = Math.max(0, playerCount - 2 * PLAYERS_PER_COURT * courtCount) * (roundCount - 1);
  if (sumBy(history.restRounds, (rests) => countRounds(rests & (rests << 1))) > usualCount) {
    warnings.push({ kind: 'consecutiveRests' });
  }
  if (!hasEnoughMatches(lineups, query, fixedPairs.length)) warnings.push({ kind: 'repeatedMatches' });
  return warnings;
}

function hasEnoughMatches(lineups: readonly Lineup[], query: WarningQuery, pairCount: number): boolean {
  const singleCount = query.playerCount - 2 * pairCount;
  const teams = (singleCount * (singleCount - 1)) / 2;
  const total =
    (pairCount * (pairCount - 1)) / 2 +
    pairCount * teams +
    (teams * (singleCount - 2) * (singleCount - 3)) / 4;
  return lineups.length * query.courtCount <= total;
}
