import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActionRow } from '@/components/ui/ActionRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { LocationNotice } from '@/components/weather/LocationNotice';
import { PlaceSearch } from '@/components/weather/PlaceSearch';
import { useDeviceLocation } from '@/components/weather/useDeviceLocation';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import type { Place } from '@/lib/weather/place';
import { setPlace } from '@/store/useWeatherStore';

function returnToWeather(): void {
  router.dismissTo('/weather');
}

export default function PlaceRoute(): ReactElement {
  const { t } = useTranslation();
  const { progress, failure, startLocating, cancelLocating } = useDeviceLocation(returnToWeather);

  function selectPlace(place: Place): void {
    cancelLocating();
    setPlace(place);
    returnToWeather();
  }

  return (
    <Screen header={<ScreenHeader title={t('weather.placeTitle')} />}>
      <PlaceSearch onSelect={selectPlace}>
        <RowGroup>
          <ActionRow
            icon="navigate"
            color="accentText"
            title={t('weather.useLocation')}
            description={t(progress ? 'weather.locating' : 'weather.useLocationHint')}
            isDisabled={progress !== undefined}
            onPress={startLocating}
          />
        </RowGroup>
        {failure && <LocationNotice failure={failure} onRetry={startLocating} />}
      </PlaceSearch>
    </Screen>
  );
}
