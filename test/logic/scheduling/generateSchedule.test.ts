import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { listIndexes } from '@/lib/scheduling/arrays';
import { generateSchedule } from '@/lib/scheduling/generateSchedule';
import type { ScheduleRequest } from '@/lib/scheduling/types';
import { createPlainRequest } from '@/scripts/tables/createPlainRequest';
import { findBrokenRules } from '@/scripts/tables/findBrokenRules';
import { listRoundPlayers } from '@/scripts/tables/relabelPlayers';
import {
  createRequest,
  createRound,
  getSeededRuns,
  roundCountArbitrary,
  seedArbitrary,
  sizeArbitrary,
} from './helpers';

const SEARCHED: Partial<ScheduleRequest> = { separatedPairs: [[0, 4]] };
const SOURCES = [
  { source: 'a table', options: {} },
  { source: 'the search', options: SEARCHED },
];

afterEach(() => {
  vi.restoreAllMocks();
});

test('a plain request meets every rule', async () => {
  await fc.assert(
    fc.asyncProperty(
      sizeArbitrary,
      roundCountArbitrary,
      seedArbitrary,
      fc.boolean(),
      async (size, roundCount, seed, start1234) => {
        const rounds = await generateSchedule({ ...createPlainRequest(size, roundCount, seed), start1234 });
        expect(rounds).toHaveLength(roundCount);
        expect(findBrokenRules(rounds, size)).toEqual([]);
      },
    ),
    getSeededRuns(300),
  );
});

describe.each(SOURCES)('a schedule from $source', ({ options }) => {
  test('is the same for the same seed', async () => {
    const request = createRequest([10, 2, 6], options);
    expect(await generateSchedule(request)).toEqual(await generateSchedule(request));
  });

  test('rests other players for another seed', async () => {
    const listRests = async (seed: number) =>
      (await generateSchedule(createRequest([10, 2, 6], { ...options, seed }))).map(({ resting }) => resting);
    expect(await listRests(1)).not.toEqual(await listRests(2));
  });

  test('opens with the first four active players when start1234 is on', async () => {
    const activePlayers = [9, 2, 7, 0, 1, 3, 4, 5, 8];
    const round = { kind: 'open', courtCount: 2, activePlayers, sittingOutPlayers: [] } as const;
    const request = createRequest([10, 2, 2], { ...options, rounds: [round, round], start1234: true });
    const [firstRound] = await generateSchedule(request);
    expect(firstRound.matches[0].flat()).toEqual([9, 2, 7, 0]);
    expect(listRoundPlayers(firstRound).sort()).toEqual([...activePlayers].sort());
  });

  test('rests every list position first equally often', async () => {
    const firstRestCounts = [0, 0, 0, 0, 0];
    for (const seed of listIndexes(300)) {
      const [firstRound] = await generateSchedule(createRequest([5, 1, 1], { ...options, seed }));
      firstRestCounts[firstRound.resting[0]] += 1;
    }
    expect(Math.min(...firstRestCounts)).toBeGreaterThan(40);
  });

  test('spreads the courts and sides over the players', async () => {
    const rounds = await generateSchedule(createRequest([12, 3, 18], options));
    for (const player of listIndexes(12)) {
      const slots = rounds.map((round) => listRoundPlayers(round).indexOf(player));
      const courtCounts = [0, 1, 2].map(
        (court) => slots.filter((slot) => Math.floor(slot / 4) === court).length,
      );
      expect(Math.min(...courtCounts)).toBeGreaterThanOrEqual(4);
      expect(Math.abs(slots.filter((slot) => slot % 4 < 2).length - 9)).toBeLessThanOrEqual(2);
    }
  });
});

test('start1234 with 4 players still varies the later rounds', async () => {
  const partners = new Set<number | undefined>();
  for (const seed of listIndexes(20)) {
    const [, { matches }] = await generateSchedule(createRequest([4, 1, 3], { seed, start1234: true }));
    partners.add(matches[0].find((team) => team.includes(0))?.find((player) => player !== 0));
  }
  expect(partners).toEqual(new Set([2, 3]));
});

describe('time slices', () => {
  function advanceClockPerCall(stepMs: number): void {
    let nowMs = 0;
    vi.spyOn(performance, 'now').mockImplementation(() => (nowMs += stepMs));
  }

  test('do not affect the result', async () => {
    const request = createRequest([10, 2, 4], SEARCHED);
    advanceClockPerCall(0);
    const unsliced = await generateSchedule(request);
    advanceClockPerCall(5);
    expect(await generateSchedule(request)).toEqual(unsliced);
  });

  test('report a rising progress below 1', async () => {
    const fractions: number[] = [];
    advanceClockPerCall(1);
    await generateSchedule(createRequest([10, 2, 6], SEARCHED), (fraction) => fractions.push(fraction));
    expect(fractions).toEqual([...fractions].sort());
    expect(fractions.at(-1)).toBeGreaterThan(0.5);
    expect(fractions.at(-1)).toBeLessThan(1);
  });

  test('let a timer fire during the search', async () => {
    const onTimeout = vi.fn();
    advanceClockPerCall(1);
    setTimeout(onTimeout, 0);
    await generateSchedule(createRequest([10, 2, 4], SEARCHED));
    expect(onTimeout).toHaveBeenCalled();
  });
});

describe('an invalid request', () => {
  const round = {
    kind: 'open',
    courtCount: 1,
    activePlayers: [0, 1, 2, 3, 4],
    sittingOutPlayers: [],
  } as const;

  test.each<[string, Partial<ScheduleRequest>]>([
    ['playerCount 41', { playerCount: 41 }],
    ['rounds.length 0', { rounds: [] }],
    ['rounds.length 31', { rounds: new Array(31).fill(round) }],
    ['seed -1', { seed: -1 }],
    ['seed NaN', { seed: NaN }],
    ['rounds[0].courtCount 2', { rounds: [{ ...round, courtCount: 2 }] }],
    ['rounds[0].courtCount 1', { rounds: [{ ...round, sittingOutPlayers: [0, 1] }] }],
    ['rounds[0].sittingOutPlayers [5]', { rounds: [{ ...round, sittingOutPlayers: [5] }] }],
    ['rounds[0].activePlayers player 6', { rounds: [{ ...round, activePlayers: [0, 1, 2, 6] }] }],
    ['rounds[0] [0,1,2,3,3]', { rounds: [{ kind: 'fixed', ...createRound([0, 1, 2, 3], [3]) }] }],
    ['fixedPairs[0] [1,1]', { fixedPairs: [[1, 1]] }],
    ['fixedAndSeparated for players [0,1]', { fixedPairs: [[0, 1]], separatedPairs: [[1, 0]] }],
    ['genders.length 1', { genders: ['female'] }],
    ['levels[5] 6', { levels: [1, 2, 3, 4, null, 6] }],
  ])('is rejected with "%s"', async (message, overrides) => {
    const result = generateSchedule(createRequest([6, 1, 2], overrides));
    await expect(result).rejects.toThrow(RangeError);
    await expect(result).rejects.toThrow(message);
  });
});
