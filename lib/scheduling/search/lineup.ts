import { toggleMatch, toggleRest, type History } from '@/lib/scheduling/history';
import { PLAYERS_PER_COURT } from '@/lib/scheduling/sizes';

/**
 * An open round during the search. Each court takes four slots of `players`, a, b, c, d for a·b vs c·d,
 * and the resting players follow.
 */
export type Lineup = {
  roundIndex: number;
  players: number[];
  firstRestSlot: number;
  /** The slots before this one hold the match that start1234 fixes. */
  firstMovableSlot: number;
  /** By player: the partner that a fixed pair prescribes in this round. */
  fixedPartners: (number | undefined)[];
  /** By player: true when the search may change whether the player rests in this round. */
  isRestMovable: boolean[];
  /** By player: added to the rests in earlier rounds, it gives the rest count that decides who rests. */
  restOffsets: number[];
  /** True when consecutive rests are accepted in order to mix the two groups of a split size. */
  mixesGroups: boolean;
};

/** Returns the cost of the match a·b vs c·d in lineup. */
export type MatchTerm = (lineup: Lineup, a: number, b: number, c: number, d: number) => number;

/** Returns the cost of a rest of player in lineup. */
export type RestTerm = (lineup: Lineup, player: number) => number;

export function getTeammateSlot(slot: number): number {
  return slot ^ 1;
}

/** Returns the first of the four slots of the match that includes slot. */
export function getMatchSlot(slot: number): number {
  return slot & ~3;
}

/** Adds lineup to history, or removes it when it is already recorded. */
export function toggleLineup(history: History, lineup: Lineup): void {
  const { players, roundIndex, firstRestSlot } = lineup;
  for (let slot = 0; slot < firstRestSlot; slot += PLAYERS_PER_COURT) toggleMatchAt(history, lineup, slot);
  for (let slot = firstRestSlot; slot < players.length; slot++)
    toggleRest(history, roundIndex, players[slot]);
}

export function toggleMatchAt(history: History, { players, roundIndex }: Lineup, slot: number): void {
  toggleMatch(history, roundIndex, players[slot], players[slot + 1], players[slot + 2], players[slot + 3]);
}
