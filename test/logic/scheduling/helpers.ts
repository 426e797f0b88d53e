import fc from 'fast-check';
import { generateSchedule } from '@/lib/scheduling/generateSchedule';
import { convertLineupToRound } from '@/lib/scheduling/rounds';
import { MAX_ROUND_COUNT, PLAYERS_PER_COURT } from '@/lib/scheduling/sizes';
import type { OpenRound, PlannedRound, ScheduleRequest, Team } from '@/lib/scheduling/types';
import { createPlainRequest } from '@/scripts/tables/createPlainRequest';
import { listTableSizes } from '@/scripts/tables/listTableSizes';

export const sizeArbitrary = fc.constantFrom(...listTableSizes());
export const roundCountArbitrary = fc.integer({ min: 1, max: MAX_ROUND_COUNT });
export const seedArbitrary = fc.integer({ min: 0, max: 2 ** 32 - 1 });

/** Returns fast-check parameters that give the same cases on every run. */
export function getSeededRuns(numRuns: number): { seed: number; numRuns: number } {
  return { seed: 1, numRuns };
}

/** Returns a request for players/courts/rounds. */
export function createRequest(
  [playerCount, courtCount, roundCount]: readonly [number, number, number],
  overrides: Partial<ScheduleRequest> = {},
): ScheduleRequest {
  return { ...createPlainRequest({ playerCount, courtCount }, roundCount, 1), ...overrides };
}

/** Returns a round from the players on court, four per match, and the resting players. */
export function createRound(playing: number[], resting: number[] = []): PlannedRound {
  return convertLineupToRound([...playing, ...resting], playing.length / PLAYERS_PER_COURT);
}

export type Change = {
  roundIndex: number;
  courtCount: number;
  activePlayers: number[];
  sittingOutPlayers?: number[];
};

/** Keeps the rounds before change.roundIndex and generates the others again. A sit-out lasts one round. */
export function replanRounds(
  rounds: readonly PlannedRound[],
  { roundIndex, courtCount, activePlayers, sittingOutPlayers = [] }: Change,
  overrides: Partial<ScheduleRequest> = {},
): Promise<PlannedRound[]> {
  const openRound: OpenRound = { kind: 'open', courtCount, activePlayers, sittingOutPlayers: [] };
  return generateSchedule({
    playerCount: 24,
    seed: 2,
    start1234: false,
    mixGroups: false,
    ...overrides,
    rounds: rounds.map((round, index) => {
      if (index < roundIndex) return { kind: 'fixed', ...round };
      return index === roundIndex ? { ...openRound, sittingOutPlayers } : openRound;
    }),
  });
}

/** Returns the pairs 0·1, 2·3 and so on. */
export function createFixedPairs(pairCount: number): Team[] {
  return Array.from({ length: pairCount }, (_, index) => [2 * index, 2 * index + 1]);
}
