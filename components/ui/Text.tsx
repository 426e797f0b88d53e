import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import type { ColorName } from '@/lib/theme/colors';
import { useColors } from '@/lib/theme/ThemeContext';
import { getTextStyle, maxFontScales, type TextVariant } from '@/lib/theme/typography';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
};

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  const { language } = useTranslation();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[
        getTextStyle(variant, language, props.children),
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
        // iOS does not shrink a fixed line height, and then shrinks the font to its minimum in vain.
        props.adjustsFontSizeToFit && { lineHeight: undefined },
      ]}
      {...props}
    />
  );
}
