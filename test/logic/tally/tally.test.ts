import { describe, expect, test } from 'vitest';
import { getHeatMapLayout } from '@/components/tally/getHeatMapLayout';
import { LONG_NAMES } from '@/dev/sampleNames';
import { formatAbsences } from '@/lib/format/formatAbsences';
import { translators } from '@/lib/i18n/translators';
import { countMeetings } from '@/lib/session/countMeetings';
import { countPlayingMinutes } from '@/lib/session/countPlayingMinutes';
import { getStandings } from '@/lib/session/getStandings';
import { getLongestRestRun, getTally } from '@/lib/session/getTally';
import { buildSchedule } from '@/test/support/buildSchedule';

describe('getTally', () => {
  test('counts started and planned games and rests', () => {
    const [tally] = getTally(
      buildSchedule(['AB-CD done | E', 'BC-DE running | A', 'AC-BE | D', 'BD-CE | A']),
    );
    expect(tally).toMatchObject({ games: { started: 1, planned: 2 }, rests: { started: 1, planned: 2 } });
  });

  test('does not count a pending match of a started round as started', () => {
    const [tally] = getTally(buildSchedule(['AB-CD, EF-GH running']));
    expect(tally.games).toEqual({ started: 0, planned: 1 });
  });

  test('does not count an absence as a rest', () => {
    const lateTally = getTally(buildSchedule(['AB-CD', 'AC-BD', 'AE-BC | D']))[4];
    expect(lateTally).toMatchObject({ games: { planned: 1 }, rests: { planned: 0 } });
  });

  test('omits a player who is present in no round', () => {
    const tallies = getTally(buildSchedule(['AB-CD'], {}, { Z: { hasLeft: true } }));
    expect(tallies.map(({ player }) => player.key)).toEqual(['A', 'B', 'C', 'D']);
  });
});

test.each([
  [0, ['AB-CD']],
  [1, ['AB-CD | E', 'AC-BD', 'AD-BC | E']],
  [2, ['AB-CD | E', 'AC-BD | E', 'AD-BE | C']],
])('getLongestRestRun returns %i for %j', (expected, rounds) => {
  expect(getLongestRestRun(getTally(buildSchedule(rounds)))).toBe(expected);
});

describe('formatAbsences', () => {
  const present = 'AB-CD | E';
  const absent = 'AB-CD';

  test.each([
    ['', [present, present]],
    ['Joined in round 3', [absent, absent, present]],
    ['Left after round 1', [present, absent, absent]],
    ['Away for round 2', [present, absent, present]],
    ['Away for rounds 2–3', [present, absent, absent, present]],
    ['Joined in round 2 · Left after round 2', [absent, present, absent]],
  ])('returns "%s"', (expected, rounds) => {
    expect(formatAbsences(getTally(buildSchedule(rounds))[4], translators.en)).toBe(expected);
  });

  test('marks a player who left during the last round', () => {
    const tally = getTally(buildSchedule([present], {}, { E: { hasLeft: true } }))[4];
    expect(formatAbsences(tally, translators.en)).toBe('Left');
  });
});

test('countMeetings counts partners and opponents', () => {
  const { players, rounds } = buildSchedule(['AB-CD | E', 'AB-CE | D']);
  const { partners, opponents } = countMeetings(players, rounds);
  expect(partners[1]).toEqual([2, 0, 0, 0, 0]);
  expect(opponents[2]).toEqual([2, 2, 0, 0, 0]);
});

test('countPlayingMinutes counts parallel matches once and omits breaks', () => {
  expect(countPlayingMinutes(buildSchedule(['AB-CD done, EF-GH done', 'AC-BD done, EG-FH done']))).toBe(20);
});

describe('getStandings', () => {
  function getRanks(rounds: string[]) {
    const standings = getStandings(buildSchedule(rounds, { keepScores: true }));
    return Object.fromEntries(standings.map(({ player, rank }) => [player.key, rank]));
  }

  test('counts wins, draws, losses and the point difference', () => {
    const standings = getStandings(
      buildSchedule(['AB-CD 6:1', 'AC-BD 0:0', 'BC-AD 6:4'], { keepScores: true }),
    );
    expect(standings.find(({ player }) => player.key === 'A')).toMatchObject({
      winCount: 1,
      drawCount: 1,
      lossCount: 1,
      pointDifference: 3,
      winRate: 0.5,
    });
  });

  test('ranks per game, so that a rest costs nothing', () => {
    expect(getRanks(['AB-CD 6:3 | E', 'AE-CD 6:3 | B'])).toMatchObject({ A: 1, B: 1, E: 1 });
  });

  test('ranks by win rate before point difference', () => {
    expect(getRanks(['AB-CD 6:5 | E', 'CE-BD 21:0 | A'])).toMatchObject({ E: 1, A: 2, C: 3 });
  });

  test('skips the ranks that a tie fills', () => {
    expect(getRanks(['AB-CD 6:3'])).toEqual({ A: 1, B: 1, C: 3, D: 3 });
  });

  test('omits players whose only match has no score', () => {
    expect(Object.keys(getRanks(['AB-CD 6:3, EF-GH done']))).toEqual(['A', 'B', 'C', 'D']);
  });
});

describe('getHeatMapLayout', () => {
  const labels = [...LONG_NAMES, ...LONG_NAMES.map((name) => `2 ${name}`)];

  test.each([
    [4, 1],
    [20, 1],
    [20, 2],
    [40, 1],
  ])('fits %i players at font scale %i into 318 pt with readable cells', (playerCount, fontScale) => {
    const { cellSize, rowLabelWidth, columnGroups } = getHeatMapLayout(
      labels.slice(0, playerCount),
      318,
      fontScale,
    );
    expect(columnGroups.flat()).toEqual([...Array(playerCount).keys()]);
    expect(cellSize).toBeGreaterThanOrEqual(18);
    expect(Math.round(rowLabelWidth + cellSize * columnGroups[0].length)).toBeLessThanOrEqual(318);
  });
});
