import { describe, expect, test } from 'vitest';
import { createSampleSchedule } from '@/dev/sampleData';
import { checkChange } from '@/lib/session/checkChange';
import { getRelaxations } from '@/lib/session/getRelaxations';
import { getSessionStatus } from '@/lib/session/getSessionStatus';
import { findPlayerMatch, listMatches, listMatchPlayers } from '@/lib/session/matches';
import { createNumberedPlayer } from '@/lib/session/players';
import { regenerateSchedule } from '@/lib/session/regenerateSchedule';
import type { SessionChange } from '@/lib/session/SessionChange';
import { listSwappablePlayers, swapPlayers } from '@/lib/session/swapPlayers';
import type { PairLists, Schedule } from '@/lib/session/types';
import { applyChanges, CONTEXT, countRests, isPresent, playRounds } from './sessionHelpers';

const createSchedule: typeof createSampleSchedule = (options) =>
  createSampleSchedule({ mode: 'number', ...options });
const addPlayer = (playerNumber: number): SessionChange => ({
  kind: 'addPlayer',
  player: createNumberedPlayer(playerNumber),
});
const removePlayer = (key: string): SessionChange => ({ kind: 'removePlayer', key });
const sitOut = (key: string): SessionChange => ({ kind: 'sitOut', key });

describe('a tenth player arrives before round 4 of 10', async () => {
  const { rounds, players } = await applyChanges(
    await createSchedule({ playerCount: 9, doneRoundCount: 3 }),
    addPlayer(10),
  );

  test('and plays round 4', () => {
    expect(findPlayerMatch(rounds[3], '#10')).toBeDefined();
  });

  test('and rests at most once more than anyone else', () => {
    const fewestRests = Math.min(...players.map(({ key }) => countRests(rounds.slice(3), key)));
    expect(countRests(rounds.slice(3), '#10')).toBeLessThanOrEqual(fewestRests + 1);
  });
});

describe('two of 13 players leave before round 5', async () => {
  const before = await createSchedule({ playerCount: 13, courtCount: 3, doneRoundCount: 4 });
  const afterFirst = await applyChanges(before, removePlayer('#1'));
  const afterSecond = await applyChanges(afterFirst, removePlayer('#2'));

  test('and 2 courts are offered', () => {
    expect(checkChange(afterFirst, removePlayer('#2'))).toEqual({
      kind: 'changesCourts',
      courtCount: 2,
      playerCount: 11,
    });
  });

  test('and rounds 1–4 stay as they were', () => {
    expect(afterSecond.rounds.slice(0, 4)).toEqual(before.rounds.slice(0, 4));
  });

  test('and the later rounds use 2 courts', () => {
    expect(afterSecond.rounds.slice(4).map((round) => round.matches.length)).toEqual([2, 2, 2, 2, 2, 2]);
  });
});

test('a player who leaves before round 3 and returns before round 6 is absent from rounds 3–5 only', async () => {
  const left = await applyChanges(
    await createSchedule({ playerCount: 6, courtCount: 1, doneRoundCount: 2 }),
    removePlayer('#1'),
  );
  const returned = await applyChanges(playRounds(left, 5), addPlayer(1));
  const { rounds } = await regenerateSchedule(returned, 'remainingRounds', { seed: 99 });
  expect(rounds.flatMap((round, index) => (isPresent(round, '#1') ? [] : [index + 1]))).toEqual([3, 4, 5]);
});

