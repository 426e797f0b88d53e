import { findTableSchedule } from './findTableSchedule';
import { createRandom } from './random';
import { runInSlices } from './runInSlices';
import { searchSchedule } from './search/searchSchedule';
import { spreadCourts } from './spreadCourts';
import type { PlannedRound, ScheduleRequest } from './types';
import { validateRequest } from './validateRequest';

/**
 * Returns one round for each round of request, with the fixed rounds unchanged. The result depends on
 * request alone. onProgress is called only while a search lasts longer than one time slice.
 * Rejects with a RangeError when request is invalid.
 */
export async function generateSchedule(
  request: ScheduleRequest,
  onProgress?: (fraction: number) => void,
): Promise<PlannedRound[]> {
  validateRequest(request);
  const random = createRandom(request.seed);
  const rounds =
    findTableSchedule(request, random) ?? (await runInSlices(searchSchedule(request, random), onProgress));
  return spreadCourts(rounds, request, random);
}
