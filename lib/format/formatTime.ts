import dayjs, { type Dayjs } from 'dayjs';
import 'dayjs/locale/es';
import 'dayjs/locale/ja';
import type { Language } from '@/lib/i18n/languages';

const TWELVE_HOUR_FORMATS: Record<Language, string> = { en: 'h:mm A', ja: 'Ah:mm', es: 'h:mm A' };

/** Formats a time of day. A number is read in the device's time zone; a Dayjs keeps its own offset. */
export function formatTime(time: number | Dayjs, language: Language, uses24HourClock: boolean): string {
  return dayjs(time)
    .locale(language)
    .format(uses24HourClock ? 'H:mm' : TWELVE_HOUR_FORMATS[language]);
}
