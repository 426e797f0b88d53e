import { use } from 'react';
import { StyleSheet } from 'react-native';
import { themeColors, type ThemeColors } from './colors';
import { ThemeContext } from './ThemeContext';

/** Builds one style sheet per theme and returns a hook that selects the active one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const styleSheets = {
    dark: StyleSheet.create(defineStyles(themeColors.dark)),
    light: StyleSheet.create(defineStyles(themeColors.light)),
  };
  return function useStyles() {
    return styleSheets[use(ThemeContext)];
  };
}
