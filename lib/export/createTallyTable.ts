import { formatAbsences } from '@/lib/format/formatAbsences';
import type { Translator } from '@/lib/i18n/translators';
import { getTally, type PlayerTally } from '@/lib/session/getTally';
import type { Schedule } from '@/lib/session/types';
import { CELL_INSET, CONTENT_WIDTH, TABLE_FONT_SIZE } from './pageStyles';
import type { Block, PrintTable } from './paginateTables';
import { renderPhrases } from './renderPhrases';
import { renderRow } from './renderRow';

const COUNT_COLUMN_WIDTH = 72;
const NAME_WIDTH = CONTENT_WIDTH / 2 - 2 * COUNT_COLUMN_WIDTH - CELL_INSET.width;
const NOTE_FONT_SIZE = 11;
const EMPTY_CELLS: Block = { html: '<td></td><td></td><td></td>', height: 0 };

function renderPlayerCells(tally: PlayerTally, translator: Translator): Block {
  const name = renderPhrases([tally.player.label], { width: NAME_WIDTH, fontSize: TABLE_FONT_SIZE });
  const note = renderPhrases([formatAbsences(tally, translator)].filter(Boolean), {
    width: NAME_WIDTH,
    fontSize: NOTE_FONT_SIZE,
  });
  return {
    html: [
      `<td><b>${name.html}</b><div style="font-size:${NOTE_FONT_SIZE}px">${note.html}</div></td>`,
      `<td class="figure">${tally.games.planned}</td><td class="figure">${tally.rests.planned}</td>`,
    ].join(''),
    height: name.height + note.height,
  };
}

/** Returns the planned games and rests, with the second half of the players beside the first. */
export function createTallyTable(schedule: Schedule, translator: Translator): PrintTable {
  const { t } = translator;
  const cells = getTally(schedule).map((tally) => renderPlayerCells(tally, translator));
  const rowCount = Math.ceil(cells.length / 2);
  const countHeads = [t('tally.games'), t('tally.rests')].map(
    (heading) => `<th class="figure" style="width:${COUNT_COLUMN_WIDTH}px">${heading}</th>`,
  );
  return {
    title: t('tally.title'),
    headHtml: `<th>${t('tally.player')}</th>${countHeads.join('')}`.repeat(2),
    rows: cells
      .slice(0, rowCount)
      .map((leftCells, rowIndex) => renderRow([leftCells, cells.at(rowCount + rowIndex) ?? EMPTY_CELLS])),
  };
}
