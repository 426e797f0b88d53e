import { formatCountRange } from '@/lib/format/formatCountRange';
import type { Translator } from '@/lib/i18n/translators';
import { countParticipants } from '@/lib/session/getTally';
import type { Schedule } from '@/lib/session/types';

/** Returns "13 players · 2–3 courts · 10 rounds", counting the players and courts that the rounds use. */
export function formatScheduleSize(schedule: Schedule, { t }: Translator): string {
  const { rounds } = schedule;
  const courtCounts = rounds.map((round) => round.matches.length);
  return [
    t('common.playerCount', { count: countParticipants(schedule) }),
    new Set(courtCounts).size === 1
      ? t('common.courtCount', { count: courtCounts[0] })
      : t('share.courtRange', { range: formatCountRange(courtCounts) }),
    t('common.roundCount', { count: rounds.length }),
  ].join(' · ');
}
