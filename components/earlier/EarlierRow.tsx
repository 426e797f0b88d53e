import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import type { Schedule } from '@/lib/session/types';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii, spacing } from '@/lib/theme/tokens';
import { useEarlierSchedule } from '@/store/useEarlierSchedule';
import type { ScheduleSelection } from './ScheduleActionsSheet';
import { useScheduleLabels } from './useScheduleLabels';

type LoadedRowProps = { schedule: Schedule; onOpenActions: () => void };

function LoadedRow({ schedule, onOpenActions }: LoadedRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { date, time, players, courts, rounds } = useScheduleLabels(schedule);
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={[date, time, players, courts, rounds].join(t('common.listSeparator'))}
        onPress={() => router.navigate(`/earlier/${schedule.id}`)}
        style={styles.content}
      >
        <View style={styles.iconTile}>
          <Icon name={schedule.mode === 'name' ? 'people-outline' : 'keypad-outline'} color="textSecondary" />
        </View>
        <View style={styles.texts}>
          <Text variant="bodyStrong">
            {date} <Text color="textSecondary">· {time}</Text>
          </Text>
          <Text variant="caption" color="textSecondary">
            {[players, courts, rounds].join(' · ')}
          </Text>
        </View>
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
  const styles = useStyles();
  const { t } = useTranslation();
  const result = useEarlierSchedule(id);
  if (result.status === 'loaded') {
    const { schedule } = result;
    return <LoadedRow schedule={schedule} onOpenActions={() => onOpenActions({ id, schedule })} />;
  }
  if (result.status === 'loading') {
    return (
      <View style={styles.content}>
        <View style={styles.iconTile} />
        <View style={[styles.texts, styles.placeholder]}>
          <Skeleton height={14} width="45%" />
          <Skeleton height={10} width="70%" />
        </View>
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <View accessible style={styles.content}>
        <View style={styles.iconTile}>
          <Icon name="warning-outline" color="warning" />
        </View>
        <View style={styles.texts}>
          <Text variant="bodyStrong">{t('home.unreadableTitle')}</Text>
          <Text variant="caption" color="textSecondary">
            {t('home.unreadableHint')}
          </Text>
        </View>
      </View>
      <IconButton
        icon="trash-outline"
        label={t('home.deleteUnreadable')}
        color="textSecondary"
        onPress={() => onOpenActions({ id })}
        style={styles.trailingButton}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  iconTile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceRaised,
  },
  texts: { flex: 1 },
  placeholder: { gap: spacing.sm },
  trailingButton: { marginRight: -spacing.sm },
}));
