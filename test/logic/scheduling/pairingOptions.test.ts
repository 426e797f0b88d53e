import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { listIndexes } from '@/lib/scheduling/arrays';
import { findRelaxations } from '@/lib/scheduling/findRelaxations';
import { generateSchedule } from '@/lib/scheduling/generateSchedule';
import { includesTeam } from '@/lib/scheduling/rounds';
import type { PlannedRound, Team } from '@/lib/scheduling/types';
import { createPlainRequest } from '@/scripts/tables/createPlainRequest';
import { countRests, findBrokenRules, measureRestSpread } from '@/scripts/tables/findBrokenRules';
import {
  countRepeatedTeams,
  countSameGenderTeams,
  createGenders,
  createLevels,
  listTeams,
  measureLevelGap,
} from '@/scripts/tables/measureOptions';
import {
  createFixedPairs,
  createRequest,
  getSeededRuns,
  replanRounds,
  seedArbitrary,
  sizeArbitrary,
} from './helpers';

function expectPairsTogether(rounds: readonly PlannedRound[], pairs: readonly Team[]): void {
  for (const round of rounds) {
    const splitPairs = pairs.filter(
      (pair) =>
        !includesTeam(listTeams([round]), pair) && !pair.every((player) => round.resting.includes(player)),
    );
    expect(splitPairs).toEqual([]);
  }
}

describe('fixed pairs', () => {
  test('always partner and rest together', async () => {
    await fc.assert(
      fc.asyncProperty(
        sizeArbitrary,
        fc.integer({ min: 1, max: 10 }),
        seedArbitrary,
        fc.boolean(),
        async (size, pairCount, seed, start1234) => {
          fc.pre(2 * pairCount === size.playerCount || 2 * pairCount < size.playerCount - 1);
          const fixedPairs = createFixedPairs(pairCount);
          const rounds = await generateSchedule({
            ...createPlainRequest(size, 8, seed),
            fixedPairs,
            start1234,
          });
          expectPairsTogether(rounds, fixedPairs);
        },
      ),
      getSeededRuns(40),
    );
  });

  test.each([
    [6, 1],
    [8, 1],
    [10, 2],
    [11, 2],
    [16, 3],
  ])('keep even rests and the hard constraints at %i/%i', async (playerCount, courtCount) => {
    const fixedPairs = createFixedPairs(courtCount);
    const rounds = await generateSchedule(createRequest([playerCount, courtCount, 8], { fixedPairs }));
    expect(measureRestSpread(rounds, listIndexes(playerCount))).toBe(1);
    expect(findRelaxations(rounds, fixedPairs).flat(2)).toEqual([]);
  });

  test('rest together when one member sits out', async () => {
    const fixedPairs = createFixedPairs(1);
    const before = await generateSchedule(createRequest([10, 2, 4], { fixedPairs }));
    const change = { roundIndex: 2, courtCount: 2, activePlayers: listIndexes(10), sittingOutPlayers: [0] };
    expect((await replanRounds(before, change, { fixedPairs }))[2].resting).toEqual([0, 1]);
  });

  test('split for one round when a member sits out and nobody else can rest', async () => {
    const fixedPairs = createFixedPairs(1);
    const before = await generateSchedule(createRequest([9, 2, 4], { fixedPairs }));
    const change = { roundIndex: 2, courtCount: 2, activePlayers: listIndexes(9), sittingOutPlayers: [0] };
    const rounds = await replanRounds(before, change, { fixedPairs });
    expect(rounds[2].resting).toEqual([0]);
    expectPairsTogether(rounds.slice(3), fixedPairs);
  });

  test.each([1, 5])('of %i let a member whose partner left play as often as anyone', async (pairCount) => {
    const fixedPairs = createFixedPairs(pairCount);
    const before = await generateSchedule(createRequest([10, 2, 9], { fixedPairs }));
    const change = { roundIndex: 0, courtCount: 2, activePlayers: listIndexes(10).slice(1) };
    expect(countRests(await replanRounds(before, change, { fixedPairs }), 1)).toBe(1);
  });

  test('win over start1234 when a departure makes the two conflict', async () => {
    const fixedPairs: Team[] = [[2, 3]];
    const before = await generateSchedule(createRequest([7, 1, 3], { fixedPairs, start1234: true }));
    const change = { roundIndex: 0, courtCount: 1, activePlayers: listIndexes(7).slice(1) };
    expectPairsTogether(await replanRounds(before, change, { fixedPairs, start1234: true }), fixedPairs);
  });
});

