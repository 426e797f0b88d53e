import type { PlayerKey, PlayerRef, ScheduleDraft } from '@/lib/session/types';

export const MAX_TIMER_MINUTES = 90;

export type PlayerTraits = Pick<PlayerRef, 'gender' | 'level'>;

export type PairListName = 'fixedPairs' | 'separatedPairs';

/**
 * What Setup remembers. courtCount is a preference, which yields to the player count. The pair lists hold the
 * pairs of both modes, absent players included.
 */
export type SetupValues = Omit<ScheduleDraft, 'players'> & {
  /** Number mode only. */
  playerCount: number;
  /** Number mode only. A member carries its own traits. */
  numberedTraits: Record<PlayerKey, PlayerTraits>;
};
