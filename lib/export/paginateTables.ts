import escapeHtml from 'escape-html';
import { CONTENT_HEIGHT, FOOTNOTE_HEIGHT, TABLE_HEAD_HEIGHT, TABLE_TITLE_HEIGHT } from './pageStyles';

/** HTML with an upper estimate of its rendered height in CSS pixels. */
export type Block = { html: string; height: number };

export type PrintTable = {
  title?: string;
  /** The `th` elements. */
  headHtml: string;
  /** Each holds `tr` elements that stay on one page. */
  rows: Block[];
  footnote?: string;
};

/** Returns the height of the title, head and footnote, which each page of table repeats. */
function getFrameHeight({ title, footnote }: PrintTable): number {
  return (title ? TABLE_TITLE_HEIGHT : 0) + TABLE_HEAD_HEIGHT + (footnote ? FOOTNOTE_HEIGHT : 0);
}

function sumHeights(blocks: readonly Block[]): number {
  return blocks.reduce((sum, block) => sum + block.height, 0);
}

/** Groups consecutive blocks so that no group is higher than maxHeight. */
function groupBlocks(blocks: readonly Block[], maxHeight: number): Block[][] {
  const groups: Block[][] = [];
  for (const block of blocks) {
    const lastGroup = groups.at(-1);
    if (lastGroup && sumHeights(lastGroup) + block.height <= maxHeight) lastGroup.push(block);
    else groups.push([block]);
  }
  return groups;
}

/** Splits table into complete tables that each fit one page. */
function splitTable(table: PrintTable): Block[] {
  const frameHeight = getFrameHeight(table);
  return groupBlocks(table.rows, CONTENT_HEIGHT - frameHeight).map((rows) => ({
    html: [
      table.title ? `<h2>${escapeHtml(table.title)}</h2>` : '',
      `<table><thead><tr>${table.headHtml}</tr></thead><tbody>`,
      ...rows.map((row) => row.html),
      '</tbody></table>',
      table.footnote ? `<p class="footnote">${escapeHtml(table.footnote)}</p>` : '',
    ].join(''),
    height: frameHeight + sumHeights(rows),
  }));
}

/**
 * Returns the HTML of each page. Page breaks are computed here because WebKit, which prints on iOS, does not
 * repeat a `thead` and splits rows despite `page-break-inside`.
 */
export function paginateTables(tables: readonly PrintTable[]): string[] {
  return groupBlocks(tables.flatMap(splitTable), CONTENT_HEIGHT).map((blocks) =>
    blocks.map((block) => block.html).join(''),
  );
}
