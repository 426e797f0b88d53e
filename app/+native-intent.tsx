import { SCHEDULE_URL } from '@/lib/surfaces/links';

/** In a running app, leaves the Schedule link to useScheduleLinks: the router would stack a second Schedule. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  return !initial && path === SCHEDULE_URL ? null : path;
}
