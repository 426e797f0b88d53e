import { expect, test } from 'vitest';
import { createSampleRoster } from '@/dev/sampleData';
import {
  appendMembers,
  findNameProblem,
  listAttendees,
  MAX_MEMBER_COUNT,
  removeMember,
  reorderMembers,
  restoreMember,
  searchMembers,
} from '@/lib/roster/members';
import { parseNameList } from '@/lib/roster/parseNameList';
import { planImport } from '@/lib/roster/planImport';
import type { Member } from '@/lib/roster/types';

const roster = createSampleRoster(['Aiko', 'Ben', 'Lucía']);
const deletedBen = { member: roster.members[1], index: 1, isAttending: true };
const getNames = (members: Member[]) => members.map((member) => member.name);

test('findNameProblem accepts 20 characters and rejects 21', () => {
  expect([20, 21].map((length) => findNameProblem('🇯🇵'.repeat(length), [])?.kind)).toEqual([
    undefined,
    'tooLong',
  ]);
});

test('findNameProblem names the existing member of a duplicate', () => {
  expect(findNameProblem('ＢＥＮ', roster.members)).toEqual({ kind: 'duplicate', name: 'Ben' });
});

test('listAttendees follows the sort order and ignores unknown ids', () => {
  expect(getNames(listAttendees({ ...roster, attendingIds: ['member-2', 'unknown', 'member-0'] }))).toEqual([
    'Aiko',
    'Lucía',
  ]);
});

test('searchMembers ignores case and accents', () => {
  expect(getNames(searchMembers(roster.members, 'UCIA'))).toEqual(['Lucía']);
});

test('appendMembers rejects a member beyond MAX_MEMBER_COUNT', () => {
  const fullRoster = createSampleRoster(Array.from({ length: MAX_MEMBER_COUNT }, (_, index) => `P${index}`));
  expect(() => appendMembers(fullRoster, [roster.members[0]])).toThrow('member count 501 exceeds 500');
});

test('restoreMember reverses removeMember', () => {
  expect(listAttendees(restoreMember(removeMember(roster, 'member-1'), deletedBen))).toEqual(roster.members);
});

test('restoreMember does not create a duplicate', () => {
  const newRoster = appendMembers(removeMember(roster, 'member-1'), [
    { id: 'new', name: 'ben', createdAt: 0 },
  ]);
  expect(restoreMember(newRoster, deletedBen)).toBe(newRoster);
});

test('reorderMembers shifts the members in between', () => {
  expect(getNames(reorderMembers(roster.members, 2, 0))).toEqual(['Lucía', 'Aiko', 'Ben']);
});

test('planImport accounts for every entry', () => {
  const overlongName = 'x'.repeat(21);
  expect(planImport(parseNameList(`Mei, BEN, mei, ${overlongName}`).entries, roster.members)).toEqual({
    candidates: [{ name: 'Mei', isLikelyName: true }],
    existingMembers: [roster.members[1]],
    repeatedNames: ['Mei'],
    overlongNames: [overlongName],
    skippedTexts: [],
  });
});

test('planImport does not tick a member who only sent the list', () => {
  const { entries } = parseNameList('[10/01/27, 18:02:11] Ben: 1. Aiko\n2. Mei');
  expect(getNames(planImport(entries, roster.members).existingMembers)).toEqual(['Aiko']);
});
