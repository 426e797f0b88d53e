import { getSessionContent } from './getSessionContent';
import { getSurfaceStatus } from './getSurfaceStatus';
import type { LockScreenContent, SurfaceInput } from './types';

/** Returns null when no match is running. */
export function getLockScreenContent(input: SurfaceInput): LockScreenContent | null {
  const status = input.schedule && getSurfaceStatus(input.schedule);
  if (!status?.courts.some((court) => court.state === 'playing')) return null;
  return { ...getSessionContent(status, input), channelName: input.translator.t('surfaces.clockChannel') };
}
