import { CELL_INSET, CONTENT_WIDTH, SCORE_WIDTH, TEAM_GAP, TEAM_MARK_WIDTH } from './pageStyles';
import type { Block, PrintTable } from './paginateTables';
import { renderPhrases, type TextBox } from './renderPhrases';
import { estimateTextWidth } from '@/lib/format/estimateTextWidth';
import type { Translator } from '@/lib/i18n/translators';
import { getRelaxations } from '@/lib/session/getRelaxations';
import { countCourtsInUse } from '@/lib/session/matches';
import { getPlayerLabels } from '@/lib/session/players';
import type { Match, PlayerKey, Schedule } from '@/lib/session/types';

const ROUND_COLUMN_WIDTH = 56;
const RESTING_COLUMN_WIDTH = 148;
const MIN_FONT_SIZE = 12;
const MAX_FONT_SIZE = 22;
const MAX_RESTING_FONT_SIZE = 15;
/** U+FE0E selects the black glyph rather than the emoji. */
const WARNING_SIGN = '⚠\uFE0E';
const UNUSED_COURT_CELL: Block = { html: '<td class="figure">—</td>', height: 0 };

/** Returns a box with the largest font size at which two labels of the widest kind share a line. */
function createTeamBox({ players, keepScores }: Schedule, courtWidth: number): TextBox {
  const width = courtWidth - CELL_INSET.width - TEAM_MARK_WIDTH - (keepScores ? SCORE_WIDTH : 0);
  const [widest, secondWidest] = players.map(({ label }) => estimateTextWidth(label)).sort((a, b) => b - a);
  const fontSize = Math.floor(width / (widest + estimateTextWidth(' · ') + secondWidest));
  return { width, fontSize: Math.min(MAX_FONT_SIZE, Math.max(MIN_FONT_SIZE, fontSize)) };
}

/** Returns the grid of rounds by courts. With keepScores, a match without a score has boxes to write one in. */
export function createRoundsTable(schedule: Schedule, { t }: Translator): PrintTable {
  const labels = getPlayerLabels(schedule.players);
  const relaxations = getRelaxations(schedule);
  const courtIndexes = Array.from({ length: countCourtsInUse(schedule) }, (_, courtIndex) => courtIndex);
  const hasRests = schedule.rounds.some((round) => round.resting.length > 0);
  const courtsWidth = CONTENT_WIDTH - ROUND_COLUMN_WIDTH - (hasRests ? RESTING_COLUMN_WIDTH : 0);
  const teamBox = createTeamBox(schedule, courtsWidth / courtIndexes.length);
  const restingBox = {
    width: RESTING_COLUMN_WIDTH - CELL_INSET.width,
    fontSize: Math.min(teamBox.fontSize, MAX_RESTING_FONT_SIZE),
  };
  const versus = t('common.versus');
  const listSeparator = t('common.listSeparator').trimEnd();

  function renderLabels(keys: readonly PlayerKey[], separator: string, box: TextBox): Block {
    const phrases = keys.map((key, index) => labels[key] + (index < keys.length - 1 ? separator : ''));
    return renderPhrases(phrases, box);
  }

  function renderTeam(match: Match, team: 'teamA' | 'teamB', mark: string): Block {
    const { html, height } = renderLabels(match[team], '\u00A0·', teamBox);
    const points = match.state === 'done' ? match.score?.[team] : undefined;
    const score = schedule.keepScores ? `<span class="score">${points ?? ''}</span>` : '';
    return { html: `<div class="team"><small>${mark}</small><div>${html}</div>${score}</div>`, height };
  }

  function renderMatchCell(roundIndex: number, courtIndex: number): Block {
    const { matches } = schedule.rounds[roundIndex];
    const matchIndex = matches.findIndex((match) => match.courtIndex === courtIndex);
    if (matchIndex === -1) return UNUSED_COURT_CELL;
    const isRelaxed = relaxations[roundIndex][matchIndex].length > 0;
    const teamA = renderTeam(matches[matchIndex], 'teamA', isRelaxed ? WARNING_SIGN : '');
    const teamB = renderTeam(matches[matchIndex], 'teamB', versus);
    return {
      html: `<td style="font-size:${teamBox.fontSize}px">${teamA.html}${teamB.html}</td>`,
      height: teamA.height + TEAM_GAP + teamB.height,
    };
  }

  function renderRestingCell(roundIndex: number): Block {
    const { html, height } = renderLabels(schedule.rounds[roundIndex].resting, listSeparator, restingBox);
    return { html: `<td style="font-size:${restingBox.fontSize}px">${html}</td>`, height };
  }

  function renderRow(roundIndex: number): Block {
    const cells = courtIndexes.map((courtIndex) => renderMatchCell(roundIndex, courtIndex));
    if (hasRests) cells.push(renderRestingCell(roundIndex));
    return {
      html: `<td class="figure round">${roundIndex + 1}</td>${cells.map((cell) => cell.html).join('')}`,
      height: Math.max(...cells.map((cell) => cell.height)) + CELL_INSET.height,
    };
  }

  return {
    headHtml: [
      `<th class="figure" style="width:${ROUND_COLUMN_WIDTH}px">${t('share.round')}</th>`,
      ...courtIndexes.map((courtIndex) => `<th>${t('common.court', { number: courtIndex + 1 })}</th>`),
      hasRests ? `<th style="width:${RESTING_COLUMN_WIDTH}px">${t('share.resting')}</th>` : '',
    ].join(''),
    rows: schedule.rounds.map((_, roundIndex) => renderRow(roundIndex)),
    footnote: relaxations.flat(2).length > 0 ? `${WARNING_SIGN} ${t('share.relaxationLegend')}` : undefined,
  };
}
