import { findPlayerMatch } from './matches';
import { isRoundStarted } from './progress';
import type { PlayerKey, PlayerRef, Round, Schedule } from './types';

/** What one player does in one round. A game starts with its match, and a rest with its round. */
export type RoundActivity = { kind: 'game' | 'rest' | 'absence'; hasStarted: boolean };

export type ActivityCount = { started: number; planned: number };

export type PlayerTally = {
  player: PlayerRef;
  /** One entry per round. */
  activities: RoundActivity[];
  games: ActivityCount;
  rests: ActivityCount;
};

/** Consecutive rounds, both ends included. */
export type RoundRange = { firstRoundIndex: number; lastRoundIndex: number };

function getActivity(round: Round, key: PlayerKey): RoundActivity {
  const match = findPlayerMatch(round, key);
  if (match) return { kind: 'game', hasStarted: match.state !== 'pending' };
  return { kind: round.resting.includes(key) ? 'rest' : 'absence', hasStarted: isRoundStarted(round) };
}

function countActivities(activities: readonly RoundActivity[], kind: RoundActivity['kind']): ActivityCount {
  const planned = activities.filter((activity) => activity.kind === kind);
  return { started: planned.filter((activity) => activity.hasStarted).length, planned: planned.length };
}

/** Returns a tally for each player who is present in at least one round, in the order of schedule.players. */
export function getTally({ players, rounds }: Schedule): PlayerTally[] {
  return players
    .map((player) => {
      const activities = rounds.map((round) => getActivity(round, player.key));
      const games = countActivities(activities, 'game');
      return { player, activities, games, rests: countActivities(activities, 'rest') };
    })
    .filter(({ games, rests }) => games.planned + rests.planned > 0);
}

/** Returns the number of players who are present in at least one round. */
export function countParticipants(schedule: Schedule): number {
  return getTally(schedule).length;
}

/** Returns each maximal run of consecutive activities of kind. */
export function listActivityRanges({ activities }: PlayerTally, kind: RoundActivity['kind']): RoundRange[] {
  const ranges: RoundRange[] = [];
  for (const [roundIndex, activity] of activities.entries()) {
    if (activity.kind !== kind) continue;
    const lastRange = ranges.at(-1);
    if (lastRange?.lastRoundIndex === roundIndex - 1) lastRange.lastRoundIndex = roundIndex;
    else ranges.push({ firstRoundIndex: roundIndex, lastRoundIndex: roundIndex });
  }
  return ranges;
}

/** Returns the tallies of the players who are present in every round. Only their counts are comparable. */
export function listFullAttendanceTallies(tallies: readonly PlayerTally[]): PlayerTally[] {
  return tallies.filter(({ activities }) => activities.every(({ kind }) => kind !== 'absence'));
}

/** Returns the largest number of consecutive rounds in which any one player rests. */
export function getLongestRestRun(tallies: readonly PlayerTally[]): number {
  const ranges = tallies.flatMap((tally) => listActivityRanges(tally, 'rest'));
  return Math.max(0, ...ranges.map((range) => range.lastRoundIndex - range.firstRoundIndex + 1));
}