describe('a player leaves a pending match of a started round', () => {
  test('and a rester takes the slot', async () => {
    const before = await createSchedule({ playerCount: 9, runningCourtIndexes: [0] });
    const [key, partner] = before.rounds[0].matches[1].teamA;
    const { rounds } = await applyChanges(before, removePlayer(key));
    expect(rounds[0]).toMatchObject({
      matches: [{}, { teamA: [before.rounds[0].resting[0], partner] }],
      resting: [],
    });
  });

  test('and without a rester the match is cancelled, while the other keeps its court', async () => {
    const before = await createSchedule({ playerCount: 8, runningCourtIndexes: [1] });
    const [key, ...otherKeys] = listMatchPlayers(before.rounds[0].matches[0]);
    const { rounds } = await applyChanges(before, removePlayer(key));
    expect(rounds[0]).toMatchObject({ matches: [{ courtIndex: 1, state: 'running' }], resting: otherKeys });
  });

  test('and a player who has just arrived can take the slot', async () => {
    const before = await createSchedule({ playerCount: 8, runningCourtIndexes: [0] });
    const { rounds } = await applyChanges(
      before,
      addPlayer(9),
      removePlayer(before.rounds[0].matches[1].teamA[0]),
    );
    expect(rounds[0].matches[1].teamA).toContain('#9');
  });
});

describe('a sit-out', () => {
  test('rests the player in the next unstarted round', async () => {
    const before = await createSchedule({ runningCourtIndexes: [0] });
    const [key] = before.rounds[1].matches[0].teamA;
    expect((await applyChanges(before, sitOut(key))).rounds[1].resting).toContain(key);
  });

  test('of a player who rests anyway keeps the planned matches', async () => {
    const before = await createSchedule();
    const { rounds } = await applyChanges(before, sitOut(before.rounds[0].resting[0]));
    expect(rounds.map((round) => round.matches)).toEqual(before.rounds.map((round) => round.matches));
  });

  test('counts as the rest of that player', async () => {
    const before = await createSchedule();
    const { rounds, players } = await applyChanges(before, sitOut(before.rounds[0].matches[0].teamA[0]));
    expect(players.map(({ key }) => countRests(rounds, key))).toEqual(Array(10).fill(2));
  });

  test('drops a court for its own round only when too few players remain', async () => {
    const { rounds } = await applyChanges(
      await createSchedule({ playerCount: 8, roundCount: 3 }),
      sitOut('#1'),
    );
    expect(rounds.map((round) => round.matches.length)).toEqual([1, 2, 2]);
  });

  test.each(['remainingRounds', 'allRounds'] as const)('survives regenerating %s', async (scope) => {
    const before = await applyChanges(await createSchedule({ doneRoundCount: 2 }), sitOut('#3'));
    const { rounds } = await regenerateSchedule(before, scope, { seed: 5 });
    expect(rounds[scope === 'allRounds' ? 0 : 2].sittingOut).toEqual(['#3']);
  });
});

test.each([
  ['tooFewPlayers', { playerCount: 4, courtCount: 1 }, removePlayer('#1')],
  ['tooFewPlayers', { playerCount: 4, courtCount: 1 }, sitOut('#1')],
  ['tooManyPlayers', { playerCount: 20, courtCount: 3 }, addPlayer(21)],
  ['alreadyPresent', {}, addPlayer(1)],
  ['courtsDoNotFit', {}, { kind: 'setCourtCount', courtCount: 3 }],
  ['tooManyRounds', { roundCount: 30 }, { kind: 'addRound' }],
  ['lastRound', { roundCount: 1 }, { kind: 'removeRound' }],
  ['noUnstartedRound', { roundCount: 2, doneRoundCount: 2 }, { kind: 'removeRound' }],
] as const)('checkChange refuses with %s for %j', async (reason, options, change) => {
  expect(checkChange(await createSchedule(options), change)).toEqual({ kind: 'refused', reason });
});

