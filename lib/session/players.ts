import type { PlayerKey, PlayerRef, ScheduleSettings } from './types';

export type PlayerLabels = Readonly<Record<PlayerKey, string>>;

export function createNumberedPlayer(playerNumber: number): PlayerRef {
  return { key: `#${playerNumber}`, label: String(playerNumber) };
}

export function listActivePlayers({ players }: ScheduleSettings): PlayerRef[] {
  return players.filter((player) => !player.hasLeft);
}

export function getPlayerLabels(players: readonly PlayerRef[]): PlayerLabels {
  return Object.fromEntries(players.map(({ key, label }) => [key, label]));
}
