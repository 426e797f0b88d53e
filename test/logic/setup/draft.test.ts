import { assert, describe, expect, test } from 'vitest';
import { createSampleRoster } from '@/dev/sampleData';
import { SHORT_NAMES } from '@/dev/sampleNames';
import { translators } from '@/lib/i18n/translators';
import type { PlayerPair } from '@/lib/session/types';
import { createDraft } from '@/lib/setup/createDraft';
import { DEFAULT_SETUP_VALUES } from '@/lib/setup/defaultSetupValues';
import { listPairItems, prunePairs } from '@/lib/setup/pairs';
import { describePairProblem, reviewDraft } from '@/lib/setup/reviewDraft';
import { summarizeDraft } from '@/lib/setup/summarizeDraft';
import type { SetupValues } from '@/lib/setup/types';

const { members } = createSampleRoster(SHORT_NAMES);
const createPair = (first: number, second: number): PlayerPair => [`member-${first}`, `member-${second}`];

function createTestDraft(attendingCount: number, values: Partial<SetupValues> = {}) {
  const draft = createDraft(
    { ...DEFAULT_SETUP_VALUES, ...values },
    createSampleRoster(SHORT_NAMES, attendingCount),
  );
  assert(draft);
  return draft;
}

describe('createDraft', () => {
  test('returns undefined for 3 attendees', () => {
    expect(createDraft(DEFAULT_SETUP_VALUES, createSampleRoster(SHORT_NAMES, 3))).toBeUndefined();
  });

  test('replaces a remembered court count that does not fit with the nearest one', () => {
    expect(createTestDraft(13, { courtCount: 1 }).courtCount).toBe(2);
  });

  test('applies mixGroups to split sizes only', () => {
    const values = { courtCount: 1, mixGroups: true };
    expect([8, 9].map((count) => createTestDraft(count, values).mixGroups)).toEqual([true, false]);
  });

  test('leaves out the pairs of absent members and of the other mode', () => {
    const fixedPairs: PlayerPair[] = [createPair(0, 1), createPair(2, 10), ['#1', '#2']];
    expect(createTestDraft(8, { fixedPairs }).fixedPairs).toEqual([createPair(0, 1)]);
  });

  test('gives numbered players their traits', () => {
    const { players } = createTestDraft(0, { mode: 'number', numberedTraits: { '#2': { level: 4 } } });
    expect(players[1]).toEqual({ key: '#2', label: '2', level: 4 });
  });
});

describe('pairs', () => {
  const pairs: PlayerPair[] = [createPair(0, 10), ['member-1', 'deleted'], ['#1', '#2']];

  test('listPairItems names absent members and hides deleted ones', () => {
    expect(listPairItems(pairs, createTestDraft(8), members)).toEqual([
      { pair: pairs[0], labels: ['Aiko', 'Kenji'], absentLabels: ['Kenji'] },
    ]);
  });

  test('prunePairs removes only the pairs of deleted members', () => {
    expect(prunePairs(pairs, members)).toEqual([pairs[0], pairs[2]]);
  });

  test('describePairProblem rejects a listed pair in either order', () => {
    const draft = createTestDraft(8, { fixedPairs: [createPair(0, 1)] });
    expect(
      describePairProblem({ draft, listName: 'fixedPairs', pair: createPair(1, 0) }, translators.en),
    ).toMatch(/already/);
  });
});

describe('summarizeDraft', () => {
  test('gives the range of games and rests', () => {
    expect(summarizeDraft(createTestDraft(14))).toMatchObject({
      games: { min: 8, max: 9 },
      rests: { min: 1, max: 2 },
    });
  });

  test('gives the total time', () => {
    expect(summarizeDraft(createTestDraft(14, { timerMinutes: 12 })).totalMinutes).toBe(120);
  });

  test('promises no perfect round robin with a pairing option', () => {
    const drafts = [createTestDraft(8), createTestDraft(8, { fixedPairs: [createPair(0, 1)] })];
    expect(drafts.map((draft) => summarizeDraft(draft).perfectRoundCount)).toEqual([7, undefined]);
  });
});

describe.each(['en', 'ja', 'es'] as const)('reviewDraft in %s', (language) => {
  test.each<[string, number, Partial<SetupValues>, RegExp]>([
    ['two fixed partners', 8, { fixedPairs: [createPair(0, 1), createPair(0, 2)] }, /Aiko.*Ben.*Carla/],
    [
      'a fixed and separated pair',
      8,
      { fixedPairs: [createPair(0, 1)], separatedPairs: [createPair(1, 0)] },
      /Aiko.*Ben/,
    ],
    ['a start1234 conflict', 8, { start1234: true, fixedPairs: [createPair(0, 4)] }, /1234.*Aiko.*Elena/],
    [
      'no partner left',
      4,
      { separatedPairs: [createPair(0, 1), createPair(0, 2), createPair(0, 3)] },
      /Aiko/,
    ],
  ])('names the players of %s', (_title, attendingCount, values, expectedMessage) => {
    expect(reviewDraft(createTestDraft(attendingCount, values), translators[language]).conflicts[0]).toMatch(
      expectedMessage,
    );
  });
});
