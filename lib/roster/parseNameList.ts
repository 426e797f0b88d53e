import { normalizeName } from './names';
import { isNameHeading, parseNameTable } from './parseNameTable';
import { CELL_SEPARATORS, createCellSplitter, splitLines } from './splitCells';

/** In UTF-16 code units: room for a full roster with ten more spreadsheet columns. */
export const MAX_LIST_LENGTH = 100_000;

/** How a line of several cells becomes names: one for each cell, the first only, or all joined into one. */
export type LineLayout = 'everyCell' | 'firstCell' | 'wholeLine';

/** isLikelyName is false for a title, a phone number and the like, which the preview leaves unticked. */
export type ListEntry = { name: string; isLikelyName: boolean };

export type NameList = {
  entries: ListEntry[];
  /** True when the result depends on the LineLayout, so the preview offers the choice. */
  isAmbiguous: boolean;
  /** The headings of the columns that were read, when the text is a table with a heading row. */
  headings: string[];
};

type ParsedLine = { entries: ListEntry[]; hasMarker: boolean };

// LIST_MARKER compiles these two without the u flag, so an emoji cannot go in a character class.
const NUMBERING =
  /(?:#|No\.? ?)?\(?\d{1,3}(?:\uFE0F?\u20E3|(?:\.-|[.):º°-])(?!\d)| [-–—] | (?=\D))|[①-⑳❶-❿]|🔟/;
const BULLET = /\[[ xX]?\]|\+(?!\d)|[-–—*>@•·・●○◯◎■□◆◇▪▫◦‣⁃▶►→☆★✓✔✅☑☐]\uFE0F?|🎾|🏸|🏓/;
const LIST_MARKER = new RegExp(`^(?:(?:${NUMBERING.source}|${BULLET.source}) ?){1,3}`);
/** The space before the next item in "1. Aiko 2. Ben" or "@Aiko @Ben". */
const INLINE_ITEM_BOUNDARY = / (?=\d{1,3}[.)] ?\D|[@•①-⑳])/u;
/** "[10/01/27, 18:02:11] Aiko: " and "10/01/2027, 18:02 - Aiko: ", as chat apps copy several messages. */
const CHAT_PREFIX =
  /^(?:\[[^\]]{0,20}\d:\d\d[^\]]{0,20}\]|[\d/.]{6,10},? \d\d?:\d\d[^-]{0,6}-) ([^:]{1,40}):(.*)$/;
/** "Playing: " in "Playing: Aiko, Ben". */
const LEADING_LABEL = /^([^\d:：\t,;、]{1,30}[:：])(?!\/\/)(.+)$/;
/** A heading, a question, a total, a time, a date, an email address or a link. */
const NON_NAME = /[:?]$|^【.*】$|^(?:total|合?計)(?![^ :\d])|\d[:/月]\d|@[\w-]{1,63}\.|:\/\//i;
const LETTER = /\p{L}/u;
/** 年 after a number is a school year, as in "1年 佐藤". */
const ATTACHED_NUMBER = /^([\d０-９]{1,3})(?!年)(\p{L}.*)$/u;
const ROW_NUMBER = /^\d{1,3}$/;

const splitCells = createCellSplitter(CELL_SEPARATORS);

function createEntry(name: string): ListEntry {
  return { name, isLikelyName: LETTER.test(name) && !NON_NAME.test(name) && !isNameHeading(name) };
}

function markAsUnlikely(entries: readonly ListEntry[]): ListEntry[] {
  return entries.map(({ name }) => ({ name, isLikelyName: false }));
}

