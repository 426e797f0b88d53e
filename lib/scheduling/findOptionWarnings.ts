import { countCombinations, listIndexes, sumBy } from './arrays';
import { findOptionConflicts } from './findOptionConflicts';
import { createHistory } from './history';
import { createRandom } from './random';
import { createOpenRounds } from './rounds';
import { countRounds, getRoundsBefore, type RoundSet } from './roundSet';
import { createDrafter } from './search/createDrafter';
import { toggleLineup } from './search/lineup';
import { isSplitSize, PLAYERS_PER_COURT } from './sizes';
import type { PairingOptions } from './types';

export type OptionWarning = { kind: 'unevenGames' | 'consecutiveRests' | 'repeatedMatches' };

export type WarningQuery = PairingOptions & { playerCount: number; courtCount: number; roundCount: number };

/**
 * Returns the rules that the fixed pairs make unattainable. It drafts the rests as the search does and
 * counts the distinct matches, which is fast enough to run on every edit. Options that have a conflict
 * get no warnings.
 */
export function findOptionWarnings(query: WarningQuery): OptionWarning[] {
  const { playerCount, courtCount, roundCount, fixedPairs = [] } = query;
  if (fixedPairs.length === 0 || findOptionConflicts({ ...query, start1234: false }).length > 0) return [];
  const { restRounds, playingPairCounts } = draftRests(query);
  const pairCount = new Set(fixedPairs.flat()).size / 2;

  const hasUnevenGames = listIndexes(roundCount).some((roundIndex) => {
    const restCounts = restRounds.map((rests) => countRounds(rests & getRoundsBefore(roundIndex + 1)));
    return Math.max(...restCounts) - Math.min(...restCounts) > 1;
  });

  const usualConsecutiveCount =
    Math.max(0, playerCount - 2 * PLAYERS_PER_COURT * courtCount) * (roundCount - 1);
  const consecutiveCount = sumBy(restRounds, (rests) => countRounds(rests & (rests << 1)));
  const mustRegroup =
    isSplitSize(playerCount, courtCount) && !canKeepGroups(query, playingPairCounts.slice(0, 2));

  const warnings: OptionWarning[] = [];
  if (hasUnevenGames) warnings.push({ kind: 'unevenGames' });
  if (consecutiveCount > usualConsecutiveCount || mustRegroup) warnings.push({ kind: 'consecutiveRests' });
  if (!hasEnoughMatches(playingPairCounts, courtCount, playerCount, pairCount))
    warnings.push({ kind: 'repeatedMatches' });
  return warnings;
}

/** Returns the rests of each player, and the number of fixed pairs on court in each round. */
function draftRests(query: WarningQuery): { restRounds: RoundSet[]; playingPairCounts: number[] } {
  const rounds = createOpenRounds(query.playerCount, query.courtCount, query.roundCount);
  const history = createHistory(query.playerCount);
  const request = { ...query, rounds, seed: 0, start1234: false, mixGroups: false };
  const draftLineup = createDrafter(request, history, createRandom(request.seed));
  const playingPairCounts = rounds.map((round, roundIndex) => {
    const lineup = draftLineup(round, roundIndex);
    toggleLineup(history, lineup);
    const playing = lineup.players.slice(0, lineup.firstRestSlot);
    return playing.filter((player) => lineup.fixedPartners[player] !== undefined).length / 2;
  });
  return { restRounds: history.restRounds, playingPairCounts };
}

/** False when one of the two groups of a split size runs out of matches, whichever of them plays first. */
function canKeepGroups(
  { playerCount, courtCount, roundCount }: WarningQuery,
  groupPairCounts: number[],
): boolean {
  return [groupPairCounts, [...groupPairCounts].reverse()].some((pairCounts) =>
    pairCounts.every((pairCount, groupIndex) => {
      const groupRounds = new Array<number>(Math.ceil((roundCount - groupIndex) / 2)).fill(pairCount);
      return hasEnoughMatches(groupRounds, courtCount, playerCount / 2, pairCount);
    }),
  );
}

/** False when the rounds need more matches of one kind than exist: with two, one or no fixed pairs. */
function hasEnoughMatches(
  playingPairCounts: readonly number[],
  courtCount: number,
  playerCount: number,
  pairCount: number,
): boolean {
  const singleCount = playerCount - 2 * pairCount;
  const pairGameCount = sumBy(playingPairCounts, (count) => count);
  const minTwoPairCount = sumBy(playingPairCounts, (count) => Math.max(0, count - courtCount));
  const maxTwoPairCount = sumBy(playingPairCounts, (count) => Math.floor(count / 2));
  return listIndexes(Math.min(maxTwoPairCount, countCombinations(pairCount, 2)) + 1)
    .slice(minTwoPairCount)
    .some((twoPairCount) => {
      const onePairCount = pairGameCount - 2 * twoPairCount;
      const noPairCount = playingPairCounts.length * courtCount - twoPairCount - onePairCount;
      return (
        onePairCount <= pairCount * countCombinations(singleCount, 2) &&
        noPairCount <= 3 * countCombinations(singleCount, PLAYERS_PER_COURT)
      );
    });
}
