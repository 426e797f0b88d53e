import { CELL_INSET } from './pageStyles';
import type { Block } from './paginateTables';

/** Returns a `tr` element. Each of cells holds `td` elements, with the height of their content. */
export function renderRow(cells: readonly Block[]): Block {
  return {
    html: `<tr>${cells.map((cell) => cell.html).join('')}</tr>`,
    height: Math.max(...cells.map((cell) => cell.height)) + CELL_INSET.height,
  };
}
