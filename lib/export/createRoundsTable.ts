import type { Translator } from '@/lib/i18n/translators';
import { getRelaxations } from '@/lib/session/getRelaxations';
import { getPlayerLabels } from '@/lib/session/players';
import type { Match, PlayerKey, Round, Schedule } from '@/lib/session/types';
import { getRoundsLayout, RESTING_COLUMN_WIDTH, ROUND_COLUMN_WIDTH } from './getRoundsLayout';
import { ROUND_NUMBER_HEIGHT, TEAM_GAP } from './pageStyles';
import type { Block, PrintTable } from './paginateTables';
import { renderPhrases } from './renderPhrases';
import { renderRow } from './renderRow';

/** U+FE0E selects the black glyph rather than the emoji. */
const WARNING_SIGN = '⚠\uFE0E';
const UNUSED_COURT_CELL: Block = { html: '<td class="figure">—</td>', height: 0 };

/** Returns the grid of rounds by courts. With keepScores, a match without a score has boxes to write one in. */
export function createRoundsTable(schedule: Schedule, { t }: Translator): PrintTable {
  const { courtCount, restingPosition, areTeamsSideBySide, teamBox, restingBox } = getRoundsLayout(schedule);
  const courtIndexes = Array.from({ length: courtCount }, (_, courtIndex) => courtIndex);
  const labels = getPlayerLabels(schedule.players);
  const relaxations = getRelaxations(schedule);
  const versus = t('common.versus');
  const listSeparator = t('common.listSeparator').trimEnd();
  const restingPrefix = t('share.labelledLine', { label: t('share.resting'), text: '' }).trimEnd();

  function listPhrases(keys: readonly PlayerKey[], separator: string): string[] {
    return keys.map((key, index) => labels[key] + (index < keys.length - 1 ? separator : ''));
  }

  function renderTeam(match: Match, team: 'teamA' | 'teamB', mark: string): Block {
    const { html, height } = renderPhrases(listPhrases(match[team], '\u00A0·'), teamBox);
    const points = match.state === 'done' ? match.score?.[team] : undefined;
    const score = schedule.keepScores ? `<span class="score"><small>${points ?? ''}</small></span>` : '';
    return { html: `<div class="team"><small>${mark}</small><div>${html}</div>${score}</div>`, height };
  }

  function renderMatchCell({ matches }: Round, roundIndex: number, courtIndex: number): Block {
    const matchIndex = matches.findIndex((match) => match.courtIndex === courtIndex);
    if (matchIndex === -1) return UNUSED_COURT_CELL;
    const isRelaxed = relaxations[roundIndex][matchIndex].length > 0;
    const teamA = renderTeam(matches[matchIndex], 'teamA', isRelaxed ? `<b>${WARNING_SIGN}</b>` : '');
    const teamB = renderTeam(matches[matchIndex], 'teamB', versus);
    const className = areTeamsSideBySide ? 'side-by-side' : 'stacked';
    return {
      html: `<td style="font-size:${teamBox.fontSize}px"><div class="${className}">${teamA.html}${teamB.html}</div></td>`,
      height: areTeamsSideBySide
        ? Math.max(teamA.height, teamB.height)
        : teamA.height + TEAM_GAP + teamB.height,
    };
  }

  function renderRestingCell(phrases: readonly string[], columnCount: number): Block {
    const { html, height } = renderPhrases(phrases, restingBox);
    return {
      html: `<td colspan="${columnCount}" style="font-size:${restingBox.fontSize}px">${html}</td>`,
      height,
    };
  }

  function renderRound(round: Round, roundIndex: number): Block {
    const restingPhrases = listPhrases(round.resting, listSeparator);
    const hasRestingLine = restingPosition === 'below' && round.resting.length > 0;
    const cells = [
      {
        html: `<td class="figure round" rowspan="${hasRestingLine ? 2 : 1}">${roundIndex + 1}</td>`,
        height: ROUND_NUMBER_HEIGHT,
      },
      ...courtIndexes.map((courtIndex) => renderMatchCell(round, roundIndex, courtIndex)),
    ];
    if (restingPosition === 'column') cells.push(renderRestingCell(restingPhrases, 1));
    const matchesRow = renderRow(cells);
    if (!hasRestingLine) return matchesRow;
    const restingRow = renderRow([renderRestingCell([restingPrefix, ...restingPhrases], courtCount)]);
    return { html: matchesRow.html + restingRow.html, height: matchesRow.height + restingRow.height };
  }

  return {
    headHtml: [
      `<th class="figure" style="width:${ROUND_COLUMN_WIDTH}px">${t('share.round')}</th>`,
      ...courtIndexes.map((courtIndex) => `<th>${t('common.court', { number: courtIndex + 1 })}</th>`),
      restingPosition === 'column'
        ? `<th style="width:${RESTING_COLUMN_WIDTH}px">${t('share.resting')}</th>`
        : '',
    ].join(''),
    rows: schedule.rounds.map(renderRound),
    footnote: relaxations.flat(2).length > 0 ? `${WARNING_SIGN} ${t('share.relaxationLegend')}` : undefined,
  };
}
