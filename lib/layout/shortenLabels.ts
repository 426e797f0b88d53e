import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { estimateTextWidth } from './estimateTextWidth';

const ELLIPSIS = '…';

/** Returns the longest start of text that is at most maxWidth em wide. */
function takeStart(text: string, maxWidth: number): string {
  let start = '';
  let width = 0;
  for (const character of splitGraphemes(text)) {
    width += estimateTextWidth(character);
    if (width > maxWidth) break;
    start += character;
  }
  return start.trimEnd();
}

/** Returns the start of label, an ellipsis and ending, within maxWidth em. */
function truncateBefore(label: string, ending: string, maxWidth: number): string {
  return takeStart(label, maxWidth - estimateTextWidth(ELLIPSIS + ending)) + ELLIPSIS + ending;
}

/** Returns label from its first character that differs from the most similar of labels. */
function getDistinctPart(label: string, labels: readonly string[]): string {
  let start = '';
  for (const character of splitGraphemes(label)) {
    if (!labels.some((other) => other !== label && other.startsWith(start + character))) break;
    start += character;
  }
  return label.slice(start.length).trimStart();
}

/** Returns the forms of label, from the most to the least readable. Every label has the same number. */
function listShortForms(label: string, labels: readonly string[], maxWidth: number): string[] {
  const [firstWord, ...otherWords] = label.split(' ');
  const [initial] = splitGraphemes(otherWords.at(-1) ?? '');
  return [
    label,
    initial ? `${firstWord} ${initial}${/[a-z]/i.test(initial) ? '.' : ''}` : label,
    firstWord,
    truncateBefore(label, '', maxWidth),
    truncateBefore(label, takeStart(getDistinctPart(label, labels), maxWidth / 3), maxWidth),
  ];
}

/** Returns labels shortened to maxWidth em, such that different labels stay different. */
export function shortenLabels(labels: readonly string[], maxWidth: number): string[] {
  const fitsWidth = (text: string): boolean => estimateTextWidth(text) <= maxWidth;
  if (labels.every(fitsWidth)) return [...labels];
  const formsByLabel = labels.map((label) => listShortForms(label, labels, maxWidth));
  return formsByLabel.map((forms, labelIndex) => {
    const [label] = forms;
    if (fitsWidth(label)) return label;
    const isUnambiguous = (form: string): boolean =>
      formsByLabel.every((otherForms) => otherForms === forms || !otherForms.includes(form));
    return (
      forms.find((form) => fitsWidth(form) && isUnambiguous(form)) ??
      truncateBefore(label, `#${labelIndex + 1}`, maxWidth)
    );
  });
}
