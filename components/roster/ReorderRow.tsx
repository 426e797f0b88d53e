import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii, spacing } from '@/lib/theme/tokens';
import { moveMember } from '@/store/useRosterStore';

type ReorderRowProps = { name: string; index: number; isLast: boolean };

export function ReorderRow({ name, index, isLast }: ReorderRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();

  function moveTo(toIndex: number): void {
    moveMember(index, toIndex);
    AccessibilityInfo.announceForAccessibility(t('roster.moved', { name, position: toIndex + 1 }));
  }

  return (
    <View style={styles.row}>
      <Text variant="nameStrong" color="textSecondary" isCentered style={styles.position}>
        {index + 1}
      </Text>
      <Text variant="bodyStrong" style={styles.name}>
        {name}
      </Text>
      <IconButton
        icon="play-skip-back-outline"
        style={styles.moveToTop}
        label={t('roster.moveToTop', { name })}
        isDisabled={index === 0}
        onPress={() => moveTo(0)}
      />
      <IconButton
        icon="chevron-up"
        label={t('roster.moveUp', { name })}
        isDisabled={index === 0}
        onPress={() => moveTo(index - 1)}
      />
      <IconButton
        icon="chevron-down"
        label={t('roster.moveDown', { name })}
        isDisabled={isLast}
        onPress={() => moveTo(index + 1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  position: { minWidth: 40 },
  moveToTop: { transform: [{ rotate: '90deg' }] },
  name: { flex: 1, minWidth: 0, paddingHorizontal: spacing.xs, fontSize: 16 },
}));
