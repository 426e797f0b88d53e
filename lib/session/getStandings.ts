import type { PlayerKey, PlayerRef, Schedule } from './types';

type PlayerRecord = {
  player: PlayerRef;
  winCount: number;
  drawCount: number;
  lossCount: number;
  pointDifference: number;
  /** Wins per scored game, from 0 to 1. A draw is half a win. */
  winRate: number;
  pointDifferencePerGame: number;
};

/** Tied players share a rank, and the ranks that they fill are skipped: 1, 1, 3. */
export type Standing = PlayerRecord & { rank: number; isTied: boolean };

/** Returns, for each player with a scored game, own points minus opposing points in each such game. */
function collectMargins({ rounds }: Schedule): Map<PlayerKey, number[]> {
  const marginsByKey = new Map<PlayerKey, number[]>();
  function addMargin(key: PlayerKey, margin: number): void {
    marginsByKey.set(key, [...(marginsByKey.get(key) ?? []), margin]);
  }
  for (const match of rounds.flatMap((round) => round.matches)) {
    if (match.state !== 'done' || !match.score) continue;
    for (const key of match.teamA) addMargin(key, match.score.teamA - match.score.teamB);
    for (const key of match.teamB) addMargin(key, match.score.teamB - match.score.teamA);
  }
  return marginsByKey;
}

function createRecord(player: PlayerRef, margins: readonly number[]): PlayerRecord {
  const winCount = margins.filter((margin) => margin > 0).length;
  const drawCount = margins.filter((margin) => margin === 0).length;
  const pointDifference = margins.reduce((sum, margin) => sum + margin, 0);
  return {
    player,
    winCount,
    drawCount,
    lossCount: margins.length - winCount - drawCount,
    pointDifference,
    winRate: (winCount + drawCount / 2) / margins.length,
    pointDifferencePerGame: pointDifference / margins.length,
  };
}

function compareRecords(a: PlayerRecord, b: PlayerRecord): number {
  return b.winRate - a.winRate || b.pointDifferencePerGame - a.pointDifferencePerGame;
}

/**
 * Ranks the players with a scored game by winRate, then by pointDifferencePerGame, so that a rest or an
 * absence costs nothing. Returns an empty array when keepScores is off.
 */
export function getStandings(schedule: Schedule): Standing[] {
  if (!schedule.keepScores) return [];
  const marginsByKey = collectMargins(schedule);
  const records = schedule.players
    .flatMap((player) => {
      const margins = marginsByKey.get(player.key);
      return margins ? [createRecord(player, margins)] : [];
    })
    .sort(compareRecords);
  return records.map((record) => {
    const equalRecords = records.filter((other) => compareRecords(record, other) === 0);
    return { ...record, rank: records.indexOf(equalRecords[0]) + 1, isTied: equalRecords.length > 1 };
  });
}
