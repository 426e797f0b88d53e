import type { ScheduleRequest } from '@/lib/scheduling/types';

/** The effort of the search. One run makes sweepCount × (swapsPerSweep + tradesPerSweep) attempts per round. */
export type SearchSettings = {
  /** The largest number of open rounds that are optimized and kept together. */
  blockSize: number;
  /** The number of following rounds that are optimized with a block and then discarded. */
  lookaheadSize: number;
  /** The number of independent annealing runs for each block, of which the best is kept. */
  runCount: number;
  /** Runs beyond runCount are made only while the best one breaks a rule. */
  maxRunCount: number;
  sweepCount: number;
  swapsPerSweep: number;
  tradesPerSweep: number;
  /** In units of cost. */
  startTemperature: number;
};

/** One court has few arrangements and deep local minima, which suits several short runs. */
const ONE_COURT_SETTINGS: SearchSettings = {
  blockSize: 3,
  lookaheadSize: 1,
  runCount: 4,
  maxRunCount: 18,
  sweepCount: 9,
  swapsPerSweep: 4,
  tradesPerSweep: 4,
  startTemperature: 2,
};

/** Fixed pairs leave even fewer arrangements, and often make a rule unattainable whatever the run count. */
const ONE_COURT_FIXED_PAIR_SETTINGS: SearchSettings = {
  ...ONE_COURT_SETTINGS,
  maxRunCount: 10,
  sweepCount: 6,
};

const MULTIPLE_COURT_SETTINGS: SearchSettings = {
  blockSize: 2,
  lookaheadSize: 0,
  runCount: 1,
  maxRunCount: 1,
  sweepCount: 50,
  swapsPerSweep: 30,
  tradesPerSweep: 10,
  startTemperature: 2,
};

/** With fixed pairs, the rests of one round can leave the next without a new match. */
const FIXED_PAIR_SETTINGS: SearchSettings = {
  ...MULTIPLE_COURT_SETTINGS,
  lookaheadSize: 1,
  sweepCount: 33,
  startTemperature: 12,
};

/** In a larger block, the rounds compete for the last unused mixed teams and get stuck. */
const MIXED_DOUBLES_SETTINGS: SearchSettings = {
  ...MULTIPLE_COURT_SETTINGS,
  blockSize: 1,
  startTemperature: 25,
};

/** Returns settings that make at most 2,000 attempts per open round of request. */
export function getPhoneSettings({ rounds, fixedPairs, genders }: ScheduleRequest): SearchSettings {
  if (rounds.every((round) => round.kind === 'fixed' || round.courtCount === 1)) {
    return fixedPairs?.length ? ONE_COURT_FIXED_PAIR_SETTINGS : ONE_COURT_SETTINGS;
  }
  if (fixedPairs?.length) return FIXED_PAIR_SETTINGS;
  return genders?.some((gender) => gender !== null) ? MIXED_DOUBLES_SETTINGS : MULTIPLE_COURT_SETTINGS;
}
