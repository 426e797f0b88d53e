import { countCharacters, getNameKey, MAX_NAME_LENGTH } from './names';
import type { ListEntry } from './parseNameList';
import type { Member } from './types';

/** The entries of a pasted list, grouped by what adding it does with each. */
export type ImportPlan = {
  /** Valid names that no member has, in list order. */
  candidates: ListEntry[];
  /** Members whom the list names. They are marked as attending instead of added again. */
  existingMembers: Member[];
  /** Names that the list has more than once. */
  repeatedNames: string[];
  overlongNames: string[];
  /** Overlong entries that are unlikely to be names, such as a title or a chat message. */
  skippedTexts: string[];
};

export function planImport(entries: readonly ListEntry[], members: readonly Member[]): ImportPlan {
  const membersByKey = new Map(members.map((member) => [getNameKey(member.name), member]));
  const entriesByKey = new Map<string, ListEntry>();
  const repeatedNames = new Set<string>();
  for (const entry of entries) {
    const key = getNameKey(entry.name);
    const earlierEntry = entriesByKey.get(key);
    if (earlierEntry?.isLikelyName && entry.isLikelyName) repeatedNames.add(earlierEntry.name);
    if (!earlierEntry?.isLikelyName) entriesByKey.set(key, entry);
  }

  const plan: ImportPlan = {
    candidates: [],
    existingMembers: [],
    repeatedNames: [...repeatedNames],
    overlongNames: [],
    skippedTexts: [],
  };
  for (const [key, entry] of entriesByKey) {
    const member = membersByKey.get(key);
    if (member) plan.existingMembers.push(member);
    else if (countCharacters(entry.name) <= MAX_NAME_LENGTH) plan.candidates.push(entry);
    else if (entry.isLikelyName) plan.overlongNames.push(entry.name);
    else plan.skippedTexts.push(entry.name);
  }
  return plan;
}
