import { useMemo } from 'react';
import type { ScheduleDraft } from '@/lib/session/types';
import { createDraft } from '@/lib/setup/createDraft';
import { useRosterStore } from '@/store/useRosterStore';
import { useSetupStore } from '@/store/useSetupStore';

/** Returns what Generate would plan now, or undefined when no court count fits the attendees. */
export function useDraft(): ScheduleDraft | undefined {
  const values = useSetupStore();
  const roster = useRosterStore();
  return useMemo(() => createDraft(values, roster), [values, roster]);
}
