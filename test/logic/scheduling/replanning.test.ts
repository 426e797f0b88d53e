import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listIndexes } from '@/lib/scheduling/arrays';
import { findRelaxations } from '@/lib/scheduling/findRelaxations';
import { generateSchedule } from '@/lib/scheduling/generateSchedule';
import { findNearestCourtCount } from '@/lib/scheduling/sizes';
import type { PlannedRound } from '@/lib/scheduling/types';
import { countRests, listConsecutiveResters, measureRestSpread } from '@/scripts/tables/findBrokenRules';
import { getPlayersKey } from '@/scripts/tables/measureQuality';
import { listRoundPlayers } from '@/scripts/tables/relabelPlayers';
import {
  createRequest,
  createRound,
  getSeededRuns,
  replanRounds,
  seedArbitrary,
  type Change,
} from './helpers';

test.each(listIndexes(5))(
  'a late player plays at once and stays within one rest of everyone (seed %i)',
  async (seed) => {
    const before = await generateSchedule(createRequest([9, 2, 10], { seed }));
    const rounds = await replanRounds(
      before,
      { roundIndex: 3, courtCount: 2, activePlayers: listIndexes(10) },
      { seed },
    );
    expect(rounds[3].resting).not.toContain(9);
    for (const player of listIndexes(9)) {
      expect(measureRestSpread(rounds.slice(3), [9, player])).toBeLessThanOrEqual(1);
    }
  },
);

test('rounds that were played stay unchanged when a court closes', async () => {
  const before = await generateSchedule(createRequest([13, 3, 10]));
  const rounds = await replanRounds(before, { roundIndex: 4, courtCount: 2, activePlayers: listIndexes(11) });
  expect(rounds.slice(0, 4)).toEqual(before.slice(0, 4));
  expect(rounds.map(({ matches }) => matches.length)).toEqual([3, 3, 3, 3, 2, 2, 2, 2, 2, 2]);
});

test('a planned absence and return are both kept', async () => {
  const request = createRequest([6, 1, 10]);
  const isAway = (roundIndex: number) => roundIndex >= 2 && roundIndex <= 4;
  const rounds = await generateSchedule({
    ...request,
    rounds: request.rounds.map((round, index) =>
      isAway(index) ? { ...round, activePlayers: listIndexes(5) } : round,
    ),
  });
  expect(rounds.map((round) => !listRoundPlayers(round).includes(5))).toEqual(listIndexes(10).map(isAway));
  expect(rounds[5].resting).not.toContain(5);
});

test("a sit-out counts as that player's rest", async () => {
  const before = await generateSchedule(createRequest([9, 2, 9]));
  const player = before[8].resting[0];
  const change = { roundIndex: 2, courtCount: 2, activePlayers: listIndexes(9), sittingOutPlayers: [player] };
  const rounds = await replanRounds(before, change);
  expect(rounds[2].resting).toEqual([player]);
  expect(countRests(rounds, player)).toBe(1);
});

test('a round may have more players than its courts usually take', async () => {
  const before = await generateSchedule(createRequest([12, 3, 1]));
  const change = {
    roundIndex: 0,
    courtCount: 1,
    activePlayers: listIndexes(12),
    sittingOutPlayers: [0, 1, 2, 3, 4],
  };
  const [round] = await replanRounds(before, change, { start1234: true });
  expect(round).toEqual(createRound([5, 6, 7, 8], [0, 1, 2, 3, 4, 9, 10, 11]));
});

test('uneven rests from hand edits even out without consecutive rests', async () => {
  const edited = [
    createRound([0, 2, 3, 4], [1]),
    createRound([0, 3, 1, 4], [2]),
    createRound([0, 4, 2, 3], [1]),
  ];
  const unplayed = new Array<PlannedRound>(7).fill(edited[0]);
  const rounds = await replanRounds([...edited, ...unplayed], {
    roundIndex: 3,
    courtCount: 1,
    activePlayers: listIndexes(5),
  });
  expect(listIndexes(5).map((player) => countRests(rounds, player))).toEqual([2, 2, 2, 2, 2]);
  expect(listConsecutiveResters(rounds).flat()).toEqual([]);
});

