import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';
import { estimateTextWidth } from '@/lib/layout/estimateTextWidth';
import type { CourtContent } from '@/lib/surfaces/types';
import { radii, spacing } from '@/lib/theme/tokens';
import { widgetColors, WidgetText } from './WidgetText';

const MIN_NAME_SIZE = 12;
const MAX_NAME_SIZE = 36;
/** The height of two lines of names, with their padding, as a multiple of the font size. */
const NAMES_HEIGHT_RATIO = 2.9;
const MIN_WIDTH_FOR_NAMES = 250;
/** The most that the court title, the state and the gaps take from a row. */
const LABELS_WIDTH = 190;

/** width and height are in dp. */
type CourtRowProps = { court: CourtContent; width: number; height: number };

export function CourtRow({ court, width, height }: CourtRowProps): ReactElement {
  const isPlaying = court.state === 'playing';
  const isDone = court.state === 'done';
  const teamWidthEm = Math.max(estimateTextWidth(court.teamA), estimateTextWidth(court.teamB));
  const sizeForWidth = Math.max(MIN_NAME_SIZE, (width - LABELS_WIDTH) / teamWidthEm);
  const nameSize = Math.floor(Math.min(MAX_NAME_SIZE, height / NAMES_HEIGHT_RATIO, sizeForWidth));
  const hasRoomForNames = nameSize >= MIN_NAME_SIZE && width >= MIN_WIDTH_FOR_NAMES;
  const labelSize = height < 20 ? 12 : 14;
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height,
        flexDirection: 'row',
        alignItems: 'center',
        flexGap: spacing.sm,
        paddingHorizontal: spacing.sm,
        borderRadius: radii.sm,
        backgroundColor: isPlaying ? widgetColors.accentSoft : widgetColors.surface,
      }}
    >
      <WidgetText text={court.title} size={labelSize} color={isDone ? 'textSecondary' : 'text'} />
      <FlexWidget style={{ width: 0, flex: 1 }}>
        {hasRoomForNames && [
          <WidgetText
            key="teamA"
            text={court.teamA}
            size={nameSize}
            color={isDone ? 'textSecondary' : 'accent'}
          />,
          <WidgetText
            key="teamB"
            text={court.teamB}
            size={nameSize}
            color={isDone ? 'textSecondary' : 'secondaryAccent'}
          />,
        ]}
      </FlexWidget>
      <WidgetText text={court.stateText} size={labelSize} color={isPlaying ? 'text' : 'textSecondary'} />
    </FlexWidget>
  );
}
