import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listIndexes, sumBy } from '@/lib/scheduling/arrays';
import { getPhoneSettings } from '@/lib/scheduling/search/settings';
import { isSplitSize } from '@/lib/scheduling/sizes';
import type { PlannedRound } from '@/lib/scheduling/types';
import { generateByShuffling } from '@/scripts/benchmarks/generateByShuffling';
import { createPlainRequest } from '@/scripts/tables/createPlainRequest';
import { findBrokenRules } from '@/scripts/tables/findBrokenRules';
import { listTableSizes } from '@/scripts/tables/listTableSizes';
import { createGenders } from '@/scripts/tables/measureOptions';
import { countUnmetPairs, measureQuality, measureRestUnevenness } from '@/scripts/tables/measureQuality';
import { runSearch } from '@/scripts/tables/runSearch';
import { createRequest, getSeededRuns, roundCountArbitrary, seedArbitrary, sizeArbitrary } from './helpers';

test('the search meets every rule without a table', () => {
  fc.assert(
    fc.property(
      sizeArbitrary,
      roundCountArbitrary,
      seedArbitrary,
      fc.boolean(),
      (size, roundCount, seed, start1234) => {
        const rounds = runSearch({ ...createPlainRequest(size, roundCount, seed), start1234 });
        expect(findBrokenRules(rounds, size)).toEqual([]);
      },
    ),
    getSeededRuns(50),
  );
});

test.each([
  { playerCount: 4, courtCount: 1, mixGroups: false },
  { playerCount: 5, courtCount: 1, mixGroups: false },
  { playerCount: 8, courtCount: 1, mixGroups: false },
])('the search relaxes no rule early when $playerCount players run out of matches', (size) => {
  expect(findBrokenRules(runSearch(createPlainRequest(size, 30, 1)), size)).toEqual([]);
});

test('the search has at most half the finalExcess of best-of-2,000 shuffling', () => {
  const sizes = listTableSizes().filter(
    ({ playerCount, courtCount }) => !isSplitSize(playerCount, courtCount),
  );
  const sumExcess = (schedules: PlannedRound[][]) =>
    sumBy(schedules, (rounds) => measureQuality(rounds).finalExcess);
  const searched = sizes.map((size) => runSearch(createPlainRequest(size, 15, 1)));
  const shuffled = sizes.map((size) => generateByShuffling(size, 15, 1));
  expect(sumExcess(searched)).toBeLessThanOrEqual(sumExcess(shuffled) / 2);
});

test('the search spreads rests more evenly than random ties do', () => {
  const size = { playerCount: 20, courtCount: 3 };
  const seeds = listIndexes(3);
  const searched = seeds.map((seed) => runSearch(createPlainRequest(size, 10, seed)));
  const shuffled = seeds.map((seed) => generateByShuffling(size, 10, seed));
  expect(sumBy(searched, measureRestUnevenness)).toBeLessThan(sumBy(shuffled, measureRestUnevenness));
});

test('with mixGroups, the search lets all 8 players meet', () => {
  expect(countUnmetPairs(runSearch(createRequest([8, 1, 16], { mixGroups: true })), 8)).toBe(0);
});

test.each([
  createRequest([6, 1, 30]),
  createRequest([6, 1, 30], { fixedPairs: [[0, 1]] }),
  createRequest([12, 3, 30]),
  createRequest([12, 3, 30], { fixedPairs: [[0, 1]] }),
  createRequest([12, 3, 30], { genders: createGenders(6, 6) }),
])('the phone settings allow at most 2,000 attempts per round (case %#)', (request) => {
  const { maxRunCount, sweepCount, swapsPerSweep, tradesPerSweep, blockSize, lookaheadSize } =
    getPhoneSettings(request);
  const attemptsPerBlock =
    maxRunCount * sweepCount * (swapsPerSweep + tradesPerSweep) * (blockSize + lookaheadSize);
  expect(attemptsPerBlock / blockSize).toBeLessThanOrEqual(2000);
});
