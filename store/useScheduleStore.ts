import { create } from 'zustand';
import { listRunningMatches } from '@/lib/session/matches';
import { endMatches } from '@/lib/session/matchTransitions';
import type { Schedule } from '@/lib/session/types';
import { parseStorageKey } from '@/lib/storage/storageKeys';
import { getRepository } from './repository';
import { scheduleSchema } from './scheduleSchema';
import { useToastStore } from './useToastStore';

/** This many 30-round schedules of 20 players fit the 6 MB that AsyncStorage allows on Android. */
export const MAX_EARLIER_SCHEDULE_COUNT = 200;

type ScheduleState = {
  /** The current schedule: the stored one with the highest id. */
  schedule: Schedule | null;
  /** The other stored schedules, newest first. They load on demand. */
  earlierIds: number[];
};

export const useScheduleStore = create<ScheduleState>(() => ({ schedule: null, earlierIds: [] }));

function getScheduleName(id: number): string {
  return `schedule/${id}`;
}

/** Returns undefined when the schedule is missing or invalid. */
export function readSchedule(id: number): Promise<Schedule | undefined> {
  return getRepository().readValue(getScheduleName(id), scheduleSchema);
}

/** Makes the first readable schedule of ids, which are newest first, the current one. */
async function openNewestSchedule(ids: readonly number[]): Promise<void> {
  for (const [index, id] of ids.entries()) {
    const schedule = await readSchedule(id);
    if (schedule) return useScheduleStore.setState({ schedule, earlierIds: ids.slice(index + 1) });
  }
  useScheduleStore.setState({ schedule: null, earlierIds: [] });
}

/** The storage keys are the only index of schedules, so no two writes have to succeed together. */
export function hydrateSchedules(storageKeys: readonly string[]): Promise<void> {
  const ids = storageKeys
    .map((key) => Number(/^schedule\/(\d+)$/.exec(parseStorageKey(key) ?? '')?.[1]))
    .filter(Number.isInteger);
  return openNewestSchedule(ids.sort((a, b) => b - a));
}

export function saveCurrentSchedule(schedule: Schedule): void {
  useScheduleStore.setState({ schedule });
  getRepository().writeValue(getScheduleName(schedule.id), schedule);
}

export function getNextScheduleId(): number {
  return (useScheduleStore.getState().schedule?.id ?? 0) + 1;
}

/** Makes schedule the current one. Its predecessor moves to the earlier schedules with its matches ended. */
export function addSchedule(schedule: Schedule): void {
  const { schedule: previous, earlierIds } = useScheduleStore.getState();
  const repository = getRepository();
  if (previous) {
    repository.writeValue(
      getScheduleName(previous.id),
      endMatches(previous, listRunningMatches(previous), Date.now()),
    );
  }
  repository.writeValue(getScheduleName(schedule.id), schedule);
  const ids = previous ? [previous.id, ...earlierIds] : earlierIds;
  for (const id of ids.slice(MAX_EARLIER_SCHEDULE_COUNT)) repository.removeValue(getScheduleName(id));
  useToastStore.setState({ status: null });
  useScheduleStore.setState({ schedule, earlierIds: ids.slice(0, MAX_EARLIER_SCHEDULE_COUNT) });
}

/** Deleting the current schedule makes the newest earlier one current. */
export async function deleteSchedule(id: number): Promise<void> {
  const { schedule, earlierIds } = useScheduleStore.getState();
  getRepository().removeValueUrgently(getScheduleName(id));
  if (id === schedule?.id) await openNewestSchedule(earlierIds);
  else useScheduleStore.setState({ earlierIds: earlierIds.filter((earlierId) => earlierId !== id) });
}

/** Makes an earlier schedule the current one, under a new id. */
export function resumeSchedule(schedule: Schedule): void {
  useScheduleStore.setState(({ earlierIds }) => ({
    earlierIds: earlierIds.filter((id) => id !== schedule.id),
  }));
  addSchedule({ ...schedule, id: getNextScheduleId() });
  getRepository().removeValue(getScheduleName(schedule.id));
}
