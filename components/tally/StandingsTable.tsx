import type { ReactElement } from 'react';
import { formatStanding } from '@/lib/format/formatStanding';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import type { Translator } from '@/lib/i18n/translators';
import type { Standing } from '@/lib/session/getStandings';
import { PlayerTable, type PlayerTableRow } from './PlayerTable';

type StandingsTableProps = { standings: readonly Standing[] };

function createRow(standing: Standing, translator: Translator): PlayerTableRow {
  const { t } = translator;
  const { rank, record, pointDifference, winRate } = formatStanding(standing, translator);
  return {
    key: standing.player.key,
    name: standing.player.label,
    rank,
    isHighlighted: standing.rank === 1,
    figures: [{ value: record }, { value: pointDifference }, { value: winRate }],
    accessibilityLabel: t('tally.standingLabel', {
      rank: t(standing.isTied ? 'tally.tiedRankLabel' : 'tally.rankLabel', { rank: standing.rank }),
      name: standing.player.label,
      wins: standing.winCount,
      draws: standing.drawCount,
      losses: standing.lossCount,
      pointDifference,
      winRate,
    }),
  };
}

export function StandingsTable({ standings }: StandingsTableProps): ReactElement {
  const translator = useTranslation();
  const { t } = translator;
  return (
    <PlayerTable
      columns={[
        { heading: t('tally.record'), width: 68 },
        { heading: t('tally.pointDifference'), width: 42 },
        { heading: t('tally.winRate'), width: 48 },
      ]}
      rows={standings.map((standing) => createRow(standing, translator))}
    />
  );
}
