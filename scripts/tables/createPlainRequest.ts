import { createOpenRounds } from '@/lib/scheduling/rounds';
import type { ScheduleRequest } from '@/lib/scheduling/types';

export type PlainSize = { playerCount: number; courtCount: number; mixGroups?: boolean };

/** Returns a request with no history and no pairing options. */
export function createPlainRequest(size: PlainSize, roundCount: number, seed: number): ScheduleRequest {
  const { playerCount, courtCount, mixGroups = false } = size;
  const rounds = createOpenRounds(playerCount, courtCount, roundCount);
  return { playerCount, rounds, seed, start1234: false, mixGroups };
}
