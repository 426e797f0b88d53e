import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { create } from 'zustand';
import {
  appendMembers,
  removeMember,
  reorderMembers,
  restoreMember,
  sortMembersByName,
  type DeletedMember,
} from '@/lib/roster/members';
import type { Member, Roster } from '@/lib/roster/types';
import { persistStore } from './persistStore';
import { genderSchema, levelSchema } from './scheduleSchema';
import { getTranslator } from './useSettingsStore';
import { showToast } from './useToastStore';

/** The last 12 hexadecimal digits of a version 4 UUID are all random. */
const MEMBER_ID_LENGTH = 12;

const rosterSchema = z.object({
  members: z.array(
    z.object({
      id: z.string(),
      name: z.string().min(1),
      createdAt: z.number(),
      gender: genderSchema.optional(),
      level: levelSchema.optional(),
    }),
  ),
  attendingIds: z.array(z.string()),
});

export const useRosterStore = create<Roster>(() => ({ members: [], attendingIds: [] }));

export const persistedRoster = persistStore('roster', useRosterStore, rosterSchema);

function showUndoToast(message: string, onUndo: () => void): void {
  showToast({ message, action: { label: getTranslator().t('common.undo'), onPress: onUndo } });
}

/** Adds names, which must be normalized and valid, as attending members. */
export function addMembers(names: readonly string[]): void {
  const createdAt = Date.now();
  const members = names.map((name) => ({ id: randomUUID().slice(-MEMBER_ID_LENGTH), name, createdAt }));
  useRosterStore.setState((roster) => appendMembers(roster, members));
}

export function updateMember(id: string, changes: Partial<Pick<Member, 'name' | 'gender' | 'level'>>): void {
  useRosterStore.setState(({ members }) => ({
    members: members.map((member) => (member.id === id ? { ...member, ...changes } : member)),
  }));
}

function undoDeletion(deleted: DeletedMember): void {
  const roster = useRosterStore.getState();
  const restoredRoster = restoreMember(roster, deleted);
  if (restoredRoster !== roster) return useRosterStore.setState(restoredRoster);
  showToast({
    message: getTranslator().t('roster.restoreFailed', { name: deleted.member.name }),
    isError: true,
  });
}

/** Deletes a member and offers Undo. */
export function deleteMember(id: string): void {
  const roster = useRosterStore.getState();
  const index = roster.members.findIndex((member) => member.id === id);
  if (index < 0) return;
  const deleted = { member: roster.members[index], index, isAttending: roster.attendingIds.includes(id) };
  useRosterStore.setState(removeMember(roster, id));
  showUndoToast(getTranslator().t('roster.deleted', { name: deleted.member.name }), () =>
    undoDeletion(deleted),
  );
}

export function moveMember(fromIndex: number, toIndex: number): void {
  useRosterStore.setState(({ members }) => ({ members: reorderMembers(members, fromIndex, toIndex) }));
}

/** Sorts the members by name and offers Undo. */
export function sortMembers(): void {
  const { t, language } = getTranslator();
  const { members } = useRosterStore.getState();
  const previousIndexes = new Map(members.map((member, index) => [member.id, index]));
  const getPreviousIndex = (member: Member): number => previousIndexes.get(member.id) ?? members.length;
  useRosterStore.setState({ members: sortMembersByName(members, language) });
  showUndoToast(t('roster.sorted'), () =>
    useRosterStore.setState((roster) => ({
      members: [...roster.members].sort((a, b) => getPreviousIndex(a) - getPreviousIndex(b)),
    })),
  );
}

export function setAttendance(ids: readonly string[], isAttending: boolean): void {
  const changedIds = new Set(ids);
  useRosterStore.setState(({ attendingIds }) => {
    const otherIds = attendingIds.filter((id) => !changedIds.has(id));
    return { attendingIds: isAttending ? [...otherIds, ...changedIds] : otherIds };
  });
}

export function markAllAttending(): void {
  useRosterStore.setState(({ members }) => ({ attendingIds: members.map((member) => member.id) }));
}

/** Marks everyone as absent and offers Undo. */
export function clearAttendance(): void {
  const { attendingIds } = useRosterStore.getState();
  useRosterStore.setState({ attendingIds: [] });
  showUndoToast(getTranslator().t('roster.attendanceCleared'), () => setAttendance(attendingIds, true));
}
