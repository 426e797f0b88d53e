import { findOpeningConflicts } from './findOptionConflicts';
import { listAvailablePlayers } from './rounds';
import { PLAYERS_PER_COURT } from './sizes';
import type { ScheduleRequest } from './types';

/**
 * Returns a, b, c and d of the match a·b vs c·d that start1234 fixes on court 0 of round 0, or no players
 * when it fixes none. A departure can make that match contradict a pairing option; the option then wins.
 */
export function findOpeningPlayers(request: ScheduleRequest): number[] {
  const [firstRound] = request.rounds;
  if (!request.start1234 || firstRound.kind === 'fixed') return [];
  const players = listAvailablePlayers(firstRound);
  return findOpeningConflicts(players, request).length === 0 ? players.slice(0, PLAYERS_PER_COURT) : [];
}
