import type { PlanningContext } from '@/lib/session/planRounds';
import type { Schedule } from '@/lib/session/types';
import { runPlanning } from './usePlanningStore';
import { saveCurrentSchedule, useScheduleStore } from './useScheduleStore';
import { getTranslator } from './useSettingsStore';
import { showToast, useToastStore } from './useToastStore';

/** Saves next and returns true, unless it changes nothing or previous is no longer the current schedule. */
function replaceSchedule(previous: Schedule, next: Schedule): boolean {
  if (next === previous || useScheduleStore.getState().schedule !== previous) return false;
  saveCurrentSchedule(next);
  return true;
}

function replaceWithUndo(previous: Schedule, next: Schedule, message: string): boolean {
  if (!replaceSchedule(previous, next)) return false;
  const label = getTranslator().t('common.undo');
  showToast({ message, action: { label, onPress: () => replaceSchedule(next, previous) } });
  return true;
}

/** Applies transition to the current schedule and offers Undo. Returns false when nothing changed. */
export function commitTransition(transition: (schedule: Schedule) => Schedule, message: string): boolean {
  const { schedule } = useScheduleStore.getState();
  return schedule !== null && replaceWithUndo(schedule, transition(schedule), message);
}

/** Like commitTransition, for a transition that runs the search. */
export async function commitReplan(
  replan: (schedule: Schedule, context: PlanningContext) => Promise<Schedule>,
  describeResult: (before: Schedule, after: Schedule) => string,
): Promise<boolean> {
  const { schedule } = useScheduleStore.getState();
  if (!schedule) return false;
  // The previous Undo would change the schedule under the search.
  useToastStore.setState({ status: null });
  const result = await runPlanning((context) => replan(schedule, context));
  if (!result) return false;
  const isApplied = replaceWithUndo(schedule, result, describeResult(schedule, result));
  // A screen reader can reach a control behind the progress overlay, and so change the schedule meanwhile.
  if (!isApplied) showToast({ message: getTranslator().t('schedule.planningFailed'), isError: true });
  return isApplied;
}
