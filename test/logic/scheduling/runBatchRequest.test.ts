import { expect, test } from 'vitest';
import { runBatchRequest } from '@/scripts/batch/runBatchRequest';

const REQUEST = { playerCount: 5, courtCount: 1, roundCount: 4, seed: 7 };

test('a result lists matches, resting players and relaxed courts', async () => {
  expect(await runBatchRequest({ ...REQUEST, roundCount: 1, start1234: true })).toEqual({
    elapsedMs: expect.any(Number),
    rounds: [
      {
        matches: [
          [
            [0, 1],
            [2, 3],
          ],
        ],
        resting: [4],
        relaxedCourts: [],
      },
    ],
  });
});

test('relaxedCourts marks the repeated matches', async () => {
  const { rounds } = await runBatchRequest({ ...REQUEST, playerCount: 4 });
  expect(rounds.map(({ relaxedCourts }) => relaxedCourts)).toEqual([[], [], [], [0]]);
});

test('a change replans from its round, and a new player needs no level', async () => {
  const request = { ...REQUEST, levels: [1, 2, 3, 4, 5] };
  const changes = [{ roundIndex: 2, activePlayers: [0, 1, 2, 4, 5], courtCount: 1 }];
  const { rounds } = await runBatchRequest({ ...request, changes });
  expect(rounds.slice(0, 2)).toEqual((await runBatchRequest(request)).rounds.slice(0, 2));
  expect(rounds[2].matches.flat(2)).toContain(5);
});

test.each([
  ['seed', { seed: 'seven' }],
  ['courtCount 2 does not fit playerCount 5', { courtCount: 2 }],
  ['roundIndex 4', { changes: [{ roundIndex: 4, activePlayers: [0, 1, 2, 3] }] }],
  ['start1234Conflict for players [1,2]', { start1234: true, fixedPairs: [[1, 2]] }],
])('an invalid request is rejected with "%s"', async (message, overrides) => {
  await expect(runBatchRequest({ ...REQUEST, ...overrides })).rejects.toThrow(message);
});
