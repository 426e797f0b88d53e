import { expect, test } from 'vitest';
import { formatDuration } from '@/lib/format/formatDuration';
import { parseWholeNumber } from '@/lib/format/parseWholeNumber';
import { selectLanguage } from '@/lib/i18n/languages';
import { translators } from '@/lib/i18n/translators';

test.each([
  [0, '00:00'],
  [462_999, '07:42'],
  [3_600_000, '1:00:00'],
  [26 * 3_600_000 + 61_000, '26:01:01'],
  [-5000, '00:00'],
])('formatDuration(%i) is %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each(['12', ' 12 ', '１２', '012'])('parseWholeNumber reads "%s" as 12', (text) => {
  expect(parseWholeNumber(text, 1, 30)).toBe(12);
});

test.each(['', '0', '31', '1.5', '-3', '1e1', 'ten'])('parseWholeNumber refuses "%s" for 1–30', (text) => {
  expect(parseWholeNumber(text, 1, 30)).toBeUndefined();
});

test('selectLanguage takes the first supported device language', () => {
  expect(selectLanguage(['de', null, 'ja', 'en'])).toBe('ja');
});

test('a name that looks like a placeholder stays as typed', () => {
  expect(translators.en.t('players.swapped', { a: '%{b}', b: '$&' })).toBe('%{b} and $& swapped');
});
