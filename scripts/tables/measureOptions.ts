import { sumBy } from '@/lib/scheduling/arrays';
import type { Gender, PlannedRound, Team } from '@/lib/scheduling/types';
import { getPlayersKey } from './measureQuality';

export function listTeams(rounds: readonly PlannedRound[]): Team[] {
  return rounds.flatMap(({ matches }) => matches.flat());
}

export function countRepeatedTeams(rounds: readonly PlannedRound[]): number {
  const teams = listTeams(rounds);
  return teams.length - new Set(teams.map(getPlayersKey)).size;
}

export function countSameGenderTeams(rounds: readonly PlannedRound[], genders: readonly Gender[]): number {
  return listTeams(rounds).filter(([a, b]) => genders[a] === genders[b]).length;
}

/** Returns the mean difference between the total levels of the two teams of a match. */
export function measureLevelGap(rounds: readonly PlannedRound[], levels: readonly number[]): number {
  const matches = rounds.flatMap((round) => round.matches);
  return (
    sumBy(matches, ([[a, b], [c, d]]) => Math.abs(levels[a] + levels[b] - levels[c] - levels[d])) /
    matches.length
  );
}

/** Returns the genders of femaleCount women followed by maleCount men. */
export function createGenders(femaleCount: number, maleCount: number): Gender[] {
  return [...new Array<Gender>(femaleCount).fill('female'), ...new Array<Gender>(maleCount).fill('male')];
}

/** Returns levels that are spread evenly over 1–5. */
export function createLevels(playerCount: number): number[] {
  return Array.from({ length: playerCount }, (_, player) => (player % 5) + 1);
}
