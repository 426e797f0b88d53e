import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii, spacing } from '@/lib/theme/tokens';
import type { Forecast, RainSlot } from '@/lib/weather/forecast';
import { isSlotWet, selectNextHourSlots } from '@/lib/weather/nextHour';
import { getPlaceTime } from '@/lib/weather/placeTime';
import { useWeatherFormats } from './useWeatherFormats';

const MIN_BAR_HEIGHT = 10;
const MAX_BAR_HEIGHT = 76;
/** The least amount that fills a bar, so that drizzle does not look like a downpour. */
const MIN_SCALE_MM = 1.2;
const MAX_FONT_SCALE = 1.3;

type RainChartProps = { forecast: Forecast; now: number };

export function RainChart({ forecast, now }: RainChartProps): ReactElement {
  const styles = useStyles();
  const { t, language } = useTranslation();
  const { formatAxisTime } = useWeatherFormats();
  const slots = selectNextHourSlots(forecast, now);
  const scaleMm = Math.max(MIN_SCALE_MM, ...slots.map((slot) => slot.precipitationMm ?? 0));

  function formatAmount({ precipitationMm }: RainSlot): string {
    if (precipitationMm === null) return t('weather.unknown');
    if (precipitationMm <= 0) return t('weather.drySlot');
    const maximumFractionDigits = precipitationMm < 10 ? 1 : 0;
    const amount = Math.max(0.1, precipitationMm).toLocaleString(language, { maximumFractionDigits });
    return t('weather.millimeters', { amount });
  }

  return (
    <View style={styles.chart}>
      {slots.map((slot, index) => {
        const time = index === 0 ? t('weather.now') : formatAxisTime(getPlaceTime(forecast, slot.startTime));
        const amount = formatAmount(slot);
        const isWet = isSlotWet(slot);
        const isUnknown = slot.precipitationMm === null;
        const height = Math.max(MIN_BAR_HEIGHT, ((slot.precipitationMm ?? 0) / scaleMm) * MAX_BAR_HEIGHT);
        return (
          <View
            key={slot.startTime}
            accessible
            role="img"
            aria-label={`${time}: ${amount}`}
            style={styles.slot}
          >
            <Text
              variant={isWet ? 'captionStrong' : 'caption'}
              color={isWet ? 'secondaryAccent' : 'textSecondary'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              isCentered
            >
              {isUnknown ? '?' : amount}
            </Text>
            <View
              style={isWet ? [styles.wetBar, { height }] : isUnknown ? styles.unknownBar : styles.dryBar}
            />
            <Text
              variant={index === 0 ? 'captionStrong' : 'caption'}
              color={index === 0 ? 'text' : 'textSecondary'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              isCentered
            >
              {time}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs, marginTop: spacing.md },
  slot: { flex: 1, gap: spacing.xs },
  wetBar: { borderRadius: radii.sm, backgroundColor: colors.secondaryAccent },
  dryBar: { height: 4, borderRadius: radii.sm, backgroundColor: colors.border },
  unknownBar: {
    height: 20,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));
