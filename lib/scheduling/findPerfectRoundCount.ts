import { PLAYERS_PER_COURT } from './sizes';

/**
 * Returns the round count in which everyone partners everyone once and opposes everyone twice (a whist
 * design), or undefined when the size has none: at most one player may rest.
 */
export function findPerfectRoundCount(playerCount: number, courtCount: number): number | undefined {
  const restingCount = playerCount - PLAYERS_PER_COURT * courtCount;
  return restingCount === 0 || restingCount === 1 ? playerCount - 1 + restingCount : undefined;
}
