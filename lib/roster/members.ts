import { countCharacters, getNameKey, MAX_NAME_LENGTH } from './names';
import type { Member, Roster } from './types';

export const MAX_MEMBER_COUNT = 500;

export type NameProblem =
  | { kind: 'empty' }
  | { kind: 'tooLong'; name: string }
  /** name is the existing member's spelling. */
  | { kind: 'duplicate'; name: string };

/** A deleted member, with what restoreMember needs to put it back. */
export type DeletedMember = { member: Member; index: number; isAttending: boolean };

/** Returns the reason why a normalized name cannot join members, or undefined when it can. */
export function findNameProblem(name: string, members: readonly Member[]): NameProblem | undefined {
  if (name === '') return { kind: 'empty' };
  if (countCharacters(name) > MAX_NAME_LENGTH) return { kind: 'tooLong', name };
  const key = getNameKey(name);
  const duplicate = members.find((member) => getNameKey(member.name) === key);
  return duplicate && { kind: 'duplicate', name: duplicate.name };
}

/** Returns the attending members in sort order. */
export function listAttendees({ members, attendingIds }: Roster): Member[] {
  const ids = new Set(attendingIds);
  return members.filter((member) => ids.has(member.id));
}

/** Returns the members whose name contains query, ignoring case, width and accents. */
export function searchMembers(members: readonly Member[], query: string): Member[] {
  const getSearchKey = (text: string): string =>
    getNameKey(text)
      .normalize('NFD')
      .replace(/[\u0300-\u036F]/g, '');
  const queryKey = getSearchKey(query);
  return members.filter((member) => getSearchKey(member.name).includes(queryKey));
}

/** Appends newMembers as attending. Throws a RangeError when they exceed MAX_MEMBER_COUNT. */
export function appendMembers(roster: Roster, newMembers: readonly Member[]): Roster {
  const members = [...roster.members, ...newMembers];
  if (members.length > MAX_MEMBER_COUNT) {
    throw new RangeError(`member count ${members.length} exceeds ${MAX_MEMBER_COUNT}`);
  }
  return { members, attendingIds: [...roster.attendingIds, ...newMembers.map((member) => member.id)] };
}

export function removeMember({ members, attendingIds }: Roster, id: string): Roster {
  return {
    members: members.filter((member) => member.id !== id),
    attendingIds: attendingIds.filter((attendingId) => attendingId !== id),
  };
}

/** Returns roster unchanged when it is full, or when another member has taken the name. */
export function restoreMember(roster: Roster, { member, index, isAttending }: DeletedMember): Roster {
  const { members, attendingIds } = roster;
  if (members.length >= MAX_MEMBER_COUNT || findNameProblem(member.name, members)) return roster;
  return {
    members: [...members.slice(0, index), member, ...members.slice(index)],
    attendingIds: isAttending ? [...attendingIds, member.id] : attendingIds,
  };
}

/** Returns members with the one at fromIndex moved to toIndex. */
export function reorderMembers(members: readonly Member[], fromIndex: number, toIndex: number): Member[] {
  const reordered = [...members];
  reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));
  return reordered;
}

export function sortMembersByName(members: readonly Member[], language: string): Member[] {
  const collator = new Intl.Collator(language);
  return [...members].sort((a, b) => collator.compare(a.name, b.name));
}
