import type { PlayerLabels } from '@/lib/session/players';
import type { PlayerRef } from '@/lib/session/types';
import { shortenLabels } from './shortenLabels';

/** Returns each player's label shortened to maxWidth em. */
export function getShortLabels(players: readonly PlayerRef[], maxWidth: number): PlayerLabels {
  const labels = shortenLabels(
    players.map((player) => player.label),
    maxWidth,
  );
  return Object.fromEntries(players.map((player, index) => [player.key, labels[index]]));
}
