import { countCharacters, getNameKey, MAX_NAME_LENGTH, normalizeName } from '@/lib/roster/names';
import type { Member } from '@/lib/roster/types';
import type { PlayerRef, Schedule } from './types';

export type Arrival = { kind: 'player'; player: PlayerRef } | { kind: 'emptyName' | 'longName' };

function findPlayerByName({ players }: Schedule, name: string): PlayerRef | undefined {
  const nameKey = getNameKey(name);
  return players.find((player) => getNameKey(player.label) === nameKey);
}

/** Returns the members who are not in schedule under their id or their name, and whose name includes query. */
export function listAbsentMembers(
  { players }: Schedule,
  members: readonly Member[],
  query: string,
): Member[] {
  const queryKey = getNameKey(query);
  const playerKeys = new Set(players.map((player) => player.key));
  const nameKeys = new Set(players.map((player) => getNameKey(player.label)));
  return members.filter((member) => {
    const nameKey = getNameKey(member.name);
    return !playerKeys.has(member.id) && !nameKeys.has(nameKey) && nameKey.includes(queryKey);
  });
}

/** Resolves typed text to a player of schedule, else to a member, else to a new guest. */
export function resolveArrival(schedule: Schedule, members: readonly Member[], text: string): Arrival {
  const name = normalizeName(text);
  if (name === '') return { kind: 'emptyName' };
  if (countCharacters(name) > MAX_NAME_LENGTH) return { kind: 'longName' };
  const nameKey = getNameKey(name);
  const member = members.find((item) => getNameKey(item.name) === nameKey);
  const newPlayer = member
    ? { key: member.id, label: member.name, gender: member.gender, level: member.level }
    : { key: `guest-${schedule.id}-${schedule.players.length}`, label: name };
  return { kind: 'player', player: findPlayerByName(schedule, name) ?? newPlayer };
}

/** Returns one more than the highest player number of a schedule in number mode. */
export function getNextPlayerNumber({ players }: Schedule): number {
  return Math.max(...players.map((player) => Number(player.label))) + 1;
}
