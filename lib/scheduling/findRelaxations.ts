import { createHistory, findMatchRounds, toggleRound } from './history';
import { includesTeam } from './rounds';
import { getFirstRound, hasRound } from './roundSet';
import { MAX_TOTAL_PLAYER_COUNT } from './sizes';
import type { PlannedMatch, PlannedRound, Relaxation, Team } from './types';

/** Returns the hard constraints that each match does not meet, indexed [roundIndex][courtIndex]. */
export function findRelaxations(
  rounds: readonly PlannedRound[],
  fixedPairs: readonly Team[],
): Relaxation[][][] {
  const history = createHistory(MAX_TOTAL_PLAYER_COUNT);

  function findMatchRelaxations(match: PlannedMatch, roundIndex: number): Relaxation[] {
    const relaxations: Relaxation[] = [];
    const earlierRounds = findMatchRounds(history, ...match[0], ...match[1]);
    if (earlierRounds !== 0) {
      relaxations.push({ kind: 'repeatedMatch', earlierRoundIndex: getFirstRound(earlierRounds) });
    }
    for (const team of match) {
      const isRepeated = roundIndex > 0 && hasRound(history.partnerRounds[team[0]][team[1]], roundIndex - 1);
      if (isRepeated && !includesTeam(fixedPairs, team)) relaxations.push({ kind: 'previousPartner', team });
    }
    return relaxations;
  }

  return rounds.map((round, roundIndex) => {
    const relaxations = round.matches.map((match) => findMatchRelaxations(match, roundIndex));
    toggleRound(history, roundIndex, round);
    return relaxations;
  });
}
