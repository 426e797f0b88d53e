import { createContext, use } from 'react';
import type { Language } from './languages';
import { translators, type Translator } from './translators';

export const LanguageContext = createContext<Language>('en');

export function useTranslation(): Translator {
  return translators[use(LanguageContext)];
}
