import { describe, expect, test } from 'vitest';
import { translators } from '@/lib/i18n/translators';
import { getSessionStatus } from '@/lib/session/getSessionStatus';
import { getLockScreenContent } from '@/lib/surfaces/getLockScreenContent';
import { getWidgetContent } from '@/lib/surfaces/getWidgetContent';
import { listTimerAlerts } from '@/lib/surfaces/listTimerAlerts';
import { createSurfaceInput, START_TIME } from '@/test/support/createSurfaceInput';
import { iosWidgetTheme } from '@/widgets/ios/iosWidgetTheme';

describe('getSessionStatus', () => {
  test('reports each court and the resters of this round and the next', () => {
    const { schedule } = createSurfaceInput([
      [START_TIME, 'done', 'waiting'],
      ['waiting', 'waiting', 'waiting'],
    ]);
    expect(getSessionStatus(schedule)).toMatchObject({
      roundIndex: 0,
      courts: [{ state: 'playing', startedAt: START_TIME }, { state: 'done' }, { state: 'waiting' }],
      restingLabels: ['13', '14'],
      nextRestingLabels: ['15', '16'],
    });
  });

  test('shows the running match of a court that is a round ahead', () => {
    const { schedule } = createSurfaceInput([
      [START_TIME, 'done'],
      ['waiting', START_TIME],
    ]);
    expect(getSessionStatus(schedule).courts[1]).toMatchObject({ roundIndex: 1, state: 'playing' });
  });
});

describe('listTimerAlerts', () => {
  test('groups the courts that share a deadline', () => {
    const alerts = listTimerAlerts(createSurfaceInput([[START_TIME, START_TIME + 5000, START_TIME]]));
    expect(alerts).toMatchObject([
      { deadline: START_TIME + 600_000, title: "Time's up: Court 1, Court 3" },
      { deadline: START_TIME + 605_000, title: "Time's up: Court 2" },
    ]);
  });

  test('returns no alert when the timer is off', () => {
    expect(listTimerAlerts(createSurfaceInput([[START_TIME]], { timerMinutes: 0 }))).toEqual([]);
  });
});

describe('getWidgetContent', () => {
  test('leads to Home when there is no schedule', () => {
    const content = getWidgetContent({ ...createSurfaceInput([['waiting']]), schedule: null });
    expect(content).toMatchObject({ title: 'No schedule yet', url: 'changeover:///' });
  });

  test('counts the matches of a finished schedule', () => {
    const content = getWidgetContent(createSurfaceInput([['done', 'done']]));
    expect(content).toMatchObject({ title: 'All played', message: '2 matches. Tap to look back.' });
  });

  test('announces the last round in place of the next resters', () => {
    const content = getWidgetContent(createSurfaceInput([['done'], ['waiting']]));
    expect(content).toMatchObject({ footerTitle: 'Last round', footerText: '' });
  });

  test('says so when nobody rests next', () => {
    const input = createSurfaceInput([['waiting'], ['waiting']]);
    input.schedule.rounds[1].resting = [];
    expect(getWidgetContent(input)).toMatchObject({ footerTitle: 'Everyone plays next' });
  });

  test('follows the language and the clock format', () => {
    const input = {
      ...createSurfaceInput([[START_TIME]]),
      translator: translators.ja,
      uses24HourClock: false,
    };
    expect(getWidgetContent(input)).toMatchObject({
      title: 'ラウンド1',
      courts: [{ stateText: '午後2:05から試合中' }],
    });
  });

  test('shortens long names and keeps them distinct', () => {
    const input = createSurfaceInput([['waiting']]);
    input.schedule.players[0].label = 'Anna Schneider';
    input.schedule.players[1].label = 'Anna Whitfield';
    expect(getWidgetContent(input)).toMatchObject({ courts: [{ teamA: 'Anna S.·Anna W.' }] });
  });

  test('does not depend on levels', () => {
    const input = createSurfaceInput([[START_TIME], ['waiting']]);
    const players = input.schedule.players.map((player) => ({ ...player, level: 4 }));
    expect(getWidgetContent({ ...input, schedule: { ...input.schedule, players } })).toEqual(
      getWidgetContent(input),
    );
  });
});

describe('getLockScreenContent', () => {
  test('is null between rounds', () => {
    expect(getLockScreenContent(createSurfaceInput([['done'], ['waiting']]))).toBeNull();
  });

  test('fits the 4 KB of a Live Activity with twenty 20-character Japanese names', () => {
    const input = createSurfaceInput([
      [START_TIME, START_TIME, START_TIME],
      ['waiting', 'waiting', 'waiting'],
    ]);
    input.schedule.players.forEach((player) => (player.label = '長'.repeat(20)));
    input.schedule.rounds[1].resting = input.schedule.players.slice(12).map((player) => player.key);
    const props = {
      content: getLockScreenContent({ ...input, translator: translators.ja }),
      theme: iosWidgetTheme,
    };
    // expo-widgets embeds the props as a JSON string in the activity's JSON state.
    expect(Buffer.byteLength(JSON.stringify(JSON.stringify(props)))).toBeLessThan(4096);
  });
});
