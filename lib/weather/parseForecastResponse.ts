import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { z } from 'zod';
import type { Coordinates } from './coordinates';
import { SLOT_DURATION_MS, type Forecast } from './forecast';
import { ForecastError } from './ForecastError';

dayjs.extend(utc);

const DAY_SECONDS = 86_400;

const timesSchema = z.array(z.uint32());
const valuesSchema = z.array(z.number().nullable());

const responseSchema = z.object({
  utc_offset_seconds: z.int().min(-DAY_SECONDS).max(DAY_SECONDS),
  minutely_15: z.object({ time: timesSchema, precipitation: valuesSchema }),
  daily: z.object({
    time: timesSchema.nonempty(),
    temperature_2m_max: valuesSchema,
    temperature_2m_min: valuesSchema,
    precipitation_probability_max: valuesSchema,
    weather_code: valuesSchema,
  }),
});

export type ForecastResponse = z.infer<typeof responseSchema>;

/** Reads the date at noon, so that a midnight shifted by daylight saving time keeps its date. */
function formatLocalDate(midnightSeconds: number, utcOffsetSeconds: number): string {
  return dayjs.utc((midnightSeconds + utcOffsetSeconds + DAY_SECONDS / 2) * 1000).format('YYYY-MM-DD');
}

/** Maps an Open-Meteo body requested with timeformat=unixtime. Throws ForecastError for any other body. */
export function parseForecastResponse(body: unknown, coordinates: Coordinates, fetchedAt: number): Forecast {
  const result = responseSchema.safeParse(body);
  if (!result.success) throw new ForecastError('malformed', z.prettifyError(result.error));
  const { utc_offset_seconds: utcOffsetSeconds, minutely_15: quarterHours, daily } = result.data;
  return {
    coordinates,
    fetchedAt,
    utcOffsetMs: utcOffsetSeconds * 1000,
    // Each value is the sum over the 15 minutes that precede its timestamp.
    slots: quarterHours.time.map((endSeconds, index) => ({
      startTime: endSeconds * 1000 - SLOT_DURATION_MS,
      precipitationMm: quarterHours.precipitation[index] ?? null,
    })),
    days: daily.time.map((midnightSeconds, index) => ({
      date: formatLocalDate(midnightSeconds, utcOffsetSeconds),
      maxCelsius: daily.temperature_2m_max[index] ?? null,
      minCelsius: daily.temperature_2m_min[index] ?? null,
      precipitationPercent: daily.precipitation_probability_max[index] ?? null,
      weatherCode: daily.weather_code[index] ?? null,
    })),
  };
}
