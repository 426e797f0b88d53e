import type { Dayjs } from 'dayjs';
import { useCalendars, useLocales } from 'expo-localization';
import { formatTime } from '@/lib/format/formatTime';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { formatTemperature } from '@/lib/weather/formatTemperature';

type WeatherFormats = {
  formatClockTime: (time: number | Dayjs) => string;
  /** Omits AM and PM, to fit under a bar. */
  formatAxisTime: (time: Dayjs) => string;
  formatDegrees: (celsius: number) => string;
};

/** Returns formatters for the device's clock format and temperature unit. */
export function useWeatherFormats(): WeatherFormats {
  const { language } = useTranslation();
  const uses24HourClock = useCalendars()[0].uses24hourClock ?? true;
  const temperatureUnit = useLocales()[0].temperatureUnit ?? 'celsius';
  return {
    formatClockTime: (time) => formatTime(time, language, uses24HourClock),
    formatAxisTime: (time) => time.format(uses24HourClock ? 'H:mm' : 'h:mm'),
    formatDegrees: (celsius) => formatTemperature(celsius, temperatureUnit),
  };
}
