import type { ReactElement } from 'react';
import { TextWidget, type HexColor } from 'react-native-android-widget';
import { themeColors, type ColorName } from '@/lib/theme/colors';
import type { FontFamily } from '@/lib/theme/fonts';

/** The fonts that app.config.ts adds to the widget. The weights apply to fallback glyphs, such as Japanese. */
const FONTS = {
  title: { fontFamily: 'BarlowCondensed_800ExtraBold_Italic', fontWeight: '800' },
  bold: { fontFamily: 'BarlowCondensed_700Bold', fontWeight: '700' },
  body: { fontWeight: '400' },
} as const satisfies Record<string, { fontFamily?: FontFamily; fontWeight: string }>;

export const widgetColors = themeColors.dark as Record<ColorName, HexColor>;

type WidgetTextProps = {
  text: string;
  size: number;
  color?: ColorName;
  font?: keyof typeof FONTS;
  maxLines?: number;
};

/** Ignores the system font scale, because a widget cannot grow or scroll. */
export function WidgetText({
  text,
  size,
  color = 'text',
  font = 'bold',
  maxLines = 1,
}: WidgetTextProps): ReactElement {
  return (
    <TextWidget
      text={font === 'title' ? text.toUpperCase() : text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{ ...FONTS[font], fontSize: size, color: widgetColors[color] }}
    />
  );
}
