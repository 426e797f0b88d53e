import { findNameProblem, searchMembers, type NameProblem } from '@/lib/roster/members';
import { getNameKey, normalizeName } from '@/lib/roster/names';
import type { Member } from '@/lib/roster/types';
import { createMemberPlayer } from './players';
import type { PlayerRef, Schedule } from './types';

export type Arrival = { kind: 'player'; player: PlayerRef } | NameProblem;

/** Returns the members who are not in schedule under their id or their name, and whose name includes query. */
export function listAbsentMembers(
  { players }: Schedule,
  members: readonly Member[],
  query: string,
): Member[] {
  const playerKeys = new Set(players.map((player) => player.key));
  const nameKeys = new Set(players.map((player) => getNameKey(player.label)));
  return searchMembers(members, normalizeName(query)).filter(
    (member) => !playerKeys.has(member.id) && !nameKeys.has(getNameKey(member.name)),
  );
}

/** Resolves typed text to a player of schedule, else to a member, else to a new guest. */
export function resolveArrival({ id, players }: Schedule, members: readonly Member[], text: string): Arrival {
  const name = normalizeName(text);
  const problem = findNameProblem(name, []);
  if (problem) return problem;
  const nameKey = getNameKey(name);
  const knownPlayer = [...players, ...members.map(createMemberPlayer)].find(
    ({ label }) => getNameKey(label) === nameKey,
  );
  return { kind: 'player', player: knownPlayer ?? { key: `guest-${id}-${players.length}`, label: name } };
}

/** Returns one more than the highest player number of a schedule in number mode. */
export function getNextPlayerNumber({ players }: Schedule): number {
  return Math.max(...players.map((player) => Number(player.label))) + 1;
}
