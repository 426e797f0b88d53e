import { expect, test } from 'vitest';
import { createSampleSchedule } from '@/dev/sampleData';
import { findMatch, listRunningMatches } from '@/lib/session/matches';
import { endMatches, findBlockingMatches, setScore, startMatches } from '@/lib/session/matchTransitions';
import { getCurrentRoundIndex, listCourtMatches, listNextPendingMatches } from '@/lib/session/progress';

const FIRST = { roundIndex: 0, courtIndex: 0 };
const SECOND_COURT = { roundIndex: 0, courtIndex: 1 };
const NEXT_ON_FIRST_COURT = { roundIndex: 1, courtIndex: 0 };
const schedule = await createSampleSchedule({ playerCount: 8 });
const running = startMatches(schedule, [FIRST], 1000);

test('startMatches records the start time', () => {
  expect(findMatch(running, FIRST)).toMatchObject({ state: 'running', startedAt: 1000 });
});

test('startMatches ignores a running match', () => {
  expect(startMatches(running, [FIRST], 2000)).toBe(running);
});

test('startMatches keeps the identity of the other rounds', () => {
  expect(running.rounds[1]).toBe(schedule.rounds[1]);
});

test('startMatches ends the match that holds the court', () => {
  expect(findMatch(startMatches(running, [NEXT_ON_FIRST_COURT], 5000), FIRST)).toMatchObject({
    state: 'done',
    endedAt: 5000,
  });
});

test('a running match on another court blocks a match that needs one of its players', () => {
  const secondCourtRunning = startMatches(schedule, [SECOND_COURT], 0);
  const [player] = schedule.rounds[0].matches[1].teamA;
  const roundIndex = schedule.rounds.findIndex(({ matches }) => matches[0].teamA.includes(player));
  expect(findBlockingMatches(secondCourtRunning, [{ roundIndex, courtIndex: 0 }])).toMatchObject([
    SECOND_COURT,
  ]);
});

test('matches of one round do not block each other', () => {
  expect(listRunningMatches(startMatches(running, [SECOND_COURT], 2000))).toHaveLength(2);
});

test('endMatches ignores a pending match', () => {
  expect(endMatches(schedule, [FIRST], 1000)).toBe(schedule);
});

test('endMatches never ends a match before its start when the clock was set back', () => {
  expect(findMatch(endMatches(running, [FIRST], 10), FIRST)).toMatchObject({ endedAt: 1000 });
});

test('setScore ignores a match that has not ended', () => {
  expect(setScore(running, FIRST, { teamA: 6, teamB: 2 })).toBe(running);
});

test('Start all takes only the pending matches of the earliest round that has one', () => {
  expect(listNextPendingMatches(running)).toEqual([SECOND_COURT]);
});

test('the current round is the running one, even when an earlier match was skipped', () => {
  expect(getCurrentRoundIndex(startMatches(running, [NEXT_ON_FIRST_COURT], 2000))).toBe(1);
});

test('listCourtMatches has one match per court, in court order', () => {
  expect(listCourtMatches(running)).toMatchObject([FIRST, SECOND_COURT]);
});
