import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { formatWeekday } from '@/lib/format/formatDate';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { spacing } from '@/lib/theme/tokens';
import type { DailyForecast } from '@/lib/weather/forecast';
import { getWeatherCondition } from '@/lib/weather/getWeatherCondition';
import { ConditionIcon } from './ConditionIcon';
import { TemperatureBar, type TemperatureRange } from './TemperatureBar';
import { useWeatherFormats } from './useWeatherFormats';

const MIN_LIKELY_RAIN_PERCENT = 50;
const MAX_FONT_SCALE = 1.35;
/** Larger text leaves the bar no room on a small phone. */
const MAX_BAR_FONT_SCALE = 1.2;
const UNKNOWN_SYMBOL = '–';
const COLUMN_WIDTHS = { day: 48, chance: 38, temperature: 38 };

type DayRowProps = { day: DailyForecast; isToday: boolean; weekRange: TemperatureRange };

export function DayRow({ day, isToday, weekRange }: DayRowProps): ReactElement {
  const { t, language } = useTranslation();
  const { formatDegrees } = useWeatherFormats();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const condition = getWeatherCondition(day.weatherCode);
  const chance = day.precipitationPercent === null ? null : `${Math.round(day.precipitationPercent)}%`;
  const low = day.minCelsius === null ? null : formatDegrees(day.minCelsius);
  const high = day.maxCelsius === null ? null : formatDegrees(day.maxCelsius);
  const isRainLikely = (day.precipitationPercent ?? 0) >= MIN_LIKELY_RAIN_PERCENT;
  const temperatureStyle = [styles.temperature, { minWidth: COLUMN_WIDTHS.temperature * fontScale }];
  const summary = t('weather.daySummary', {
    day: isToday ? t('weather.today') : formatWeekday(day.date, language, 'long'),
    condition: t(`weather.${condition}`),
    chance: chance ?? t('weather.unknown'),
    low: low ?? t('weather.unknown'),
    high: high ?? t('weather.unknown'),
  });

  return (
    <View accessible role="img" aria-label={summary} style={styles.row}>
      <Text
        variant="bodyStrong"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.day, { minWidth: COLUMN_WIDTHS.day * fontScale }]}
      >
        {isToday ? t('weather.today') : formatWeekday(day.date, language, 'short')}
      </Text>
      <ConditionIcon condition={condition} />
      <Text
        variant={isRainLikely ? 'captionStrong' : 'caption'}
        color={isRainLikely ? 'secondaryAccent' : 'textSecondary'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={{ minWidth: COLUMN_WIDTHS.chance * fontScale }}
      >
        {chance ?? UNKNOWN_SYMBOL}
      </Text>
      <Text
        variant="number"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={temperatureStyle}
      >
        {low ?? UNKNOWN_SYMBOL}
      </Text>
      {fontScale <= MAX_BAR_FONT_SCALE && <TemperatureBar day={day} weekRange={weekRange} />}
      <Text variant="number" maxFontSizeMultiplier={MAX_FONT_SCALE} style={temperatureStyle}>
        {high ?? UNKNOWN_SYMBOL}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  day: { textTransform: 'capitalize' },
  temperature: { fontSize: 20, textAlign: 'right' },
});
