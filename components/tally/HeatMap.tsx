import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { getMaxMeetingCount, type MeetingMatrix, type Relation } from '@/lib/session/countMeetings';
import { spacing } from '@/lib/theme/tokens';
import { describeMeetings } from './describeMeetings';
import { getHeatMapLayout, LABEL_FONT_SIZE, MAX_FONT_SCALE } from './getHeatMapLayout';
import { HeatMapCell } from './HeatMapCell';
import { HeatMapColumnLabel } from './HeatMapColumnLabel';

const CELL_GAP = 2;
const MAX_SPLIT_ROW_HEIGHT = 20;
const SHEET_BORDER_WIDTH = 1;

type HeatMapProps = { labels: readonly string[]; matrix: MeetingMatrix; relation: Relation };

/** Each cell prints its count. A screen reader gets one element per player, which describes the whole row. */
export function HeatMap({ labels, matrix, relation }: HeatMapProps): ReactElement {
  const translator = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const contentWidth = width - 2 * (spacing.gutter + SHEET_BORDER_WIDTH);
  const { shortLabels, cellSize, rowLabelWidth, labelLength, columnGroups } = getHeatMapLayout(
    labels,
    contentWidth,
    fontScale,
  );
  const cellWidth = cellSize - CELL_GAP;
  const rowHeight = columnGroups.length > 1 ? Math.min(cellWidth, MAX_SPLIT_ROW_HEIGHT) : cellWidth;
  const maxCount = getMaxMeetingCount(matrix);

  function describeRow(rowIndex: number): string {
    const meetings = labels
      .map((label, columnIndex) => ({ label, count: matrix[rowIndex][columnIndex] }))
      .filter((_, columnIndex) => columnIndex !== rowIndex);
    const subject = translator.t(`tally.${relation}Label`, { name: labels[rowIndex] });
    return `${subject} ${describeMeetings(meetings, translator)}`;
  }

  function renderCell(rowIndex: number, columnIndex: number): ReactElement {
    if (rowIndex === columnIndex) return <View key={columnIndex} style={{ width: cellWidth }} />;
    const count = matrix[rowIndex][columnIndex];
    return (
      <HeatMapCell
        key={columnIndex}
        count={count}
        maxCount={maxCount}
        relation={relation}
        width={cellWidth}
      />
    );
  }

  return (
    <View style={styles.grids}>
      {columnGroups.map((columnIndexes, groupIndex) => (
        <View key={groupIndex} aria-hidden={groupIndex > 0} style={styles.grid}>
          {columnGroups.length > 1 && (
            <Text aria-hidden variant="captionStrong" color="textSecondary">
              {translator.t('tally.heatMapPart', { number: groupIndex + 1, total: columnGroups.length })}
            </Text>
          )}
          <View aria-hidden style={[styles.row, styles.head]}>
            <View style={{ width: rowLabelWidth }} />
            {columnIndexes.map((columnIndex) => (
              <HeatMapColumnLabel
                key={columnIndex}
                label={shortLabels[columnIndex]}
                width={cellWidth}
                labelLength={labelLength}
              />
            ))}
          </View>
          {shortLabels.map((label, rowIndex) => (
            <View
              key={rowIndex}
              accessible
              aria-label={groupIndex === 0 ? describeRow(rowIndex) : undefined}
              style={[styles.row, { minHeight: rowHeight }]}
            >
              <Text
                variant="name"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={[styles.rowLabel, { width: rowLabelWidth }]}
              >
                {label}
              </Text>
              {columnIndexes.map((columnIndex) => renderCell(rowIndex, columnIndex))}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grids: { alignSelf: 'center', gap: spacing.lg },
  grid: { gap: CELL_GAP },
  row: { flexDirection: 'row', gap: CELL_GAP },
  head: { paddingVertical: spacing.xs },
  rowLabel: { alignSelf: 'center', paddingRight: spacing.xs, fontSize: LABEL_FONT_SIZE, textAlign: 'right' },
});
