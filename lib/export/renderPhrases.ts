import escapeHtml from 'escape-html';
import { estimatePrintedWidth } from './estimatePrintedWidth';
import { LINE_HEIGHT_RATIO } from './pageStyles';
import type { Block } from './paginateTables';

const SPACE_WIDTH_EM = 0.3;

/** The space for text, in CSS pixels. */
export type TextBox = { width: number; fontSize: number };

/** Returns the lines that text takes from the start of a line. It wraps at spaces and hyphens if it has any. */
function countOwnLines(text: string, lineWidthEm: number): number {
  const lineCount = Math.ceil(estimatePrintedWidth(text) / lineWidthEm);
  const words = text.split(/[ -]/).filter(Boolean);
  return lineCount > 1 && words.length > 1 ? Math.max(lineCount, countLines(words, lineWidthEm)) : lineCount;
}

function countLines(phrases: readonly string[], lineWidthEm: number): number {
  let lineCount = 0;
  let remainingWidth = 0;
  for (const phrase of phrases) {
    const width = estimatePrintedWidth(phrase);
    if (width > remainingWidth) {
      lineCount += countOwnLines(phrase, lineWidthEm);
      remainingWidth = lineWidthEm;
    }
    remainingWidth -= width + SPACE_WIDTH_EM;
  }
  return lineCount;
}

/** Renders phrases as escaped text that wraps between them, and within one only if it is wider than box. */
export function renderPhrases(phrases: readonly string[], box: TextBox): Block {
  return {
    html: phrases.map((phrase) => `<span class="name">${escapeHtml(phrase)}</span>`).join(' '),
    height: countLines(phrases, box.width / box.fontSize) * Math.ceil(box.fontSize * LINE_HEIGHT_RATIO),
  };
}
