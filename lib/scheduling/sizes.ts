export const PLAYERS_PER_COURT = 4;
export const MIN_PLAYER_COUNT = 4;
export const MAX_PLAYER_COUNT = 20;
export const MAX_ROUND_COUNT = 30;
/** Upper bound on the players of one schedule, those who left included. */
export const MAX_TOTAL_PLAYER_COUNT = 40;
export const MIN_LEVEL = 1;
export const MAX_LEVEL = 5;

export type CourtRange = { courtCount: number; minPlayerCount: number; maxPlayerCount: number };

export const COURT_RANGES: readonly CourtRange[] = [
  { courtCount: 1, minPlayerCount: 4, maxPlayerCount: 10 },
  { courtCount: 2, minPlayerCount: 8, maxPlayerCount: 16 },
  { courtCount: 3, minPlayerCount: 12, maxPlayerCount: 20 },
];

/** Returns the court counts that fit playerCount, in ascending order; empty outside 4–20. */
export function listValidCourtCounts(playerCount: number): number[] {
  return COURT_RANGES.filter(
    ({ minPlayerCount, maxPlayerCount }) => playerCount >= minPlayerCount && playerCount <= maxPlayerCount,
  ).map(({ courtCount }) => courtCount);
}

/** Returns the valid court count for playerCount that is nearest to preferredCourtCount. */
export function findNearestCourtCount(playerCount: number, preferredCourtCount: number): number | undefined {
  return listValidCourtCounts(playerCount)
    .sort((a, b) => Math.abs(a - preferredCourtCount) - Math.abs(b - preferredCourtCount))
    .at(0);
}

/** True when exactly half of the players rest, so that strict alternation yields two disjoint groups. */
export function isSplitSize(playerCount: number, courtCount: number): boolean {
  return playerCount === 2 * PLAYERS_PER_COURT * courtCount;
}
