export type ThemeName = 'dark' | 'light';

const darkColors = {
  background: '#0F1114',
  surface: '#1A1D22',
  surfaceRaised: '#272B33',
  border: '#30353E',
  /** Outline of a control that has no fill, such as an empty checkbox. */
  outline: '#767E8B',
  text: '#F3F5F7',
  textSecondary: '#A4ACB8',
  /** A fill only. Text and icons use accentText, which stays readable in the light theme. */
  accent: '#D5F545',
  onAccent: '#12150A',
  accentText: '#D5F545',
  accentSoft: '#272D18',
  secondaryAccent: '#6CC0FF',
  secondarySoft: '#13222F',
  courtLine: '#34485A',
  warning: '#FFB84D',
  warningSoft: '#33281A',
  danger: '#FF8A80',
  dangerSoft: '#3A1F20',
  switchThumb: '#FFFFFF',
  scrim: '#000000A6',
};

export type ColorName = keyof typeof darkColors;
export type ThemeColors = Record<ColorName, string>;

const lightColors: ThemeColors = {
  background: '#F3F5EF',
  surface: '#FFFFFF',
  surfaceRaised: '#E5E9DF',
  border: '#D0D6C8',
  outline: '#788272',
  text: '#12150F',
  textSecondary: '#4D5649',
  accent: '#C6EA2C',
  onAccent: '#12150A',
  accentText: '#3F6200',
  accentSoft: '#E4F3B0',
  secondaryAccent: '#0A5CA3',
  secondarySoft: '#E2EFF9',
  courtLine: '#B2CADD',
  warning: '#8A4A00',
  warningSoft: '#FDEBCF',
  danger: '#B3261E',
  dangerSoft: '#FBE3E0',
  switchThumb: '#FFFFFF',
  scrim: '#12150F80',
};

export const themeColors: Record<ThemeName, ThemeColors> = { dark: darkColors, light: lightColors };
