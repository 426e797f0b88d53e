import { COURT_RANGES } from '@/lib/scheduling/sizes';
import type { ScheduleSettings } from '@/lib/session/types';
import type { SetupValues } from './types';

/** The timer and every option, turned off. */
export const DEFAULT_SCHEDULE_OPTIONS: Omit<ScheduleSettings, 'mode' | 'players' | 'courtCount'> = {
  timerMinutes: 0,
  start1234: false,
  mixGroups: false,
  fixedPairs: [],
  separatedPairs: [],
  mixedDoubles: false,
  balanceLevels: false,
  keepScores: false,
};

export const DEFAULT_SETUP_VALUES: SetupValues = {
  ...DEFAULT_SCHEDULE_OPTIONS,
  mode: 'name',
  playerCount: 8,
  // Until the organizer chooses, the nearest valid count to this is the most courts that fit.
  courtCount: COURT_RANGES.length,
  roundCount: 10,
  numberedTraits: {},
};
