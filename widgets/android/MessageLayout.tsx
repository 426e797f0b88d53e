import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';
import type { MessageContent } from '@/lib/surfaces/types';
import { spacing } from '@/lib/theme/tokens';
import { WidgetText } from './WidgetText';

type MessageLayoutProps = { content: MessageContent };

export function MessageLayout({ content }: MessageLayoutProps): ReactElement {
  return (
    <FlexWidget style={{ width: 'match_parent', height: 'match_parent', padding: spacing.xs }}>
      <WidgetText text={content.appName} size={16} font="title" color="accent" />
      <FlexWidget style={{ flex: 1 }} />
      <WidgetText text={content.title} size={28} font="title" />
      <WidgetText text={content.message} size={13} font="body" color="textSecondary" maxLines={2} />
    </FlexWidget>
  );
}
