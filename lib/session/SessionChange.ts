import type { PlayerKey, PlayerRef } from './types';

/** A change that the organizer makes during a session. addPlayer also brings back a player who left. */
export type SessionChange =
  | { kind: 'addPlayer'; player: PlayerRef }
  | { kind: 'removePlayer'; key: PlayerKey }
  | { kind: 'sitOut'; key: PlayerKey }
  | { kind: 'cancelSitOut'; key: PlayerKey }
  | { kind: 'setCourtCount'; courtCount: number }
  | { kind: 'addRound' }
  | { kind: 'removeRound' };
