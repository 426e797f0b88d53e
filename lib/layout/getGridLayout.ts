import { PLAYERS_PER_COURT } from '@/lib/scheduling/sizes';
import { getPlayerLabels, type PlayerLabels } from '@/lib/session/players';
import type { PlayerRef, Schedule } from '@/lib/session/types';
import { estimateTextWidth } from './estimateTextWidth';
import { getShortLabels } from './getShortLabels';

export const GRID_MARGIN = 6;
export const GRID_GAP = 4;
export const ROUND_COLUMN_WIDTH = 24;
export const CELL_PADDING = 2;
export const VERSUS_WIDTH = 24;

/** Sizes at BASE_WIDTH by court count, from 1. maxFontScale limits system font scaling to what a column holds. */
const COLUMN_SIZES = [
  { restWidth: 88, nameSize: 20, numberSize: 32, timerSize: 48, restSize: 15, maxFontScale: 2 },
  { restWidth: 60, nameSize: 19, numberSize: 27, timerSize: 40, restSize: 15, maxFontScale: 1.6 },
  { restWidth: 52, nameSize: 17, numberSize: 24, timerSize: 30, restSize: 14, maxFontScale: 1.3 },
];
const BASE_WIDTH = 360;
/** More resters than this take two columns, if their names fit. */
const MAX_STACKED_REST_COUNT = 3;
const MAX_WIDTH_SCALE = 1.2;
const NUMBER_REST_FONT_SIZE = 18;

export type GridLayout = {
  courtCount: number;
  restWidth: number;
  timerFontSize: number;
  /** The sizes of names include the system font scale. */
  nameFontSize: number;
  restFontSize: number;
  /** True when the teams stand left and right of "vs" rather than above and below it. */
  areTeamsSideBySide: boolean;
  /** True when a team's two names take a line each. */
  areNamesStacked: boolean;
  restColumnCount: number;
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
  const widthScale = Math.min(windowWidth / BASE_WIDTH, MAX_WIDTH_SCALE);
  const textScale = widthScale * Math.min(fontScale, sizes.maxFontScale);
  const nameFontSize = textScale * (mode === 'number' ? sizes.numberSize : sizes.nameSize);
  const restFontSize = textScale * (mode === 'number' ? NUMBER_REST_FONT_SIZE : sizes.restSize);
  const restWidth = widthScale * sizes.restWidth;

  const fixedWidth = 2 * GRID_MARGIN + ROUND_COLUMN_WIDTH + restWidth + (courtCount + 2) * GRID_GAP;
  const cellWidth = (windowWidth - fixedWidth) / courtCount - 2 * CELL_PADDING;
  const areTeamsSideBySide = courtCount === 1;
  const teamWidth = (areTeamsSideBySide ? (cellWidth - VERSUS_WIDTH) / 2 : cellWidth) / nameFontSize;
  const [widest, secondWidest] = players.map(({ label }) => estimateTextWidth(label)).sort((a, b) => b - a);

  const restCount = players.length - PLAYERS_PER_COURT * courtCount;

  return {
    courtCount,
    restWidth,
    timerFontSize: widthScale * sizes.timerSize,
    nameFontSize,
    restFontSize,
    areTeamsSideBySide,
    areNamesStacked: widest + estimateTextWidth('·') + secondWidest > teamWidth,
    restColumnCount: 2 * widest * restFontSize < restWidth && restCount > MAX_STACKED_REST_COUNT ? 2 : 1,
    labels: getPlayerLabels(players),
    cellLabels: getShortLabels(players, teamWidth),
    restLabels: getShortLabels(players, restWidth / restFontSize),
  };
}
