import type { Locator } from '@/lib/services/WeatherServices';
import type { Coordinates } from './coordinates';

const POSITION_TIMEOUT_MS = 10_000;

export type LocationProgress = 'asking' | 'locating';
/** After 'denied' the system prompt can be shown again; after 'blocked' it cannot. */
export type LocationFailure = 'denied' | 'blocked' | 'disabled' | 'unavailable';
export type LocationResult = { position: Coordinates } | { failure: LocationFailure };

/** Asks for permission where it can, then for a position. Never rejects. */
export async function locateDevice(
  locator: Locator,
  onProgress: (progress: LocationProgress) => void,
): Promise<LocationResult> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    // Checked first because iOS reports permission as denied while location is switched off.
    if (!(await locator.isEnabled())) return { failure: 'disabled' };
    let permission = await locator.getPermission();
    if (permission === 'askable') {
      onProgress('asking');
      permission = await locator.requestPermission();
    }
    if (permission !== 'granted') return { failure: permission === 'blocked' ? 'blocked' : 'denied' };

    onProgress('locating');
    return await Promise.race<LocationResult>([
      locator.getPosition().then((position) => ({ position })),
      new Promise((resolve) => {
        timer = setTimeout(() => resolve({ failure: 'unavailable' }), POSITION_TIMEOUT_MS);
      }),
    ]);
  } catch {
    return { failure: 'unavailable' };
  } finally {
    clearTimeout(timer);
  }
}
