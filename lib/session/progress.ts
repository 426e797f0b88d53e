import { listRunningMatches, type Positioned } from './matches';
import type { Match, MatchPosition, PlayerKey, Round, Schedule } from './types';

function findRoundWithState({ rounds }: Schedule, state: Match['state']): number | undefined {
  const roundIndex = rounds.findIndex((round) => round.matches.some((match) => match.state === state));
  return roundIndex === -1 ? undefined : roundIndex;
}

export function getProgress({ rounds }: Schedule): { doneCount: number; matchCount: number } {
  const matches = rounds.flatMap((round) => round.matches);
  return { doneCount: matches.filter((match) => match.state === 'done').length, matchCount: matches.length };
}

export function isRoundStarted(round: Round): boolean {
  return round.matches.some((match) => match.state !== 'pending');
}

export function hasPlayBegun(schedule: Schedule): boolean {
  return schedule.rounds.some(isRoundStarted);
}

export function isFinished(schedule: Schedule): boolean {
  const { doneCount, matchCount } = getProgress(schedule);
  return doneCount === matchCount;
}

/** Returns the earliest round with a running match, else the earliest with a pending one, else the last. */
export function getCurrentRoundIndex(schedule: Schedule): number {
  return (
    findRoundWithState(schedule, 'running') ??
    findRoundWithState(schedule, 'pending') ??
    schedule.rounds.length - 1
  );
}

/** Returns the earliest round in which no match has started. */
export function findFirstUnstartedRound({ rounds }: Schedule): number | undefined {
  const roundIndex = rounds.findIndex((round) => !isRoundStarted(round));
  return roundIndex === -1 ? undefined : roundIndex;
}

/** Returns what Start all starts: the pending matches of the earliest round that has one. */
export function listNextPendingMatches(schedule: Schedule): MatchPosition[] {
  const roundIndex = findRoundWithState(schedule, 'pending');
  if (roundIndex === undefined) return [];
  return schedule.rounds[roundIndex].matches
    .filter((match) => match.state === 'pending')
    .map(({ courtIndex }) => ({ roundIndex, courtIndex }));
}

/** Returns what each court shows now, in court order: its running match, or else that of the current round. */
export function listCourtMatches(schedule: Schedule): Positioned<Match>[] {
  const roundIndex = getCurrentRoundIndex(schedule);
  const currentMatches = schedule.rounds[roundIndex].matches.map((match) => ({ ...match, roundIndex }));
  const matches = [...currentMatches, ...listRunningMatches(schedule)];
  const matchByCourt = new Map(matches.map((match) => [match.courtIndex, match]));
  return [...matchByCourt.values()].sort((a, b) => a.courtIndex - b.courtIndex);
}

/** Returns the players who are to sit out a round that has not started. */
export function listPendingSitOuts({ rounds }: Schedule): PlayerKey[] {
  return [...new Set(rounds.filter((round) => !isRoundStarted(round)).flatMap((round) => round.sittingOut))];
}