test.each(listIndexes(5))('the rules hold against a later round that has started (seed %i)', async (seed) => {
  const started = createRound([0, 1, 2, 3], [4, 5]);
  const request = createRequest([6, 1, 9], { seed });
  const rounds = await generateSchedule({
    ...request,
    rounds: request.rounds.map((round, index) => (index === 2 ? { kind: 'fixed', ...started } : round)),
  });
  expect(rounds[2]).toEqual(started);
  expect(findRelaxations(rounds, []).flat(2)).toEqual([]);
  expect(listConsecutiveResters(rounds).flat()).toEqual([]);
  expect(measureRestSpread(rounds, listIndexes(6))).toBe(1);
});

test('a request without open rounds comes back unchanged', async () => {
  const round = createRound([3, 1, 2, 0], [4]);
  expect(await generateSchedule(createRequest([5, 1, 1], { rounds: [{ kind: 'fixed', ...round }] }))).toEqual(
    [round],
  );
});

const stepArbitrary = fc.record({
  roundsPlayed: fc.integer({ min: 0, max: 3 }),
  toggledPlayers: fc.uniqueArray(fc.integer({ min: 0, max: 19 }), { maxLength: 3 }),
  preferredCourtCount: fc.integer({ min: 1, max: 3 }),
  hasSitOut: fc.boolean(),
});

test('the rules hold over random sequences of changes', async () => {
  const roundCount = 12;
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 6, max: 20 }),
      fc.array(stepArbitrary, { minLength: 1, maxLength: 3 }),
      seedArbitrary,
      async (playerCount, steps, seed) => {
        const initialCourtCount = findNearestCourtCount(playerCount, steps[0].preferredCourtCount) ?? 1;
        let rounds = await generateSchedule(
          createRequest([playerCount, initialCourtCount, roundCount], { seed }),
        );
        let regularPlayers = listIndexes(playerCount);
        let change: Change = { roundIndex: 0, courtCount: initialCourtCount, activePlayers: regularPlayers };

        for (const { roundsPlayed, toggledPlayers, preferredCourtCount, hasSitOut } of steps) {
          const activePlayers = listIndexes(20).filter(
            (player) => change.activePlayers.includes(player) !== toggledPlayers.includes(player),
          );
          const courtCount = findNearestCourtCount(activePlayers.length, preferredCourtCount);
          if (!courtCount || activePlayers.length < 6) continue;
          const sittingOutPlayers =
            hasSitOut && activePlayers.length > 4 * courtCount ? [activePlayers[0]] : [];
          change = {
            roundIndex: change.roundIndex + roundsPlayed,
            courtCount,
            activePlayers,
            sittingOutPlayers,
          };
          const replanned = await replanRounds(rounds, change, { seed });
          expect(replanned.slice(0, change.roundIndex)).toEqual(rounds.slice(0, change.roundIndex));
          rounds = replanned;
          regularPlayers = regularPlayers.filter(
            (player) => ![...toggledPlayers, ...sittingOutPlayers].includes(player),
          );
          expectRulesAfterChange(rounds, change);
          expect(measureRestSpread(rounds, regularPlayers)).toBeLessThanOrEqual(1);
        }
      },
    ),
    getSeededRuns(40),
  );
});

function expectRulesAfterChange(rounds: readonly PlannedRound[], change: Change): void {
  const { roundIndex, courtCount, activePlayers, sittingOutPlayers = [] } = change;
  for (const round of rounds.slice(roundIndex)) {
    expect(round.matches).toHaveLength(courtCount);
    expect(getPlayersKey(listRoundPlayers(round))).toBe(getPlayersKey(activePlayers));
  }
  expect(findRelaxations(rounds, []).flat(2)).toEqual([]);

  const earlierPlayers = roundIndex === 0 ? activePlayers : listRoundPlayers(rounds[roundIndex - 1]);
  const restingByChoice = rounds[roundIndex].resting.filter(
    (player) => sittingOutPlayers.includes(player) || !earlierPlayers.includes(player),
  );
  if (activePlayers.filter((player) => !earlierPlayers.includes(player)).length <= 4) {
    expect(restingByChoice).toEqual(sittingOutPlayers);
  }

  const isRegrouping = activePlayers.length === 8 && courtCount === 1;
  const maxCount = isRegrouping ? 1 : Math.max(0, activePlayers.length - 8 * courtCount);
  for (const resters of listConsecutiveResters(rounds).slice(roundIndex + 1)) {
    expect(resters.length).toBeLessThanOrEqual(maxCount);
  }
}
