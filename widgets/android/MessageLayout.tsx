import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';
import { WidgetText } from './WidgetText';
import type { MessageContent } from '@/lib/surfaces/types';

type MessageLayoutProps = { content: MessageContent };

export function MessageLayout({ content }: MessageLayoutProps): ReactElement {
  return (
    <FlexWidget style={{ width: 'match_parent', height: 'match_parent' }}>
      <WidgetText text={content.appName} size={16} font="title" color="accent" />
      <FlexWidget style={{ flex: 1 }} />
      <WidgetText text={content.title} size={26} font="title" maxLines={2} />
      <WidgetText text={content.message} size={13} font="body" color="textSecondary" maxLines={2} />
    </FlexWidget>
  );
}
