import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScheduleLabels } from '@/components/earlier/useScheduleLabels';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { getCurrentRoundIndex, getProgress, isFinished } from '@/lib/session/progress';
import type { Schedule } from '@/lib/session/types';
import { CONTROL_HEIGHT, spacing } from '@/lib/theme/tokens';
import { ScheduleStateChip } from './ScheduleStateChip';

type CurrentScheduleCardProps = { schedule: Schedule; onOpenActions: () => void };

export function CurrentScheduleCard({ schedule, onOpenActions }: CurrentScheduleCardProps): ReactElement {
  const { t } = useTranslation();
  const labels = useScheduleLabels(schedule);
  const { doneCount, matchCount } = getProgress(schedule);
  const hasFinished = isFinished(schedule);
  return (
    <Card style={styles.card}>
      <View style={styles.statusLine}>
        <Text variant="label" color="textSecondary">
          {`${labels.date} · ${labels.players}`}
        </Text>
        <ScheduleStateChip schedule={schedule} />
      </View>
      {hasFinished ? (
        <Text variant="display" role="heading">
          {t('home.allPlayed')}
        </Text>
      ) : (
        <Text variant="display" role="heading">
          {t('common.round', { number: getCurrentRoundIndex(schedule) + 1 })}{' '}
          <Text variant="display" color="textSecondary">
            {t('common.ofTotal', { total: schedule.rounds.length })}
          </Text>
        </Text>
      )}
      <ProgressBar label={t('home.progress')} value={doneCount} max={matchCount} />
      <Text variant="caption" color="textSecondary">
        {`${t('home.matchesPlayed', { doneCount, count: matchCount })} · ${labels.courts}`}
      </Text>
      <View style={styles.actions}>
        <Button
          label={t('home.resume')}
          icon="play"
          variant={hasFinished ? 'secondary' : 'primary'}
          onPress={() => router.navigate('/schedule')}
          style={styles.resumeButton}
        />
        <IconButton
          icon="ellipsis-horizontal"
          label={t('home.currentActions')}
          isFilled
          onPress={onOpenActions}
          style={styles.actionsButton}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  statusLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.xs },
  resumeButton: { flex: 1 },
  actionsButton: { width: CONTROL_HEIGHT, height: CONTROL_HEIGHT },
});
