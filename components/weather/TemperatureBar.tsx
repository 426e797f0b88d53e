import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii } from '@/lib/theme/tokens';
import type { DailyForecast } from '@/lib/weather/forecast';

const BAR_HEIGHT = 6;

export type TemperatureRange = { minCelsius: number; maxCelsius: number };

type TemperatureBarProps = { day: DailyForecast; weekRange: TemperatureRange };

/** Draws the day's range on a track that spans the week's range. */
export function TemperatureBar({ day, weekRange }: TemperatureBarProps): ReactElement {
  const styles = useStyles();
  const { minCelsius, maxCelsius } = day;
  return (
    <View style={styles.track}>
      {minCelsius !== null && maxCelsius !== null && (
        <>
          <View style={{ flexGrow: minCelsius - weekRange.minCelsius }} />
          <View style={[styles.range, { flexGrow: Math.max(0, maxCelsius - minCelsius) }]} />
          <View style={{ flexGrow: weekRange.maxCelsius - maxCelsius }} />
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flex: 1,
    height: BAR_HEIGHT,
    flexDirection: 'row',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceRaised,
  },
  range: { minWidth: BAR_HEIGHT, borderRadius: radii.full, backgroundColor: colors.warning },
}));
