import { expect, test } from 'vitest';
import { findRelaxations } from '@/lib/scheduling/findRelaxations';
import { createRound } from './helpers';

test('the same four players in other teams are no relaxation', () => {
  expect(findRelaxations([createRound([0, 1, 2, 3]), createRound([0, 2, 1, 3])], [])).toEqual([[[]], [[]]]);
});

test('a repeated match names its first round, whatever its sides and order', () => {
  const rounds = [
    createRound([0, 2, 1, 3]),
    createRound([0, 1, 2, 3]),
    createRound([0, 3, 1, 2]),
    createRound([3, 2, 1, 0]),
  ];
  expect(findRelaxations(rounds, [])[3]).toEqual([[{ kind: 'repeatedMatch', earlierRoundIndex: 1 }]]);
});

test('the same two teams on different courts are no repeated match', () => {
  const rounds = [
    createRound([0, 1, 4, 5, 2, 3, 6, 7]),
    createRound([0, 2, 4, 6, 1, 3, 5, 7]),
    createRound([0, 1, 2, 3, 4, 5, 6, 7]),
  ];
  expect(findRelaxations(rounds, []).flat(2)).toEqual([]);
});

test('a team from the previous round marks only its own court', () => {
  const rounds = [createRound([0, 1, 2, 3, 4, 5, 6, 7]), createRound([2, 4, 3, 6, 1, 0, 5, 7])];
  expect(findRelaxations(rounds, [])[1]).toEqual([[], [{ kind: 'previousPartner', team: [1, 0] }]]);
});

test('a fixed pair is exempt from the previous-partner rule', () => {
  const rounds = [createRound([0, 1, 2, 3], [4]), createRound([0, 1, 2, 4], [3])];
  expect(findRelaxations(rounds, [[1, 0]]).flat(2)).toEqual([]);
});
