import { countCombinations, sumBy } from '@/lib/scheduling/arrays';
import { PAIRING_COSTS } from '@/lib/scheduling/search/costs';
import type { PlannedMatch, PlannedRound } from '@/lib/scheduling/types';

/**
 * The excess is the pairing cost above that of a perfectly even spread, which is not always attainable.
 * finalExcess is its value after the last round, and prefixExcess its mean after each round.
 */
export type Quality = { finalExcess: number; prefixExcess: number };

/** The kinds of meeting that the pairing cost counts, each with its number of players and its cost. */
const MEETING_KINDS = [
  { size: 2, cost: PAIRING_COSTS.partner, listMeetings: (match: PlannedMatch) => match },
  { size: 2, cost: PAIRING_COSTS.opponent, listMeetings: listOpponents },
  { size: 4, cost: PAIRING_COSTS.group, listMeetings: (match: PlannedMatch) => [match.flat()] },
];

export function getPlayersKey(players: readonly number[]): string {
  return [...players].sort((a, b) => a - b).join();
}

function listOpponents([teamA, teamB]: PlannedMatch): number[][] {
  return teamA.flatMap((a) => teamB.map((b) => [a, b]));
}

/** Measures a schedule in which all players are present throughout. It shares no logic with the search. */
export function measureQuality(rounds: readonly PlannedRound[]): Quality {
  return measurePrefixQualities(rounds)[rounds.length - 1];
}

/** Returns the quality of the first round, of the first two rounds, and so on. */
export function measurePrefixQualities(rounds: readonly PlannedRound[]): Quality[] {
  const playerCount = rounds[0].matches.flat(2).length + rounds[0].resting.length;
  const excesses = rounds.map(() => 0);
  for (const { size, cost, listMeetings } of MEETING_KINDS) {
    const combinationCount = countCombinations(playerCount, size);
    const earlierCounts = new Map<string, number>();
    let meetingCount = 0;
    let excess = 0;
    rounds.forEach(({ matches }, roundIndex) => {
      for (const key of matches.flatMap((match) => listMeetings(match).map(getPlayersKey))) {
        const earlierCount = earlierCounts.get(key) ?? 0;
        // An even spread uses every combination once before it uses any again.
        excess += cost * (earlierCount - Math.floor(meetingCount / combinationCount));
        earlierCounts.set(key, earlierCount + 1);
        meetingCount += 1;
      }
      excesses[roundIndex] += excess;
    });
  }
  return excesses.map((finalExcess, index) => ({
    finalExcess,
    prefixExcess: sumBy(excesses.slice(0, index + 1), (excess) => excess) / (index + 1),
  }));
}

/** Returns the number of pairs of players who never share a court. */
export function countUnmetPairs(rounds: readonly PlannedRound[], playerCount: number): number {
  const meetings = rounds.flatMap(({ matches }) =>
    matches.flatMap((match) => [...match, ...listOpponents(match)]),
  );
  return countCombinations(playerCount, 2) - new Set(meetings.map(getPlayersKey)).size;
}

/** Grows when the rests of a player are unevenly spaced, and when the same players rest together. */
export function measureRestUnevenness(rounds: readonly PlannedRound[]): number {
  let unevenness = 0;
  const lastRestIndexes = new Map<number, number>();
  rounds.forEach(({ resting }, roundIndex) => {
    for (const player of resting) {
      unevenness += 1 / (roundIndex - (lastRestIndexes.get(player) ?? -Infinity));
      lastRestIndexes.set(player, roundIndex);
    }
    for (const earlierRound of rounds.slice(0, roundIndex)) {
      const sharedCount = earlierRound.resting.filter((player) => resting.includes(player)).length;
      unevenness += countCombinations(sharedCount, 2) / rounds.length;
    }
  });
  return unevenness;
}
