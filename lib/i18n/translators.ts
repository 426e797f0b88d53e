import { I18n } from 'i18n-js';
import { catalog, type MessageKey } from './catalog';
import type { Language } from './languages';

export type MessageParameters = Record<string, string | number>;

export type Translator = {
  language: Language;
  t: (key: MessageKey, parameters?: MessageParameters) => string;
};

function createTranslator(language: Language): Translator {
  const areas = Object.entries(catalog).map(([area, messages]) => [area, messages[language]]);
  const i18n = new I18n({ [language]: Object.fromEntries(areas) }, { locale: language });
  // The default substitutes placeholders one after another, so it would expand one inside a player's name.
  i18n.interpolate = (_i18n, message, parameters) =>
    message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => String(parameters[name]));
  return { language, t: (key, parameters) => i18n.t(key, parameters) };
}

export const translators: Record<Language, Translator> = {
  en: createTranslator('en'),
  ja: createTranslator('ja'),
  es: createTranslator('es'),
};
