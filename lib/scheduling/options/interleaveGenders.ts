import type { Gender } from '@/lib/scheduling/types';

/**
 * Reorders players so that any first part holds each gender in proportion. As the order that breaks ties
 * between resters, it keeps both genders on court.
 */
export function interleaveGenders(players: readonly number[], genders: readonly (Gender | null)[]): number[] {
  const positions = players.map((player) => {
    const peers = players.filter((other) => genders[other] === genders[player]);
    return { player, position: (peers.indexOf(player) + 0.5) / peers.length };
  });
  return positions.sort((a, b) => a.position - b.position).map(({ player }) => player);
}
