import type { PlayerLabels } from '@/lib/session/players';
import type { Schedule } from '@/lib/session/types';
import { estimateTextWidth } from './estimateTextWidth';
import { getShortLabels } from './getShortLabels';

/** The screen gutter, the card's padding and the court's padding, on both sides. */
const HORIZONTAL_INSET = 2 * (20 + 10 + 16);
/** The header, the resting names and the bottom bar. */
const FIXED_HEIGHT = 220;
/** A card's padding and gap, and the row with the timer. */
const CARD_FIXED_HEIGHT = 84;
const ROOMY_COURT_HEIGHT = 140;
const MIN_NAME_FONT_SIZE = 22;
const MAX_NAME_FONT_SIZE = 72;
const NUMERAL_GAP_IN_EM = 0.8;
/** The height of a line of names, with some air around it. */
const LINE_HEIGHT_IN_EM = 1.45;

export type CourtsideLayout = {
  nameFontSize: number;
  timerFontSize: number;
  /** False when a team's numerals share a line, which lets them be larger. */
  areNamesStacked: boolean;
  labels: PlayerLabels;
};

type CourtsideLayoutInput = Pick<Schedule, 'players' | 'mode'> & {
  courtCount: number;
  width: number;
  height: number;
};

/** Returns the largest type with which courtCount courts fit an area of width × height. */
export function getCourtsideLayout({
  players,
  mode,
  courtCount,
  width,
  height,
}: CourtsideLayoutInput): CourtsideLayout {
  const areNamesStacked = mode === 'name' || courtCount === 1;
  const teamWidth = (width - HORIZONTAL_INSET) / 2;
  const courtHeight = (height - FIXED_HEIGHT) / courtCount - CARD_FIXED_HEIGHT;
  const widestLabel = Math.max(...players.map((player) => estimateTextWidth(player.label)));
  const widthInEm = areNamesStacked ? widestLabel : 2 * widestLabel + NUMERAL_GAP_IN_EM;
  const heightInEm = (areNamesStacked ? 2 : 1) * LINE_HEIGHT_IN_EM;
  const fittingFontSize = Math.min(teamWidth / widthInEm, courtHeight / heightInEm, MAX_NAME_FONT_SIZE);
  const nameFontSize = Math.max(MIN_NAME_FONT_SIZE, Math.floor(fittingFontSize));
  return {
    nameFontSize,
    timerFontSize: courtHeight > ROOMY_COURT_HEIGHT ? 60 : 42,
    areNamesStacked,
    labels: getShortLabels(players, teamWidth / nameFontSize),
  };
}
