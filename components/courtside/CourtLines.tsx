import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '@/lib/theme/ThemeContext';
import { spacing } from '@/lib/theme/tokens';

// A doubles court of 78 × 36 feet: boundary, singles sidelines, service lines, center line and net.
const LINES = 'M0 0H78V36H0Z M0 4.5H78 M0 31.5H78 M18 4.5V31.5 M60 4.5V31.5 M18 18H60 M39 0V36';

/** Fills its parent. */
export function CourtLines(): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.lines}>
      <Svg width="100%" height="100%" viewBox="-0.25 -0.25 78.5 36.5" preserveAspectRatio="none">
        <Path
          d={LINES}
          fill="none"
          stroke={colors.courtLine}
          strokeWidth={1}
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { position: 'absolute', inset: spacing.xs },
});
