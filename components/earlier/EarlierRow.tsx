import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScheduleSelection } from './ScheduleActionsSheet';
import { useScheduleLabels } from './useScheduleLabels';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import type { Schedule } from '@/lib/session/types';
import { spacing } from '@/lib/theme/tokens';
import { useEarlierSchedule } from '@/store/useEarlierSchedule';

const ROW_HEIGHT = 64;

type LoadedRowProps = { schedule: Schedule; onOpenActions: () => void };

function LoadedRow({ schedule, onOpenActions }: LoadedRowProps): ReactElement {
  const { t } = useTranslation();
  const { date, time, players, courts, rounds } = useScheduleLabels(schedule);
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={[date, time, players, courts, rounds].join(t('common.listSeparator'))}
        onPress={() => router.navigate(`/earlier/${schedule.id}`)}
        style={styles.texts}
      >
        <Text variant="bodyStrong">
          {date} <Text color="textSecondary">· {time}</Text>
        </Text>
        <Text variant="caption" color="textSecondary">
          {[players, courts, rounds].join(' · ')}
        </Text>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('home.earlierActions', { date, time })}
        color="textSecondary"
        onPress={onOpenActions}
        style={styles.trailingButton}
      />
    </View>
  );
}

type EarlierRowProps = { id: number; onOpenActions: (selection: ScheduleSelection) => void };

/** Reads the schedule with id from storage when it is first shown. */
export function EarlierRow({ id, onOpenActions }: EarlierRowProps): ReactElement {
  const { t } = useTranslation();
  const result = useEarlierSchedule(id);
  if (result.status === 'loaded') {
    const { schedule } = result;
    return <LoadedRow schedule={schedule} onOpenActions={() => onOpenActions({ id, schedule })} />;
  }
  if (result.status === 'loading') {
    return (
      <View style={styles.placeholder}>
        <Skeleton height={14} width="40%" />
        <Skeleton height={10} width="65%" />
      </View>
    );
  }
  return (
    <Row title={t('home.unreadableTitle')} description={t('home.unreadableHint')} color="warning">
      <IconButton
        icon="trash-outline"
        label={t('home.deleteUnreadable')}
        color="textSecondary"
        onPress={() => onOpenActions({ id })}
        style={styles.trailingButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, minHeight: ROW_HEIGHT, justifyContent: 'center', paddingVertical: spacing.sm },
  trailingButton: { marginRight: -spacing.sm },
  placeholder: { height: ROW_HEIGHT, justifyContent: 'center', gap: spacing.sm },
});
