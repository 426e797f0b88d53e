import { collectGraphemes } from 'unicode-segmenter/grapheme';
import type { Translator } from '@/lib/i18n/translators';
import type { NameProblem } from './members';
import { countCharacters, MAX_NAME_LENGTH } from './names';

/** Keeps a pasted paragraph from filling the screen when a message quotes it. */
const MAX_QUOTED_LENGTH = 40;

export function abbreviateName(name: string): string {
  const characters = collectGraphemes(name);
  return characters.length > MAX_QUOTED_LENGTH ? `${characters.slice(0, MAX_QUOTED_LENGTH).join('')}…` : name;
}

export function describeNameProblem(problem: NameProblem, { t }: Translator): string {
  switch (problem.kind) {
    case 'empty':
      return t('roster.nameEmpty');
    case 'duplicate':
      return t('roster.nameDuplicate', { name: problem.name });
    case 'tooLong':
      return t('roster.nameTooLong', {
        name: abbreviateName(problem.name),
        length: countCharacters(problem.name),
        max: MAX_NAME_LENGTH,
      });
  }
}
