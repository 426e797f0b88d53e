import type { History } from '@/lib/scheduling/history';
import { listPresentPlayers } from '@/lib/scheduling/rounds';
import { countRounds, getRoundsBefore } from '@/lib/scheduling/roundSet';
import type { ScheduleRequest } from '@/lib/scheduling/types';

/** The players who arrive or return in a round, and the players who were already there. */
export type Arrival = { roundIndex: number; newPlayers: number[]; stayingPlayers: number[] };

export function listArrivals(rounds: ScheduleRequest['rounds']): Arrival[] {
  const presentPlayers = rounds.map(listPresentPlayers);
  return presentPlayers
    .slice(1)
    .map((players, previousIndex) => ({
      roundIndex: previousIndex + 1,
      newPlayers: players.filter((player) => !presentPlayers[previousIndex].includes(player)),
      stayingPlayers: players.filter((player) => presentPlayers[previousIndex].includes(player)),
    }))
    .filter(({ newPlayers }) => newPlayers.length > 0);
}

/**
 * Returns, by player, the number to add to the rests in history. It resets the rest count of a new player
 * to half a rest above the lowest count: that player rests last in each rotation, and so stays within one
 * rest of everyone from then on.
 */
export function computeRestOffsets(arrivals: readonly Arrival[], { restRounds }: History): number[] {
  const restOffsets = restRounds.map(() => 0);
  for (const { roundIndex, newPlayers, stayingPlayers } of arrivals) {
    const countRests = (player: number): number =>
      countRounds(restRounds[player] & getRoundsBefore(roundIndex));
    const restCounts = stayingPlayers.map((player) => restOffsets[player] + countRests(player));
    const newRestCount = restCounts.length === 0 ? 0 : Math.floor(Math.min(...restCounts)) + 0.5;
    for (const player of newPlayers) restOffsets[player] = newRestCount - countRests(player);
  }
  return restOffsets;
}
