import { listIndexes } from './arrays';
import type { RoundSet } from './roundSet';
import type { PlannedRound } from './types';

/** The rounds in which each two players were partners or opponents, and in which each player rested. */
export type History = {
  partnerRounds: RoundSet[][];
  opponentRounds: RoundSet[][];
  restRounds: RoundSet[];
};

export function createHistory(playerCount: number): History {
  const createRow = (): RoundSet[] => new Array<RoundSet>(playerCount).fill(0);
  return {
    partnerRounds: listIndexes(playerCount).map(createRow),
    opponentRounds: listIndexes(playerCount).map(createRow),
    restRounds: createRow(),
  };
}

/** Adds round to history, or removes it when it is already recorded. */
export function toggleRound(history: History, roundIndex: number, round: PlannedRound): void {
  for (const [[a, b], [c, d]] of round.matches) toggleMatch(history, roundIndex, a, b, c, d);
  for (const player of round.resting) toggleRest(history, roundIndex, player);
}

/** Adds the match a·b vs c·d to history, or removes it when it is already recorded. */
export function toggleMatch(
  history: History,
  roundIndex: number,
  a: number,
  b: number,
  c: number,
  d: number,
): void {
  const { partnerRounds, opponentRounds } = history;
  const round = 1 << roundIndex;
  partnerRounds[b][a] = partnerRounds[a][b] ^= round;
  partnerRounds[d][c] = partnerRounds[c][d] ^= round;
  opponentRounds[c][a] = opponentRounds[a][c] ^= round;
  opponentRounds[d][a] = opponentRounds[a][d] ^= round;
  opponentRounds[c][b] = opponentRounds[b][c] ^= round;
  opponentRounds[d][b] = opponentRounds[b][d] ^= round;
}

export function toggleRest(history: History, roundIndex: number, player: number): void {
  history.restRounds[player] ^= 1 << roundIndex;
}

/** Returns the rounds that hold the match a·b vs c·d. */
export function findMatchRounds(history: History, a: number, b: number, c: number, d: number): RoundSet {
  return history.partnerRounds[a][b] & history.partnerRounds[c][d] & history.opponentRounds[a][c];
}

/** Returns the rounds in which a, b, c and d shared a court, in any teams. */
export function findGroupRounds(history: History, a: number, b: number, c: number, d: number): RoundSet {
  const partners = history.partnerRounds[a];
  const opponents = history.opponentRounds[a];
  return (partners[b] | opponents[b]) & (partners[c] | opponents[c]) & (partners[d] | opponents[d]);
}
