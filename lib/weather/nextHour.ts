import { SLOT_DURATION_MS, type Forecast, type RainSlot } from './forecast';

/** The slot in progress and the four after it, which together cover the next 60 minutes. */
const NEXT_HOUR_SLOT_COUNT = 5;
/** The usual limits of 2.5 and 7.6 mm per hour, per slot. */
const MIN_STEADY_MM = 2.5 / 4;
const MIN_HEAVY_MM = 7.6 / 4;

export type RainIntensity = 'light' | 'steady' | 'heavy' | 'lightThenSteady' | 'turningHeavy';

export type RainOutlook =
  | { kind: 'unknown' }
  /** laterRainTime is the first rain that the forecast has beyond the hour. */
  | { kind: 'dry'; laterRainTime?: number }
  /** Dry until time, and unknown from then. */
  | { kind: 'dryUntil'; time: number }
  | { kind: 'rainFrom' | 'rainUntil'; time: number; intensity: RainIntensity }
  | { kind: 'rainAllHour' | 'rainNow'; intensity: RainIntensity };

export function isSlotWet({ precipitationMm }: RainSlot): boolean {
  return precipitationMm !== null && precipitationMm > 0;
}

function isSlotDry({ precipitationMm }: RainSlot): boolean {
  return precipitationMm !== null && precipitationMm <= 0;
}

/** Selects by timestamp. A slot that forecast does not cover is returned as unknown. */
export function selectNextHourSlots({ slots }: Forecast, now: number): RainSlot[] {
  const originTime = slots[0]?.startTime ?? 0;
  const firstStartTime = originTime + Math.floor((now - originTime) / SLOT_DURATION_MS) * SLOT_DURATION_MS;
  return Array.from({ length: NEXT_HOUR_SLOT_COUNT }, (_, index) => {
    const startTime = firstStartTime + index * SLOT_DURATION_MS;
    return slots.find((slot) => slot.startTime === startTime) ?? { startTime, precipitationMm: null };
  });
}

function getIntensity(wetSlots: readonly RainSlot[]): RainIntensity {
  const amounts = wetSlots.map((slot) => slot.precipitationMm ?? 0);
  const peakMm = Math.max(...amounts);
  if (peakMm >= MIN_HEAVY_MM) return amounts[0] >= MIN_HEAVY_MM ? 'heavy' : 'turningHeavy';
  if (peakMm >= MIN_STEADY_MM) return amounts[0] >= MIN_STEADY_MM ? 'steady' : 'lightThenSteady';
  return 'light';
}

export function getRainOutlook(forecast: Forecast, now: number): RainOutlook {
  const slots = selectNextHourSlots(forecast, now);
  const wetSlots = slots.filter(isSlotWet);

  if (wetSlots.length === 0) {
    const unknownSlot = slots.find((slot) => !isSlotDry(slot));
    if (unknownSlot === slots[0]) return { kind: 'unknown' };
    if (unknownSlot) return { kind: 'dryUntil', time: unknownSlot.startTime };
    const laterRain = forecast.slots.find((slot) => slot.startTime > now && isSlotWet(slot));
    return { kind: 'dry', laterRainTime: laterRain?.startTime };
  }

  const intensity = getIntensity(wetSlots);
  if (wetSlots[0] !== slots[0]) return { kind: 'rainFrom', time: wetSlots[0].startTime, intensity };
  if (wetSlots.length === slots.length) return { kind: 'rainAllHour', intensity };
  const remainingSlots = slots.slice(wetSlots.length);
  if (remainingSlots.every(isSlotDry))
    return { kind: 'rainUntil', time: remainingSlots[0].startTime, intensity };
  return { kind: 'rainNow', intensity };
}
