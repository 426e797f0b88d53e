import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { GRID_GAP, GRID_MARGIN, ROUND_COLUMN_WIDTH } from '@/lib/layout/getGridLayout';
import { spacing } from '@/lib/theme/tokens';
import { useGridSettings } from './GridContext';

/** Hidden from screen readers, because each cell names its own round and court. */
export function ColumnHeadings(): ReactElement {
  const { t } = useTranslation();
  const { courtCount, restWidth } = useGridSettings().layout;
  const renderHeading = (heading: string, size: Pick<ViewStyle, 'flex' | 'width'>): ReactElement => (
    <Text
      key={heading}
      variant="label"
      color="textSecondary"
      isCentered
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.3}
      style={size}
    >
      {heading}
    </Text>
  );
  return (
    <View aria-hidden style={styles.headings}>
      {Array.from({ length: courtCount }, (_, index) =>
        renderHeading(t('common.court', { number: index + 1 }), { flex: 1 }),
      )}
      {renderHeading(t('schedule.rest'), { width: restWidth })}
    </View>
  );
}

const styles = StyleSheet.create({
  headings: {
    flexDirection: 'row',
    gap: GRID_GAP,
    paddingLeft: GRID_MARGIN + ROUND_COLUMN_WIDTH + GRID_GAP,
    paddingRight: GRID_MARGIN + GRID_GAP,
    paddingVertical: spacing.xs,
  },
});
