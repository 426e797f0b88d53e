import dayjs from 'dayjs';
import { formatDate } from '@/lib/format/formatDate';
import type { Translator } from '@/lib/i18n/translators';

/** Returns "3 min ago", or the date when fetchedAt is in the future because the clock was set back. */
export function formatForecastAge(fetchedAt: number, now: number, { t, language }: Translator): string {
  const minuteCount = dayjs(now).diff(fetchedAt, 'minute');
  const hourCount = dayjs(now).diff(fetchedAt, 'hour');
  if (minuteCount < 0) return formatDate(fetchedAt, language, 'short');
  if (minuteCount === 0) return t('weather.justNow');
  if (hourCount === 0) return t('weather.minutesAgo', { count: minuteCount });
  if (hourCount < 24) return t('weather.hoursAgo', { count: hourCount });
  return t('weather.daysAgo', { count: Math.floor(hourCount / 24) });
}
