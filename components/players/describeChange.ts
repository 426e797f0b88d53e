import type { Translator } from '@/lib/i18n/translators';
import type { SessionChange } from '@/lib/session/SessionChange';
import type { PlayerRef, Schedule } from '@/lib/session/types';

/** Returns a label that can stand in a sentence: "Aiko", or "Player 7" in number mode. */
export function getPlayerName(t: Translator['t'], schedule: Schedule, player: PlayerRef): string {
  return schedule.mode === 'number' ? t('players.numberedPlayer', { number: player.label }) : player.label;
}

/** Returns the name of the player whom change concerns, or an empty string when it concerns none. */
export function getChangedPlayerName(t: Translator['t'], schedule: Schedule, change: SessionChange): string {
  if ('player' in change) return getPlayerName(t, schedule, change.player);
  const player = 'key' in change && schedule.players.find(({ key }) => key === change.key);
  return player ? getPlayerName(t, schedule, player) : '';
}

const MESSAGE_KEYS = {
  addPlayer: 'players.arrived',
  removePlayer: 'players.departed',
  sitOut: 'players.satOut',
  cancelSitOut: 'players.sitOutCancelled',
  addRound: 'players.roundAdded',
  removeRound: 'players.roundRemoved',
} as const;

/** Returns the text of the toast that confirms change. */
export function describeChange(t: Translator['t'], schedule: Schedule, change: SessionChange): string {
  if (change.kind === 'setCourtCount') return t('players.courtsChanged', { count: change.courtCount });
  return t(MESSAGE_KEYS[change.kind], { name: getChangedPlayerName(t, schedule, change) });
}
