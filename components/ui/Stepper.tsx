import { use, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { parseWholeNumber } from '@/lib/format/parseWholeNumber';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { ThemeContext, useColors } from '@/lib/theme/ThemeContext';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/lib/theme/tokens';
import { getTypeStyle } from '@/lib/theme/typography';
import { IconButton } from './IconButton';

export type StepperProps = {
  label: string;
  /** The text as typed. The owner reads its value with parseWholeNumber. */
  text: string;
  onChangeText: (text: string) => void;
  min: number;
  max: number;
  isLarge?: boolean;
};

/** A whole-number field between a minus and a plus button. */
export function Stepper({
  label,
  text,
  onChangeText,
  min,
  max,
  isLarge = false,
}: StepperProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { t, language } = useTranslation();
  const value = parseWholeNumber(text, min, max);

  function stepValue(step: number): void {
    const typedValue = parseWholeNumber(text, 0, Infinity) ?? min - 1;
    onChangeText(String(Math.min(max, Math.max(min, typedValue + step))));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={t('common.decrease', { label })}
        isFilled
        isDisabled={value === min}
        onPress={() => stepValue(-1)}
        style={isLarge && styles.largeButton}
      />
      <TextInput
        aria-label={label}
        value={text}
        onChangeText={onChangeText}
        inputMode="numeric"
        returnKeyType="done"
        keyboardAppearance={use(ThemeContext)}
        selectTextOnFocus
        selectionColor={colors.accentText}
        maxFontSizeMultiplier={isLarge ? 1 : 1.3}
        style={[
          getTypeStyle('number', language),
          styles.input,
          isLarge && styles.largeInput,
          value === undefined && styles.invalidInput,
        ]}
      />
      <IconButton
        icon="add"
        label={t('common.increase', { label })}
        isFilled
        isDisabled={value === max}
        onPress={() => stepValue(1)}
        style={isLarge && styles.largeButton}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  input: { width: 48, minHeight: MIN_TOUCH_SIZE, padding: 0, textAlign: 'center', color: colors.text },
  largeInput: { width: 132, fontSize: 96 },
  invalidInput: { color: colors.danger },
  largeButton: { width: 64, height: 64, borderRadius: radii.lg },
}));
