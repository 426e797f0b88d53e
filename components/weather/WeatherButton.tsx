import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { MINUTE_MS } from '@/lib/durations';
import { useNow } from '@/lib/hooks/useNow';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { isForecastFresh } from '@/lib/weather/forecast';
import { isSlotWet, selectNextHourSlots } from '@/lib/weather/nextHour';
import { selectPlaceForecast, useWeatherStore } from '@/store/useWeatherStore';

/** Opens Weather, and shows rain when a fresh cache has some in the next hour. It makes no request. */
export function WeatherButton(): ReactElement {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  const forecast = useWeatherStore(selectPlaceForecast);
  const isRainExpected =
    forecast !== null && isForecastFresh(forecast, now) && selectNextHourSlots(forecast, now).some(isSlotWet);
  return (
    <IconButton
      icon={isRainExpected ? 'rainy' : 'partly-sunny-outline'}
      color={isRainExpected ? 'secondaryAccent' : 'text'}
      label={t(isRainExpected ? 'weather.rainExpected' : 'weather.title')}
      onPress={() => router.navigate('/weather')}
    />
  );
}
