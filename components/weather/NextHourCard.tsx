import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { spacing } from '@/lib/theme/tokens';
import { describeRainOutlook } from '@/lib/weather/describeRainOutlook';
import type { Forecast } from '@/lib/weather/forecast';
import { getRainOutlook } from '@/lib/weather/nextHour';
import { formatUtcOffset, getPlaceTime, isInDeviceTimeZone } from '@/lib/weather/placeTime';
import { RainChart } from './RainChart';
import { useWeatherFormats } from './useWeatherFormats';

type NextHourCardProps = { forecast: Forecast; now: number; isUpdating: boolean };

export function NextHourCard({ forecast, now, isUpdating }: NextHourCardProps): ReactElement {
  const translator = useTranslation();
  const { t } = translator;
  const { formatClockTime } = useWeatherFormats();
  const outlook = getRainOutlook(forecast, now);
  const { headline, time, detail } = describeRainOutlook(outlook, translator, (timestamp) =>
    formatClockTime(getPlaceTime(forecast, timestamp)),
  );
  const [textBeforeTime, textAfterTime] = time ? headline.split(time) : [headline];

  return (
    <Card>
      <View style={styles.labels}>
        <Text variant="label" color="textSecondary">
          {t('weather.nextHour')}
          {isUpdating && ` · ${t('weather.updating')}`}
        </Text>
        {!isInDeviceTimeZone(forecast, now) && (
          <Text variant="label" color="textSecondary">
            {t('weather.localTime', { offset: formatUtcOffset(forecast) })}
          </Text>
        )}
      </View>
      <Text variant="title" role="heading" color={outlook.kind === 'dry' ? 'accentText' : 'text'}>
        {textBeforeTime}
        {time && (
          <Text variant="title" color={outlook.kind === 'dryUntil' ? 'accentText' : 'secondaryAccent'}>
            {time}
          </Text>
        )}
        {textAfterTime}
      </Text>
      <Text variant="caption" color="textSecondary">
        {detail}
      </Text>
      <RainChart forecast={forecast} now={now} />
    </Card>
  );
}

const styles = StyleSheet.create({
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginBottom: spacing.xs,
  },
});
