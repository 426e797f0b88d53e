import { themeColors } from '@/lib/theme/colors';

const { background, text, textSecondary, accent, secondaryAccent } = themeColors.dark;

/** Passed as a prop: a 'widget' function is compiled to a string and cannot refer to anything outside it. */
export const iosWidgetTheme = {
  colors: { background, text, textSecondary, accent, secondaryAccent },
  /** PostScript names of the fonts that plugins/withIosWidgetResources.ts adds to the widget target. */
  fonts: { title: 'BarlowCondensed-ExtraBoldItalic', bold: 'BarlowCondensed-Bold' },
};

export type IosWidgetTheme = typeof iosWidgetTheme;
