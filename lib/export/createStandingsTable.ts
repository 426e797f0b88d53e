import { formatStanding } from '@/lib/format/formatStanding';
import type { Translator } from '@/lib/i18n/translators';
import { getStandings, type Standing } from '@/lib/session/getStandings';
import type { Schedule } from '@/lib/session/types';
import { CELL_INSET, CONTENT_WIDTH, TABLE_FONT_SIZE } from './pageStyles';
import type { Block, PrintTable } from './paginateTables';
import { renderPhrases } from './renderPhrases';
import { renderRow } from './renderRow';

const RANK_COLUMN_WIDTH = 56;
const FIGURE_COLUMN_WIDTH = 88;
const NAME_WIDTH = CONTENT_WIDTH - RANK_COLUMN_WIDTH - 3 * FIGURE_COLUMN_WIDTH - CELL_INSET.width;

function renderStanding(standing: Standing, translator: Translator): Block {
  const { rank, record, pointDifference, winRate } = formatStanding(standing, translator);
  const name = renderPhrases([standing.player.label], { width: NAME_WIDTH, fontSize: TABLE_FONT_SIZE });
  const figureCells = [record, pointDifference, winRate].map((figure) => `<td class="figure">${figure}</td>`);
  const html = `<td class="figure"><b>${rank}</b></td><td><b>${name.html}</b></td>${figureCells.join('')}`;
  return renderRow([{ html, height: name.height }]);
}

/** Returns a table that has no rows, and so is not printed, until a match has a score. */
export function createStandingsTable(schedule: Schedule, translator: Translator): PrintTable {
  const { t } = translator;
  const figureHeads = [t('tally.record'), t('tally.pointDifference'), t('tally.winRate')].map(
    (heading) => `<th class="figure" style="width:${FIGURE_COLUMN_WIDTH}px">${heading}</th>`,
  );
  return {
    title: t('tally.standings'),
    headHtml: [
      `<th class="figure" style="width:${RANK_COLUMN_WIDTH}px">#</th>`,
      `<th>${t('tally.player')}</th>`,
      ...figureHeads,
    ].join(''),
    rows: getStandings(schedule).map((standing) => renderStanding(standing, translator)),
    footnote: t('tally.rankingRule'),
  };
}
