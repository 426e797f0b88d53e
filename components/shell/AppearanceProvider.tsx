import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { LanguageContext } from '@/lib/i18n/LanguageContext';
import { themeColors } from '@/lib/theme/colors';
import { ThemeContext } from '@/lib/theme/ThemeContext';
import { resolveLanguage, useSettingsStore } from '@/store/useSettingsStore';

type AppearanceProviderProps = { children: ReactNode };

/** Provides the theme and the language that the settings and the device select. */
export function AppearanceProvider({ children }: AppearanceProviderProps): ReactElement {
  const { theme, language } = useSettingsStore();
  const locales = useLocales();
  const systemTheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const themeName = theme === 'system' ? systemTheme : theme;

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(themeColors[themeName].background);
  }, [themeName]);

  return (
    <ThemeContext value={themeName}>
      <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
      <LanguageContext value={resolveLanguage(language, locales)}>{children}</LanguageContext>
    </ThemeContext>
  );
}
