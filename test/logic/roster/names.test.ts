import fc from 'fast-check';
import { expect, test } from 'vitest';
import { countCharacters, getInitial, getNameKey, normalizeName } from '@/lib/roster/names';

test.each([
  ['outer and repeated spaces', '  Ana \u00A0 María\t', 'Ana María'],
  ['an ideographic space', '田中　健', '田中 健'],
  ['decomposed accents', 'Luci\u0301a', 'Lucía'],
  ['full-width letters', 'Ｋｅｎ', 'Ken'],
  ['half-width katakana', 'ｹﾝｼﾞ', 'ケンジ'],
  ['a byte order mark and direction marks', '\uFEFF\u200EBen\u202C', 'Ben'],
  ['an ordinal indicator', 'Mª José', 'Mª José'],
  ['invisible characters only', '\u200B\u200D\u3164', ''],
])('normalizeName handles %s', (_title, text, expectedName) => {
  expect(normalizeName(text)).toBe(expectedName);
});

test('normalizeName is idempotent', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(normalizeName(normalizeName(text))).toBe(normalizeName(text));
    }),
    { seed: 1 },
  );
});

test.each(['👨‍👩‍👧‍👦', '🇯🇵', '𠮷', 'e\u0301'])('countCharacters counts %s as one', (name) => {
  expect(countCharacters(normalizeName(name))).toBe(1);
});

test.each([
  ['Ben', 'ＢＥＮ'],
  ['ケン', 'ｹﾝ'],
  ['Strauß', 'STRAUSS'],
  ["O'Neil", 'O’Neil'],
])('getNameKey is equal for %s and %s', (first, second) => {
  expect(getNameKey(first)).toBe(getNameKey(second));
});

test('getNameKey distinguishes accents', () => {
  expect(getNameKey('Pena')).not.toBe(getNameKey('Peña'));
});

test('getInitial keeps a surrogate pair whole', () => {
  expect(getInitial('𠮷田')).toBe('𠮷');
});
