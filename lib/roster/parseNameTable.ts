import { getNameKey, normalizeName } from './names';
import { CELL_SEPARATORS, createCellSplitter } from './splitCells';

/** The heading row can follow a title and blank lines. */
const MAX_HEADING_LINE_INDEX = 5;
/** The heading of a column that holds a name or a part of one, in each of the app's languages. */
const NAME_HEADING = new RegExp(
  `^(?:${[
    '(?:(?:full|first|last|given|family|player|member) ?)?names?|surname|players?|members?',
    'お?名前|氏名|姓|名|名字|苗字|参加者名?|メンバー名?|選手名?',
    'nombres?(?: completo| y apellidos?)?|apellidos?|jugador(?:a|es)?|miembros?',
  ].join('|')})$`,
);

export type NameTable = {
  names: string[];
  /** The headings of the columns that were read. */
  headings: string[];
  /** The lines above the heading row. */
  leadingLines: string[];
};

const splitAtAnySeparator = createCellSplitter(CELL_SEPARATORS);

export function isNameHeading(cell: string): boolean {
  return NAME_HEADING.test(getNameKey(normalizeName(cell)));
}

/**
 * Reads the name columns of a spreadsheet, joined in each row. Returns undefined unless lines has a heading
 * row of several columns, one of which is a name column.
 */
export function parseNameTable(lines: readonly string[]): NameTable | undefined {
  const headingIndex = lines.slice(0, MAX_HEADING_LINE_INDEX + 1).findIndex((line) => {
    const cells = splitAtAnySeparator(line).filter((cell) => cell.trim() !== '');
    return cells.length > 1 && cells.some(isNameHeading);
  });
  if (headingIndex < 0 || lines.slice(headingIndex + 1).every((line) => line.trim() === '')) return undefined;

  // A table has one separator, so the others are text, as in "Smith, Jo" between tabs.
  const headingLine = lines[headingIndex];
  const splitCells = createCellSplitter(
    [...CELL_SEPARATORS].find((separator) => headingLine.includes(separator)) ?? CELL_SEPARATORS,
  );
  const headings = splitCells(headingLine);
  const isNameColumn = headings.map(isNameHeading);
  if (!isNameColumn.includes(true)) return undefined;
  const selectNameCells = (cells: string[]): string[] => cells.filter((_, index) => isNameColumn[index]);
  return {
    names: lines
      .slice(headingIndex + 1)
      .filter((line) => line !== headingLine)
      .map((line) => normalizeName(selectNameCells(splitCells(line)).join(' ')))
      .filter((name) => name !== ''),
    headings: selectNameCells(headings).map(normalizeName),
    leadingLines: lines.slice(0, headingIndex),
  };
}
