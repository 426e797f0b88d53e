import { File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { createElement, type ReactElement } from 'react';
import { registerWidgetTaskHandler, requestWidgetUpdate, type WidgetInfo } from 'react-native-android-widget';
import { selectLanguage } from '@/lib/i18n/languages';
import { translators } from '@/lib/i18n/translators';
import type { WidgetBridge } from '@/lib/services/WidgetBridge';
import { getWidgetContent } from '@/lib/surfaces/getWidgetContent';
import type { WidgetContent } from '@/lib/surfaces/types';
import { AndroidSessionWidget } from '@/widgets/android/AndroidSessionWidget';
import { WIDGET_NAME } from '@/widgets/widgetNames';

/** Raise the version when WidgetContent changes: the launcher can redraw before an updated app has run. */
const CONTENT_FILE_NAME = 'widget-v1.json';

async function readContent(contentFile: File): Promise<WidgetContent> {
  if (contentFile.exists) return JSON.parse(await contentFile.text()) as WidgetContent;
  const language = selectLanguage(getLocales().map((locale) => locale.languageCode));
  return getWidgetContent({ schedule: null, translator: translators[language], uses24HourClock: true });
}

function createWidgetElement(content: WidgetContent, { width, height }: WidgetInfo): ReactElement {
  return createElement(AndroidSessionWidget, { content, width, height });
}

/** Also registers the headless task that draws a widget which is added or resized while the app is closed. */
export function createDeviceWidgetBridge(): WidgetBridge {
  const contentFile = new File(Paths.document, CONTENT_FILE_NAME);
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    renderWidget(createWidgetElement(await readContent(contentFile), widgetInfo));
  });
  return {
    async updateWidget(content) {
      contentFile.write(JSON.stringify(content));
      await requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: (widgetInfo) => createWidgetElement(content, widgetInfo),
      });
    },
  };
}
