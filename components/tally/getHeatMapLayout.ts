import { estimateTextWidth } from '@/lib/layout/estimateTextWidth';
import { shortenLabels } from '@/lib/layout/shortenLabels';
import { spacing } from '@/lib/theme/tokens';

export const LABEL_FONT_SIZE = 14;
export const MAX_FONT_SCALE = 1.4;

const MIN_CELL_SIZE = 18;
const MAX_CELL_SIZE = 44;
const MAX_LABEL_WIDTH_EM = 6.2;

export type HeatMapLayout = {
  shortLabels: string[];
  /** The width of the longest of shortLabels. */
  labelLength: number;
  rowLabelWidth: number;
  cellSize: number;
  /** The column indexes of each grid. Columns that do not fit the width continue in another grid. */
  columnGroups: number[][];
};

/** Fits one column per label into width, in as few equally wide grids as keep the cells readable. */
export function getHeatMapLayout(labels: readonly string[], width: number, fontScale: number): HeatMapLayout {
  const scale = Math.min(fontScale, MAX_FONT_SCALE);
  const shortLabels = shortenLabels(labels, MAX_LABEL_WIDTH_EM);
  const labelLength = Math.ceil(Math.max(...shortLabels.map(estimateTextWidth)) * LABEL_FONT_SIZE * scale);
  const rowLabelWidth = labelLength + spacing.sm;
  const cellsWidth = width - rowLabelWidth;
  const groupCount = Math.ceil(labels.length / Math.floor(cellsWidth / (MIN_CELL_SIZE * scale)));
  const columnCount = Math.ceil(labels.length / groupCount);
  const columnIndexes = [...labels.keys()];
  return {
    shortLabels,
    labelLength,
    rowLabelWidth,
    cellSize: Math.min(cellsWidth / columnCount, MAX_CELL_SIZE * scale),
    columnGroups: Array.from({ length: groupCount }, (_, groupIndex) =>
      columnIndexes.slice(groupIndex * columnCount, (groupIndex + 1) * columnCount),
    ),
  };
}
