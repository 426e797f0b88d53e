import { findRelaxations } from '@/lib/scheduling/findRelaxations';
import type { Relaxation } from '@/lib/scheduling/types';
import { findMatch } from './matches';
import { convertToPlannedRound, getPairingOptions } from './playerIndexes';
import type { MatchPosition, Schedule } from './types';

/** Returns the reasons for each ⚠, indexed like `schedule.rounds[i].matches[j]`. */
export function getRelaxations(schedule: Schedule): Relaxation[][][] {
  const rounds = schedule.rounds.map((round) => convertToPlannedRound(schedule.players, round));
  return findRelaxations(rounds, getPairingOptions(schedule).fixedPairs);
}

/** Returns the reasons for the ⚠ of the match at position; empty when there is no such match. */
export function getMatchRelaxations(schedule: Schedule, position: MatchPosition): Relaxation[] {
  const match = findMatch(schedule, position);
  if (!match) return [];
  const matchIndex = schedule.rounds[position.roundIndex].matches.indexOf(match);
  return getRelaxations(schedule)[position.roundIndex][matchIndex];
}