function parseCells(line: string): ParsedLine {
  const cells = splitCells(line)
    .map(normalizeName)
    .filter((cell) => cell !== '');
  const hasRowNumber = cells.length > 1 && ROW_NUMBER.test(cells[0]) && LETTER.test(cells[1]);
  const entries = cells
    .slice(hasRowNumber ? 1 : 0)
    .flatMap((cell) => (LIST_MARKER.test(cell) ? cell.split(INLINE_ITEM_BOUNDARY) : [cell]))
    .map((item) => normalizeName(item.replace(LIST_MARKER, '')))
    .filter((name) => name !== '')
    .map(createEntry);
  return { entries, hasMarker: hasRowNumber || LIST_MARKER.test(cells[0] ?? '') };
}

function parseLine(line: string): ParsedLine {
  const [, sender, message] = CHAT_PREFIX.exec(normalizeName(line)) ?? [];
  if (sender !== undefined) {
    const parsedMessage = parseCells(message);
    // A message that starts a list holds the names; with any other, such as "I'm in", the sender is the name.
    if (parsedMessage.hasMarker) return parsedMessage;
    return {
      entries: [...parseCells(sender).entries, ...markAsUnlikely(parsedMessage.entries)],
      hasMarker: false,
    };
  }
  const [, label, rest] = LEADING_LABEL.exec(line) ?? [];
  if (label === undefined) return parseCells(line);
  return { entries: [...parseCells(label).entries, ...parseCells(rest).entries], hasMarker: false };
}

/** Turns "1Aiko", "2Ben" into "1.Aiko", "2.Ben". Only a count from 1 is numbering, so "2Pac" stays a name. */
function punctuateNumbering(lines: readonly string[]): string[] {
  let expectedNumber = 1;
  const punctuatedLines = lines.map((line) => {
    const [, digits, name] = ATTACHED_NUMBER.exec(line) ?? [];
    if (Number(digits?.normalize('NFKC')) !== expectedNumber) return line;
    expectedNumber += 1;
    return `${digits}.${name}`;
  });
  return expectedNumber > 2 ? punctuatedLines : [...lines];
}

/** Returns the entries of each line. Lines above a mostly numbered or bulleted list are its title. */
function parseLines(lines: readonly string[]): ListEntry[][] {
  const parsedLines = punctuateNumbering(lines)
    .map(parseLine)
    .filter(({ entries }) => entries.length > 0);
  const markerCount = parsedLines.filter(({ hasMarker }) => hasMarker).length;
  const titleLineCount =
    2 * markerCount > parsedLines.length ? parsedLines.findIndex(({ hasMarker }) => hasMarker) : 0;
  return parsedLines.map(({ entries }, index) =>
    index < titleLineCount ? markAsUnlikely(entries) : entries,
  );
}

function applyLayout(entries: ListEntry[], layout: LineLayout): ListEntry[] {
  const names = entries.filter((entry) => entry.isLikelyName).map((entry) => entry.name);
  if (layout === 'everyCell' || names.length === 0) return entries;
  return [{ name: layout === 'firstCell' ? names[0] : names.join(' '), isLikelyName: true }];
}

/** Reads the names in text from a chat, a note or a spreadsheet. They are normalized, but not validated. */
export function parseNameList(text: string, layout: LineLayout = 'everyCell'): NameList {
  const lines = splitLines(text);
  const table = parseNameTable(lines);
  if (table) {
    const titleEntries = markAsUnlikely(parseLines(table.leadingLines).flat());
    const entries = [...titleEntries, ...table.names.map(createEntry)];
    return { entries, isAmbiguous: false, headings: table.headings };
  }
  const entriesByLine = parseLines(lines);
  return {
    entries: entriesByLine.flatMap((entries) => applyLayout(entries, layout)),
    isAmbiguous: entriesByLine.some((entries) => entries.filter((entry) => entry.isLikelyName).length > 1),
    headings: [],
  };
}

/** True when text has one cell, so that it is a name as typed and needs no preview. */
export function isSingleName(text: string): boolean {
  const lines = splitLines(text.trim());
  return lines.length === 1 && splitCells(lines[0]).length === 1 && parseCells(lines[0]).entries.length <= 1;
}
