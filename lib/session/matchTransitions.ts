import { findMatch, listMatchPlayers, listRunningMatches, type Positioned } from './matches';
import type { Match, MatchPosition, Round, RunningMatch, Schedule, Score } from './types';

export const MAX_SCORE = 99;

/** Returns schedule with one round replaced. Other rounds keep their identity, so their rows do not render. */
export function replaceRound(schedule: Schedule, roundIndex: number, round: Round): Schedule {
  return { ...schedule, rounds: schedule.rounds.map((item, index) => (index === roundIndex ? round : item)) };
}

/** Returns schedule itself when update returns every match unchanged. */
function updateMatches(
  schedule: Schedule,
  positions: readonly MatchPosition[],
  update: (match: Match) => Match,
): Schedule {
  let result = schedule;
  for (const position of positions) {
    const match = findMatch(result, position);
    const updatedMatch = match && update(match);
    if (!updatedMatch || updatedMatch === match) continue;
    const round = result.rounds[position.roundIndex];
    const matches = round.matches.map((item) => (item === match ? updatedMatch : item));
    result = replaceRound(result, position.roundIndex, { ...round, matches });
  }
  return result;
}

/** Returns the running matches that hold a court or a player of a pending match at positions. */
export function findBlockingMatches(
  schedule: Schedule,
  positions: readonly MatchPosition[],
): Positioned<RunningMatch>[] {
  const matches = positions
    .map((position) => findMatch(schedule, position))
    .filter((match) => match?.state === 'pending');
  const courtIndexes = matches.map((match) => match.courtIndex);
  const playerKeys = matches.flatMap(listMatchPlayers);
  return listRunningMatches(schedule).filter(
    (match) =>
      courtIndexes.includes(match.courtIndex) ||
      listMatchPlayers(match).some((key) => playerKeys.includes(key)),
  );
}

/** Ends the running matches at positions. endedAt is never before startedAt, even if the clock was set back. */
export function endMatches(schedule: Schedule, positions: readonly MatchPosition[], now: number): Schedule {
  return updateMatches(schedule, positions, (match) =>
    match.state === 'running' ? { ...match, state: 'done', endedAt: Math.max(now, match.startedAt) } : match,
  );
}

/** Starts the pending matches at positions, after ending the matches that block them. */
export function startMatches(schedule: Schedule, positions: readonly MatchPosition[], now: number): Schedule {
  const unblockedSchedule = endMatches(schedule, findBlockingMatches(schedule, positions), now);
  return updateMatches(unblockedSchedule, positions, (match) =>
    match.state === 'pending' ? { ...match, state: 'running', startedAt: now } : match,
  );
}

/** Sets the score of a finished match, or removes it when score is undefined. */
export function setScore(schedule: Schedule, position: MatchPosition, score: Score | undefined): Schedule {
  return updateMatches(schedule, [position], (match) =>
    match.state === 'done' ? { ...match, score } : match,
  );
}
