import type { PlayerLabels } from '@/lib/session/players';
import type { PlayerRef } from '@/lib/session/types';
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
/** A court holds two lines of names, with their line height and some air. */
const COURT_HEIGHT_IN_EM = 2.9;

export type CourtsideLayout = { nameFontSize: number; timerFontSize: number; labels: PlayerLabels };

/** Returns the largest type with which courtCount courts fit an area of width × height. */
export function getCourtsideLayout(
  players: readonly PlayerRef[],
  courtCount: number,
  width: number,
  height: number,
): CourtsideLayout {
  const teamWidth = (width - HORIZONTAL_INSET) / 2;
  const courtHeight = (height - FIXED_HEIGHT) / courtCount - CARD_FIXED_HEIGHT;
  const widestLabel = Math.max(...players.map((player) => estimateTextWidth(player.label)));
  const fittingFontSize = Math.min(
    teamWidth / widestLabel,
    courtHeight / COURT_HEIGHT_IN_EM,
    MAX_NAME_FONT_SIZE,
  );
  const nameFontSize = Math.max(MIN_NAME_FONT_SIZE, Math.floor(fittingFontSize));
  return {
    nameFontSize,
    timerFontSize: courtHeight > ROOMY_COURT_HEIGHT ? 60 : 42,
    labels: getShortLabels(players, teamWidth / nameFontSize),
  };
}
