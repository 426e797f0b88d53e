import { COURT_RANGES } from '@/lib/scheduling/sizes';
import type { SetupValues } from './types';

export const DEFAULT_SETUP_VALUES: SetupValues = {
  mode: 'name',
  playerCount: 8,
  // Until the organizer chooses, the nearest valid count to this is the most courts that fit.
  courtCount: COURT_RANGES.length,
  roundCount: 10,
  timerMinutes: 0,
  start1234: false,
  mixGroups: false,
  fixedPairs: [],
  separatedPairs: [],
  mixedDoubles: false,
  balanceLevels: false,
  keepScores: false,
  numberedTraits: {},
};
