import { MINUTE_MS } from '@/lib/durations';
import type { Roster } from '@/lib/roster/types';
import { createSchedule } from '@/lib/session/createSchedule';
import { listMatches } from '@/lib/session/matches';
import { endMatches, setScore, startMatches } from '@/lib/session/matchTransitions';
import { createNumberedPlayer } from '@/lib/session/players';
import type { PlayerRef, Schedule, ScheduleDraft } from '@/lib/session/types';
import { DEFAULT_SCHEDULE_OPTIONS } from '@/lib/setup/defaultSetupValues';
import { SHORT_NAMES } from './sampleNames';

const ROUND_INTERVAL_MS = 13 * MINUTE_MS;
const RUNNING_TIME_MS = 7 * MINUTE_MS + 42_000;

export type SampleOptions = Partial<ScheduleDraft> & {
  playerCount?: number;
  names?: readonly string[];
  id?: number;
  seed?: number;
  createdAt?: number;
  /** Leading rounds whose matches are all done, with scores when keepScores is set. */
  doneRoundCount?: number;
  /** Courts that are running in the round after the done ones. */
  runningCourtIndexes?: readonly number[];
};

export function createSampleRoster(names: readonly string[], attendingCount = names.length): Roster {
  const members = names.map((name, index) => ({ id: `member-${index}`, name, createdAt: 0 }));
  return { members, attendingIds: members.slice(0, attendingCount).map((member) => member.id) };
}

function createSamplePlayers({ mode, playerCount = 10, names = SHORT_NAMES }: SampleOptions): PlayerRef[] {
  return mode === 'number'
    ? Array.from({ length: playerCount }, (_, index) => createNumberedPlayer(index + 1))
    : createSampleRoster(names.slice(0, playerCount)).members.map(({ id, name }) => ({
        key: id,
        label: name,
      }));
}

function playSampleRounds(schedule: Schedule, doneRoundCount: number): Schedule {
  let result = schedule;
  for (const [index, match] of listMatches(schedule).entries()) {
    if (match.roundIndex >= doneRoundCount) break;
    const startedAt = schedule.createdAt + match.roundIndex * ROUND_INTERVAL_MS;
    const endedAt = startedAt + 10 * MINUTE_MS + ((index * 37_000) % (2 * MINUTE_MS));
    result = endMatches(startMatches(result, [match], startedAt), [match], endedAt);
    if (schedule.keepScores)
      result = setScore(result, match, { teamA: (index * 5 + 6) % 7, teamB: (index * 3 + 2) % 7 });
  }
  return result;
}

/** Returns a schedule from the real generator: by default 10 names on 2 courts for 10 rounds, not started. */
export async function createSampleSchedule(options: SampleOptions = {}): Promise<Schedule> {
  const now = Date.now();
  const {
    playerCount,
    names,
    id = 1,
    seed = 1,
    doneRoundCount = 0,
    runningCourtIndexes = [],
    createdAt = now - doneRoundCount * ROUND_INTERVAL_MS - RUNNING_TIME_MS,
    ...settings
  } = options;
  const draft: ScheduleDraft = {
    mode: 'name',
    players: createSamplePlayers(options),
    courtCount: 2,
    roundCount: 10,
    ...DEFAULT_SCHEDULE_OPTIONS,
    ...settings,
  };
  const schedule = playSampleRounds(await createSchedule(draft, { id, createdAt }, { seed }), doneRoundCount);
  const runningPositions = runningCourtIndexes.map((courtIndex) => ({
    roundIndex: doneRoundCount,
    courtIndex,
  }));
  return startMatches(schedule, runningPositions, now - RUNNING_TIME_MS);
}
