import { z } from 'zod';
import { MINUTE_MS } from '@/lib/durations';
import { coordinatesSchema } from './coordinates';

export const SLOT_DURATION_MS = 15 * MINUTE_MS;
const CACHE_LIFETIME_MS = 15 * MINUTE_MS;

/** A null value is unknown. */
const rainSlotSchema = z.object({ startTime: z.number(), precipitationMm: z.number().nullable() });

const dailyForecastSchema = z.object({
  /** The calendar date at the place, as YYYY-MM-DD. */
  date: z.iso.date(),
  maxCelsius: z.number().nullable(),
  minCelsius: z.number().nullable(),
  precipitationPercent: z.number().nullable(),
  /** A WMO weather interpretation code. */
  weatherCode: z.number().nullable(),
});

export const forecastSchema = z.object({
  /** The requested coordinates, not those of the provider's grid cell. */
  coordinates: coordinatesSchema,
  fetchedAt: z.number(),
  utcOffsetMs: z.number(),
  slots: z.array(rainSlotSchema),
  days: z.array(dailyForecastSchema),
});

export type RainSlot = z.infer<typeof rainSlotSchema>;
export type DailyForecast = z.infer<typeof dailyForecastSchema>;
export type Forecast = z.infer<typeof forecastSchema>;

/** A fetchedAt more than a minute after now, from a clock set back, counts as stale. */
export function isForecastFresh(forecast: Forecast, now: number): boolean {
  const ageMs = now - forecast.fetchedAt;
  return ageMs > -MINUTE_MS && ageMs < CACHE_LIFETIME_MS;
}
