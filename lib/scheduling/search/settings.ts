/** The effort of the search. One run makes sweepCount × (swapsPerSweep + tradesPerSweep) attempts per round. */
export type SearchSettings = {
  /** The largest number of open rounds that are optimized together. */
  blockSize: number;
  /** The number of independent annealing runs for each block, of which the best is kept. */
  runCount: number;
  /** Runs beyond runCount are made only while the best one breaks a rule. */
  maxRunCount: number;
  sweepCount: number;
  swapsPerSweep: number;
  tradesPerSweep: number;
};

/** One court has few arrangements and deep local minima, which suits several short runs. */
const ONE_COURT_SETTINGS: SearchSettings = {
  blockSize: 3,
  runCount: 4,
  maxRunCount: 20,
  sweepCount: 12,
  swapsPerSweep: 4,
  tradesPerSweep: 4,
};

const MULTIPLE_COURT_SETTINGS: SearchSettings = {
  blockSize: 2,
  runCount: 1,
  maxRunCount: 1,
  sweepCount: 50,
  swapsPerSweep: 34,
  tradesPerSweep: 6,
};

/** Returns settings that make at most 2,000 attempts per round. */
export function getPhoneSettings(courtCount: number): SearchSettings {
  return courtCount === 1 ? ONE_COURT_SETTINGS : MULTIPLE_COURT_SETTINGS;
}
