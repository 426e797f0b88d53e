import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { MINUTE_MS } from '@/lib/durations';
import type { DailyForecast, Forecast } from './forecast';

dayjs.extend(utc);

/** Returns a Dayjs whose fields read as the clock at the forecast's place does at time. */
export function getPlaceTime({ utcOffsetMs }: Forecast, time: number): Dayjs {
  return dayjs.utc(time + utcOffsetMs);
}

export function getPlaceDate(forecast: Forecast, time: number): string {
  return getPlaceTime(forecast, time).format('YYYY-MM-DD');
}

/** Drops the days that have ended at the forecast's place. */
export function selectUpcomingDays(forecast: Forecast, now: number): DailyForecast[] {
  const today = getPlaceDate(forecast, now);
  return forecast.days.filter((day) => day.date >= today);
}

export function isInDeviceTimeZone({ utcOffsetMs }: Forecast, now: number): boolean {
  return utcOffsetMs === -new Date(now).getTimezoneOffset() * MINUTE_MS;
}

/** Returns, for example, "UTC+9" or "UTC−3:30". */
export function formatUtcOffset({ utcOffsetMs }: Forecast): string {
  const offset = dayjs.utc(Math.abs(utcOffsetMs));
  return `UTC${utcOffsetMs < 0 ? '−' : '+'}${offset.format(offset.minute() === 0 ? 'H' : 'H:mm')}`;
}
