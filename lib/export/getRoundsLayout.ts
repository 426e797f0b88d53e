import { countCourtsInUse } from '@/lib/session/matches';
import type { Schedule } from '@/lib/session/types';
import { estimatePrintedWidth } from './estimatePrintedWidth';
import { CELL_INSET, CONTENT_WIDTH, SCORE_WIDTH, TEAM_MARK_WIDTH } from './pageStyles';
import type { TextBox } from './renderPhrases';

export const ROUND_COLUMN_WIDTH = 56;
export const RESTING_COLUMN_WIDTH = 148;

const MIN_FONT_SIZE = 12;
const MAX_FONT_SIZE = 18;
const RESTING_FONT_SIZE = 13;
const MAX_RESTING_COLUMN_LINE_COUNT = 3;

export type RoundsLayout = {
  courtCount: number;
  /** Resters go on a line below the courts when they would make their column too tall. */
  restingPosition: 'none' | 'column' | 'below';
  /** With one court the two teams share a line. Otherwise team A is above team B. */
  areTeamsSideBySide: boolean;
  teamBox: TextBox;
  restingBox: TextBox;
};

function selectRestingPosition(
  { rounds }: Schedule,
  maxLabelWidthEm: number,
): RoundsLayout['restingPosition'] {
  const maxRestingCount = Math.max(...rounds.map((round) => round.resting.length));
  if (maxRestingCount === 0) return 'none';
  const labelWidth = (maxLabelWidthEm + estimatePrintedWidth(', ')) * RESTING_FONT_SIZE;
  const labelsPerLine = Math.floor((RESTING_COLUMN_WIDTH - CELL_INSET.width) / labelWidth);
  return maxRestingCount <= labelsPerLine * MAX_RESTING_COLUMN_LINE_COUNT ? 'column' : 'below';
}

/** Returns the layout of the printed grid, with the largest font size at which any team fits one line. */
export function getRoundsLayout(schedule: Schedule): RoundsLayout {
  const courtCount = countCourtsInUse(schedule);
  const labelWidthsEm = schedule.players
    .map(({ label }) => estimatePrintedWidth(label))
    .sort((a, b) => b - a);
  const restingPosition = selectRestingPosition(schedule, labelWidthsEm[0]);
  const areTeamsSideBySide = courtCount === 1;

  const hasRestingColumn = restingPosition === 'column';
  const courtsWidth = CONTENT_WIDTH - ROUND_COLUMN_WIDTH - (hasRestingColumn ? RESTING_COLUMN_WIDTH : 0);
  const teamWidth = courtsWidth / courtCount / (areTeamsSideBySide ? 2 : 1) - CELL_INSET.width;
  const namesWidth = teamWidth - TEAM_MARK_WIDTH - (schedule.keepScores ? SCORE_WIDTH : 0);
  const widestTeamEm = labelWidthsEm[0] + estimatePrintedWidth(' · ') + labelWidthsEm[1];
  const fontSize = Math.min(MAX_FONT_SIZE, Math.max(MIN_FONT_SIZE, Math.floor(namesWidth / widestTeamEm)));

  return {
    courtCount,
    restingPosition,
    areTeamsSideBySide,
    teamBox: { width: namesWidth, fontSize },
    restingBox: {
      width: (hasRestingColumn ? RESTING_COLUMN_WIDTH : courtsWidth) - CELL_INSET.width,
      fontSize: Math.min(fontSize, RESTING_FONT_SIZE),
    },
  };
}
