import { describe, expect, test } from 'vitest';
import { createSampleSchedule } from '@/dev/sampleData';
import { createScheduleDocument } from '@/lib/export/createScheduleDocument';
import { formatScheduleSize } from '@/lib/export/formatScheduleSize';
import { formatRoundText, formatScheduleText } from '@/lib/export/formatText';
import { translators } from '@/lib/i18n/translators';
import type { Schedule } from '@/lib/session/types';
import { buildSchedule } from '@/test/support/buildSchedule';

const { en } = translators;

function createHtml(schedule: Schedule) {
  return createScheduleDocument(schedule, en).html;
}

test('formatScheduleSize gives the range of a changing court count', () => {
  expect(formatScheduleSize(buildSchedule(['AB-CD, EF-GH', 'AC-BD | E']), en)).toBe(
    '8 players · 1–2 courts · 2 rounds',
  );
});

test.each([
  ['HTML', createHtml],
  ['text', (schedule: Schedule) => formatScheduleText(schedule, en)],
])('levels and genders do not affect the %s', (_format, exportSchedule) => {
  const rounds = ['AB-CD 6:3'];
  const balanced = buildSchedule(
    rounds,
    { keepScores: true, balanceLevels: true },
    { A: { level: 5, gender: 'female' } },
  );
  expect(exportSchedule(balanced)).toBe(exportSchedule(buildSchedule(rounds, { keepScores: true })));
});

describe('plain text', () => {
  test('has the heading, rounds, scores and standings', () => {
    const schedule = buildSchedule(['AB-CD 6:3 | E', 'AE-BC | D'], { keepScores: true });
    expect(formatScheduleText(schedule, en).split('\n')).toEqual([
      'Doubles schedule',
      'Sunday 3 January 2027',
      '5 players · 1 court · 2 rounds',
      '',
      'Round 1',
      'Court 1: A·B vs C·D (6–3)',
      'Resting: E',
      '',
      'Round 2',
      'Court 1: A·E vs B·C',
      'Resting: D',
      '',
      'Standings (W–D–L, +/−, Win %)',
      '(=1) A: 1–0–0, +3, 100%',
      '(=1) B: 1–0–0, +3, 100%',
      '(=3) C: 0–0–1, −3, 0%',
      '(=3) D: 0–0–1, −3, 0%',
    ]);
  });

  test('explains ⚠ only for a round that has one', () => {
    const schedule = buildSchedule(['AB-CD', 'AB-CD']);
    expect(formatRoundText(schedule, 0, en)).toBe('Round 1\nCourt 1: A·B vs C·D');
    expect(formatRoundText(schedule, 1, en)).toMatch(/^Round 2\nCourt 1: A·B vs C·D ⚠\n\n⚠ Repeats/);
  });

  test('keeps the court number when an earlier court is unused', () => {
    const schedule = buildSchedule(['AB-CD, EF-GH']);
    schedule.rounds[0].matches.shift();
    expect(formatRoundText(schedule, 0, en)).toBe('Round 1\nCourt 2: E·F vs G·H');
  });

  test('keeps names as typed', () => {
    const schedule = buildSchedule(['AB-CD'], {}, { A: { label: '<b>&"' }, B: { label: '%{text}$&' } });
    expect(formatRoundText(schedule, 0, en)).toContain('<b>&"·%{text}$& vs');
  });
});

describe('printed sheet', () => {
  test('is named after the app and the date', () => {
    expect(createScheduleDocument(buildSchedule(['AB-CD']), en).fileName).toBe('Changeover-2027-01-03.pdf');
  });

  test('escapes a name in the match, the rests, the tally and the standings', () => {
    const html = createHtml(
      buildSchedule(['AB-CD 6:3 | E', 'BC-DE | A'], { keepScores: true }, { A: { label: '<i>&"' } }),
    );
    expect(html.match(/&lt;i&gt;&amp;&quot;/g)).toHaveLength(4);
    expect(html).not.toContain('<i>');
  });

  test('marks a repeated match and explains the mark', () => {
    expect(createHtml(buildSchedule(['AB-CD', 'AB-CD'])).match(/⚠/g)).toHaveLength(2);
  });

  test('shows a dash for an unused court', () => {
    expect(createHtml(buildSchedule(['AB-CD, EF-GH', 'AC-BD'])).match(/>—</g)).toHaveLength(1);
  });

  test('omits the standings until a match has a score', () => {
    expect(createHtml(buildSchedule(['AB-CD done'], { keepScores: true }))).not.toContain('Standings');
  });

  test('fits 10 players, 2 courts and 10 rounds on one page', async () => {
    expect(createHtml(await createSampleSchedule())).toContain('Page 1 of 1');
  });

  test('has each of 30 rounds once, below the court headings of its page', async () => {
    const html = createHtml(await createSampleSchedule({ playerCount: 20, courtCount: 3, roundCount: 30 }));
    const pages = html.split('<section>').filter((page) => page.includes('<th>Court 3</th>'));
    const roundNumbers = pages.flatMap((page) => [...page.matchAll(/class="figure round"[^>]*>(\d+)/g)]);
    expect(pages.length).toBeGreaterThan(1);
    expect(roundNumbers.map((match) => Number(match[1]))).toEqual(
      Array.from({ length: 30 }, (_, index) => index + 1),
    );
  });
});
