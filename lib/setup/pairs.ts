import type { Member } from '@/lib/roster/types';
import { MAX_PLAYER_COUNT } from '@/lib/scheduling/sizes';
import { createNumberedPlayer } from '@/lib/session/players';
import type { PlayerKey, PlayerPair, PlayerRef, ScheduleDraft } from '@/lib/session/types';

export type PairListItem = { pair: PlayerPair; labels: string[]; absentLabels: string[] };

export function isSamePair(a: PlayerPair, b: PlayerPair): boolean {
  return a.includes(b[0]) && a.includes(b[1]);
}

/** Returns everyone whom a pair of that mode can name, present or not. */
function listKnownPlayers(mode: ScheduleDraft['mode'], members: readonly Member[]): PlayerRef[] {
  return mode === 'name'
    ? members.map(({ id, name }) => ({ key: id, label: name }))
    : Array.from({ length: MAX_PLAYER_COUNT }, (_, index) => createNumberedPlayer(index + 1));
}

/** Returns pairs without those of deleted members. */
export function prunePairs(pairs: readonly PlayerPair[], members: readonly Member[]): PlayerPair[] {
  const players = [...listKnownPlayers('name', members), ...listKnownPlayers('number', members)];
  const keys = new Set(players.map((player) => player.key));
  return pairs.filter((pair) => pair.every((key) => keys.has(key)));
}

/** Returns the pairs of the draft's mode with their labels. Those of deleted members are left out. */
export function listPairItems(
  pairs: readonly PlayerPair[],
  draft: ScheduleDraft,
  members: readonly Member[],
): PairListItem[] {
  const labels = new Map(listKnownPlayers(draft.mode, members).map(({ key, label }) => [key, label]));
  const getLabels = (keys: PlayerKey[]): string[] => keys.flatMap((key) => labels.get(key) ?? []);
  const isAbsent = (key: PlayerKey): boolean => draft.players.every((player) => player.key !== key);
  return pairs
    .filter((pair) => pair.every((key) => labels.has(key)))
    .map((pair) => ({ pair, labels: getLabels(pair), absentLabels: getLabels(pair.filter(isAbsent)) }));
}
