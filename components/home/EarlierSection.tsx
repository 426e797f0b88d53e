import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EarlierRow } from '@/components/earlier/EarlierRow';
import type { ScheduleSelection } from '@/components/earlier/ScheduleActionsSheet';
import { Divider } from '@/components/ui/Divider';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { spacing } from '@/lib/theme/tokens';
import { useScheduleStore } from '@/store/useScheduleStore';

const VISIBLE_SCHEDULE_COUNT = 3;

type EarlierSectionProps = { onOpenActions: (selection: ScheduleSelection) => void };

/** The newest earlier schedules. Only these are read from storage, however many are stored. */
export function EarlierSection({ onOpenActions }: EarlierSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const earlierIds = useScheduleStore((state) => state.earlierIds);
  if (earlierIds.length === 0) return null;
  return (
    <View>
      <View style={styles.header}>
        <Text variant="label" color="textSecondary" role="heading">
          {t('home.earlier')}
        </Text>
        <TextButton label={t('home.seeAll')} onPress={() => router.navigate('/earlier')} />
      </View>
      {earlierIds.slice(0, VISIBLE_SCHEDULE_COUNT).map((id, index) => (
        <Fragment key={id}>
          {index > 0 && <Divider />}
          <EarlierRow id={id} onOpenActions={onOpenActions} />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -spacing.sm,
    marginBottom: -spacing.xs,
  },
});
