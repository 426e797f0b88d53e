import { createWidget } from 'expo-widgets';
import type { WidgetBridge } from '@/lib/services/WidgetBridge';
import { IosSessionWidget } from '@/widgets/ios/IosSessionWidget';
import { iosWidgetTheme } from '@/widgets/ios/iosWidgetTheme';
import { WIDGET_NAME } from '@/widgets/widgetNames';

export function createDeviceWidgetBridge(): WidgetBridge {
  const widget = createWidget(WIDGET_NAME, IosSessionWidget);
  return {
    updateWidget: async (content) => widget.updateSnapshot({ content, theme: iosWidgetTheme }),
  };
}
