import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listIndexes } from '@/lib/scheduling/arrays';
import { findOptionWarnings } from '@/lib/scheduling/findOptionWarnings';
import { createPlainRequest } from '@/scripts/tables/createPlainRequest';
import {
  countRepeatedMatches,
  listConsecutiveResters,
  measureRestSpread,
} from '@/scripts/tables/findBrokenRules';
import { runSearch } from '@/scripts/tables/runSearch';
import { createFixedPairs, getSeededRuns, seedArbitrary, sizeArbitrary } from './helpers';

function listWarningKinds(
  playerCount: number,
  courtCount: number,
  roundCount: number,
  pairCount: number,
): string[] {
  const fixedPairs = createFixedPairs(pairCount);
  return findOptionWarnings({ playerCount, courtCount, roundCount, fixedPairs }).map(({ kind }) => kind);
}

test.each([
  [4, 1, 30, 0, []],
  [10, 2, 10, 1, []],
  [9, 2, 10, 1, ['unevenGames']],
  [8, 1, 6, 1, ['consecutiveRests']],
  [8, 2, 15, 1, []],
  [8, 2, 16, 1, ['repeatedMatches']],
])('%i/%i/%i with %i fixed pairs warns of %j', (playerCount, courtCount, roundCount, pairCount, expected) => {
  expect(listWarningKinds(playerCount, courtCount, roundCount, pairCount)).toEqual(expected);
});

test('options that have a conflict get no warnings', () => {
  const fixedPairs = [
    [0, 1],
    [1, 2],
  ] as const;
  expect(findOptionWarnings({ playerCount: 5, courtCount: 1, roundCount: 10, fixedPairs })).toEqual([]);
});

/** Asserts verify for the warnings and for the rules that the search really breaks, over random requests. */
function assertAgainstSearch(
  limits: { maxRoundCount: number; maxPairCount: number },
  verify: (warnedKinds: string[], actualKinds: string[]) => void,
): void {
  const roundCounts = fc.integer({ min: 1, max: limits.maxRoundCount });
  const pairCounts = fc.integer({ min: 1, max: limits.maxPairCount });
  fc.assert(
    fc.property(
      sizeArbitrary,
      roundCounts,
      pairCounts,
      seedArbitrary,
      (size, roundCount, pairCount, seed) => {
        const { playerCount, courtCount, mixGroups } = size;
        fc.pre(!mixGroups && 2 * pairCount < playerCount - 1);
        const rounds = runSearch({
          ...createPlainRequest(size, roundCount, seed),
          fixedPairs: createFixedPairs(pairCount),
        });
        const forcedCount = Math.max(0, playerCount - 8 * courtCount);
        const isBroken = {
          unevenGames: measureRestSpread(rounds, listIndexes(playerCount)) > 1,
          consecutiveRests: listConsecutiveResters(rounds).some((resters) => resters.length > forcedCount),
          repeatedMatches: countRepeatedMatches(rounds.flatMap(({ matches }) => matches)) > 0,
        };
        const actualKinds = Object.entries(isBroken).flatMap(([kind, broken]) => (broken ? [kind] : []));
        verify(listWarningKinds(playerCount, courtCount, roundCount, pairCount), actualKinds);
      },
    ),
    getSeededRuns(40),
  );
}

test('the search breaks every rule that has a warning', () => {
  assertAgainstSearch({ maxRoundCount: 12, maxPairCount: 5 }, (warnedKinds, actualKinds) => {
    expect(actualKinds).toEqual(expect.arrayContaining(warnedKinds));
  });
});

test('with up to 2 pairs, the search breaks no rule unless there is a warning', () => {
  assertAgainstSearch({ maxRoundCount: 12, maxPairCount: 2 }, (warnedKinds, actualKinds) => {
    if (warnedKinds.length === 0) expect(actualKinds).toEqual([]);
  });
});
