import { MINUTE_MS } from '@/lib/durations';
import type { Match, MatchPosition, PlayerKey, Round, RunningMatch, Schedule } from './types';

export type Positioned<Item extends Match> = Item & MatchPosition;

/** Returns every match with its position, in round and then court order. */
export function listMatches({ rounds }: Schedule): Positioned<Match>[] {
  return rounds.flatMap((round, roundIndex) => round.matches.map((match) => ({ ...match, roundIndex })));
}

export function listRunningMatches(schedule: Schedule): Positioned<RunningMatch>[] {
  return listMatches(schedule).filter((match) => match.state === 'running');
}

export function findMatch(
  { rounds }: Schedule,
  { roundIndex, courtIndex }: MatchPosition,
): Match | undefined {
  return rounds.at(roundIndex)?.matches.find((match) => match.courtIndex === courtIndex);
}

export function listMatchPlayers(match: Match): PlayerKey[] {
  return [...match.teamA, ...match.teamB];
}

export function findPlayerMatch(round: Round, key: PlayerKey): Match | undefined {
  return round.matches.find(({ teamA, teamB }) => teamA.includes(key) || teamB.includes(key));
}

/** Returns the number of courts that any round of schedule uses. */
export function countCourtsInUse({ rounds }: Schedule): number {
  return Math.max(...rounds.flatMap((round) => round.matches.map((match) => match.courtIndex + 1)));
}

/** Returns the deadline of match, or undefined when timerMinutes is 0. */
export function getDeadline(match: RunningMatch, timerMinutes: number): number | undefined {
  return timerMinutes > 0 ? match.startedAt + timerMinutes * MINUTE_MS : undefined;
}
