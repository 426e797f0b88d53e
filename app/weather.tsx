import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { FirstPlacePrompt } from '@/components/weather/FirstPlacePrompt';
import { LocationNotice } from '@/components/weather/LocationNotice';
import { PlaceButton } from '@/components/weather/PlaceButton';
import { PlaceForecast } from '@/components/weather/PlaceForecast';
import { useDeviceLocation } from '@/components/weather/useDeviceLocation';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { formatPlace } from '@/lib/weather/place';
import { useWeatherStore } from '@/store/useWeatherStore';

export default function WeatherRoute(): ReactElement {
  const { t, language } = useTranslation();
  const place = useWeatherStore((state) => state.place);
  const location = useDeviceLocation();
  const { startLocating, cancelLocating, failure } = location;
  const followsDevice = place?.source !== 'manual';
  const isSearchShown = !place && failure !== undefined;

  useFocusEffect(
    useCallback(() => {
      if (followsDevice) startLocating();
      else cancelLocating();
    }, [followsDevice, startLocating, cancelLocating]),
  );

  return (
    <Screen
      header={
        <ScreenHeader title={t('weather.title')}>
          {!isSearchShown && <PlaceButton place={place} />}
        </ScreenHeader>
      }
    >
      {place && followsDevice && failure && (
        <LocationNotice
          failure={failure}
          lastPlaceName={formatPlace(place, language)}
          onRetry={startLocating}
        />
      )}
      {place ? <PlaceForecast place={place} /> : <FirstPlacePrompt location={location} />}
    </Screen>
  );
}
