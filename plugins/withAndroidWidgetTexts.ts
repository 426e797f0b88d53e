import { AndroidConfig, withStringsXml, type ConfigPlugin } from 'expo/config-plugins';
import type { Language } from '@/lib/i18n/languages';
import { WIDGET_NAME } from '@/widgets/widgetNames';
import { nativeTexts } from './nativeTexts';

/** Returns the string resources of the widget picker. react-native-android-widget names the description. */
export function getAndroidWidgetStrings(language: Language): Record<string, string> {
  return {
    widget_name: nativeTexts[language].widgetName,
    [`widget_${WIDGET_NAME.toLowerCase()}_description`]: nativeTexts[language].widgetDescription,
  };
}

/** Writes the default strings that `locales` translates. The library marks its own as untranslatable. */
const withAndroidWidgetTexts: ConfigPlugin = (config) =>
  withStringsXml(config, (modConfig) => {
    const items = Object.entries(getAndroidWidgetStrings('en')).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    modConfig.modResults = AndroidConfig.Strings.setStringItem(items, modConfig.modResults);
    return modConfig;
  });

export default withAndroidWidgetTexts;
