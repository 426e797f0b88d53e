import type { Member } from '@/lib/roster/types';
import type { PairLists, PlayerKey, PlayerPair, PlayerRef, ScheduleSettings } from './types';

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

export function createMemberPlayer({ id, name, gender, level }: Member): PlayerRef {
  return { key: id, label: name, gender, level };
}

/** Returns the pairs of pairLists whose two players are both among players. */
export function selectPairs(
  { fixedPairs, separatedPairs }: PairLists,
  players: readonly PlayerRef[],
): PairLists {
  const isPresent = (pair: PlayerPair): boolean =>
    pair.every((key) => players.some((player) => player.key === key));
  return { fixedPairs: fixedPairs.filter(isPresent), separatedPairs: separatedPairs.filter(isPresent) };
}
