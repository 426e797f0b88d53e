import type { Translator } from '@/lib/i18n/translators';
import { listMatchPlayers } from '@/lib/session/matches';
import type { PlayerLabels } from '@/lib/session/players';
import type { Match, MatchPosition, PlayerKey, PlayerPair } from '@/lib/session/types';

export const STATE_MESSAGE_KEYS = {
  pending: 'schedule.statePending',
  running: 'schedule.stateRunning',
  done: 'schedule.stateDone',
} as const;

/** Returns the one-based message parameters for position. */
export function getPositionNumbers({ roundIndex, courtIndex }: MatchPosition): {
  round: number;
  court: number;
} {
  return { round: roundIndex + 1, court: courtIndex + 1 };
}

/** Returns match as one sentence for screen readers. */
export function describeMatch(
  t: Translator['t'],
  match: Match,
  roundIndex: number,
  labels: PlayerLabels,
): string {
  const [a, b, c, d] = listMatchPlayers(match).map((key) => labels[key]);
  const numbers = getPositionNumbers({ roundIndex, courtIndex: match.courtIndex });
  return t('schedule.matchLabel', { ...numbers, a, b, c, d, state: t(STATE_MESSAGE_KEYS[match.state]) });
}

export function formatTeam(team: PlayerPair, labels: PlayerLabels): string {
  return team.map((key) => labels[key]).join(' · ');
}

export function formatNames(t: Translator['t'], keys: readonly PlayerKey[], labels: PlayerLabels): string {
  return keys.map((key) => labels[key]).join(t('common.listSeparator')) || t('schedule.nobody');
}
