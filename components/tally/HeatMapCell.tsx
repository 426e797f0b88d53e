import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { Relation } from '@/lib/session/countMeetings';
import type { ColorName } from '@/lib/theme/colors';
import { useColors } from '@/lib/theme/ThemeContext';
import { MAX_FONT_SCALE } from './getHeatMapLayout';

const RELATION_COLORS: Record<Relation, ColorName> = { partners: 'accentText', opponents: 'secondaryAccent' };

/** From the lowest counts to the highest. `alpha` is the hexadecimal suffix of the fill color. */
const SHADES: readonly { alpha: string; textColor: ColorName }[] = [
  { alpha: '38', textColor: 'text' },
  { alpha: '66', textColor: 'text' },
  { alpha: 'FF', textColor: 'background' },
];

type HeatMapCellProps = { count: number; maxCount: number; relation: Relation; width: number };

export function HeatMapCell({ count, maxCount, relation, width }: HeatMapCellProps): ReactElement {
  const colors = useColors();
  if (count === 0) return <View style={[styles.cell, { width, backgroundColor: colors.surface }]} />;
  const shade = SHADES[Math.ceil((SHADES.length * count) / Math.max(maxCount, SHADES.length)) - 1];
  return (
    <View style={[styles.cell, { width, backgroundColor: colors[RELATION_COLORS[relation]] + shade.alpha }]}>
      <Text
        variant="name"
        color={shade.textColor}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.count}
      >
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'center', borderRadius: 4 },
  count: { fontSize: 15 },
});
