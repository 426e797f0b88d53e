import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** In characters as countCharacters counts them. */
export const MAX_NAME_LENGTH = 20;

/** Control characters, direction marks and zero-width spaces. The joiners stay: emoji and Persian need them. */
const INVISIBLE_CHARACTERS = /[\p{Cc}\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/gu;
/** Full-width ASCII and half-width katakana. NFKC on the whole text would also rewrite ª, ™ and ①. */
const WIDTH_VARIANTS = /[\uFF01-\uFF9F]+/g;
const BLANK_NAME = /^[\s\p{M}\u200C\u200D\u2800\u3164]*$/u;

/** Returns text in NFC and standard width, trimmed, with single spaces and no invisible characters. */
export function normalizeName(text: string): string {
  const name = text
    .replace(/[\t-\r]/g, ' ')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(WIDTH_VARIANTS, (variants) => variants.normalize('NFKC'))
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
  return BLANK_NAME.test(name) ? '' : name;
}

/** Counts grapheme clusters, so that an emoji or an accented letter is one character. */
export function countCharacters(name: string): number {
  return countGraphemes(name);
}

/** Returns a key that is equal for names that differ only in case, width or apostrophe style. */
export function getNameKey(name: string): string {
  return name.normalize('NFKC').toUpperCase().toLowerCase().replaceAll('’', "'");
}

export function getInitial(name: string): string {
  const [initial = ''] = splitGraphemes(name);
  return initial.toUpperCase();
}