describe('a late arrival with remembered pairs', async () => {
  const schedule = await createSchedule({ playerCount: 9, doneRoundCount: 1, fixedPairs: [['#1', '#2']] });
  const addWithPairs = (pairs: Partial<PairLists>) =>
    applyChanges(schedule, {
      kind: 'addPlayer',
      player: createNumberedPlayer(10),
      rememberedPairs: { fixedPairs: [], separatedPairs: [], ...pairs },
    });
  const listPartners = (result: Schedule) =>
    listMatches(result)
      .flatMap(({ teamA, teamB }) => [teamA, teamB])
      .filter((team) => team.includes('#10'))
      .flatMap((team) => team.filter((key) => key !== '#10'));

  test('joins the fixed partner', async () => {
    expect(new Set(listPartners(await addWithPairs({ fixedPairs: [['#3', '#10']] })))).toEqual(
      new Set(['#3']),
    );
  });

  test('is kept apart', async () => {
    expect(listPartners(await addWithPairs({ separatedPairs: [['#3', '#10']] }))).not.toContain('#3');
  });

  test('does not take a player from another fixed pair', async () => {
    expect((await addWithPairs({ fixedPairs: [['#1', '#10']] })).fixedPairs).toEqual([['#1', '#2']]);
  });
});

test('the status does not list a rester who has left', async () => {
  const before = await createSchedule({ playerCount: 9, runningCourtIndexes: [0, 1] });
  const after = await applyChanges(before, removePlayer(before.rounds[0].resting[0]));
  expect(getSessionStatus(after).restingLabels).toEqual([]);
});

test('adding a round keeps the rounds that were planned', async () => {
  const before = await createSchedule();
  expect((await applyChanges(before, { kind: 'addRound' })).rounds.slice(0, -1)).toEqual(before.rounds);
});

test('starting over never brings back a player who left', async () => {
  const before = await applyChanges(await createSchedule({ doneRoundCount: 2 }), removePlayer('#1'));
  const { rounds } = await regenerateSchedule(before, 'allRounds', CONTEXT);
  expect(rounds.filter((round) => isPresent(round, '#1'))).toEqual([]);
});

test.each([1, 2, 3, 4, 5, 6])(
  'regenerating one round of 4 players with seed %i gives another match',
  async (seed) => {
    const before = await createSchedule({ playerCount: 4, courtCount: 1, roundCount: 1 });
    const [{ teamA, teamB }] = (await regenerateSchedule(before, 'allRounds', { seed })).rounds[0].matches;
    expect([[...teamA].sort(), [...teamB].sort()]).not.toContainEqual(
      [...before.rounds[0].matches[0].teamA].sort(),
    );
  },
);

describe('a swap', async () => {
  const schedule = await createSchedule({ playerCount: 9, runningCourtIndexes: [0] });
  const { matches, resting } = schedule.rounds[0];

  test('puts a rester into a running match and keeps its clock', () => {
    const [injuredKey, partner] = matches[0].teamA;
    expect(swapPlayers(schedule, 0, [injuredKey, resting[0]]).rounds[0]).toMatchObject({
      matches: [{ ...matches[0], teamA: [resting[0], partner] }, matches[1]],
      resting: [injuredKey],
    });
  });

  test('does not count a rest for a replaced player who has left', async () => {
    const [key] = matches[0].teamA;
    const swapped = swapPlayers(await applyChanges(schedule, removePlayer(key)), 0, [key, resting[0]]);
    expect(swapped.rounds[0].resting).toEqual([]);
  });

  test('offers only resters for a player of a running match', () => {
    expect(listSwappablePlayers(schedule, 0, matches[0].teamA[0])).toEqual(resting);
  });

  test('never changes a finished match', () => {
    const finished = playRounds(schedule, 1);
    expect(swapPlayers(finished, 0, [matches[0].teamA[0], resting[0]])).toBe(finished);
  });

  test('that repeats a pair of the previous round gets a warning', async () => {
    const fourPlayers = await createSchedule({ playerCount: 4, courtCount: 1, roundCount: 2 });
    const [key, previousPartner] = fourPlayers.rounds[0].matches[0].teamA;
    const { teamA, teamB } = fourPlayers.rounds[1].matches[0];
    const [partner] = (teamA.includes(key) ? teamA : teamB).filter((item) => item !== key);
    const swapped = swapPlayers(fourPlayers, 1, [partner, previousPartner]);
    expect(getRelaxations(swapped)[1][0].map(({ kind }) => kind)).toContain('previousPartner');
  });
});
