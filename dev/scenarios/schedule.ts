import { createSampleRoster, createSampleSchedule, type SampleOptions } from '@/dev/sampleData';
import { JAPANESE_NAMES, LONG_NAMES, SHORT_NAMES } from '@/dev/sampleNames';
import { getScheduleValues } from '@/dev/storedValues';
import { endMatches } from '@/lib/session/matchTransitions';
import { MAX_EARLIER_SCHEDULE_COUNT } from '@/store/useScheduleStore';
import type { Scenario } from './Scenario';

const MID_SESSION: SampleOptions = {
  playerCount: 14,
  courtCount: 3,
  timerMinutes: 12,
  doneRoundCount: 1,
  runningCourtIndexes: [0, 1, 2],
};
const RUNNING: SampleOptions = { doneRoundCount: 2, runningCourtIndexes: [0] };

function createScheduleScenario(name: string, options: SampleOptions): Scenario {
  return {
    name,
    route: '/schedule',
    createStoredValues: async () => ({
      roster: createSampleRoster(options.names ?? SHORT_NAMES, options.playerCount),
      ...getScheduleValues(await createSampleSchedule(options)),
    }),
  };
}

function createEarlierScenario(name: string, options: SampleOptions): Scenario {
  return {
    name,
    route: '/earlier/1',
    createStoredValues: async () =>
      getScheduleValues(
        await createSampleSchedule(options),
        await createSampleSchedule({ ...RUNNING, id: 2 }),
      ),
  };
}

export const scheduleScenarios: Scenario[] = [
  { name: 'no-schedule', route: '/schedule' },
  createScheduleScenario('new-schedule', { playerCount: 10 }),
  {
    name: 'mid-session',
    route: '/schedule',
    createStoredValues: async () => {
      const schedule = await createSampleSchedule(MID_SESSION);
      return {
        roster: createSampleRoster(SHORT_NAMES.slice(0, 18), 14),
        ...getScheduleValues(endMatches(schedule, [{ roundIndex: 1, courtIndex: 1 }], Date.now() - 47_000)),
      };
    },
  },
  createScheduleScenario('two-full-courts', { playerCount: 8, start1234: true }),
  createScheduleScenario('one-court', { ...RUNNING, playerCount: 10, courtCount: 1 }),
  createScheduleScenario('overtime', { ...RUNNING, playerCount: 13, courtCount: 3, timerMinutes: 5 }),
  createScheduleScenario('repeated-matches', {
    playerCount: 4,
    courtCount: 1,
    roundCount: 6,
    doneRoundCount: 3,
  }),
  createScheduleScenario('number-mode', { ...MID_SESSION, mode: 'number', playerCount: 19 }),
  createScheduleScenario('number-mode-one-court', {
    ...RUNNING,
    mode: 'number',
    playerCount: 7,
    courtCount: 1,
  }),
  createScheduleScenario('long-names', {
    ...MID_SESSION,
    names: LONG_NAMES,
    playerCount: 20,
    roundCount: 30,
    doneRoundCount: 21,
  }),
  createScheduleScenario('japanese-names', { ...RUNNING, names: JAPANESE_NAMES, playerCount: 12 }),
  createScheduleScenario('keeping-scores', { ...RUNNING, playerCount: 9, keepScores: true }),
  createScheduleScenario('largest-schedule', { playerCount: 20, courtCount: 3, roundCount: 30 }),
  {
    name: 'largest-store',
    route: '/',
    createStoredValues: async () => {
      const schedule = await createSampleSchedule({
        playerCount: 20,
        courtCount: 3,
        roundCount: 30,
        doneRoundCount: 30,
      });
      const schedules = Array.from({ length: MAX_EARLIER_SCHEDULE_COUNT + 1 }, (_, index) => ({
        ...schedule,
        id: index + 1,
      }));
      const names = Array.from({ length: 500 }, (_, index) => `Member ${index + 1}`);
      return { roster: createSampleRoster(names, 20), ...getScheduleValues(...schedules) };
    },
  },
  createScheduleScenario('finished-session', {
    playerCount: 10,
    roundCount: 6,
    doneRoundCount: 6,
    keepScores: true,
  }),
  createEarlierScenario('earlier-finished', { roundCount: 6, doneRoundCount: 6 }),
  createEarlierScenario('earlier-unfinished', { doneRoundCount: 1 }),
  { name: 'earlier-unavailable', route: '/earlier/1' },
];
