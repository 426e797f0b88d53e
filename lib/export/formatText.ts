import { formatDate } from '@/lib/format/formatDate';
import { formatStanding } from '@/lib/format/formatStanding';
import type { Translator } from '@/lib/i18n/translators';
import { getRelaxations } from '@/lib/session/getRelaxations';
import { getStandings } from '@/lib/session/getStandings';
import { getPlayerLabels, type PlayerLabels } from '@/lib/session/players';
import type { Match, Round, Schedule } from '@/lib/session/types';
import { formatScheduleSize } from './formatScheduleSize';

/** The lines of one paragraph. */
type Paragraph = string[];

function formatMatch(match: Match, isRelaxed: boolean, labels: PlayerLabels, { t }: Translator): string {
  const [teamA, teamB] = [match.teamA, match.teamB].map((team) => team.map((key) => labels[key]).join('·'));
  const parts = [teamA, t('common.versus'), teamB];
  if (match.state === 'done' && match.score) parts.push(`(${match.score.teamA}–${match.score.teamB})`);
  if (isRelaxed) parts.push('⚠');
  const label = t('common.court', { number: match.courtIndex + 1 });
  return t('share.labelledLine', { label, text: parts.join(' ') });
}

function formatResting({ resting }: Round, labels: PlayerLabels, { t }: Translator): string[] {
  if (resting.length === 0) return [];
  const text = resting.map((key) => labels[key]).join(t('common.listSeparator'));
  return [t('share.labelledLine', { label: t('share.resting'), text })];
}

/** Returns a paragraph for each round in roundIndexes, followed by the legend if one of them has a ⚠. */
function formatRounds(schedule: Schedule, roundIndexes: number[], translator: Translator): Paragraph[] {
  const { t } = translator;
  const labels = getPlayerLabels(schedule.players);
  const relaxations = getRelaxations(schedule);
  const paragraphs = roundIndexes.map((roundIndex) => {
    const round = schedule.rounds[roundIndex];
    return [
      t('common.round', { number: roundIndex + 1 }),
      ...round.matches.map((match, matchIndex) =>
        formatMatch(match, relaxations[roundIndex][matchIndex].length > 0, labels, translator),
      ),
      ...formatResting(round, labels, translator),
    ];
  });
  const hasRelaxation = roundIndexes.some((roundIndex) => relaxations[roundIndex].flat().length > 0);
  return hasRelaxation ? [...paragraphs, [`⚠ ${t('share.relaxationLegend')}`]] : paragraphs;
}

function formatStandings(schedule: Schedule, translator: Translator): Paragraph[] {
  const { t } = translator;
  const lines = getStandings(schedule).map((standing) => {
    const { rank, record, pointDifference, winRate } = formatStanding(standing, translator);
    const text = `${record}, ${pointDifference}, ${winRate}`;
    return t('share.labelledLine', { label: `(${rank}) ${standing.player.label}`, text });
  });
  if (lines.length === 0) return [];
  const columns = [t('tally.record'), t('tally.pointDifference'), t('tally.winRate')].join(', ');
  return [[`${t('tally.standings')} (${columns})`, ...lines]];
}

function joinParagraphs(paragraphs: readonly Paragraph[]): string {
  return paragraphs.map((lines) => lines.join('\n')).join('\n\n');
}

/** Returns every round, with scores and standings, as plain text. */
export function formatScheduleText(schedule: Schedule, translator: Translator): string {
  const heading = [
    translator.t('share.documentTitle'),
    formatDate(schedule.createdAt, translator.language, 'long'),
    formatScheduleSize(schedule, translator),
  ];
  return joinParagraphs([
    heading,
    ...formatRounds(schedule, [...schedule.rounds.keys()], translator),
    ...formatStandings(schedule, translator),
  ]);
}

export function formatRoundText(schedule: Schedule, roundIndex: number, translator: Translator): string {
  return joinParagraphs(formatRounds(schedule, [roundIndex], translator));
}
