import { convertLineupToRound } from '@/lib/scheduling/rounds';
import type { PlannedRound } from '@/lib/scheduling/types';

export function listRoundPlayers({ matches, resting }: PlannedRound): number[] {
  return [...matches.flat(2), ...resting];
}

/** Returns rounds with each player replaced by the index of that player in order. */
export function relabelPlayers(rounds: readonly PlannedRound[], order: readonly number[]): PlannedRound[] {
  return rounds.map((round) =>
    convertLineupToRound(
      listRoundPlayers(round).map((player) => order.indexOf(player)),
      round.matches.length,
    ),
  );
}
