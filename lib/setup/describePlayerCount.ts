import type { Translator } from '@/lib/i18n/translators';
import { listValidCourtCounts, MAX_PLAYER_COUNT, MIN_PLAYER_COUNT } from '@/lib/scheduling/sizes';

/** Says which court counts fit playerCount, or by how many players it misses the valid range. */
export function describePlayerCount(playerCount: number, { t }: Translator): string {
  if (playerCount < MIN_PLAYER_COUNT) {
    return t('setup.tooFewPlayers', { min: MIN_PLAYER_COUNT, count: MIN_PLAYER_COUNT - playerCount });
  }
  if (playerCount > MAX_PLAYER_COUNT) {
    return t('setup.tooManyPlayers', { max: MAX_PLAYER_COUNT, count: playerCount - MAX_PLAYER_COUNT });
  }
  const [first, second] = listValidCourtCounts(playerCount);
  return second === undefined
    ? t('setup.fitsCourts', { count: first })
    : t('setup.fitsEitherCourts', { first, second });
}
