import type { Translator } from '@/lib/i18n/translators';
import { listActivityRanges, type PlayerTally } from '@/lib/session/getTally';

/** Returns when a player joined, was away or left, such as "Joined in round 4". Empty with full attendance. */
export function formatAbsences(tally: PlayerTally, { t }: Translator): string {
  const { activities, player } = tally;
  const notes = listActivityRanges(tally, 'absence').map(({ firstRoundIndex, lastRoundIndex }) => {
    const first = firstRoundIndex + 1;
    const last = lastRoundIndex + 1;
    if (first === 1) return t('tally.joined', { number: last + 1 });
    if (last === activities.length) return t('tally.leftAfter', { number: first - 1 });
    return t('tally.away', { count: last - first + 1, first, last });
  });
  if (player.hasLeft && activities.at(-1)?.kind !== 'absence') notes.push(t('tally.left'));
  return notes.join(' · ');
}
