import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorName } from '@/lib/theme/colors';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/lib/theme/tokens';

type SwapOptionProps = {
  label: string;
  color: ColorName;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
};

export function SwapOption({ label, color, isSelected, isDisabled, onPress }: SwapOptionProps): ReactElement {
  const styles = useStyles();
  const enabledColor = isSelected ? 'onAccent' : color;
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.option, isSelected && styles.selected, isDisabled && styles.disabled]}
    >
      <Text
        variant="name"
        color={isDisabled ? 'textSecondary' : enabledColor}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { borderColor: colors.accentText, backgroundColor: colors.accent },
  disabled: { borderStyle: 'dashed', backgroundColor: 'transparent' },
  label: { fontSize: 19 },
}));
