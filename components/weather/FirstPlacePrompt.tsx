import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { setPlace } from '@/store/useWeatherStore';
import { ForecastSkeleton } from './ForecastSkeleton';
import { LocationNotice } from './LocationNotice';
import { PlaceSearch } from './PlaceSearch';
import type { DeviceLocation } from './useDeviceLocation';

type FirstPlacePromptProps = { location: DeviceLocation };

/** The body of Weather until it has a place. */
export function FirstPlacePrompt({ location }: FirstPlacePromptProps): ReactElement {
  const { t } = useTranslation();
  if (location.failure) {
    return (
      <>
        <LocationNotice failure={location.failure} onRetry={location.startLocating} />
        <PlaceSearch onSelect={setPlace} />
      </>
    );
  }
  if (location.progress === 'asking') {
    return (
      <EmptyState icon="navigate" title={t('weather.askingTitle')} message={t('weather.askingMessage')} />
    );
  }
  return <ForecastSkeleton message={t('weather.locating')} />;
}
