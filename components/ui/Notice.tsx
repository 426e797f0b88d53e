import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

type NoticeProps = {
  message: string;
  icon?: IconName;
  tone?: 'warning' | 'accent';
  action?: { label: string; onPress: () => void };
};

/** An inline banner with an optional action. */
export function Notice({ message, icon = 'warning', tone = 'warning', action }: NoticeProps): ReactElement {
  const styles = useStyles();
  const color = tone === 'warning' ? 'warning' : 'accentText';
  return (
    <View style={[styles.notice, styles[tone]]}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="caption" maxFontSizeMultiplier={1.5} style={styles.message}>
        {message}
      </Text>
      {action && <TextButton {...action} color={color} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
  warning: { backgroundColor: colors.warningSoft },
  accent: { backgroundColor: colors.accentSoft },
  message: { flex: 1, paddingVertical: spacing.sm },
}));
