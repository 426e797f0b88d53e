import { getPlayerLabels, type PlayerLabels } from '@/lib/session/players';
import type { PlayerRef, Schedule } from '@/lib/session/types';
import { estimateTextWidth } from './estimateTextWidth';
import { getShortLabels } from './getShortLabels';

export const GRID_MARGIN = 6;
export const GRID_GAP = 4;
export const ROUND_COLUMN_WIDTH = 24;
export const CELL_PADDING = 2;
export const VERSUS_WIDTH = 24;

/** By court count, from 1. maxFontScale limits system font scaling to what the columns can hold. */
const COLUMN_SIZES = [
  { restWidth: 76, nameFontSize: 21, numberFontSize: 32, restFontSize: 16, maxFontScale: 2 },
  { restWidth: 64, nameFontSize: 20, numberFontSize: 28, restFontSize: 15, maxFontScale: 1.6 },
  { restWidth: 52, nameFontSize: 17, numberFontSize: 25, restFontSize: 14, maxFontScale: 1.3 },
];
const NUMBER_REST_FONT_SIZE = 18;

export type GridLayout = {
  courtCount: number;
  restWidth: number;
  /** Font sizes include the system font scale. */
  nameFontSize: number;
  restFontSize: number;
  /** True when the teams stand left and right of "vs" rather than above and below it. */
  areTeamsSideBySide: boolean;
  /** True when a team's two names take a line each. */
  areNamesStacked: boolean;
  /** False for numerals, which share lines. */
  areRestsStacked: boolean;
  labels: PlayerLabels;
  cellLabels: PlayerLabels;
  restLabels: PlayerLabels;
};

type GridLayoutInput = {
  players: readonly PlayerRef[];
  mode: Schedule['mode'];
  courtCount: number;
  windowWidth: number;
  fontScale: number;
};

/** Fits courtCount match columns and the resting column into windowWidth. */
export function getGridLayout({
  players,
  mode,
  courtCount,
  windowWidth,
  fontScale,
}: GridLayoutInput): GridLayout {
  const sizes = COLUMN_SIZES[courtCount - 1];
  const scale = Math.min(fontScale, sizes.maxFontScale);
  const nameFontSize = scale * (mode === 'number' ? sizes.numberFontSize : sizes.nameFontSize);
  const restFontSize = scale * (mode === 'number' ? NUMBER_REST_FONT_SIZE : sizes.restFontSize);

  const fixedWidth = 2 * GRID_MARGIN + ROUND_COLUMN_WIDTH + sizes.restWidth + (courtCount + 2) * GRID_GAP;
  const cellWidth = (windowWidth - fixedWidth) / courtCount - 2 * CELL_PADDING;
  const areTeamsSideBySide = courtCount === 1;
  const teamWidth = (areTeamsSideBySide ? (cellWidth - VERSUS_WIDTH) / 2 : cellWidth) / nameFontSize;
  const [widest, secondWidest] = players.map(({ label }) => estimateTextWidth(label)).sort((a, b) => b - a);

  return {
    courtCount,
    restWidth: sizes.restWidth,
    nameFontSize,
    restFontSize,
    areTeamsSideBySide,
    areNamesStacked: widest + estimateTextWidth('·') + secondWidest > teamWidth,
    areRestsStacked: mode === 'name',
    labels: getPlayerLabels(players),
    cellLabels: getShortLabels(players, teamWidth),
    restLabels: getShortLabels(players, sizes.restWidth / restFontSize),
  };
}
