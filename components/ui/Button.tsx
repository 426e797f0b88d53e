import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { usePressGuard } from '@/lib/hooks/usePressGuard';
import type { ColorName } from '@/lib/theme/colors';
import { useColors } from '@/lib/theme/ThemeContext';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, radii, spacing } from '@/lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain';
type ButtonPalette = { background?: ColorName; foreground: ColorName };

const PALETTES: Record<ButtonVariant | 'disabled', ButtonPalette> = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'surfaceRaised', foreground: 'text' },
  danger: { background: 'dangerSoft', foreground: 'danger' },
  plain: { foreground: 'textSecondary' },
  disabled: { background: 'surfaceRaised', foreground: 'textSecondary' },
};

type ButtonProps = {
  label: string;
  /** A smaller second line. */
  detail?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

/** Ignores the second press of a double tap. */
export function Button({
  label,
  detail,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const guardPress = usePressGuard();
  const { background, foreground } = PALETTES[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => guardPress(onPress)}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {!isBusy && icon && <Icon name={icon} size={isCompact ? 14 : 18} color={foreground} />}
      <View style={styles.label}>
        <Text
          variant={isCompact ? 'buttonSmall' : 'button'}
          color={foreground}
          isCentered
          numberOfLines={isCompact ? 1 : undefined}
          adjustsFontSizeToFit={isCompact}
        >
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="label" color={foreground} isCentered maxFontSizeMultiplier={1.3}>
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  compact: {
    minHeight: MIN_TOUCH_SIZE,
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.sm,
  },
  label: { flexShrink: 1 },
});
