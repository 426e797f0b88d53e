import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';
import type { SessionContent } from '@/lib/surfaces/types';
import { spacing } from '@/lib/theme/tokens';
import { CourtRow } from './CourtRow';
import { WidgetText } from './WidgetText';

const HEADER_HEIGHT = 28;
const FOOTER_HEIGHT = 20;
const ROW_GAP = 3;

/** width and height are in dp. */
type SessionLayoutProps = { content: SessionContent; width: number; height: number };

export function SessionLayout({ content, width, height }: SessionLayoutProps): ReactElement {
  const courtCount = content.courts.length;
  const courtsHeight = height - HEADER_HEIGHT - FOOTER_HEIGHT - ROW_GAP * (courtCount + 1);
  const rowHeight = Math.floor(courtsHeight / courtCount);
  const lineStyle = {
    width: 'match_parent',
    flexDirection: 'row',
    alignItems: 'center',
    flexGap: spacing.xs,
  } as const;
  return (
    <FlexWidget style={{ width: 'match_parent', flexGap: ROW_GAP }}>
      <FlexWidget style={{ ...lineStyle, height: HEADER_HEIGHT }}>
        <WidgetText text={content.title} size={22} font="title" />
        <WidgetText text={content.subtitle} size={22} font="title" color="textSecondary" />
        <FlexWidget style={{ flex: 1 }} />
        <WidgetText text={content.progressText} size={14} color="textSecondary" />
      </FlexWidget>
      {content.courts.map((court) => (
        <CourtRow key={court.courtIndex} court={court} width={width} height={rowHeight} />
      ))}
      <FlexWidget style={{ ...lineStyle, height: FOOTER_HEIGHT }}>
        <WidgetText text={content.footerTitle} size={14} color="textSecondary" />
        <WidgetText text={content.footerText} size={14} />
      </FlexWidget>
    </FlexWidget>
  );
}
