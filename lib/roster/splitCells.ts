const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
/** Tab, commas and semicolons, in standard, full and half width. */
export const CELL_SEPARATORS = '\t,;、，；､';

/** Bounds the look-ahead from a quotation mark that is never closed. */
const MAX_QUOTED_LENGTH = 200;
const QUOTED_CELL = `"((?:[^"]|""){0,${MAX_QUOTED_LENGTH}})"`;
const QUOTED_CELLS = new RegExp(`(^|[\t,;])${QUOTED_CELL}(?=[\t,;]|$)`, 'gm');

export function countLineBreaks(text: string): number {
  return text.split(LINE_BREAK).length - 1;
}

/** Splits text at every line break that is outside a spreadsheet's quoted cell. */
export function splitLines(text: string): string[] {
  return text.replace(QUOTED_CELLS, (cell) => cell.split(LINE_BREAK).join(' ')).split(LINE_BREAK);
}

/** Returns a function that splits a line at any of separators, and unquotes cells as RFC 4180 does. */
export function createCellSplitter(separators: string): (line: string) => string[] {
  const cell = new RegExp(`(?: ?${QUOTED_CELL}|([^${separators}]*))[${separators}]`, 'g');
  return (line) =>
    Array.from(`${line}${separators[0]}`.matchAll(cell), ([, quoted, plain]) =>
      quoted === undefined ? plain : quoted.replaceAll('""', '"'),
    );
}
