import type { TextStyle } from 'react-native';
import type { FontFamily } from './fonts';

type TypeStyle = TextStyle & { fontFamily?: FontFamily };

const TITLE: TypeStyle = { fontFamily: 'BarlowCondensed_800ExtraBold_Italic', textTransform: 'uppercase' };
const BUTTON: TypeStyle = { fontFamily: 'BarlowCondensed_700Bold', textTransform: 'uppercase' };

const latinTypography = {
  display: { ...TITLE, fontSize: 44, lineHeight: 52 },
  title: { ...TITLE, fontSize: 30, lineHeight: 36 },
  heading: { ...TITLE, fontSize: 24, lineHeight: 30 },
  button: { ...BUTTON, fontSize: 20, lineHeight: 24, letterSpacing: 0.6 },
  buttonSmall: { ...BUTTON, fontSize: 16, lineHeight: 20, letterSpacing: 0.5 },
  number: { fontFamily: 'BarlowCondensed_800ExtraBold', fontSize: 28, fontVariant: ['tabular-nums'] },
  name: { fontFamily: 'BarlowCondensed_600SemiBold', fontSize: 17 },
  nameStrong: { fontFamily: 'BarlowCondensed_700Bold', fontSize: 22 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: 'Inter_400Regular', fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: 'Inter_600SemiBold',
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof latinTypography;

/** System font. Titles are smaller because kana and kanji are twice as wide as condensed Latin letters. */
const japaneseTypography: Record<TextVariant, TypeStyle> = {
  ...latinTypography,
  display: { fontWeight: '700', fontSize: 32, lineHeight: 46 },
  title: { fontWeight: '700', fontSize: 22, lineHeight: 32 },
  heading: { fontWeight: '700', fontSize: 19, lineHeight: 28 },
  button: { fontWeight: '700', fontSize: 16, lineHeight: 24 },
  buttonSmall: { fontWeight: '700', fontSize: 14, lineHeight: 20 },
  body: { fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontWeight: '700', fontSize: 15, lineHeight: 22 },
  caption: { fontSize: 13, lineHeight: 18 },
  captionStrong: { fontWeight: '700', fontSize: 13, lineHeight: 18 },
  label: { fontWeight: '700', fontSize: 12, lineHeight: 16 },
};

export function getTypeStyle(variant: TextVariant, language: string): TextStyle {
  return (language === 'ja' ? japaneseTypography : latinTypography)[variant];
}

/** Kana, kanji and hangul. The name font lacks them, and the fallback would lose the weight. */
const EAST_ASIAN_NAME = /^[^a-z]*[\u3040-\ud7af][^a-z]*$/i;

/** Like getTypeStyle, but sets an East Asian name in the bold system font in every language. */
export function getTextStyle(variant: TextVariant, language: string, text: unknown): TextStyle {
  const typeStyle = getTypeStyle(variant, language);
  const isName = variant === 'name' || variant === 'nameStrong';
  return isName && typeof text === 'string' && EAST_ASIAN_NAME.test(text)
    ? { fontSize: typeStyle.fontSize, fontWeight: '600' }
    : typeStyle;
}

/** Limits on system font scaling. Body text reaches 200%; text that is already large grows less. */
export const maxFontScales: Record<TextVariant, number> = {
  display: 1.2,
  title: 1.3,
  heading: 1.5,
  button: 1.5,
  buttonSmall: 1.5,
  number: 1.4,
  name: 2,
  nameStrong: 1.6,
  body: 2,
  bodyStrong: 2,
  caption: 2,
  captionStrong: 2,
  label: 2,
};
