import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { MessageKey } from '@/lib/i18n/catalog';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { createSchedule } from '@/lib/session/createSchedule';
import { hasPlayBegun, isFinished } from '@/lib/session/progress';
import type { Schedule, ScheduleDraft } from '@/lib/session/types';
import { runPlanning } from '@/store/usePlanningStore';
import { addSchedule, getNextScheduleId, resumeSchedule, useScheduleStore } from '@/store/useScheduleStore';

type ScheduleCreation = {
  /** Generates a schedule and opens it. */
  requestSchedule: (draft: ScheduleDraft) => void;
  /** Makes an earlier schedule the current one and opens it. */
  requestResume: (schedule: Schedule) => void;
  /** Render this as a later sibling of Screen. */
  confirmationSheet: ReactNode;
};

type Replacement = { confirmKey: MessageKey; replace: () => void };

/** Opens the current schedule directly above Home, so that Back does not lead to Setup. */
function openCurrentSchedule(): void {
  router.dismissTo('/');
  router.push('/schedule');
}

async function generateAndOpenSchedule(draft: ScheduleDraft): Promise<void> {
  const identity = { id: getNextScheduleId(), createdAt: Date.now() };
  const schedule = await runPlanning((context) => createSchedule(draft, identity, context));
  if (!schedule) return;
  addSchedule(schedule);
  openCurrentSchedule();
}

function resumeAndOpenSchedule(schedule: Schedule): void {
  resumeSchedule(schedule);
  openCurrentSchedule();
}

/** Replaces the current schedule, after a confirmation when it is in progress. */
export function useScheduleCreation(): ScheduleCreation {
  const { t } = useTranslation();
  const [unconfirmed, setUnconfirmed] = useState<Replacement>();

  function requestReplacement(replacement: Replacement): void {
    const { schedule } = useScheduleStore.getState();
    if (schedule && hasPlayBegun(schedule) && !isFinished(schedule)) setUnconfirmed(replacement);
    else replacement.replace();
  }

  return {
    requestSchedule: (draft) =>
      requestReplacement({
        confirmKey: 'schedule.replaceConfirm',
        replace: () => void generateAndOpenSchedule(draft),
      }),
    requestResume: (schedule) =>
      requestReplacement({
        confirmKey: 'schedule.switchConfirm',
        replace: () => resumeAndOpenSchedule(schedule),
      }),
    confirmationSheet: unconfirmed && (
      <ConfirmSheet
        title={t('schedule.replaceTitle')}
        message={t('schedule.replaceMessage')}
        confirmLabel={t(unconfirmed.confirmKey)}
        onCancel={() => setUnconfirmed(undefined)}
        onConfirm={() => {
          setUnconfirmed(undefined);
          unconfirmed.replace();
        }}
      />
    ),
  };
}
