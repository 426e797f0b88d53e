import type { PlayerPair, PlayerRef, Round } from './types';

/** A symmetric matrix: entry [i][j] is a number of matches of players[i] and players[j]. */
export type MeetingMatrix = number[][];

export type Relation = 'partners' | 'opponents';

export type Meetings = Record<Relation, MeetingMatrix>;

/** Counts how often each two players are partners and opponents. players must include everyone in a match. */
export function countMeetings(players: readonly PlayerRef[], rounds: readonly Round[]): Meetings {
  const indexByKey = Object.fromEntries(players.map(({ key }, index) => [key, index]));
  const partners = players.map(() => players.map(() => 0));
  const opponents = players.map(() => players.map(() => 0));

  function addMeeting(matrix: MeetingMatrix, [firstKey, secondKey]: PlayerPair): void {
    matrix[indexByKey[firstKey]][indexByKey[secondKey]]++;
    matrix[indexByKey[secondKey]][indexByKey[firstKey]]++;
  }

  for (const { teamA, teamB } of rounds.flatMap((round) => round.matches)) {
    addMeeting(partners, teamA);
    addMeeting(partners, teamB);
    for (const keyA of teamA) for (const keyB of teamB) addMeeting(opponents, [keyA, keyB]);
  }
  return { partners, opponents };
}

/** Returns the number of different players that one row of a MeetingMatrix meets. */
export function countDistinctPlayers(meetingCounts: readonly number[]): number {
  return meetingCounts.filter((count) => count > 0).length;
}

export function getMaxMeetingCount(matrix: MeetingMatrix): number {
  return Math.max(...matrix.flat());
}
