import { describe, expect, test } from 'vitest';
import { listIndexes, sumBy } from '@/lib/scheduling/arrays';
import { findPerfectRoundCount } from '@/lib/scheduling/findPerfectRoundCount';
import { findTableSchedule } from '@/lib/scheduling/findTableSchedule';
import { createRandom } from '@/lib/scheduling/random';
import { isSplitSize, MAX_ROUND_COUNT } from '@/lib/scheduling/sizes';
import { decodeTable, encodeTable } from '@/lib/scheduling/tableFormat';
import tables from '@/lib/scheduling/tables.json';
import type { PlannedRound } from '@/lib/scheduling/types';
import { constructWhistDesign } from '@/scripts/tables/constructWhistDesign';
import { createPlainRequest, type PlainSize } from '@/scripts/tables/createPlainRequest';
import { findBrokenRules, listConsecutiveResters } from '@/scripts/tables/findBrokenRules';
import { listTableSizes } from '@/scripts/tables/listTableSizes';
import { countUnmetPairs, measureQuality } from '@/scripts/tables/measureQuality';
import { createRound } from './helpers';

const ROUND_COUNTS = listIndexes(MAX_ROUND_COUNT).map((index) => index + 1);

function readTable(size: PlainSize, roundCount: number): PlannedRound[] {
  const request = { ...createPlainRequest(size, roundCount, 1), start1234: true };
  const rounds = findTableSchedule(request, createRandom(1)) ?? [];
  expect(rounds).toHaveLength(roundCount);
  return rounds;
}

test.each(listTableSizes())(
  'the tables of $playerCount/$courtCount (mixGroups $mixGroups) meet every rule',
  (size) => {
    for (const roundCount of ROUND_COUNTS)
      expect(findBrokenRules(readTable(size, roundCount), size)).toEqual([]);
  },
);

test('the tables take under 150 KB', () => {
  expect(JSON.stringify(tables).length).toBeLessThan(150_000);
});

test('decodeTable reverses encodeTable', () => {
  const rounds = [createRound([0, 19, 2, 3], listIndexes(19).slice(4).concat(1))];
  expect(decodeTable(encodeTable(rounds), 1, listIndexes(20))).toEqual(rounds);
});

test.each([
  { roundCount: 10, maxFinalExcess: 176, maxPrefixExcess: 102 },
  { roundCount: 20, maxFinalExcess: 448, maxPrefixExcess: 305 },
  { roundCount: 30, maxFinalExcess: 652, maxPrefixExcess: 525 },
])(
  'the tables of $roundCount rounds meet the quality target',
  ({ roundCount, maxFinalExcess, maxPrefixExcess }) => {
    const qualities = listTableSizes()
      .filter(({ playerCount, courtCount }) => !isSplitSize(playerCount, courtCount))
      .map((size) => measureQuality(readTable(size, roundCount)));
    expect(sumBy(qualities, ({ finalExcess }) => finalExcess)).toBeLessThanOrEqual(maxFinalExcess);
    expect(sumBy(qualities, ({ prefixExcess }) => prefixExcess)).toBeLessThanOrEqual(maxPrefixExcess);
  },
);

describe('whist designs', () => {
  test.each([
    [4, 1, 3],
    [5, 1, 5],
    [8, 2, 7],
    [9, 2, 9],
    [12, 3, 11],
    [13, 3, 13],
  ])('%i/%i/%i is a perfect round robin', (playerCount, courtCount, roundCount) => {
    expect(findPerfectRoundCount(playerCount, courtCount)).toBe(roundCount);
    expect(measureQuality(readTable({ playerCount, courtCount }, roundCount)).finalExcess).toBe(0);
  });

  test('a size with two resting players has none', () => {
    expect(findPerfectRoundCount(10, 2)).toBeUndefined();
  });

  test('constructWhistDesign gives a valid schedule', () => {
    const size = { playerCount: 9, courtCount: 2, mixGroups: false };
    expect(findBrokenRules(constructWhistDesign(size, 9, createRandom(1)), size)).toEqual([]);
  });
});

describe.each([
  { playerCount: 8, courtCount: 1, mixGroups: true, meetingRoundCount: 8 },
  { playerCount: 16, courtCount: 2, mixGroups: true, meetingRoundCount: 12 },
])('mixGroups at $playerCount/$courtCount', ({ meetingRoundCount, ...size }) => {
  test(`everyone meets in ${meetingRoundCount} rounds or more`, () => {
    for (const roundCount of ROUND_COUNTS.slice(meetingRoundCount - 1)) {
      expect(countUnmetPairs(readTable(size, roundCount), size.playerCount)).toBe(0);
    }
  });

  test('there is at most one consecutive rest per court and two rounds', () => {
    for (const roundCount of ROUND_COUNTS) {
      const resters = listConsecutiveResters(readTable(size, roundCount)).flat();
      expect(resters.length).toBeLessThanOrEqual((size.courtCount * roundCount) / 2);
    }
  });

  test('consecutive rests are shared evenly', () => {
    for (const roundCount of ROUND_COUNTS) {
      const resters = listConsecutiveResters(readTable(size, roundCount)).flat();
      const shares = listIndexes(size.playerCount).map(
        (player) => resters.filter((rester) => rester === player).length,
      );
      expect(Math.max(...shares) - Math.min(...shares)).toBeLessThanOrEqual(1);
    }
  });
});