describe('keep apart', () => {
  test('two players never partner, and the rules hold', async () => {
    await fc.assert(
      fc.asyncProperty(sizeArbitrary, seedArbitrary, async (size, seed) => {
        fc.pre(size.playerCount > 5);
        const rounds = await generateSchedule({
          ...createPlainRequest(size, 4, seed),
          separatedPairs: [[0, 1]],
        });
        expect(includesTeam(listTeams(rounds), [0, 1])).toBe(false);
        expect(findBrokenRules(rounds, size)).toEqual([]);
      }),
      getSeededRuns(30),
    );
  });

  test('outweighs a repeated match', async () => {
    const rounds = await generateSchedule(createRequest([4, 1, 6], { separatedPairs: [[0, 1]] }));
    expect(includesTeam(listTeams(rounds), [0, 1])).toBe(false);
  });

  test('still gives full rounds when a player has no partner left', async () => {
    const separatedPairs = [1, 2, 3].map((player): Team => [0, player]);
    const rounds = await generateSchedule(createRequest([4, 1, 3], { separatedPairs }));
    expect(findBrokenRules(rounds, { playerCount: 4, courtCount: 1, mixGroups: false })).toEqual([]);
  });
});

describe('mixed doubles', () => {
  test.each(listIndexes(5))(
    '6 women and 6 men get only new mixed teams for 6 rounds (seed %i)',
    async (seed) => {
      const genders = createGenders(6, 6);
      const rounds = await generateSchedule(createRequest([12, 3, 6], { genders, seed }));
      expect(countSameGenderTeams(rounds, genders)).toBe(0);
      expect(countRepeatedTeams(rounds)).toBe(0);
    },
  );

  test.each([
    [6, 1],
    [10, 2],
    [16, 2],
    [18, 3],
  ])('equal numbers at %i/%i rest so that every team is mixed', async (playerCount, courtCount) => {
    const genders = createGenders(playerCount / 2, playerCount / 2);
    const rounds = await generateSchedule(createRequest([playerCount, courtCount, 8], { genders }));
    expect(countSameGenderTeams(rounds, genders)).toBe(0);
  });

  test('1 woman among 8 men plays as often as anyone', async () => {
    const rounds = await generateSchedule(createRequest([9, 1, 16], { genders: createGenders(1, 8) }));
    expect(measureRestSpread(rounds, listIndexes(9))).toBe(1);
  });

  test('players without a gender leave the mixed team to those with one', async () => {
    const rounds = await generateSchedule(
      createRequest([4, 1, 1], { genders: ['female', null, 'male', null] }),
    );
    expect(includesTeam(listTeams(rounds), [0, 2])).toBe(true);
  });
});

describe.each([
  [12, 3, 6],
  [16, 3, 10],
] as const)('level balancing at %i/%i/%i', (...size) => {
  const levels = createLevels(size[0]);

  test('at least halves the mean level gap', async () => {
    const plainGap = measureLevelGap(await generateSchedule(createRequest(size)), levels);
    const balancedGap = measureLevelGap(await generateSchedule(createRequest(size, { levels })), levels);
    expect(balancedGap).toBeLessThanOrEqual(plainGap / 2);
  });

  test('still varies the partners', async () => {
    expect(countRepeatedTeams(await generateSchedule(createRequest(size, { levels })))).toBeLessThanOrEqual(
      1,
    );
  });
});

test('all options combine with start1234 and a late arrival', async () => {
  const genders = listIndexes(14).map((player) => (player % 2 === 0 ? 'female' : 'male'));
  const fixedPairs = createFixedPairs(1);
  const separatedPairs: Team[] = [[2, 5]];
  const options = {
    playerCount: 14,
    fixedPairs,
    separatedPairs,
    genders,
    levels: createLevels(14),
    start1234: true,
  };
  const before = await generateSchedule(createRequest([12, 3, 10], options));
  const rounds = await replanRounds(
    before,
    { roundIndex: 3, courtCount: 3, activePlayers: listIndexes(14) },
    options,
  );

  expect(rounds[0].matches[0].flat()).toEqual([0, 1, 2, 3]);
  expectPairsTogether(rounds, fixedPairs);
  expect(includesTeam(listTeams(rounds), [2, 5])).toBe(false);
  expect(countSameGenderTeams(rounds, genders)).toBe(0);
  expect(measureRestSpread(rounds, listIndexes(12))).toBe(1);
});
