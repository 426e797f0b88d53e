import { getLocales, type Locale } from 'expo-localization';
import { z } from 'zod';
import { create } from 'zustand';
import { LANGUAGES, selectLanguage, type Language } from '@/lib/i18n/languages';
import { translators, type Translator } from '@/lib/i18n/translators';
import { persistStore } from './persistStore';

const settingsSchema = z.object({
  theme: z.enum(['dark', 'light', 'system']),
  language: z.enum([...LANGUAGES, 'system']),
});

export type Settings = z.infer<typeof settingsSchema>;

export const useSettingsStore = create<Settings>(() => ({ theme: 'dark', language: 'system' }));

export const persistedSettings = persistStore('settings', useSettingsStore, settingsSchema);

export function resolveLanguage(setting: Settings['language'], locales: readonly Locale[]): Language {
  return setting === 'system' ? selectLanguage(locales.map((locale) => locale.languageCode)) : setting;
}

/** Returns the active translator, for code outside React. */
export function getTranslator(): Translator {
  return translators[resolveLanguage(useSettingsStore.getState().language, getLocales())];
}
