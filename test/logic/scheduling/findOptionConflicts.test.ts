import { expect, test } from 'vitest';
import {
  findOptionConflicts,
  type ConflictQuery,
  type OptionConflict,
} from '@/lib/scheduling/findOptionConflicts';
import { createFixedPairs } from './helpers';

test.each<[string, Partial<ConflictQuery>, OptionConflict[]]>([
  ['no options', {}, []],
  [
    'a pair that start1234 keeps',
    {
      start1234: true,
      fixedPairs: [
        [3, 2],
        [4, 5],
      ],
      separatedPairs: [[0, 2]],
    },
    [],
  ],
  [
    'a player in two pairs',
    {
      fixedPairs: [
        [0, 1],
        [1, 2],
      ],
    },
    [{ kind: 'playerInTwoFixedPairs', players: [1] }],
  ],
  [
    'a fixed pair kept apart',
    { fixedPairs: [[0, 1]], separatedPairs: [[1, 0]] },
    [{ kind: 'fixedAndSeparated', players: [0, 1] }],
  ],
  [
    'a pair that start1234 splits',
    { start1234: true, fixedPairs: [[3, 4]] },
    [{ kind: 'start1234Conflict', players: [3, 4] }],
  ],
  [
    'an opening team kept apart',
    { start1234: true, separatedPairs: [[0, 1]] },
    [{ kind: 'start1234Conflict', players: [0, 1] }],
  ],
  [
    'one player outside the fixed pairs',
    { fixedPairs: createFixedPairs(3) },
    [{ kind: 'noPartnerLeft', players: [6] }],
  ],
  [
    'a player kept apart from every free player',
    {
      fixedPairs: createFixedPairs(2),
      separatedPairs: [
        [4, 5],
        [4, 6],
      ],
    },
    [{ kind: 'noPartnerLeft', players: [4] }],
  ],
])('findOptionConflicts with %s', (_name, options, expected) => {
  expect(findOptionConflicts({ playerCount: 7, start1234: false, ...options })).toEqual(expected);
});
