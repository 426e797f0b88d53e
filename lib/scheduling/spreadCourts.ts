import { findMinBy, listIndexes, sumBy } from './arrays';
import { findOpeningPlayers } from './findOpeningPlayers';
import { shuffleItems, type Random } from './random';
import type { PlannedMatch, PlannedRound, ScheduleRequest, Team } from './types';

/** Every order of the matches of a round, indexed by the match count. */
const MATCH_ORDERS = [
  [[]],
  [[0]],
  [
    [0, 1],
    [1, 0],
  ],
  [
    [0, 1, 2],
    [0, 2, 1],
    [1, 0, 2],
    [1, 2, 0],
    [2, 0, 1],
    [2, 1, 0],
  ],
];

/**
 * Moves the matches of each open round to the courts and sides that their players have used least.
 * Partners, opponents and rests do not change.
 */
export function spreadCourts(
  rounds: readonly PlannedRound[],
  request: ScheduleRequest,
  random: Random,
): PlannedRound[] {
  const hasOpeningMatch = findOpeningPlayers(request).length > 0;
  const courtUseCounts = listIndexes(request.playerCount).map(() => [0, 0, 0]);
  /** Games on the first side minus games on the second side. */
  const sideBalances = new Array<number>(request.playerCount).fill(0);

  function chooseSides(match: PlannedMatch): PlannedMatch {
    const getBalance = ([a, b]: Team): number => sideBalances[a] + sideBalances[b];
    const [teamA, teamB] = match;
    const tieBreak = random() - 0.5;
    return getBalance(teamA) + tieBreak < getBalance(teamB) ? match : [teamB, teamA];
  }

  function chooseCourts(matches: readonly PlannedMatch[]): PlannedMatch[] {
    const shuffled = shuffleItems(random, matches);
    const useCounts = shuffled.map(([[a, b], [c, d]]) =>
      shuffled.map(
        (_, court) =>
          courtUseCounts[a][court] +
          courtUseCounts[b][court] +
          courtUseCounts[c][court] +
          courtUseCounts[d][court],
      ),
    );
    const bestOrder = findMinBy(MATCH_ORDERS[matches.length], (order) =>
      sumBy(order, (matchIndex, courtIndex) => useCounts[matchIndex][courtIndex]),
    );
    return bestOrder.map((matchIndex) => shuffled[matchIndex]);
  }

  function recordMatch(match: PlannedMatch, courtIndex: number): void {
    match.forEach((team, sideIndex) => {
      for (const player of team) {
        courtUseCounts[player][courtIndex] += 1;
        sideBalances[player] += sideIndex === 0 ? 1 : -1;
      }
    });
  }

  return rounds.map((round, roundIndex) => {
    const isLocked = request.rounds[roundIndex].kind === 'fixed' || (roundIndex === 0 && hasOpeningMatch);
    const matches = isLocked ? round.matches : chooseCourts(round.matches).map(chooseSides);
    matches.forEach(recordMatch);
    return { matches, resting: round.resting };
  });
}
