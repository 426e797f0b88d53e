import { formatCountRange } from '@/lib/format/formatCountRange';
import type { Translator } from '@/lib/i18n/translators';
import { listMatchPlayers } from '@/lib/session/matches';
import type { Schedule } from '@/lib/session/types';

/** Returns "13 players · 2–3 courts · 10 rounds", counting the players and courts that the rounds use. */
export function formatScheduleSize({ rounds }: Schedule, { t }: Translator): string {
  const playerKeys = rounds.flatMap((round) => [
    ...round.matches.flatMap(listMatchPlayers),
    ...round.resting,
  ]);
  const courtCounts = rounds.map((round) => round.matches.length);
  return [
    t('common.playerCount', { count: new Set(playerKeys).size }),
    new Set(courtCounts).size === 1
      ? t('common.courtCount', { count: courtCounts[0] })
      : t('share.courtRange', { range: formatCountRange(courtCounts) }),
    t('common.roundCount', { count: rounds.length }),
  ].join(' · ');
}
