export const LANGUAGES = ['en', 'ja', 'es'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Returns the first supported language in the device's preference order, or English. */
export function selectLanguage(deviceLanguageCodes: readonly (string | null)[]): Language {
  return deviceLanguageCodes.find((code): code is Language => LANGUAGES.includes(code as Language)) ?? 'en';
}
