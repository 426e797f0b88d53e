import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** Advance widths of Barlow Condensed Bold in em, rounded up by class. The first match applies. */
const CHARACTER_WIDTHS: readonly [RegExp, number][] = [
  [/^[ijlI .·'’]/, 0.23],
  [/^[frt1-]/, 0.33],
  [/^[mwMW…]/, 0.69],
  [/^[a-z\d]/, 0.45],
  [/^[A-Z]/, 0.5],
  // Other alphabets fall back to the system font, which is not condensed.
  [/^[\u0000-\u1fff]/, 0.65],
];
const FULL_WIDTH = 1.02;

/** Returns the approximate width of text in em, in the font of player names. */
export function estimateTextWidth(text: string): number {
  let width = 0;
  // NFD puts the base letter first, so "é" has the width of "e". Hangul stays full width as a syllable.
  for (const character of splitGraphemes(text)) {
    const baseCharacter = character < '\u2000' ? character.normalize('NFD') : character;
    width += CHARACTER_WIDTHS.find(([pattern]) => pattern.test(baseCharacter))?.[1] ?? FULL_WIDTH;
  }
  return width;
}
