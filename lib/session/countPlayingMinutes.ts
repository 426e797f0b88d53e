import { MINUTE_MS } from '@/lib/durations';
import { listMatches } from './matches';
import type { Schedule } from './types';

/** Returns the rounded minutes during which at least one finished match ran. Parallel matches count once. */
export function countPlayingMinutes(schedule: Schedule): number {
  const matches = listMatches(schedule)
    .filter((match) => match.state === 'done')
    .sort((a, b) => a.startedAt - b.startedAt);
  let durationMs = 0;
  let countedUntil = -Infinity;
  for (const { startedAt, endedAt } of matches) {
    if (endedAt <= countedUntil) continue;
    durationMs += endedAt - Math.max(startedAt, countedUntil);
    countedUntil = endedAt;
  }
  return Math.round(durationMs / MINUTE_MS);
}
