import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { createSchedule } from '@/lib/session/createSchedule';
import { hasPlayBegun, isFinished } from '@/lib/session/progress';
import type { ScheduleDraft } from '@/lib/session/types';
import { runPlanning } from '@/store/usePlanningStore';
import { addSchedule, getNextScheduleId, useScheduleStore } from '@/store/useScheduleStore';

type ScheduleCreation = {
  /** Generates and opens a schedule, after a confirmation when another is in progress. */
  requestSchedule: (draft: ScheduleDraft) => void;
  /** Render this as a later sibling of Screen. */
  confirmationSheet: ReactNode;
};

async function generateAndOpenSchedule(draft: ScheduleDraft): Promise<void> {
  const identity = { id: getNextScheduleId(), createdAt: Date.now() };
  const schedule = await runPlanning((context) => createSchedule(draft, identity, context));
  if (!schedule) return;
  addSchedule(schedule);
  // Back from the new schedule leads to Home, not to Setup.
  router.dismissTo('/');
  router.push('/schedule');
}

export function useScheduleCreation(): ScheduleCreation {
  const { t } = useTranslation();
  const [unconfirmedDraft, setUnconfirmedDraft] = useState<ScheduleDraft>();

  function requestSchedule(draft: ScheduleDraft): void {
    const { schedule } = useScheduleStore.getState();
    if (schedule && hasPlayBegun(schedule) && !isFinished(schedule)) setUnconfirmedDraft(draft);
    else void generateAndOpenSchedule(draft);
  }

  const confirmationSheet = unconfirmedDraft && (
    <ConfirmSheet
      title={t('schedule.replaceTitle')}
      message={t('schedule.replaceMessage')}
      confirmLabel={t('schedule.replaceConfirm')}
      onCancel={() => setUnconfirmedDraft(undefined)}
      onConfirm={() => {
        setUnconfirmedDraft(undefined);
        void generateAndOpenSchedule(unconfirmedDraft);
      }}
    />
  );
  return { requestSchedule, confirmationSheet };
}
