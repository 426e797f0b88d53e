import dayjs from 'dayjs';
import duration from 'dayjs/plugin/duration';

dayjs.extend(duration);

/** Returns mm:ss, or h:mm:ss from one hour. A negative durationMs, from a clock set back, gives 00:00. */
export function formatDuration(durationMs: number): string {
  const elapsed = dayjs.duration(Math.max(0, durationMs));
  const hourCount = Math.floor(elapsed.asHours());
  return hourCount > 0 ? `${hourCount}:${elapsed.format('mm:ss')}` : elapsed.format('mm:ss');
}
