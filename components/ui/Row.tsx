import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/lib/theme/colors';
import { spacing } from '@/lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export type RowProps = {
  title: string;
  description?: string;
  icon?: IconName;
  color?: ColorName;
  /** Trailing content. */
  children?: ReactNode;
};

/** The layout of a list row. ActionRow, SwitchRow and NumberRow add behavior. */
export function Row({ title, description, icon, color = 'text', children }: RowProps): ReactElement {
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} size={22} color={color} />}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
