import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSampleSchedule } from '@/dev/sampleData';
import { listValidCourtCounts } from '@/lib/scheduling/sizes';
import { applyChange } from '@/lib/session/applyChange';
import { checkChange } from '@/lib/session/checkChange';
import { getRelaxations } from '@/lib/session/getRelaxations';
import { findPlayerMatch, listMatches, listMatchPlayers } from '@/lib/session/matches';
import { startMatches } from '@/lib/session/matchTransitions';
import { createNumberedPlayer, listActivePlayers } from '@/lib/session/players';
import { findFirstUnstartedRound, isRoundStarted, listNextPendingMatches } from '@/lib/session/progress';
import type { SessionChange } from '@/lib/session/SessionChange';
import type { Schedule } from '@/lib/session/types';
import { scheduleSchema } from '@/store/scheduleSchema';

type Step = { before: Schedule; change: SessionChange; after: Schedule };

const CHANGE_KINDS = [
  'addPlayer',
  'removePlayer',
  'sitOut',
  'cancelSitOut',
  'setCourtCount',
  'addRound',
  'removeRound',
] as const;

const sessionArbitrary = fc.record({
  playerCount: fc.integer({ min: 4, max: 20 }),
  actions: fc.array(
    fc.record({ kind: fc.constantFrom(...CHANGE_KINDS), choice: fc.nat(1000), startCount: fc.nat(3) }),
    { minLength: 6, maxLength: 12 },
  ),
});

function createChange(schedule: Schedule, kind: SessionChange['kind'], choice: number): SessionChange {
  const activePlayers = listActivePlayers(schedule);
  const { key } = activePlayers[choice % activePlayers.length];
  const arrivals = [
    ...schedule.players.filter((player) => player.hasLeft),
    createNumberedPlayer(schedule.players.length + 1),
  ];
  return { kind, key, player: arrivals[choice % arrivals.length], courtCount: (choice % 3) + 1 };
}

/** Plays seeded random sessions, and returns every change that was accepted. */
async function collectSteps() {
  const steps: Step[] = [];
  for (const { playerCount, actions } of fc.sample(sessionArbitrary, { seed: 2027, numRuns: 60 })) {
    const [courtCount] = listValidCourtCounts(playerCount).slice(-1);
    let schedule = await createSampleSchedule({ mode: 'number', playerCount, courtCount });
    for (const { kind, choice, startCount } of actions) {
      const before = startMatches(schedule, listNextPendingMatches(schedule).slice(0, startCount), 0);
      const change = createChange(before, kind, choice);
      if (checkChange(before, change).kind === 'refused') continue;
      schedule = await applyChange(before, change, { seed: choice });
      steps.push({ before, change, after: schedule });
    }
  }
  return steps;
}

const steps = await collectSteps();

test('the random sessions cover every kind of change', () => {
  expect(new Set(steps.map(({ change }) => change.kind))).toEqual(new Set(CHANGE_KINDS));
});

test('no change alters a started or finished match', () => {
  const listStarted = (schedule: Schedule) =>
    listMatches(schedule).filter((match) => match.state !== 'pending');
  for (const { before, after } of steps) expect(listStarted(after)).toEqual(listStarted(before));
});

test('every unstarted round has each active player exactly once', () => {
  for (const { after } of steps) {
    const expectedKeys = listActivePlayers(after)
      .map(({ key }) => key)
      .sort();
    for (const round of after.rounds.filter((item) => !isRoundStarted(item))) {
      expect([...round.matches.flatMap(listMatchPlayers), ...round.resting].sort()).toEqual(expectedKeys);
    }
  }
});

test('no pending match has a player who left', () => {
  for (const { after } of steps) {
    const pendingKeys = listMatches(after)
      .filter((match) => match.state === 'pending')
      .flatMap(listMatchPlayers);
    expect(after.players.filter(({ key, hasLeft }) => hasLeft && pendingKeys.includes(key))).toEqual([]);
  }
});

test('an arrival plays the next round', () => {
  for (const { change, after } of steps) {
    const roundIndex = findFirstUnstartedRound(after);
    // Someone who left and returned between two rounds has missed none, and keeps the turn to rest.
    const isArrival = change.kind === 'addPlayer' && !change.player.hasLeft;
    if (isArrival && roundIndex)
      expect(findPlayerMatch(after.rounds[roundIndex], change.player.key)).toBeDefined();
  }
});

test('a player who sits out rests', () => {
  for (const round of steps.flatMap(({ after }) => after.rounds)) {
    expect(round.resting).toEqual(expect.arrayContaining(round.sittingOut));
  }
});

test('replanned rounds of 7 or more players meet the hard constraints across the boundary', () => {
  for (const { after } of steps.filter((step) => listActivePlayers(step.after).length >= 7)) {
    const relaxations = getRelaxations(after).filter((_, index) => !isRoundStarted(after.rounds[index]));
    expect(relaxations.flat(2)).toEqual([]);
  }
});

test('every result is stored and read back unchanged', () => {
  for (const { after } of steps)
    expect(scheduleSchema.parse(JSON.parse(JSON.stringify(after)))).toEqual(after);
});
