import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '@/lib/theme/colors';
import { MIN_TOUCH_SIZE, spacing } from '@/lib/theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

type TextButtonProps = { label: string; onPress: () => void; color?: ColorName };

export function TextButton({ label, onPress, color = 'accentText' }: TextButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Text variant="bodyStrong" color={color} isCentered maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
});
