import type { Translator } from '@/lib/i18n/translators';
import type { Standing } from '@/lib/session/getStandings';

export type FormattedStanding = { rank: string; record: string; pointDifference: string; winRate: string };

function formatSignedNumber(value: number): string {
  if (value === 0) return '0';
  return value > 0 ? `+${value}` : `−${-value}`;
}

/** Formats the figures of standing, for example "=2", "5–1–2", "+12" and "69%". */
export function formatStanding(standing: Standing, { t }: Translator): FormattedStanding {
  const { rank, isTied, winCount, drawCount, lossCount, pointDifference, winRate } = standing;
  return {
    rank: isTied ? t('tally.tiedRank', { rank }) : String(rank),
    record: `${winCount}–${drawCount}–${lossCount}`,
    pointDifference: formatSignedNumber(pointDifference),
    winRate: `${Math.round(winRate * 100)}%`,
  };
}
