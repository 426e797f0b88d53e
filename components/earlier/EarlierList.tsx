import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { spacing } from '@/lib/theme/tokens';
import { MAX_EARLIER_SCHEDULE_COUNT, useScheduleStore } from '@/store/useScheduleStore';
import { EarlierRow } from './EarlierRow';
import type { ScheduleSelection } from './ScheduleActionsSheet';

type EarlierListProps = { onOpenActions: (selection: ScheduleSelection) => void };

export function EarlierList({ onOpenActions }: EarlierListProps): ReactElement {
  const { t } = useTranslation();
  const earlierIds = useScheduleStore((state) => state.earlierIds);
  if (earlierIds.length === 0) {
    return (
      <EmptyState
        icon="time-outline"
        title={t('home.noEarlierTitle')}
        message={t('home.noEarlierMessage')}
        action={{ label: t('common.goHome'), onPress: () => router.dismissTo('/') }}
      />
    );
  }
  const capacityNotice = (
    <View style={styles.notice}>
      <Notice
        icon="archive-outline"
        tone={earlierIds.length < MAX_EARLIER_SCHEDULE_COUNT ? 'accent' : 'warning'}
        message={t('home.capacity', { savedCount: earlierIds.length, max: MAX_EARLIER_SCHEDULE_COUNT })}
      />
    </View>
  );
  return (
    <FlashList
      data={earlierIds}
      keyExtractor={(id) => String(id)}
      renderItem={({ item: id }) => <EarlierRow id={id} onOpenActions={onOpenActions} />}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={capacityNotice}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  notice: { paddingVertical: spacing.xs },
});
