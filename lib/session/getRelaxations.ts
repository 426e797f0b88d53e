import { findRelaxations } from '@/lib/scheduling/findRelaxations';
import type { Relaxation } from '@/lib/scheduling/types';
import { convertToPlannedRound, getPairingOptions } from './playerIndexes';
import type { Schedule } from './types';

/** Returns the reasons for each ⚠, indexed like `schedule.rounds[i].matches[j]`. */
export function getRelaxations(schedule: Schedule): Relaxation[][][] {
  const rounds = schedule.rounds.map((round) => convertToPlannedRound(schedule.players, round));
  return findRelaxations(rounds, getPairingOptions(schedule).fixedPairs);
}
