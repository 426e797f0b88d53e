import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { spacing } from '@/lib/theme/tokens';

type SwipeActionsProps = { onRename: () => void; onDelete: () => void };

/** Hidden from screen readers, which reach the same actions through the row's Edit button. */
export function SwipeActions({ onRename, onDelete }: SwipeActionsProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.actions}>
      <Touchable onPress={() => onRename()} style={[styles.action, styles.rename]}>
        <Icon name="pencil" size={18} />
        <Text variant="captionStrong" maxFontSizeMultiplier={1.2}>
          {t('roster.rename')}
        </Text>
      </Touchable>
      <Touchable onPress={() => onDelete()} style={[styles.action, styles.delete]}>
        <Icon name="trash" size={18} color="danger" />
        <Text variant="captionStrong" color="danger" maxFontSizeMultiplier={1.2}>
          {t('common.delete')}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  actions: { flexDirection: 'row' },
  action: { minWidth: 80, alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.md },
  rename: { backgroundColor: colors.surfaceRaised },
  delete: { backgroundColor: colors.dangerSoft },
}));
