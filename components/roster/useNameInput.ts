import { useCallback, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { describeNameProblem } from '@/lib/roster/describeNameProblem';
import { findNameProblem, MAX_MEMBER_COUNT } from '@/lib/roster/members';
import { normalizeName } from '@/lib/roster/names';
import { isSingleName, MAX_LIST_LENGTH, parseNameList } from '@/lib/roster/parseNameList';
import type { ImportPlan } from '@/lib/roster/planImport';
import { countLineBreaks } from '@/lib/roster/splitCells';
import { addMembers, setAttendance, useRosterStore } from '@/store/useRosterStore';
import { showToast } from '@/store/useToastStore';

export type NameInput = {
  text: string;
  errorMessage?: string;
  isPreviewOpen: boolean;
  /** The member most recently added by name. */
  addedMemberId?: string;
  changeText: (text: string) => void;
  clearText: () => void;
  /** Adds a single name at once, and opens the preview for a list. */
  submitText: () => void;
  importList: (names: readonly string[], plan: ImportPlan) => void;
  closePreview: () => void;
};

/** The state of the Add member field. Text that could not be added stays in the field. */
export function useNameInput(): NameInput {
  const translator = useTranslation();
  const { t } = translator;
  const [{ text, errorMessage }, setField] = useState<Pick<NameInput, 'text' | 'errorMessage'>>({ text: '' });
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const [addedMemberId, setAddedMemberId] = useState<string>();
  const clearText = useCallback(() => setField({ text: '' }), []);

  function submitName(name: string): void {
    const { members } = useRosterStore.getState();
    const problem = findNameProblem(name, members);
    if (problem) return setField({ text: name, errorMessage: describeNameProblem(problem, translator) });
    if (members.length >= MAX_MEMBER_COUNT) {
      return setField({ text: name, errorMessage: t('roster.full', { max: MAX_MEMBER_COUNT }) });
    }
    addMembers([name]);
    setAddedMemberId(useRosterStore.getState().members.at(-1)?.id);
    AccessibilityInfo.announceForAccessibility(t('roster.added', { name }));
    clearText();
  }

  function submitList(list: string): void {
    if (parseNameList(list).entries.length === 0) {
      return setField({ text: list, errorMessage: t('roster.listEmpty') });
    }
    Keyboard.dismiss();
    setField({ text: list });
    setIsPreviewOpen(true);
  }

  function submitNameOrList(submittedText: string): void {
    if (isSingleName(submittedText)) submitName(normalizeName(submittedText));
    else submitList(submittedText);
  }

  function changeText(newText: string): void {
    if (newText.length > MAX_LIST_LENGTH) {
      setField({ text, errorMessage: t('roster.listTooLong', { max: MAX_MEMBER_COUNT }) });
    } else if (countLineBreaks(newText) > countLineBreaks(text)) {
      // Return submits without inserting a line break, so a new one comes from a paste.
      submitNameOrList(newText);
    } else {
      setField({ text: newText });
    }
  }

  function importList(names: readonly string[], { existingMembers, overlongNames }: ImportPlan): void {
    addMembers(names);
    setAttendance(
      existingMembers.map((member) => member.id),
      true,
    );
    setIsPreviewOpen(false);
    setField({
      text: overlongNames.join('\n'),
      errorMessage:
        overlongNames.length > 0 ? t('roster.shortenNames', { count: overlongNames.length }) : undefined,
    });
    if (names.length > 0) showToast({ message: t('roster.imported', { count: names.length }) });
  }

  return {
    text,
    errorMessage,
    isPreviewOpen,
    addedMemberId,
    changeText,
    clearText,
    submitText: () => submitNameOrList(text),
    importList,
    closePreview: () => setIsPreviewOpen(false),
  };
}
