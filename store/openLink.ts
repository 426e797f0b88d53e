import { Linking } from 'react-native';
import { getTranslator } from './useSettingsStore';
import { showToast } from './useToastStore';

/** Opens url in the browser, and shows a toast when that fails. */
export function openLink(url: string): void {
  Linking.openURL(url).catch(() =>
    showToast({ message: getTranslator().t('settings.linkFailed', { url }), isError: true }),
  );
}
