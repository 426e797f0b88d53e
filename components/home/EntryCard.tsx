import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorName } from '@/lib/theme/colors';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii, spacing } from '@/lib/theme/tokens';

type EntryCardProps = {
  title: string;
  description: string;
  icon: IconName;
  iconColor: ColorName;
  onPress: () => void;
};

export function EntryCard({ title, description, icon, iconColor, onPress }: EntryCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={title} accessibilityHint={description} onPress={() => onPress()}>
      <Card style={styles.card}>
        <View style={styles.iconTile}>
          <Icon name={icon} size={28} color={iconColor} />
        </View>
        <View style={styles.texts}>
          <Text variant="heading">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        </View>
        <Icon name="chevron-forward" color="textSecondary" />
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  iconTile: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.surfaceRaised,
  },
  texts: { flex: 1 },
}));
