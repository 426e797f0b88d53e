import { createContext, use } from 'react';
import { themeColors, type ThemeColors, type ThemeName } from './colors';

export const ThemeContext = createContext<ThemeName>('dark');

export function useColors(): ThemeColors {
  return themeColors[use(ThemeContext)];
}
