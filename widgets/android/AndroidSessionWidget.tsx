import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';
import type { WidgetContent } from '@/lib/surfaces/types';
import { radii, spacing } from '@/lib/theme/tokens';
import { MessageLayout } from './MessageLayout';
import { SessionLayout } from './SessionLayout';
import { widgetColors } from './WidgetText';

/** width and height are in dp. */
type AndroidSessionWidgetProps = { content: WidgetContent; width: number; height: number };

function describeContent(content: WidgetContent): string {
  if (content.kind === 'message') return `${content.title}. ${content.message}`;
  return [
    `${content.title} ${content.subtitle}`,
    ...content.courts.map((court) => `${court.title}, ${court.stateText}`),
    `${content.footerTitle} ${content.footerText}`,
  ].join('. ');
}

/** The launcher shows a bitmap of this tree, so it cannot tick, use hooks or expose its text to TalkBack. */
export function AndroidSessionWidget({ content, width, height }: AndroidSessionWidgetProps): ReactElement {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: content.url }}
      accessibilityLabel={describeContent(content)}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radii.lg,
        backgroundColor: widgetColors.background,
      }}
    >
      {content.kind === 'session' ? (
        <SessionLayout content={content} width={width - 2 * spacing.md} height={height - 2 * spacing.sm} />
      ) : (
        <MessageLayout content={content} />
      )}
    </FlexWidget>
  );
}
