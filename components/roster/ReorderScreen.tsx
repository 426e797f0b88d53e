import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { useBackButton } from '@/lib/hooks/useBackButton';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { spacing } from '@/lib/theme/tokens';
import { useRosterStore } from '@/store/useRosterStore';
import { MemberList } from './MemberList';
import { ReorderRow } from './ReorderRow';

type ReorderScreenProps = { onDone: () => void };

export function ReorderScreen({ onDone }: ReorderScreenProps): ReactElement {
  const { t } = useTranslation();
  const members = useRosterStore((roster) => roster.members);
  useBackButton(onDone);
  return (
    <Screen
      hasOwnScroll
      header={
        <ScreenHeader
          title={t('roster.reorder')}
          leading={<IconButton icon="chevron-back" label={t('common.back')} onPress={onDone} />}
        />
      }
      footer={<Button label={t('common.done')} onPress={onDone} />}
    >
      <Text variant="caption" color="textSecondary" style={styles.hint}>
        {t('roster.reorderHint')}
      </Text>
      <MemberList
        members={members}
        renderMember={(member, index) => (
          <ReorderRow name={member.name} index={index} isLast={index === members.length - 1} />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
