import type { PairLists, PlayerKey, PlayerRef } from './types';

/** A change that the organizer makes during a session. addPlayer also brings back a player who left. */
export type SessionChange =
  /** Those of rememberedPairs that join a new player to a player of the schedule take effect. */
  | { kind: 'addPlayer'; player: PlayerRef; rememberedPairs?: PairLists }
  | { kind: 'removePlayer'; key: PlayerKey }
  | { kind: 'sitOut'; key: PlayerKey }
  | { kind: 'cancelSitOut'; key: PlayerKey }
  | { kind: 'setCourtCount'; courtCount: number }
  | { kind: 'addRound' }
  | { kind: 'removeRound' };
