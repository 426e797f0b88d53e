import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { MINUTE_MS } from '@/lib/durations';
import { useNow } from '@/lib/hooks/useNow';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { spacing } from '@/lib/theme/tokens';
import { formatForecastAge } from '@/lib/weather/formatForecastAge';
import { getRainOutlook } from '@/lib/weather/nextHour';
import type { Place } from '@/lib/weather/place';
import { getPlaceDate, selectUpcomingDays } from '@/lib/weather/placeTime';
import { CreditLink } from './CreditLink';
import { DailyForecastList } from './DailyForecastList';
import { ForecastSkeleton } from './ForecastSkeleton';
import { NextHourCard } from './NextHourCard';
import { useForecast } from './useForecast';
import { useWeatherFormats } from './useWeatherFormats';

type PlaceForecastProps = { place: Place };

export function PlaceForecast({ place }: PlaceForecastProps): ReactElement {
  const translator = useTranslation();
  const { t } = translator;
  const { formatClockTime } = useWeatherFormats();
  const now = useNow(MINUTE_MS);
  const { forecast, failure, isFetching, retryRequest } = useForecast(place.coordinates, now);
  const days = forecast ? selectUpcomingDays(forecast, now) : [];
  const retryAction = { label: t('common.retry'), onPress: retryRequest };
  const hasNextHour = forecast !== null && getRainOutlook(forecast, now).kind !== 'unknown';

  if (failure && days.length === 0) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('weather.unavailable')}
        message={t(`weather.${failure}`)}
        action={retryAction}
      />
    );
  }
  if (!forecast || (isFetching && !hasNextHour)) return <ForecastSkeleton message={t('weather.loading')} />;

  const age = formatForecastAge(forecast.fetchedAt, now, translator);
  return (
    <>
      {failure && (
        <Notice
          icon="cloud-offline-outline"
          message={t('weather.showingCache', {
            reason: t(`weather.${failure}`),
            time: formatClockTime(forecast.fetchedAt),
            age,
          })}
          action={retryAction}
        />
      )}
      <NextHourCard forecast={forecast} now={now} isUpdating={isFetching} />
      {days.length > 0 && <DailyForecastList days={days} todayDate={getPlaceDate(forecast, now)} />}
      <View style={styles.footer}>
        <Text variant="caption" color="textSecondary">
          {t('weather.updated', { age })}
        </Text>
        <CreditLink label={t('weather.forecastCredit')} url="https://open-meteo.com/" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
});
