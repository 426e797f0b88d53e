import { use, useState, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { ThemeContext, useColors } from '@/lib/theme/ThemeContext';
import { CONTROL_HEIGHT, radii, spacing } from '@/lib/theme/tokens';
import { getTypeStyle, maxFontScales } from '@/lib/theme/typography';

type TextFieldProps = Omit<TextInputProps, 'onFocus' | 'onBlur'> & {
  label: string;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
};

/** Pass typed text back unchanged and set no maxLength: either would interrupt Japanese input composition. */
export function TextField({ label, isInvalid, style, ...props }: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { language } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accentText}
      keyboardAppearance={use(ThemeContext)}
      maxFontSizeMultiplier={maxFontScales.body}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        { fontFamily: getTypeStyle('body', language).fontFamily },
        styles.field,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        style,
      ]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: 16,
  },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.danger },
}));
