import { estimateTextWidth } from '@/lib/format/estimateTextWidth';
import { spacing } from '@/lib/theme/tokens';

export const LABEL_FONT_SIZE = 14;
export const MAX_FONT_SCALE = 1.4;

const MIN_CELL_SIZE = 18;
const MAX_CELL_SIZE = 44;
const MAX_ROW_LABEL_WIDTH = 118;
/** Barlow Condensed draws Latin text at most this wide, relative to the system font. */
const CONDENSED_WIDTH_RATIO = 0.8;
const LATIN_TEXT = /^[ -ɏ’]*$/;

export type HeatMapLayout = {
  cellSize: number;
  rowLabelWidth: number;
  /** The length of the longest label on one line. */
  labelLength: number;
  /** The column indexes of each grid. Columns that do not fit the width continue in another grid. */
  columnGroups: number[][];
};

function estimateLabelLength(label: string): number {
  return estimateTextWidth(label) * LABEL_FONT_SIZE * (LATIN_TEXT.test(label) ? CONDENSED_WIDTH_RATIO : 1);
}

/** Fits one column per label into width, in as few equally wide grids as keep the cells readable. */
export function getHeatMapLayout(labels: readonly string[], width: number, fontScale: number): HeatMapLayout {
  const scale = Math.min(fontScale, MAX_FONT_SCALE);
  const labelLength = Math.ceil(Math.max(...labels.map(estimateLabelLength)) * scale);
  const rowLabelWidth = Math.min(labelLength + spacing.sm, MAX_ROW_LABEL_WIDTH);
  const cellsWidth = width - rowLabelWidth;
  const groupCount = Math.ceil(labels.length / Math.floor(cellsWidth / (MIN_CELL_SIZE * scale)));
  const columnCount = Math.ceil(labels.length / groupCount);
  const columnIndexes = [...labels.keys()];
  return {
    cellSize: Math.min(cellsWidth / columnCount, MAX_CELL_SIZE * scale),
    rowLabelWidth,
    labelLength,
    columnGroups: Array.from({ length: groupCount }, (_, groupIndex) =>
      columnIndexes.slice(groupIndex * columnCount, (groupIndex + 1) * columnCount),
    ),
  };
}
