import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LONG_NAMES } from '@/dev/sampleNames';
import { estimateTextWidth } from '@/lib/layout/estimateTextWidth';
import { shortenLabels } from '@/lib/layout/shortenLabels';

const similarLabels = fc.uniqueArray(
  fc
    .string({
      unit: fc.constantFrom('a', 'a', 'a', 'W', ' B', '田', '🎾', '…'),
      minLength: 1,
      maxLength: 20,
      size: 'max',
    })
    .map((text) => text.trim()),
  { minLength: 2, maxLength: 20 },
);
const widths = fc.integer({ min: 3, max: 8 });

test('a label that fits stays whole', () => {
  expect(shortenLabels(['Aiko', 'Maximilian Schneider'], 5)[0]).toBe('Aiko');
});

test('a long label keeps its first word and an initial', () => {
  expect(shortenLabels(['Maria Fernandez Lopez', 'Maria Rodriguez'], 4)).toEqual(['Maria L.', 'Maria R.']);
});

test('labels with a long common start show the part that differs', () => {
  expect(shortenLabels(LONG_NAMES.slice(0, 2), 6)).toEqual([
    expect.stringMatching(/…field$/),
    expect.stringMatching(/…more$/),
  ]);
});

test('different labels stay different', () => {
  fc.assert(
    fc.property(similarLabels, widths, (labels, width) => {
      expect(new Set(shortenLabels(labels, width)).size).toBe(labels.length);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('every shortened label fits the width', () => {
  fc.assert(
    fc.property(similarLabels, widths, (labels, width) => {
      expect(Math.max(...shortenLabels(labels, width).map(estimateTextWidth))).toBeLessThan(width + 0.001);
    }),
    { seed: 2, numRuns: 200 },
  );
});
