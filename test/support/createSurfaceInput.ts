import { translators } from '@/lib/i18n/translators';
import { createNumberedPlayer } from '@/lib/session/players';
import type { Match, Round, Schedule } from '@/lib/session/types';
import { DEFAULT_SCHEDULE_OPTIONS } from '@/lib/setup/defaultSetupValues';
import type { SurfaceInput } from '@/lib/surfaces/types';

export const START_TIME = new Date(2030, 0, 6, 14, 5).getTime();

/** The state of one court: waiting, done, or the startedAt of a running match. */
type CourtState = 'waiting' | 'done' | number;

function createRound(courtStates: readonly CourtState[], roundIndex: number): Round {
  const matches = courtStates.map((state, courtIndex): Match => {
    const getKey = (offset: number) => `#${courtIndex * 4 + offset}`;
    const match: Match = {
      courtIndex,
      teamA: [getKey(1), getKey(2)],
      teamB: [getKey(3), getKey(4)],
      state: 'pending',
    };
    if (state === 'waiting') return match;
    if (state === 'done') return { ...match, state, startedAt: START_TIME, endedAt: START_TIME };
    return { ...match, state: 'running', startedAt: state };
  });
  return { matches, resting: [`#${13 + roundIndex * 2}`, `#${14 + roundIndex * 2}`], sittingOut: [] };
}

/** Returns a number-mode schedule with a 10-minute timer. Players 13 and 14 rest first, then 15 and 16. */
export function createSurfaceInput(
  rounds: readonly CourtState[][],
  overrides: Partial<Schedule> = {},
): SurfaceInput & { schedule: Schedule } {
  const schedule: Schedule = {
    id: 1,
    seed: 1,
    createdAt: START_TIME,
    mode: 'number',
    players: Array.from({ length: 20 }, (_, index) => createNumberedPlayer(index + 1)),
    courtCount: rounds[0].length,
    ...DEFAULT_SCHEDULE_OPTIONS,
    timerMinutes: 10,
    rounds: rounds.map(createRound),
    ...overrides,
  };
  return { schedule, translator: translators.en, uses24HourClock: true };
}
