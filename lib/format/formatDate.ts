import dayjs from 'dayjs';
import 'dayjs/locale/es';
import 'dayjs/locale/ja';
import type { Language } from '@/lib/i18n/languages';

const DATE_FORMATS: Record<Language, { short: string; long: string }> = {
  en: { short: 'ddd D MMM', long: 'dddd D MMMM YYYY' },
  ja: { short: 'M月D日(ddd)', long: 'YYYY年M月D日(ddd)' },
  es: { short: 'ddd D MMM', long: 'dddd, D [de] MMMM [de] YYYY' },
};

/** Formats timestamp in the device's time zone: "Sun 3 Jan" or "Sunday 3 January 2027". */
export function formatDate(timestamp: number, language: Language, length: 'short' | 'long'): string {
  return dayjs(timestamp).locale(language).format(DATE_FORMATS[language][length]);
}

/** Returns the weekday of date, given as YYYY-MM-DD: "Sun" or "Sunday". */
export function formatWeekday(date: string, language: Language, length: 'short' | 'long'): string {
  const weekday = dayjs(date)
    .locale(language)
    .format(length === 'short' ? 'ddd' : 'dddd');
  // The Spanish abbreviations end with a period.
  return weekday.replace('.', '');
}
