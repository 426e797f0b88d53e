import { SCHEDULE_URL } from '@/lib/surfaces/links';
import { openSchedule } from '@/lib/surfaces/openSchedule';

/** Keeps a tap on a widget or the Live Activity from stacking a second Schedule in a running app. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (initial || path !== SCHEDULE_URL) return path;
  openSchedule();
  return null;
}
