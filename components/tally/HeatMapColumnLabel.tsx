import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LABEL_FONT_SIZE, MAX_FONT_SCALE } from './getHeatMapLayout';
import { Text } from '@/components/ui/Text';

type HeatMapColumnLabelProps = { label: string; width: number; labelLength: number };

/** Reads upwards when labelLength exceeds width. */
export function HeatMapColumnLabel({ label, width, labelLength }: HeatMapColumnLabelProps): ReactElement {
  const isRotated = labelLength > width;
  return (
    <View style={[styles.column, { width }, isRotated && { height: labelLength }]}>
      <View style={isRotated && [styles.rotated, { width: labelLength }]}>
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
