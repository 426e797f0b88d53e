import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/lib/theme/tokens';
import { LABEL_FONT_SIZE, MAX_FONT_SCALE } from './getHeatMapLayout';

type HeatMapColumnLabelProps = { label: string; width: number; labelLength: number };

/** Reads upwards when labelLength exceeds width. */
export function HeatMapColumnLabel({ label, width, labelLength }: HeatMapColumnLabelProps): ReactElement {
  const isRotated = labelLength > width;
  const rotatedLength = labelLength + spacing.xs;
  return (
    <View style={[styles.column, { width }, isRotated && { height: rotatedLength }]}>
      <View style={isRotated && [styles.rotated, { width: rotatedLength }]}>
        <Text variant="name" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', justifyContent: 'center' },
  rotated: { transform: [{ rotate: '-90deg' }] },
  label: { fontSize: LABEL_FONT_SIZE },
});
