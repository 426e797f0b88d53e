import type { ReactElement } from 'react';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { CONTROL_HEIGHT, radii, spacing } from '@/lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type BarButtonProps = { icon: IconName; label: string; onPress: () => void };

/** A secondary action of a bottom bar: an icon above a short label. */
export function BarButton({ icon, label, onPress }: BarButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} />
      <Text variant="captionStrong" maxFontSizeMultiplier={1.2} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minWidth: 64,
    minHeight: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceRaised,
  },
  label: { fontSize: 11, lineHeight: 14 },
}));
