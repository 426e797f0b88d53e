import type { History } from '@/lib/scheduling/history';
import { listPresentPlayers } from '@/lib/scheduling/rounds';
import { countRounds, getRoundsBefore } from '@/lib/scheduling/roundSet';
import type { ScheduleRequest } from '@/lib/scheduling/types';

/** Returns the players who are present in the round at roundIndex and absent from the round before it. */
export function listArrivals({ rounds }: ScheduleRequest, roundIndex: number): number[] {
  if (roundIndex === 0) return [];
  const previousPlayers = listPresentPlayers(rounds[roundIndex - 1]);
  return listPresentPlayers(rounds[roundIndex]).filter((player) => !previousPlayers.includes(player));
}

/**
 * Returns restOffsets with the rest count of each player who arrives at roundIndex reset to half a rest above
 * the lowest count. That player then rests last in each rotation, and stays within one rest of everyone.
 */
export function admitArrivals(
  restOffsets: readonly number[],
  request: ScheduleRequest,
  history: History,
  roundIndex: number,
): number[] {
  const arrivals = listArrivals(request, roundIndex);
  const countRests = (player: number): number =>
    countRounds(history.restRounds[player] & getRoundsBefore(roundIndex));
  const restCounts = listPresentPlayers(request.rounds[roundIndex])
    .filter((player) => !arrivals.includes(player))
    .map((player) => restOffsets[player] + countRests(player));
  const arrivalRestCount = restCounts.length === 0 ? 0 : Math.floor(Math.min(...restCounts)) + 0.5;
  return restOffsets.map((offset, player) =>
    arrivals.includes(player) ? arrivalRestCount - countRests(player) : offset,
  );
}
