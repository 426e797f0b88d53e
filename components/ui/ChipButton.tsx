import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '@/lib/theme/tokens';
import { Chip } from './Chip';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';

type ChipButtonProps = { label: string; icon: IconName; onPress: () => void; accessibilityLabel?: string };

export function ChipButton({
  label,
  icon,
  onPress,
  accessibilityLabel = label,
}: ChipButtonProps): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.button}>
      <Chip label={label} icon={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
});
