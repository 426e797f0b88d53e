import { createRandom } from '@/lib/scheduling/random';
import { searchSchedule } from '@/lib/scheduling/search/searchSchedule';
import type { SearchSettings } from '@/lib/scheduling/search/settings';
import type { PlannedRound, ScheduleRequest } from '@/lib/scheduling/types';

/** Runs the search to its end without yielding, also for a request that a table would serve. */
export function runSearch(request: ScheduleRequest, settings?: SearchSettings): PlannedRound[] {
  const steps = searchSchedule(request, createRandom(request.seed), settings);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
